import { LOCATION_TYPES } from '../config/map';
import { getDistanceMeters } from './mapGeometry';

const compareDistances = (first, second) =>
  first.distanceMeters - second.distanceMeters;

// Prices of different types have different units. Unknown prices come last.
const comparePrices = (first, second) =>
  Number(!first.price) - Number(!second.price) ||
  LOCATION_TYPES.indexOf(first.type) - LOCATION_TYPES.indexOf(second.type) ||
  (first.price?.cents ?? 0) - (second.price?.cents ?? 0) ||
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
