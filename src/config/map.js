import { SERVICE_BY_LOCATION_TYPE } from './services';

export const LOCATION_TYPES = Object.keys(SERVICE_BY_LOCATION_TYPE);

export const NETHERLANDS_REGION = {
  latitude: 52.15,
  longitude: 5.3,
  latitudeDelta: 2.9,
  longitudeDelta: 4,
};

/** The width of the map, in degrees of longitude, when it centers on a point. */
export const NEIGHBORHOOD_SPAN_DEGREES = 0.04;

export const MAX_MARKER_COUNT = 150;

export const SHEET_HANDLE_HEIGHT = 17;

/** How often visible availability and prices are fetched again. */
export const LOCATION_POLLING_INTERVAL_MS = 20000;

/** The fuel whose price the server reports when no fuel type is chosen. */
export const DEFAULT_FUEL_TYPE = 'euro95';

/** The values of each single-choice filter. The first one does not filter. */
export const FILTER_OPTIONS = {
  fuelNetwork: ['extended', 'discount'],
  fuelType: [
    null,
    'euro95',
    'super98',
    'diesel',
    'hvo100',
    'lpg',
    'cng',
    'adblue',
  ],
  connectorType: [null, 'type2', 'ccs', 'chademo'],
  minKw: [null, 22, 50, 150, 300],
};

export const DEFAULT_FILTERS = {
  fuelNetwork: 'extended',
  fuelType: null,
  connectorType: null,
  minKw: null,
  availableOnly: false,
};

export const MAPS_APP_ICONS = {
  apple: 'apple',
  google: 'google-maps',
  waze: 'waze',
};
