import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useGetPolicyQuery, useListLocationsQuery } from '../api/generated/api';
import {
  areaVisited,
  selectVisitedAreas,
} from '../store/slices/visitedAreasSlice';
import { filterByTypes } from '../utils/locationTypes';
import { findVisitedMarkers } from '../utils/visitedMarkers';
import useIsOnline from './useIsOnline';
import useLiveQueryOptions from './useLiveQueryOptions';
import useMapFilters from './useMapFilters';

/**
 * Returns the `locations` and `clusters` in `bbox`. The previous reply stays while the next one
 * loads. Before the first reply, offline and after an error, they come from the visited areas.
 */
export default function useViewportLocations(bbox) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { types, filterArgs, filterKey } = useMapFilters();
  const policyQuery = useGetPolicyQuery();
  // The API reads an empty `types` as all types.
  const hasTypes = types.length > 0;
  const locationsQuery = useListLocationsQuery(
    { bbox: bbox.join(), ...filterArgs },
    // Subscribing again on focus refreshes the markers.
    { ...useLiveQueryOptions(), skip: !hasTypes || !isFocused },
  );
  const { currentData, data, isError } = locationsQuery;

  useEffect(() => {
    if (currentData) {
      dispatch(areaVisited({ bbox, types, filterKey, ...currentData }));
    }
  }, [dispatch, bbox, types, filterKey, currentData]);

  const reply =
    currentData ?? (hasTypes && isOnline && !isError ? data : undefined);
  const visitedAreas = useSelector(state =>
    reply ? null : selectVisitedAreas(state),
  );
  const markers = useMemo(() => {
    const { locations, clusters } =
      reply ?? findVisitedMarkers(visitedAreas, { bbox, types, filterKey });
    return { locations: filterByTypes(locations, types), clusters };
  }, [reply, visitedAreas, bbox, types, filterKey]);

  const { error, isFetching, refetch } = policyQuery.data
    ? locationsQuery
    : policyQuery;
  return { ...markers, isLoading: isFetching && !reply, error, refetch };
}
