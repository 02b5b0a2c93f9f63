import { distance } from '@turf/distance';
import { FakeApiError } from './FakeApiError';
import {
  createChargeLocation,
  createDestination,
  createFuelStation,
  createGarage,
  createParkingZone,
  createWash,
  EINDHOVEN,
  UTRECHT,
} from './mapFactories';
import { handlers as policyHandlers } from './policyRoutes';

const SUMMARY_FIELDS = [
  'id',
  'type',
  'name',
  'lat',
  'lon',
  'countryCode',
  'network',
  'address',
  'city',
  'zoneCode',
];
const ROUTE_METERS_PER_SECOND = 25;

export const createState = () => ({
  locations: [
    createFuelStation(),
    createChargeLocation(),
    createParkingZone(),
    createGarage(),
    createWash(),
  ],
  clusters: [],
  destinations: [
    createDestination({ name: 'Eindhoven', ...EINDHOVEN }),
    createDestination({ name: 'Utrecht', ...UTRECHT }),
  ],
  /** The members of `locations` that every route lists as its best stops, cheapest first. */
  routeStops: [],
  /** The locations that every route has in its corridor, in driving order. */
  corridorLocations: [],
});

const getMeters = (from, to) =>
  Math.round(
    distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' }),
  );

function isAllowed(state, { type, countryCode }) {
  const { services, countryCodes } = policyHandlers.getPolicy({ state });
  return (
    services.includes(type === 'park_zone' ? 'park' : type) &&
    countryCodes.includes(countryCode)
  );
}

const buildPrice = (cents, unit) =>
  Number.isFinite(cents) ? { cents, currency: 'EUR', unit } : null;

function summarizeConnectors(allConnectors, { connectorType, minKw = 0 }) {
  const connectors = allConnectors.filter(
    ({ type, kw }) => type === (connectorType ?? type) && kw >= minKw,
  );
  const available = connectors.filter(({ status }) => status === 'available');
  const candidates = available.length > 0 ? available : connectors;
  const maxKw = Math.max(0, ...candidates.map(({ kw }) => kw));
  const fastestConnector = candidates.find(({ kw }) => kw === maxKw);
  return {
    price: buildPrice(fastestConnector?.tariffCentsPerKwh, 'kwh'),
    evseCount: connectors.length,
    availableCount: available.length,
    maxKw,
  };
}

export function serializeLocationSummary(location, filters = {}) {
  const { type, fuelPrices, tariffCentsPerHour, connectors } = location;
  const fuelPrice = fuelPrices.find(
    ({ fuel }) => fuel === (filters.fuelType ?? 'euro95'),
  );
  return {
    ...Object.fromEntries(SUMMARY_FIELDS.map(name => [name, location[name]])),
    price:
      buildPrice(fuelPrice?.centsPerLitre, 'litre') ??
      buildPrice(tariffCentsPerHour, 'hour'),
    evseCount: null,
    availableCount: null,
    maxKw: null,
    ...(type === 'charge' && summarizeConnectors(connectors, filters)),
  };
}

function matchesFilters(summary, { types, fuelNetwork, availableOnly }) {
  const { type, network, evseCount, availableCount } = summary;
  return (
    (types.length === 0 || types.includes(type)) &&
    (type !== 'fuel' || fuelNetwork !== 'discount' || network === 'discount') &&
    (availableOnly ? availableCount : evseCount) !== 0
  );
}

const listSummaries = ({ state, query }, locations = state.locations) =>
  locations
    .filter(location => isAllowed(state, location))
    .map(location => serializeLocationSummary(location, query))
    .filter(summary => matchesFilters(summary, query));

export const handlers = {
  listLocations(request) {
    const [minLon, minLat, maxLon, maxLat] = request.query.bbox
      .split(',')
      .map(Number);
    const isInside = ({ lat, lon }) =>
      lon >= minLon && lon <= maxLon && lat >= minLat && lat <= maxLat;
    return {
      locations: listSummaries(request).filter(isInside),
      clusters: request.state.clusters.filter(isInside),
    };
  },

  listNearbyLocations: request => ({
    items: listSummaries(request).map(summary => ({
      ...summary,
      distanceMeters: getMeters(request.query, summary),
    })),
  }),

  getLocation({ state, params, query }) {
    const location = state.locations.find(({ id }) => id === params.locationId);
    if (!location || !isAllowed(state, location)) {
      throw new FakeApiError(404, 'not_found');
    }
    return { ...location, ...serializeLocationSummary(location, query) };
  },

  searchDestinations: ({ state, query }) => ({
    items: state.destinations.filter(({ name }) =>
      name.toLowerCase().startsWith(query.q.toLowerCase()),
    ),
  }),

  getRoute(request) {
    const { originLat, originLon, destinationLat, destinationLon } =
      request.query;
    const origin = { lat: originLat, lon: originLon };
    const distanceMeters = getMeters(origin, {
      lat: destinationLat,
      lon: destinationLon,
    });
    return {
      distanceMeters,
      durationSeconds: Math.round(distanceMeters / ROUTE_METERS_PER_SECOND),
      coordinates: [
        [originLon, originLat],
        [destinationLon, destinationLat],
      ],
      corridorMeters: 2000,
      corridorPoints: listSummaries(
        request,
        request.state.corridorLocations,
      ).map(({ type, lat, lon }) => ({ type, lat, lon })),
      stops: listSummaries(request, request.state.routeStops).map(
        (summary, index) => ({
          ...summary,
          metersAlongRoute: getMeters(origin, summary),
          metersFromRoute: 0,
          isCheapest: index === 0,
        }),
      ),
    };
  },
};
