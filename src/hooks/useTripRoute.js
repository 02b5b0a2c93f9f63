import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo, useState } from 'react';
import { useGetRouteQuery } from '../api/generated/api';
import { filterByTypes } from '../utils/locationTypes';
import useLiveQueryOptions from './useLiveQueryOptions';
import useMapFilters from './useMapFilters';

const buildRouteArgs = ({ origin, destination }) => ({
  originLat: origin.lat,
  originLon: origin.lon,
  destinationLat: destination.lat,
  destinationLon: destination.lon,
});

/**
 * Returns the `route` of `trip`, and keeps its stops current. After a change of the filters, the
 * route stays without stops, and `hasLoadedStops` is false until the next reply.
 */
export default function useTripRoute(trip) {
  const isFocused = useIsFocused();
  const liveQueryOptions = useLiveQueryOptions();
  const { types, filterArgs, filterKey } = useMapFilters();
  const [lastResult, setLastResult] = useState({});
  const reply = lastResult.trip === trip ? lastResult.reply : undefined;
  const hasLoadedStops = Boolean(reply) && lastResult.filterKey === filterKey;

  // Subscribing again on focus refreshes the stops.
  const { currentData, error, isFetching, refetch } = useGetRouteQuery(
    trip && isFocused ? { ...buildRouteArgs(trip), ...filterArgs } : skipToken,
    reply ? liveQueryOptions : { ...liveQueryOptions, pollingInterval: 0 },
  );
  if (currentData && (currentData !== reply || !hasLoadedStops)) {
    setLastResult({ trip, filterKey, reply: currentData });
  }

  const route = useMemo(
    () =>
      reply && {
        ...reply,
        stops: hasLoadedStops ? filterByTypes(reply.stops, types) : [],
        corridorPoints: hasLoadedStops
          ? filterByTypes(reply.corridorPoints, types)
          : [],
      },
    [reply, hasLoadedStops, types],
  );
  return {
    route,
    hasLoadedStops,
    error: isFetching ? undefined : error,
    refetch,
  };
}
