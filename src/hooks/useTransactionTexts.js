import { useTranslation } from 'react-i18next';
import useFormatters from './useFormatters';

/** @param {import('../utils/transactions').Transaction} transaction */
export default function useTransactionTexts(transaction) {
  const { t } = useTranslation('transactions');
  const { formatDuration, formatNumber } = useFormatters();
  const {
    claimCategory,
    declineReason,
    durationSeconds,
    kwh,
    litres,
    service,
  } = transaction;

  function getFallbackTitle() {
    if (claimCategory) {
      return t(`claims:categories.${claimCategory}`);
    }
    return service ? t(`common:serviceNames.${service}`) : t('cardPayment');
  }

  function getDetail() {
    if (declineReason) {
      return t(`declineReasons.${declineReason}.summary`);
    }
    if (claimCategory) {
      return t('sources.expense');
    }
    if (kwh !== null) {
      return t('quantities.kwh', { value: formatNumber(kwh, 1, 1) });
    }
    if (litres !== null) {
      return t('quantities.litres', { value: formatNumber(litres, 1, 1) });
    }
    return durationSeconds === null ? null : formatDuration(durationSeconds);
  }

  return {
    title: transaction.merchantName ?? getFallbackTitle(),
    detail: getDetail(),
  };
}
