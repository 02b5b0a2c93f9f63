import { MAX_MARKER_COUNT } from '../config/map';
import { isInBbox } from './mapGeometry';

const getArea = ([minLon, minLat, maxLon, maxLat]) =>
  Math.max(0, maxLon - minLon) * Math.max(0, maxLat - minLat);

/** Intersection over union: 1 for equal boxes, 0 for disjoint ones. */
function getSimilarity(first, second) {
  const sharedArea = getArea([
    Math.max(first[0], second[0]),
    Math.max(first[1], second[1]),
    Math.min(first[2], second[2]),
    Math.min(first[3], second[3]),
  ]);
  return sharedArea / (getArea(first) + getArea(second) - sharedArea);
}

/**
 * Assembles a map reply for `bbox` from stored areas. Each part of the map comes from the one area
 * that resembles `bbox` most, so a location is not shown both alone and in a cluster.
 */
export function findVisitedMarkers(areas, { bbox, types, filterKey }) {
  const rankedAreas = areas
    .filter(
      area =>
        area.filterKey === filterKey && getSimilarity(area.bbox, bbox) > 0,
    )
    .sort(
      (first, second) =>
        getSimilarity(second.bbox, bbox) - getSimilarity(first.bbox, bbox),
    );

  const collectMarkers = getMarkers =>
    rankedAreas.flatMap(area =>
      getMarkers(area).filter(
        marker =>
          isInBbox(marker, bbox) &&
          rankedAreas.find(candidate => isInBbox(marker, candidate.bbox)) ===
            area,
      ),
    );

  // A cluster's count holds only for the types that it was requested with.
  const clusters = collectMarkers(area =>
    area.types.join() === types.join() ? area.clusters : [],
  ).slice(0, MAX_MARKER_COUNT);
  const locations = collectMarkers(area => area.locations).slice(
    0,
    MAX_MARKER_COUNT - clusters.length,
  );
  return { locations, clusters };
}
