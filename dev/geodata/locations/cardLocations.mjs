import * as turf from '@turf/turf';
import { OPENING_HOURS } from './openingHours.mjs';

const TOWN_STATION_COUNT = 2600;
const MOTORWAY_STATION_COUNT = 180;
const GARAGE_COUNT = 700;
const NETWORK_WASH_COUNT = 400;
const STANDALONE_WASH_COUNT = 500;

const FUEL_BRANDS = {
  discount: ['Tankpunt', 'Pompwijs', 'Litervast'],
  extended: ['Octavo', 'Rijnolie', 'Wegwijs', 'Noordster'],
};
const WASH_BRANDS = ['Glansrijk', 'Schuimkop', 'Blinkbox'];

const FUELS = [
  { fuel: 'euro95', baseCents: 204, probability: 1 },
  { fuel: 'super98', baseCents: 221, probability: 0.7 },
  { fuel: 'diesel', baseCents: 188, probability: 1 },
  { fuel: 'hvo100', baseCents: 212, probability: 0.25 },
  { fuel: 'lpg', baseCents: 89, probability: 0.3 },
  { fuel: 'cng', baseCents: 178, probability: 0.08 },
  { fuel: 'adblue', baseCents: 104, probability: 0.35 },
];
const COUNTRY_PRICE_FACTORS = { NL: 1, BE: 0.9, LU: 0.82, DE: 0.92 };
const NETWORK_PRICE_FACTORS = { discount: 0.97, extended: 1.01 };
const MOTORWAY_PRICE_FACTOR = 1.07;

const generateItems = (length, generateItem) =>
  Array.from({ length }, generateItem);

function generateFuelPrices(site, priceFactor, random) {
  const stationFactor =
    priceFactor *
    COUNTRY_PRICE_FACTORS[site.countryCode] *
    random.getNumber(0.98, 1.02);
  return FUELS.filter(({ probability }) => random.getBoolean(probability)).map(
    ({ fuel, baseCents }) => ({
      fuel,
      centsPerLitre: Math.floor(baseCents * stationFactor) + 0.9,
    }),
  );
}

function generateFuelStations(sites, random) {
  const townStations = generateItems(TOWN_STATION_COUNT, () => {
    const site = sites.generateTownSite(0.15, 1.1);
    const network = random.getBoolean(0.42) ? 'discount' : 'extended';
    const priceFactor = NETWORK_PRICE_FACTORS[network];
    return {
      site,
      network,
      name: `${random.pickItem(FUEL_BRANDS[network])} ${site.street}`,
      fuelPrices: generateFuelPrices(site, priceFactor, random),
      openingHours: OPENING_HOURS[random.pickItem(['always', 'dayAndEvening'])],
    };
  });
  const motorwayStations = generateItems(MOTORWAY_STATION_COUNT, () => {
    const site = sites.generateMotorwaySite();
    return {
      site,
      network: 'extended',
      name: `${random.pickItem(FUEL_BRANDS.extended)} ${site.city}`,
      fuelPrices: generateFuelPrices(site, MOTORWAY_PRICE_FACTOR, random),
      openingHours: OPENING_HOURS.always,
    };
  });
  return [...townStations, ...motorwayStations];
}

function generateGarages(sites, random) {
  return generateItems(GARAGE_COUNT, () => {
    const site = sites.generateTownSite(0, 0.6);
    return {
      site,
      network: 'none',
      name: `Garage ${site.street}`,
      tariffCentsPerHour: random.getInteger(18, 55) * 10,
      openingHours: OPENING_HOURS[random.pickItem(['always', 'dayAndEvening'])],
    };
  });
}

/** A wash of the discount network has the coordinate of its fuel station. */
function generateWashes(fuelStations, sites, random) {
  const networkWashes = fuelStations
    .filter(({ network }) => network === 'discount')
    .slice(0, NETWORK_WASH_COUNT)
    .map(({ site, network, name }) => ({
      site,
      network,
      name: `Wasstraat ${name}`,
      washType: random.pickItem(['rollover', 'lane']),
      openingHours: OPENING_HOURS.dayAndEvening,
    }));
  const standaloneWashes = generateItems(STANDALONE_WASH_COUNT, () => {
    const site = sites.generateTownSite(0.4, 1.05);
    return {
      site,
      network: 'standalone',
      name: `${random.pickItem(WASH_BRANDS)} ${site.city}`,
      washType: random.pickItem(['lane', 'self_service']),
      openingHours: OPENING_HOURS.retail,
    };
  });
  return [...networkWashes, ...standaloneWashes];
}

function buildFeatures(type, locations) {
  return locations.map(({ site, ...properties }, index) =>
    turf.point(site.point, {
      id: `${type}-${index + 1}`,
      type,
      address: site.address,
      postalCode: site.postalCode,
      city: site.city,
      countryCode: site.countryCode,
      ...properties,
    }),
  );
}

/** Returns the locations that take the card, as GeoJSON features in the import format. */
export function generateCardLocations(sites, random) {
  const fuelStations = generateFuelStations(sites, random);
  return [
    ...buildFeatures('fuel', fuelStations),
    ...buildFeatures('garage', generateGarages(sites, random)),
    ...buildFeatures('wash', generateWashes(fuelStations, sites, random)),
  ];
}
