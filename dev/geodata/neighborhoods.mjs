import * as turf from '@turf/turf';
import { Delaunay } from 'd3-delaunay';
import { roundPoint } from './paths.mjs';
import { getTownRadiusKm } from './towns.mjs';

// Web Mercator units; about 800 m on the ground at 52° N.
const GRID_SPACING = 1300;
const GRID_SPACING_KM = 0.8;
const MAX_GRID_OFFSET = 0.38;
const MERCATOR_BBOX = [0, 6e6, 1e6, 8e6];
const PARK_PROBABILITY = 0.08;
const MIN_PARK_DISTANCE_KM = 1;

/** Returns a jittered grid around the towns; a point inside a town's radius has its `town`. */
function generateGridPoints(towns, random) {
  const pointsByCell = new Map();
  const getGridPoint = cell => {
    const key = cell.join();
    if (!pointsByCell.has(key)) {
      const projected = cell.map(
        index =>
          (index + random.getNumber(-MAX_GRID_OFFSET, MAX_GRID_OFFSET)) *
          GRID_SPACING,
      );
      pointsByCell.set(key, { projected, center: turf.toWgs84(projected) });
    }
    return pointsByCell.get(key);
  };

  for (const town of towns) {
    const radiusKm = getTownRadiusKm(town);
    // Two rings of unassigned points bound the outermost Voronoi cells.
    const extent = Math.ceil(radiusKm / GRID_SPACING_KM) + 2;
    const [column, row] = turf
      .toMercator(town.point)
      .map(value => Math.round(value / GRID_SPACING));
    for (let x = column - extent; x <= column + extent; x += 1) {
      for (let y = row - extent; y <= row + extent; y += 1) {
        const gridPoint = getGridPoint([x, y]);
        const distanceKm = turf.distance(gridPoint.center, town.point);
        const isCentral = x === column && y === row;
        if (isCentral || distanceKm < radiusKm * random.getNumber(0.9, 1.15)) {
          gridPoint.town ??= town;
        }
      }
    }
  }
  return [...pointsByCell.values()];
}

/** Divides each town into Voronoi cells, which are drawn as street grids and parks. */
export function buildNeighborhoods({ towns, terrain, random }) {
  const gridPoints = generateGridPoints(towns, random);
  const voronoi = Delaunay.from(
    gridPoints.map(({ projected }) => projected),
  ).voronoi(MERCATOR_BBOX);

  return gridPoints.flatMap(({ town, center }, index) => {
    if (!town || terrain.isInWater(center)) {
      return [];
    }
    const centerDistanceKm = turf.distance(center, town.point);
    return {
      town,
      centerDistanceKm,
      ring: voronoi
        .cellPolygon(index)
        .map(vertex => roundPoint(turf.toWgs84(vertex))),
      streetBearing: Math.round(turf.bearing(town.point, center)),
      isPark:
        centerDistanceKm > MIN_PARK_DISTANCE_KM &&
        random.getBoolean(PARK_PROBABILITY),
    };
  });
}
