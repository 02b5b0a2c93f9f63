import L from 'leaflet';

const BASE_MAP_URL = new URL(
  '../../.cache/geodata/basemap.json',
  import.meta.url,
);

// Path2D stores 32-bit floats, so coordinates are relative to a nearby origin.
const ORIGIN = L.CRS.EPSG3857.project(L.latLng(52, 5));

/** Returns Web Mercator meters from ORIGIN, with y increasing southward. */
export function projectPoint([lon, lat]) {
  const { x, y } = L.CRS.EPSG3857.project({ lat, lng: lon });
  return L.point(x - ORIGIN.x, ORIGIN.y - y);
}

function buildShape({ geometry, properties }) {
  const isPolygon = geometry.type === 'Polygon';
  const lines = (isPolygon ? geometry.coordinates : [geometry.coordinates]).map(
    line => line.map(projectPoint),
  );
  const path = new Path2D();
  for (const [start, ...vertices] of lines) {
    path.moveTo(start.x, start.y);
    vertices.forEach(({ x, y }) => path.lineTo(x, y));
  }
  return { ...properties, path, points: lines[0], bounds: L.bounds(lines[0]) };
}

async function fetchBaseMapData() {
  const response = await fetch(BASE_MAP_URL);
  const { towns, ...collections } = await response.json();
  return {
    towns: towns.map(town => ({ ...town, point: projectPoint(town.point) })),
    layers: Object.fromEntries(
      Object.entries(collections).map(([name, { features }]) => [
        name,
        features.map(buildShape),
      ]),
    ),
  };
}

let baseMapDataPromise;

export function loadBaseMapData() {
  baseMapDataPromise ??= fetchBaseMapData();
  return baseMapDataPromise;
}
