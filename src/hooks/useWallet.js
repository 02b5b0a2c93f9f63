import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useUpdateCardMutation } from '../api/generated/api';
import {
  useAddCardToWalletMutation,
  useGetWalletStatusQuery,
} from '../api/walletApi';
import useIsOnline from './useIsOnline';
import usePlatform from './usePlatform';

/**
 * `status` is present, absent or unavailable, and undefined until the wallet has answered.
 * `result` is the outcome of the last `addCard`: added, cancelled or refused.
 */
export default function useWallet(card) {
  const { haptics } = usePlatform();
  const isOnline = useIsOnline();
  const { currentData: status } = useGetWalletStatusQuery(
    card?.last4 ?? skipToken,
  );
  const [addCardToWallet, { data: result, error, isLoading }] =
    useAddCardToWalletMutation();
  const [updateCard] = useUpdateCardMutation();

  // An effect, so that an update that failed on the network is sent again.
  const isServerOutdated =
    (result === 'added' || status === 'present') && card?.walletAdded === false;
  useEffect(() => {
    if (isServerOutdated && isOnline) {
      updateCard({ updateCardRequest: { walletAdded: true } });
    }
  }, [isOnline, isServerOutdated, updateCard]);

  async function addCard() {
    const { data } = await addCardToWallet(card);
    if (data !== 'cancelled') {
      haptics.triggerFeedback(data === 'added' ? 'success' : 'error');
    }
  }

  return { status, result, error, isAdding: isLoading, addCard };
}
