import { useTranslation } from 'react-i18next';
import useFormatters from './useFormatters';

// Below this quantity, rounding and fixed fees make the average price meaningless.
const MIN_PRICED_QUANTITY = 1;

/** The quantities that the provider reported for `transaction`, as MetricsCard's `metrics`. */
export default function useTransactionMetrics(transaction) {
  const { t } = useTranslation('transactions');
  const { formatDuration, formatEuroCents, formatNumber, formatTime } =
    useFormatters();
  const { amountCents, durationSeconds, kwh, litres, occurredAt } = transaction;

  const formatUnitPrice = (quantity, fractionDigits) =>
    amountCents > 0 &&
    quantity >= MIN_PRICED_QUANTITY &&
    formatEuroCents(amountCents / quantity, { fractionDigits });

  function getValuesByKey() {
    const duration =
      durationSeconds !== null && formatDuration(durationSeconds);
    if (kwh !== null) {
      return {
        kwh: formatNumber(kwh, 2, 1),
        duration,
        pricePerKwh: formatUnitPrice(kwh, 2),
      };
    }
    if (litres !== null) {
      return {
        litres: formatNumber(litres, 2, 2),
        pricePerLitre: formatUnitPrice(litres, 3),
      };
    }
    if (duration) {
      const endTime = Date.parse(occurredAt) + durationSeconds * 1000;
      return {
        start: formatTime(occurredAt),
        end: formatTime(endTime),
        duration,
      };
    }
    return {};
  }

  return Object.entries(getValuesByKey())
    .filter(([, value]) => value)
    .map(([key, value]) => ({ label: t(`metrics.${key}`), value }));
}
