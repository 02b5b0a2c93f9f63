import * as turf from '@turf/turf';
import { Delaunay } from 'd3-delaunay';
import { GEOGRAPHY, interpolateCurve, movePoint, parsePath } from './paths.mjs';

const VERTICES_PER_JUNCTION = 7;
const MAX_ROAD_LENGTH_KM = 35;
const MAX_BEND_DEGREES = 8;

export function buildMotorways() {
  return GEOGRAPHY.motorways.map(({ name, path }) =>
    turf.lineString(interpolateCurve(parsePath(path)), { name, speedKmh: 100 }),
  );
}

/** Returns the index pairs of the Gabriel graph: no other point lies in an edge's circle. */
function listGabrielEdges(points) {
  const triangulation = Delaunay.from(
    points.map(point => turf.toMercator(point)),
  );
  return points.flatMap((start, startIndex) => {
    const neighborIndexes = [...triangulation.neighbors(startIndex)];
    const hasEmptyCircle = endIndex => {
      const center = turf.midpoint(start, points[endIndex]);
      const radiusKm = turf.distance(start, center);
      return neighborIndexes.every(
        index =>
          index === endIndex || turf.distance(points[index], center) > radiusKm,
      );
    };
    return neighborIndexes
      .filter(endIndex => endIndex > startIndex && hasEmptyCircle(endIndex))
      .map(endIndex => [startIndex, endIndex]);
  });
}

function buildWindingRoad(start, end, random) {
  const bends = [1 / 3, 2 / 3].map(fraction =>
    movePoint(
      start,
      turf.distance(start, end) * fraction,
      turf.bearing(start, end) +
        random.getNumber(-MAX_BEND_DEGREES, MAX_BEND_DEGREES) * (1 - fraction),
    ),
  );
  return turf.lineString(interpolateCurve([start, ...bends, end]), {
    speedKmh: 50,
  });
}

/** Generates roads from each town to its neighboring towns and motorway junctions. */
export function buildRegionalRoads({ towns, motorways, terrain, random }) {
  const junctions = motorways.flatMap(motorway =>
    turf
      .getCoords(motorway)
      .filter((_, index) => index % VERTICES_PER_JUNCTION === 0),
  );
  const points = [...towns.map(town => town.point), ...junctions];
  // One vertex in the water is a bridge.
  const isOnLand = road =>
    turf.getCoords(road).filter(terrain.isInWater).length <= 1;

  return listGabrielEdges(points)
    .filter(([startIndex]) => startIndex < towns.length)
    .map(([startIndex, endIndex]) =>
      buildWindingRoad(points[startIndex], points[endIndex], random),
    )
    .filter(road => turf.length(road) < MAX_ROAD_LENGTH_KM && isOnLand(road));
}
