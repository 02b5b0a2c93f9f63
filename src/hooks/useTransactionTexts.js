import { useTranslation } from 'react-i18next';
import { getAmsterdamDate } from '../utils/dates';
import useFormatters from './useFormatters';

/** @param {import('../utils/transactions').Transaction} transaction */
export default function useTransactionTexts(transaction) {
  const { t } = useTranslation('transactions');
  const { formatDay, formatDayTime, formatDuration, formatNumber } =
    useFormatters();
  const {
    claimCategory,
    declineReason,
    durationSeconds,
    kwh,
    litres,
    occurredAt,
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

  const isToday = getAmsterdamDate(occurredAt) === getAmsterdamDate();
  const day = isToday ? formatDayTime(occurredAt) : formatDay(occurredAt);

  return {
    title: transaction.merchantName ?? getFallbackTitle(),
    summary: [day, getDetail()].filter(Boolean).join(' · '),
  };
}
