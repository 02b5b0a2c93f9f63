import { useTranslation } from 'react-i18next';
import { joinTexts } from '../utils/joinTexts';
import useFormatters from './useFormatters';
import useLocationTexts from './useLocationTexts';

/** Formatters for the facts of a connector. Those of optional facts return null for null. */
export default function useConnectorTexts() {
  const { t } = useTranslation('sessions');
  const { formatDuration, formatEuroCents, formatNumber } = useFormatters();
  const { formatPower } = useLocationTexts();

  const formatFee = (fee, currency) =>
    joinTexts(
      [
        t(`fees.${fee.type}`, {
          amount: formatEuroCents(fee.amountCents, { currency }),
        }),
        fee.afterMinutes &&
          t('fees.after', { threshold: formatDuration(fee.afterMinutes * 60) }),
        fee.afterKwh &&
          t('fees.after', {
            threshold: `${formatNumber(fee.afterKwh, 1)} kWh`,
          }),
        fee.startTime && t('fees.from', { time: fee.startTime }),
        fee.endTime && t('fees.until', { time: fee.endTime }),
        fee.weekdays &&
          `(${fee.weekdays.map(weekday => t(`map:weekdays.${weekday}`)).join(', ')})`,
      ],
      ' ',
    );

  return {
    formatFee,
    formatType: type => t(`map:connectorTypes.${type}`),
    formatPower,
    formatEvseNumber: evseNumber =>
      evseNumber && t('connectors.number', { evseNumber }),
    formatEnergyPrice: ({ tariffCentsPerKwh, currency }) =>
      tariffCentsPerKwh === null
        ? t('priceUnknown')
        : t('map:price.kwh', {
            amount: formatEuroCents(tariffCentsPerKwh, { currency }),
          }),
  };
}
