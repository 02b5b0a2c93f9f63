import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { signOut } from '../../services/auth';
import { selectUnsentClaimCount } from '../../store/slices/claimDraftsSlice';
import ConfirmDialog from '../common/ConfirmDialog';
import UnsentClaimsNotice from './UnsentClaimsNotice';

export default function SignOutDialog({ isVisible, onDismiss }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const hasUnsentClaims = useSelector(selectUnsentClaimCount) > 0;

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
    </ConfirmDialog>
  );
}
