import { createId } from './createId';

export const UTRECHT = { lat: 52.09, lon: 5.11 };
export const EINDHOVEN = { lat: 51.44, lon: 5.47 };

const createLocation = fields => ({
  id: createId(),
  ...UTRECHT,
  countryCode: 'NL',
  network: 'none',
  address: 'Croeselaan 6',
  postalCode: '3521 CA',
  city: 'Utrecht',
  operatorName: null,
  timeZone: 'Europe/Amsterdam',
  openingState: { status: 'open', isAlwaysOpen: true, nextChange: null },
  openingHours: null,
  fuelPrices: [],
  connectors: [],
  zoneCode: null,
  tariffCentsPerHour: null,
  boundary: null,
  washType: null,
  ...fields,
});

export const createConnector = fields => ({
  id: createId(),
  evseId: createId(),
  evseNumber: '1041',
  type: 'ccs',
  kw: 150,
  status: 'available',
  statusUpdatedAt: new Date().toISOString(),
  canStartRemotely: true,
  tariffCentsPerKwh: 62,
  currency: 'EUR',
  fees: [],
  ...fields,
});

export const createChargeLocation = fields =>
  createLocation({
    type: 'charge',
    name: 'Laadplein Jaarbeurs',
    lat: 52.088,
    lon: 5.105,
    connectors: [
      createConnector(),
      createConnector({
        evseNumber: '1042',
        type: 'type2',
        kw: 22,
        tariffCentsPerKwh: 44,
      }),
      createConnector({ evseNumber: '1043', status: 'occupied' }),
    ],
    ...fields,
  });

export const createFuelStation = fields =>
  createLocation({
    type: 'fuel',
    name: 'Tankpunt Lage Weide',
    lat: 52.1,
    lon: 5.1,
    network: 'discount',
    fuelPrices: [
      { fuel: 'euro95', centsPerLitre: 194.9 },
      { fuel: 'diesel', centsPerLitre: 179.9 },
    ],
    ...fields,
  });

export const createParkingZone = fields =>
  createLocation({
    type: 'park_zone',
    name: 'Wittevrouwen',
    lat: 52.095,
    lon: 5.125,
    address: null,
    zoneCode: '33012',
    tariffCentsPerHour: 580,
    boundary: [
      [
        [
          [5.12, 52.09],
          [5.13, 52.09],
          [5.13, 52.1],
          [5.12, 52.1],
          [5.12, 52.09],
        ],
      ],
    ],
    openingState: {
      status: 'open',
      isAlwaysOpen: false,
      nextChange: {
        timestamp: '2027-01-10T22:00:00Z',
        weekday: 7,
        localTime: '23:00',
        dayOffset: 0,
      },
    },
    openingHours: [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
      weekday,
      startTime: '09:00',
      endTime: '23:00',
    })),
    ...fields,
  });

export const createGarage = fields =>
  createLocation({
    type: 'garage',
    name: 'Garage Springweg',
    lat: 52.085,
    lon: 5.12,
    tariffCentsPerHour: 420,
    ...fields,
  });

export const createWash = fields =>
  createLocation({
    type: 'wash',
    name: 'Wasstraat De Meern',
    lat: 52.08,
    lon: 5.095,
    network: 'standalone',
    washType: 'lane',
    ...fields,
  });

export const createDestination = fields => ({
  description: 'Nederland',
  category: 'city',
  ...fields,
});
