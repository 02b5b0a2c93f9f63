import { joinTexts } from './joinTexts';

const MIN_WHOLE_KW = 20;

/**
 * Returns the functions that put a LocationSummary into words. `t` has the namespace `map`, and
 * `fuelType` is the fuel that a station's `price` is for.
 */
export function createLocationTexts(
  t,
  { formatEuroCents, formatNumber },
  fuelType,
) {
  const getTitle = ({ type, zoneCode, name }) =>
    type === 'park_zone' && zoneCode ? t('zoneTitle', { zoneCode }) : name;

  const formatAmount = ({ cents, currency, unit }) =>
    formatEuroCents(cents, {
      currency,
      fractionDigits: unit === 'litre' ? 3 : 2,
    });

  const getUnit = ({ unit }) =>
    unit === 'litre' && fuelType === 'cng' ? 'kilogram' : unit;

  const formatPrice = ({ price }) =>
    price && t(`price.${getUnit(price)}`, { amount: formatAmount(price) });

  const getFuelName = ({ price }) =>
    price?.unit === 'litre' ? t(`fuels.${fuelType}`) : null;

  // Many chargers are named after their address.
  function formatAddress(location) {
    const { name, address, city } = location;
    const title = getTitle(location);
    const street = [name, address].find(text => text !== title);
    return joinTexts([street, city], ', ');
  }

  const formatPower = kw =>
    kw ? t('power', { kw: formatNumber(kw, kw < MIN_WHOLE_KW ? 1 : 0) }) : null;

  const formatAvailability = ({ type, availableCount, evseCount }) =>
    type === 'charge' ? t('availability', { availableCount, evseCount }) : null;

  function getMarkerLabel({ type, price, availableCount, evseCount }) {
    if (type === 'charge') {
      return `${availableCount}/${evseCount}`;
    }
    if (!price) {
      return '';
    }
    return type === 'fuel'
      ? formatNumber(price.cents / 100, 3, 3)
      : formatAmount(price);
  }

  const describeLocation = location =>
    joinTexts(
      [
        getTitle(location),
        t(`types.${location.type}`),
        formatPrice(location),
        formatAvailability(location),
      ],
      ', ',
    );

  return {
    getTitle,
    formatAddress,
    formatAmount,
    formatPrice,
    getFuelName,
    formatPower,
    formatAvailability,
    getMarkerLabel,
    describeLocation,
  };
}
