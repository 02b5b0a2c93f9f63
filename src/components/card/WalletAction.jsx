import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/useIsOnline';
import usePlatform from '../../hooks/usePlatform';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';

/** The platform's "Add to wallet" button, or why it is absent. `wallet` comes from useWallet. */
export default function WalletAction({ card, wallet }) {
  const { t } = useTranslation('card');
  const { AddButton } = usePlatform().wallet;
  const isOnline = useIsOnline();

  if (card.last4 === null) {
    return (
      <Notice
        tone="primary"
        icon="clock-outline"
        message={t('card.preparing')}
      />
    );
  }
  if (wallet.status === undefined || card.status === 'blocked') {
    return null;
  }
  if (wallet.status === 'present') {
    return <Notice tone="success" message={t('wallet.present')} />;
  }
  if (wallet.status === 'unavailable') {
    return (
      <Notice
        tone="neutral"
        icon="wallet-outline"
        message={t('wallet.unavailable')}
      />
    );
  }

  // The platform's button has no disabled or loading state.
  return (
    <>
      {isOnline && !wallet.isAdding ? (
        <AddButton onPress={wallet.addCard} />
      ) : (
        <Button
          variant="tonal"
          icon="wallet-outline"
          label={t('wallet.add')}
          isLoading={wallet.isAdding}
          disabled={!isOnline}
        />
      )}
      <ErrorNotice error={wallet.error} />
      {wallet.result === 'refused' && (
        <Notice tone="error" message={t('wallet.refused')} />
      )}
      {wallet.result === 'cancelled' && (
        <Notice tone="neutral" message={t('wallet.cancelled')} />
      )}
    </>
  );
}
