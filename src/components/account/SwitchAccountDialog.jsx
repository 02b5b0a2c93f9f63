import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useRedeemMagicLinkMutation } from '../../api/generated/api';
import useCurrentUser from '../../hooks/useCurrentUser';
import { switchAccount } from '../../services/auth';
import {
  magicLinkDismissed,
  selectMagicLinkCode,
} from '../../store/slices/authSlice';
import { selectIsModalOpen } from '../../store/slices/modalsSlice';
import ConfirmDialog from '../common/ConfirmDialog';

/** A magic link may belong to another account, so it never replaces a sign-in without consent. */
export default function SwitchAccountDialog() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { email } = useCurrentUser();
  const code = useSelector(selectMagicLinkCode);
  const isModalOpen = useSelector(selectIsModalOpen);
  const [isVisible, setIsVisible] = useState(false);
  const [redeemMagicLink, { error, isLoading, reset }] =
    useRedeemMagicLinkMutation();

  useEffect(() => {
    if (code && !isModalOpen) {
      setIsVisible(true);
    }
  }, [code, isModalOpen]);

  // The current sign-in ends only after the server has accepted the link.
  async function handleConfirm() {
    const { data: reply } = await redeemMagicLink({
      redeemMagicLinkRequest: { code },
    });
    if (reply) {
      await dispatch(switchAccount(reply));
    }
  }

  function handleDismiss() {
    dispatch(magicLinkDismissed());
    setIsVisible(false);
    reset();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="account-switch-outline"
      title={t('switchAccount.title')}
      message={t('switchAccount.message', { email })}
      confirmLabel={t('switchAccount.confirm')}
      cancelLabel={t('switchAccount.cancel')}
      isLoading={isLoading}
      error={error}
      onConfirm={handleConfirm}
      onDismiss={handleDismiss}
    />
  );
}
