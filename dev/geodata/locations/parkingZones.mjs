import * as turf from '@turf/turf';
import { getTownRadiusKm } from '../towns.mjs';
import { OPENING_HOURS } from './openingHours.mjs';

const MIN_POPULATIONS = { NL: 40000, BE: 200000, LU: 50000, DE: 600000 };
const MAX_CENTER_DISTANCE_KM = 3;
const FIRST_ZONE_CODE = 30001;
const LARGE_CITY_POPULATION = 250000;
const LARGE_CITY_SURCHARGE_CENTS = 240;

// Ordered from the town center outward.
const TARIFF_RINGS = [
  { maxRadiusFraction: 0.25, centsPerHour: 440, hours: 'dayAndEvening' },
  { maxRadiusFraction: 0.42, centsPerHour: 340, hours: 'retail' },
  { maxRadiusFraction: 0.55, centsPerHour: 220, hours: 'workdays' },
];

const NEIGHBORHOOD_NAMES =
  `Stationsbuurt, Oude Haven, Museumkwartier, Vogelenbuurt, Bloemenwijk, Singelbuurt,
  Zeeheldenbuurt, Marktkwartier, Schilderswijk, Rivierenwijk, Parkbuurt, Molenwijk`.split(
    /,\s+/,
  );

function findTariffRing({ town, centerDistanceKm, isPark }) {
  const isPaid =
    !isPark &&
    town.population >= MIN_POPULATIONS[town.countryCode] &&
    centerDistanceKm <= MAX_CENTER_DISTANCE_KM;
  const radiusFraction = centerDistanceKm / getTownRadiusKm(town);
  return TARIFF_RINGS.find(
    ring => isPaid && radiusFraction <= ring.maxRadiusFraction,
  );
}

/** Turns the central neighborhoods of larger towns into adjoining zones, in the import format. */
export function generateParkingZones(neighborhoods, random) {
  return neighborhoods.filter(findTariffRing).map((neighborhood, index) => {
    const { town, ring } = neighborhood;
    const { centsPerHour, hours } = findTariffRing(neighborhood);
    const zoneCode = String(FIRST_ZONE_CODE + index);
    const surchargeCents =
      town.population >= LARGE_CITY_POPULATION ? LARGE_CITY_SURCHARGE_CENTS : 0;
    return turf.multiPolygon([[ring]], {
      id: `zone-${zoneCode}`,
      type: 'park_zone',
      name: random.pickItem(NEIGHBORHOOD_NAMES),
      city: town.name,
      countryCode: town.countryCode,
      network: 'none',
      zoneCode,
      tariffCentsPerHour: centsPerHour + surchargeCents,
      openingHours: OPENING_HOURS[hours],
    });
  });
}
