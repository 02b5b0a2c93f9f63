import { skipToken } from '@reduxjs/toolkit/query';
import { useListZonesAtPositionQuery } from '../api/generated/api';

// Four decimals are about 10 m, so that GPS noise sends no new request.
const roundCoordinate = degrees => Number(degrees.toFixed(4));

/** Queries the parking zones at or next to `position`, nearest first. Skipped while that is null. */
export default function useNearbyZones(position) {
  return useListZonesAtPositionQuery(
    position
      ? {
          lat: roundCoordinate(position.lat),
          lon: roundCoordinate(position.lon),
        }
      : skipToken,
  );
}
