import { readFileSync } from 'node:fs';
import * as turf from '@turf/turf';

const CURVE_STEP_KM = 0.6;
const MIN_CURVE_STEP_COUNT = 4;

/** Approximate courses of motorways, rivers and lakes; not extracted from a dataset. */
export const GEOGRAPHY = JSON.parse(
  readFileSync(new URL('geography.json', import.meta.url)),
);

export const roundPoint = point => point.map(value => turf.round(value, 5));

/** Converts space-separated "lat,lon" pairs and interchange keys to [lon, lat] points. */
export function parsePath(path) {
  return path
    .split(' ')
    .map(token => GEOGRAPHY.interchanges[token] ?? token)
    .map(pair => pair.split(',').map(Number).reverse());
}

export function movePoint(point, distanceKm, bearing) {
  return roundPoint(
    turf.getCoord(turf.destination(point, distanceKm, bearing)),
  );
}

function evaluateBezier([start, startHandle, endHandle, end], fraction) {
  const remainder = 1 - fraction;
  return [0, 1].map(
    axis =>
      remainder ** 3 * start[axis] +
      3 * remainder ** 2 * fraction * startHandle[axis] +
      3 * remainder * fraction ** 2 * endHandle[axis] +
      fraction ** 3 * end[axis],
  );
}

/**
 * Returns a smooth line that has every one of `points` as a vertex, so roads
 * that share a point stay connected. turf.bezierSpline does not guarantee that.
 */
export function interpolateCurve(points) {
  const bearings = points.map((point, index) =>
    turf.bearing(points[index - 1] ?? point, points[index + 1] ?? point),
  );
  const vertices = points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const lengthKm = turf.distance(start, end);
    const controlPoints = [
      start,
      movePoint(start, lengthKm / 4, bearings[index]),
      movePoint(end, -lengthKm / 4, bearings[index + 1]),
      end,
    ];
    const stepCount = Math.max(
      MIN_CURVE_STEP_COUNT,
      Math.ceil(lengthKm / CURVE_STEP_KM),
    );
    return Array.from({ length: stepCount }, (_, step) =>
      evaluateBezier(controlPoints, step / stepCount),
    );
  });
  return [...vertices, points.at(-1)].map(roundPoint);
}
