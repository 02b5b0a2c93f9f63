import * as turf from '@turf/turf';
import pathFinderModule from 'geojson-path-finder';
import { readGeodata } from '../../geodata/cache.mjs';

const { default: PathFinder } = pathFinderModule;

const MAX_SNAP_DISTANCE_KM = 12;
const SECONDS_PER_HOUR = 3600;

export function loadRoadNetwork() {
  const { motorways, regionalRoads } = readGeodata('basemap.json');
  const roads = turf.featureCollection([
    ...motorways.features,
    ...regionalRoads.features,
  ]);
  const vertices = turf.explode(roads);
  const pathFinder = new PathFinder(roads, {
    weight: (start, end, { speedKmh }) =>
      (turf.distance(start, end) / speedKmh) * SECONDS_PER_HOUR,
  });

  return {
    /** Returns the nearest road vertex, or undefined beyond MAX_SNAP_DISTANCE_KM. */
    findVertex({ lat, lon }) {
      const vertex = turf.nearestPoint([lon, lat], vertices);
      const isNear = vertex.properties.distanceToPoint <= MAX_SNAP_DISTANCE_KM;
      return isNear ? vertex : undefined;
    },

    /** Returns `{path, weight}`, with the weight in seconds, or undefined. */
    findPath: (start, end) => pathFinder.findPath(start, end),
  };
}
