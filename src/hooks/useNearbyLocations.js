import { useListNearbyLocationsQuery } from '../api/generated/api';
import { filterByTypes } from '../utils/locationTypes';
import { roundPoint } from '../utils/mapGeometry';
import { rankLocations } from '../utils/nearbyLocations';
import useLiveQueryOptions from './useLiveQueryOptions';
import useMapFilters from './useMapFilters';

// About 100 m, so that a moving phone does not send a request for every fix.
const CENTER_FRACTION_DIGITS = 3;

/** `locations` is undefined until there is a reply, or an error with `fallbackLocations` to show. */
export default function useNearbyLocations({
  center,
  sort,
  fallbackLocations,
}) {
  const { types, filterArgs } = useMapFilters();
  const { data, error, refetch } = useListNearbyLocationsQuery(
    {
      ...roundPoint(center, CENTER_FRACTION_DIGITS),
      sort,
      ...filterArgs,
    },
    useLiveQueryOptions(),
  );
  const usableFallback =
    fallbackLocations.length > 0 ? fallbackLocations : undefined;
  const locations = error ? usableFallback : data?.items;

  return {
    locations:
      locations && rankLocations(filterByTypes(locations, types), center, sort),
    error,
    refetch,
  };
}
