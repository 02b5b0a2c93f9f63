import * as turf from '@turf/turf';
import { movePoint } from '../paths.mjs';
import { getTownRadiusKm } from '../towns.mjs';

const DUTCH_STREETS = `Stationsweg, Kerkstraat, Industrieweg, Molenlaan, Julianastraat,
  Havenkade, Parallelweg, Beukenlaan, Europalaan, Marktplein, Schoolstraat, Wilhelminasingel,
  Energieweg, Vondellaan, Rembrandtkade, Sportlaan, Nijverheidsweg, Lindenlaan, Zuiderpark,
  Prins Hendrikstraat, Oranjeplein, Meerkoetweg, Churchilllaan, Ambachtsweg`;

const STREETS_BY_COUNTRY = {
  NL: DUTCH_STREETS.split(/,\s+/),
  BE: ['Stationsstraat', 'Nieuwstraat', 'Leopoldlaan', 'Grote Steenweg'],
  LU: ['Rue de la Gare', 'Avenue de la Liberté', 'Route d’Arlon'],
  DE: ['Hauptstraße', 'Bahnhofstraße', 'Lindenallee', 'Am Markt', 'Südring'],
};

// A town is drawn in proportion to its population; Dutch towns six times as often.
const INHABITANTS_PER_WEIGHT = { NL: 2500, BE: 15000, LU: 5000, DE: 15000 };
const SERVICE_AREA_OFFSET_KM = 0.08;

function generatePostalCode({ id, countryCode }, random) {
  const digits = String(1000 + (id % 8900) + random.getInteger(0, 40));
  if (countryCode === 'NL') {
    const pickLetter = () => random.pickItem('ABCEGHJKLMNPRTVWXZ');
    return `${digits} ${pickLetter()}${pickLetter()}`;
  }
  return countryCode === 'DE' ? `4${digits}` : digits;
}

/** A site is a point on land, in its town's country, with an invented address. */
export function createSiteGenerator({ towns, motorways, terrain, random }) {
  const weightedTowns = towns.flatMap(town =>
    Array(
      Math.round(town.population / INHABITANTS_PER_WEIGHT[town.countryCode]),
    ).fill(town),
  );
  const townPoints = turf.points(towns.map(town => town.point));
  const motorwayPoints = motorways.flatMap(turf.getCoords);
  const moveRandomly = (point, distanceKm) =>
    movePoint(point, distanceKm, random.getNumber(-180, 180));

  function generateSite(generateCandidate) {
    const { town, point } = generateCandidate();
    const { countryCode } = town;
    if (terrain.isInWater(point) || !terrain.isInCountry(point, countryCode)) {
      return generateSite(generateCandidate);
    }
    const street = random.pickItem(STREETS_BY_COUNTRY[countryCode]);
    return {
      point,
      street,
      address: `${street} ${random.getInteger(1, 180)}`,
      postalCode: generatePostalCode(town, random),
      city: town.name,
      countryCode,
    };
  }

  /** The fractions bound the distance from the center, relative to the town's radius. */
  function generateTownSite(minRadiusFraction, maxRadiusFraction) {
    return generateSite(() => {
      const town = random.pickItem(weightedTowns);
      const radiusFraction = Math.sqrt(
        random.getNumber(minRadiusFraction ** 2, maxRadiusFraction ** 2),
      );
      const distanceKm = getTownRadiusKm(town) * radiusFraction;
      return { town, point: moveRandomly(town.point, distanceKm) };
    });
  }

  function generateMotorwaySite() {
    return generateSite(() => {
      const roadPoint = random.pickItem(motorwayPoints);
      const nearestTown = turf.nearestPoint(roadPoint, townPoints);
      return {
        town: towns[nearestTown.properties.featureIndex],
        point: moveRandomly(roadPoint, SERVICE_AREA_OFFSET_KM),
      };
    });
  }

  return { generateTownSite, generateMotorwaySite };
}
