import { compareTypes } from './locationTypes';
import { getDistanceMeters } from './mapGeometry';

const compareDistances = (first, second) =>
  first.distanceMeters - second.distanceMeters;

const compareKnownPrices = (first, second) =>
  first.currency.localeCompare(second.currency) || first.cents - second.cents;

// Prices of different types have different units. Unknown prices come last.
const comparePrices = (first, second) =>
  Number(!first.price) - Number(!second.price) ||
  compareTypes(first, second) ||
  (first.price && compareKnownPrices(first.price, second.price)) ||
  compareDistances(first, second);

/** Sets each location's `distanceMeters` from `center`, and orders them by 'distance' or 'price'. */
export function rankLocations(locations, center, sort) {
  return locations
    .map(location => ({
      ...location,
      distanceMeters: getDistanceMeters(center, location),
    }))
    .sort(sort === 'price' ? comparePrices : compareDistances);
}
