import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useCurrentUser from '../../hooks/useCurrentUser';
import { deleteAccount } from '../../services/auth';
import ConfirmDialog from '../common/ConfirmDialog';
import Notice from '../common/Notice';
import UnsentClaimsNotice from './UnsentClaimsNotice';

export default function DeleteAccountDialog({ isVisible, onDismiss }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { companyId } = useCurrentUser();
  const [request, setRequest] = useState({});

  function handleConfirm() {
    setRequest({ isLoading: true });
    dispatch(deleteAccount()).catch(error => setRequest({ error }));
  }

  function handleDismiss() {
    setRequest({});
    onDismiss();
  }

  return (
    <ConfirmDialog
      isDestructive
      isVisible={isVisible}
      icon="account-remove-outline"
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      confirmLabel={t('deleteAccount.confirm')}
      isLoading={request.isLoading}
      error={request.error}
      onConfirm={handleConfirm}
      onDismiss={handleDismiss}
    >
      {companyId && (
        <>
          <Notice
            icon="credit-card-off-outline"
            message={t('deleteAccount.payments')}
          />
          <UnsentClaimsNotice />
          <Notice
            tone="neutral"
            icon="archive-outline"
            message={t('deleteAccount.records')}
          />
        </>
      )}
    </ConfirmDialog>
  );
}
