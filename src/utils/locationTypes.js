import { LOCATION_TYPES } from '../config/map';

export const compareTypes = (first, second) =>
  LOCATION_TYPES.indexOf(first.type) - LOCATION_TYPES.indexOf(second.type);

export const filterByTypes = (locations, types) =>
  locations.filter(({ type }) => types.includes(type));
