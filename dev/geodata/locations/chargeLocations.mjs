import { OPENING_HOURS } from './openingHours.mjs';
import {
  AC_TARIFFS,
  DC_TARIFFS,
  LAST_UPDATED,
  OCPI_PARTY,
} from './tariffs.mjs';

const STREET_CHARGER_COUNT = 18500;
const TOWN_PLAZA_COUNT = 1000;
const MOTORWAY_PLAZA_COUNT = 220;

const STREET_BRANDS = ['Stroomstek', 'Laadlicht', 'Wattwijk', 'Voltbuurt'];
const PLAZA_BRANDS = ['Laadplein', 'Snellaadplein', 'Flitsstroom'];

const COUNTRIES = {
  NL: { country: 'NLD', time_zone: 'Europe/Amsterdam' },
  BE: { country: 'BEL', time_zone: 'Europe/Brussels' },
  LU: { country: 'LUX', time_zone: 'Europe/Luxembourg' },
  DE: { country: 'DEU', time_zone: 'Europe/Berlin' },
};

const WEIGHTED_STATUSES = [
  ...Array(14).fill('AVAILABLE'),
  ...Array(5).fill('CHARGING'),
  'OUTOFORDER',
];

const ALWAYS_OPEN = { twentyfourseven: true };
const CLOSED_AT_NIGHT = {
  twentyfourseven: false,
  regular_hours: OPENING_HOURS.dayAndEvening.map(period => ({
    weekday: period.weekday,
    period_begin: period.startTime,
    period_end: period.endTime,
  })),
};

const buildAcConnector = (kw, tariff) => ({
  standard: 'IEC_62196_T2',
  format: 'SOCKET',
  power_type: 'AC_3_PHASE',
  max_voltage: 230,
  max_amperage: Math.round((kw * 1000) / (3 * 230)),
  max_electric_power: kw * 1000,
  tariff_ids: [tariff.id],
});

const buildDcConnector = (standard, kw, tariff) => ({
  standard,
  format: 'CABLE',
  power_type: 'DC',
  max_voltage: 800,
  max_amperage: Math.ceil((kw * 1000) / 800),
  max_electric_power: kw * 1000,
  tariff_ids: [tariff.id],
});

function generateStreetCharger(site, random) {
  const brand = random.pickItem(STREET_BRANDS);
  const connector = buildAcConnector(
    random.pickItem([11, 11, 22]),
    random.pickItem(AC_TARIFFS),
  );
  return {
    site,
    brand,
    name: `${brand} ${site.street}`,
    openingTimes: random.getBoolean(0.05) ? CLOSED_AT_NIGHT : ALWAYS_OPEN,
    connectors: [connector, connector],
  };
}

function generatePlaza(site, siteName, random) {
  const brand = random.pickItem(PLAZA_BRANDS);
  const tariff = random.pickItem(DC_TARIFFS);
  const ccsConnector = buildDcConnector(
    'IEC_62196_T2_COMBO',
    random.pickItem([50, 150, 150, 300, 350]),
    tariff,
  );
  return {
    site,
    brand,
    name: `${brand} ${siteName}`,
    openingTimes: ALWAYS_OPEN,
    connectors: [
      ...Array(random.pickItem([2, 2, 4, 6])).fill(ccsConnector),
      buildAcConnector(22, random.pickItem(AC_TARIFFS)),
      buildDcConnector('CHADEMO', 50, tariff),
    ],
  };
}

function buildOcpiLocation(charger, locationNumber, random) {
  const { site, brand, name, openingTimes, connectors } = charger;
  const [lon, lat] = site.point;
  const firstPrintedNumber = random.getInteger(100, 990) * 10 + 1;
  return {
    ...OCPI_PARTY,
    ...COUNTRIES[site.countryCode],
    id: `LOC${locationNumber}`,
    publish: true,
    name,
    address: site.address,
    postal_code: site.postalCode,
    city: site.city,
    coordinates: { latitude: lat.toFixed(6), longitude: lon.toFixed(6) },
    operator: { name: brand },
    opening_times: openingTimes,
    evses: connectors.map((connector, index) => ({
      uid: `LOC${locationNumber}-${index + 1}`,
      evse_id: `NL*SIM*E${locationNumber}*${index + 1}`,
      physical_reference: String(firstPrintedNumber + index),
      status: random.pickItem(WEIGHTED_STATUSES),
      capabilities: ['REMOTE_START_STOP_CAPABLE', 'RFID_READER'],
      connectors: [{ id: '1', ...connector, last_updated: LAST_UPDATED }],
      last_updated: LAST_UPDATED,
    })),
    last_updated: LAST_UPDATED,
  };
}

/** Returns OCPI 2.2.1 Location objects. */
export function generateChargeLocations(sites, random) {
  const chargers = [
    ...Array.from({ length: TOWN_PLAZA_COUNT }, () => {
      const site = sites.generateTownSite(0.1, 1);
      return generatePlaza(site, site.street, random);
    }),
    ...Array.from({ length: MOTORWAY_PLAZA_COUNT }, () => {
      const site = sites.generateMotorwaySite();
      return generatePlaza(site, site.city, random);
    }),
    ...Array.from({ length: STREET_CHARGER_COUNT }, () =>
      generateStreetCharger(sites.generateTownSite(0, 1), random),
    ),
  ];
  return chargers.map((charger, index) =>
    buildOcpiLocation(charger, index + 1, random),
  );
}
