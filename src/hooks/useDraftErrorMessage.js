import { useTranslation } from 'react-i18next';
import useErrorMessage from './useErrorMessage';

/** Returns why a refused draft was not sent, or null for any other draft. */
export default function useDraftErrorMessage({ status, error }) {
  const { t } = useTranslation('claims');
  const getErrorMessage = useErrorMessage();

  if (status !== 'refused') {
    return null;
  }
  switch (error.code) {
    case 'receipt_missing':
      return t('draftErrors.receiptMissing');
    case 'claim_already_submitted':
    case 'idempotency_key_reused':
      return t('draftErrors.alreadySubmitted');
    default:
      return getErrorMessage(error);
  }
}
