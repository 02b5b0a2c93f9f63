import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo, useState } from 'react';
import { useGetRouteQuery } from '../api/generated/api';
import useMapFilters from './useMapFilters';

const buildRouteArgs = ({ origin, destination }) => ({
  originLat: origin.lat,
  originLon: origin.lon,
  destinationLat: destination.lat,
  destinationLon: destination.lon,
});

/** Returns the `route` of `trip`. It stays on the map while other filters load their stops. */
export default function useTripRoute(trip) {
  const { types, activeFilters } = useMapFilters();
  const { currentData, error, isFetching, refetch } = useGetRouteQuery(
    trip ? { ...buildRouteArgs(trip), types, ...activeFilters } : skipToken,
  );
  const [lastResult, setLastResult] = useState({});
  if (
    currentData &&
    (lastResult.reply !== currentData || lastResult.trip !== trip)
  ) {
    setLastResult({ trip, reply: currentData });
  }

  const reply = lastResult.trip === trip ? lastResult.reply : undefined;
  const route = useMemo(
    () =>
      reply && {
        ...reply,
        stops: reply.stops.filter(({ type }) => types.includes(type)),
      },
    [reply, types],
  );
  return { route, error: isFetching ? undefined : error, refetch };
}
