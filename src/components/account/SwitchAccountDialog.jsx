import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import useCurrentUser from '../../hooks/useCurrentUser';
import { signOut } from '../../services/auth';
import {
  magicLinkDismissed,
  selectMagicLinkCode,
} from '../../store/slices/authSlice';
import ConfirmDialog from '../common/ConfirmDialog';

/** A magic link may belong to another account, so it never replaces a sign-in without consent. */
export default function SwitchAccountDialog() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { email } = useCurrentUser();
  const code = useSelector(selectMagicLinkCode);

  return (
    <ConfirmDialog
      isVisible={code !== null}
      icon="account-switch-outline"
      title={t('switchAccount.title')}
      message={t('switchAccount.message', { email })}
      confirmLabel={t('switchAccount.confirm')}
      cancelLabel={t('switchAccount.cancel')}
      onConfirm={() => dispatch(signOut({ keepsDrafts: true }))}
      onDismiss={() => dispatch(magicLinkDismissed())}
    />
  );
}
