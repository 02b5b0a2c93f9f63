import { LOCATION_TYPES } from '../config/map';
import { compareTypes, filterByTypes } from './locationTypes';
import {
  getBboxWidthMeters,
  getLongitudeScale,
  getPointKey,
  isInBbox,
  isNearLine,
} from './mapGeometry';

// The space that a marker takes on the screen, in points.
const LOCATION_SIZE = { width: 68, height: 30 };
const CLUSTER_SIZE = { width: 36, height: 36 };
const DOT_SIZE = { width: 14, height: 14 };
const CLUSTER_GAP = 14;

export const isCluster = marker => marker.locationCount !== undefined;

export const isCorridorDot = marker => marker.locationType !== undefined;

function getSize(marker) {
  if (marker.variant === 'compact') {
    return DOT_SIZE;
  }
  return marker.locations ? LOCATION_SIZE : CLUSTER_SIZE;
}

// The order decides which of two overlapping markers keeps its label, so it must survive a pan.
const compareLocations = (first, second) =>
  compareTypes(first, second) || (first.id < second.id ? -1 : 1);

/** The cheapest stops come first. Then the types alternate, so that none loses all its labels. */
function prioritizeStops(stops) {
  function getRank(stop) {
    if (stop.isCheapest) {
      return 0;
    }
    const indexInType = filterByTypes(stops, [stop.type]).indexOf(stop);
    const typeIndex = LOCATION_TYPES.indexOf(stop.type);
    return indexInType % 2 === typeIndex % 2 ? 1 : 2;
  }
  return [...stops].sort((first, second) => getRank(first) - getRank(second));
}

function areOverlapping(first, second, degreesPerPoint) {
  const distanceX = Math.abs(first.lon - second.lon) / degreesPerPoint;
  const distanceY =
    Math.abs(first.lat - second.lat) /
    getLongitudeScale(first.lat) /
    degreesPerPoint;
  const gap = isCluster(first) && isCluster(second) ? CLUSTER_GAP : 0;
  return (
    distanceX < gap + (getSize(first).width + getSize(second).width) / 2 &&
    distanceY < gap + (getSize(first).height + getSize(second).height) / 2
  );
}

function groupByCoordinate(locations) {
  const markersByPoint = new Map();
  for (const location of locations) {
    const { id, lat, lon } = location;
    const marker = markersByPoint.get(getPointKey(location)) ?? {
      id,
      lat,
      lon,
      locations: [],
    };
    if (!marker.locations.some(other => other.id === id)) {
      marker.locations.push(location);
    }
    markersByPoint.set(getPointKey(location), marker);
  }
  return [...markersByPoint.values()];
}

function isOnRoute(marker, { coordinates, corridorMeters, stops }) {
  if (marker.locations?.some(location => stops.includes(location))) {
    return true;
  }
  // Most locations of a cluster that is wider than the corridor lie outside it.
  const fitsCorridor =
    !isCluster(marker) || getBboxWidthMeters(marker.bbox) <= 2 * corridorMeters;
  return fitsCorridor && isNearLine(marker, coordinates, corridorMeters);
}

function removeOverlappingDots(dots, degreesPerPoint) {
  // A row is at least as high as a dot, so only those of adjacent rows can overlap.
  const dotsByRow = new Map();
  const getRowDots = row => dotsByRow.get(row) ?? [];
  for (const dot of dots) {
    const row = Math.floor(dot.lat / (DOT_SIZE.height * degreesPerPoint));
    const neighbors = [row - 1, row, row + 1].flatMap(getRowDots);
    if (!neighbors.some(other => areOverlapping(other, dot, degreesPerPoint))) {
      dotsByRow.set(row, [...getRowDots(row), dot]);
    }
  }
  return [...dotsByRow.values()].flat();
}

/** Returns a dot for each location near the route that no highlighted marker stands for. */
function layOutCorridorDots({ route, bbox, degreesPerPoint }, markers) {
  const dots = route.corridorPoints.map(({ type, lat, lon }) => ({
    id: `corridor/${getPointKey({ lat, lon })}`,
    lat,
    lon,
    locationType: type,
    variant: 'compact',
  }));
  // The origin's marker and the destination's pin.
  const endMarkers = [route.coordinates[0], route.coordinates.at(-1)].map(
    ([lon, lat]) => ({ lat, lon }),
  );
  const isCovered = dot =>
    [...endMarkers, ...markers].some(
      marker =>
        marker.variant !== 'dimmed' &&
        (areOverlapping(marker, dot, degreesPerPoint) ||
          (isCluster(marker) && isInBbox(dot, marker.bbox))),
    );
  // Thinned along the whole route, so that a pan does not change which dots remain.
  return removeOverlappingDots(dots, degreesPerPoint).filter(
    dot => isInBbox(dot, bbox) && !isCovered(dot),
  );
}

/**
 * Returns the markers to draw: clusters, `{id, lat, lon, locations}` for each coordinate, and
 * corridor dots. Overlapping clusters merge. `variant` is 'dimmed' away from `route`, 'compact'
 * where a label would cover another marker, and otherwise 'full'.
 */
export function layOutMarkers(view) {
  const markers = layOutLocationsAndClusters(view);
  return view.route
    ? [...markers, ...layOutCorridorDots(view, markers)]
    : markers;
}

function layOutLocationsAndClusters({
  locations,
  clusters,
  route,
  degreesPerPoint,
}) {
  const stops = route?.stops ?? [];
  const locationMarkers = groupByCoordinate([
    ...prioritizeStops(stops),
    ...[...locations].sort(compareLocations),
  ]);
  const hasStop = marker => stops.includes(marker.locations[0]);
  const prioritizedMarkers = [
    ...locationMarkers.filter(hasStop),
    ...[...clusters].sort(
      (first, second) => second.locationCount - first.locationCount,
    ),
    ...locationMarkers.filter(marker => !hasStop(marker)),
  ];

  // The destination's pin is about as large as a cluster.
  const pins =
    route?.coordinates.slice(-1).map(([lon, lat]) => ({ lat, lon })) ?? [];

  const positionedMarkers = [];
  for (const marker of prioritizedMarkers) {
    const overlappedMarker = [
      ...positionedMarkers.filter(({ variant }) => variant === 'full'),
      ...pins,
    ].find(other => areOverlapping(other, marker, degreesPerPoint));
    if (route && !isOnRoute(marker, route)) {
      positionedMarkers.push({ ...marker, variant: 'dimmed' });
    } else if (
      overlappedMarker &&
      [overlappedMarker, marker].every(isCluster)
    ) {
      overlappedMarker.locationCount += marker.locationCount;
    } else {
      positionedMarkers.push({
        ...marker,
        variant: overlappedMarker ? 'compact' : 'full',
      });
    }
  }
  return positionedMarkers;
}
