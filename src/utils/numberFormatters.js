import { weakMapMemoize } from '@reduxjs/toolkit';

const NUMBER_LOCALES = { en: 'en-GB', nl: 'nl-NL' };
const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';

// On Hermes, constructing an Intl.NumberFormat is a native call that is too slow for list rows.
const getNumberFormat = weakMapMemoize(
  (language, maximumFractionDigits, minimumFractionDigits) =>
    new Intl.NumberFormat(NUMBER_LOCALES[language], {
      maximumFractionDigits,
      minimumFractionDigits,
    }),
);

export function createNumberFormatters(language) {
  const formatNumber = (value, maxFractionDigits = 0, minFractionDigits = 0) =>
    getNumberFormat(language, maxFractionDigits, minFractionDigits).format(
      value,
    );

  /** `currency` replaces the euro sign, for a tariff in another currency. */
  function formatEuroCents(
    cents,
    { trimsWholeEuros = false, fractionDigits = 2, currency = 'EUR' } = {},
  ) {
    const digitCount =
      trimsWholeEuros && cents % 100 === 0 ? 0 : fractionDigits;
    const sign = cents < 0 ? MINUS_SIGN : '';
    const symbol = currency === 'EUR' ? '€' : currency;
    const amount = formatNumber(Math.abs(cents) / 100, digitCount, digitCount);
    return `${sign}${symbol}${NO_BREAK_SPACE}${amount}`;
  }

  function formatDistance(meters) {
    const roundedMeters = Math.round(meters / 10) * 10;
    if (roundedMeters < 1000) {
      return `${roundedMeters}${NO_BREAK_SPACE}m`;
    }
    const kilometers = formatNumber(meters / 1000, meters < 10000 ? 1 : 0);
    return `${kilometers}${NO_BREAK_SPACE}km`;
  }

  return { formatNumber, formatEuroCents, formatDistance };
}
