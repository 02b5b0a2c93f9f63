import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useGetCardQuery } from '../../api/generated/api';
import { useGetWalletStatusQuery } from '../../api/walletApi';
import useOpenSessions from '../../hooks/useOpenSessions';
import { signOut } from '../../services/auth';
import { selectUnsentClaimCount } from '../../store/slices/claimDraftsSlice';
import ConfirmDialog from '../common/ConfirmDialog';
import Notice from '../common/Notice';
import UnsentClaimsNotice from './UnsentClaimsNotice';

export default function SignOutDialog({ isVisible, onDismiss }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const hasUnsentClaims = useSelector(selectUnsentClaimCount) > 0;
  const hasOpenSession = useOpenSessions()?.length > 0;
  const { data: card } = useGetCardQuery();
  const { data: walletStatus } = useGetWalletStatusQuery(
    card?.last4 ?? skipToken,
  );

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive={hasUnsentClaims}
      icon="logout"
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t(
        hasUnsentClaims ? 'signOut.confirmDeletion' : 'signOut.confirm',
      )}
      onConfirm={() => dispatch(signOut())}
      onDismiss={onDismiss}
    >
      <UnsentClaimsNotice />
      {hasOpenSession && (
        <Notice icon="timer-outline" message={t('signOut.openSession')} />
      )}
      {walletStatus === 'present' && (
        <Notice icon="wallet-outline" message={t('signOut.wallet')} />
      )}
    </ConfirmDialog>
  );
}
