// A point is `{lat, lon}`, a bbox is `[minLon, minLat, maxLon, maxLat]`, and a region and a
// coordinate are those of react-native-maps.
import { distance } from '@turf/distance';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';

const METERS_PER_DEGREE = 111195;
const BBOX_FRACTION_DIGITS = 5;

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export const getLongitudeScale = lat => Math.cos((lat * Math.PI) / 180);

export const getPointKey = ({ lat, lon }) =>
  `${lat.toFixed(5)},${lon.toFixed(5)}`;

export const roundPoint = ({ lat, lon }, fractionDigits) => ({
  lat: Number(lat.toFixed(fractionDigits)),
  lon: Number(lon.toFixed(fractionDigits)),
});

export const toCoordinates = line =>
  line.map(([longitude, latitude]) => ({ latitude, longitude }));

export const getDistanceMeters = (from, to) =>
  distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });

/** The distance to a location's boundary, which is 0 inside it, or else to its point. */
export function getLocationDistanceMeters(point, location) {
  if (!location.boundary) {
    return getDistanceMeters(point, location);
  }
  const geometry = { type: 'MultiPolygon', coordinates: location.boundary };
  return Math.max(
    0,
    pointToPolygonDistance([point.lon, point.lat], geometry, {
      units: 'meters',
    }),
  );
}

/** Returns a region that is `spanDegrees` of longitude wide and low enough for any map's height. */
export const buildRegion = ({ lat, lon }, spanDegrees) => ({
  latitude: lat,
  longitude: lon,
  latitudeDelta: spanDegrees / 10,
  longitudeDelta: spanDegrees,
});

const getRange = values => [
  values.reduce((min, value) => Math.min(min, value)),
  values.reduce((max, value) => Math.max(max, value)),
];

/** Returns the region around `[lon, lat]` pairs, enlarged by the factor `scale`. */
export function buildEnclosingRegion(positions, scale) {
  const [minLon, maxLon] = getRange(positions.map(([lon]) => lon));
  const [minLat, maxLat] = getRange(positions.map(([, lat]) => lat));
  return {
    latitude: (minLat + maxLat) / 2,
    longitude: (minLon + maxLon) / 2,
    latitudeDelta: (maxLat - minLat) * scale,
    longitudeDelta: (maxLon - minLon) * scale,
  };
}

export function getRegionBbox({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}) {
  const clampDegrees = (degrees, limit) =>
    Number(
      Math.min(limit, Math.max(-limit, degrees)).toFixed(BBOX_FRACTION_DIGITS),
    );
  // Google Maps reports a negative longitudeDelta when the antimeridian is in view.
  const widthDegrees =
    longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return [
    clampDegrees(longitude - widthDegrees / 2, 180),
    clampDegrees(latitude - latitudeDelta / 2, 90),
    clampDegrees(longitude + widthDegrees / 2, 180),
    clampDegrees(latitude + latitudeDelta / 2, 90),
  ];
}

export const getBboxWidthMeters = ([minLon, minLat, maxLon]) =>
  (maxLon - minLon) * getLongitudeScale(minLat) * METERS_PER_DEGREE;

export const getBboxCenter = ([minLon, minLat, maxLon, maxLat]) => ({
  lat: (minLat + maxLat) / 2,
  lon: (minLon + maxLon) / 2,
});

export const isInBbox = ({ lat, lon }, [minLon, minLat, maxLon, maxLat]) =>
  lon >= minLon && lon <= maxLon && lat >= minLat && lat <= maxLat;

/** The distance from the origin of the plane to a line segment. */
function getSegmentDistance([startX, startY], [endX, endY]) {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection =
    squaredLength && -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
}

/**
 * Whether a point is within `maxMeters` of a line of `[lon, lat]` pairs. It runs for every marker
 * after each gesture, so it works in a plane around the point instead of on Turf's sphere.
 */
export function isNearLine({ lat, lon }, line, maxMeters) {
  const longitudeScale = getLongitudeScale(lat);
  const toMeters = ([vertexLon, vertexLat]) => [
    (vertexLon - lon) * longitudeScale * METERS_PER_DEGREE,
    (vertexLat - lat) * METERS_PER_DEGREE,
  ];
  return line.some(
    (end, index) =>
      index > 0 &&
      getSegmentDistance(toMeters(line[index - 1]), toMeters(end)) <= maxMeters,
  );
}
