import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  useGetChargeTokenQuery,
  useMarkChargeTokenPromptShownMutation,
} from '../api/generated/api';
import { selectIsModalOpen } from '../store/slices/modalsSlice';
import useIsAppActive from './useIsAppActive';
import useIsOnline from './useIsOnline';
import useIsTabVisible from './useIsTabVisible';

/** Opens the prompt once, when the server asks for it and an uncovered tab is in the foreground. */
export default function useChargeTokenPrompt() {
  const { currentData: chargeToken, fulfilledTimeStamp } =
    useGetChargeTokenQuery();
  const [markPromptShown] = useMarkChargeTokenPromptShownMutation();
  const isAppActive = useIsAppActive();
  const isModalOpen = useSelector(selectIsModalOpen);
  const isOnline = useIsOnline();
  const isTabVisible = useIsTabVisible();
  const [status, setStatus] = useState('idle');

  // A reply from the offline cache has no timestamp, and may predate the prompt.
  const isPromptRequested = Boolean(
    fulfilledTimeStamp && chargeToken.shouldPrompt,
  );
  const canOpen = isAppActive && isTabVisible && !isModalOpen;
  if (status === 'idle' && isPromptRequested && canOpen) {
    setStatus('open');
  }

  // If this request fails, the dismissal or a reconnect sends it again.
  useEffect(() => {
    if (status !== 'idle' && isPromptRequested && isOnline) {
      markPromptShown();
    }
  }, [isOnline, isPromptRequested, markPromptShown, status]);

  return {
    chargeToken,
    isVisible: status === 'open' && chargeToken?.state === 'none',
    dismissPrompt: () => setStatus('dismissed'),
  };
}
