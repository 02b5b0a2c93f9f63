// Generates the offline base map and the sample locations into dev/.cache/geodata/.
// The output is deterministic, so concurrent builds write identical files.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as turf from '@turf/turf';
import { GEODATA_DIRECTORY, readGeodata, writeGeodata } from './cache.mjs';
import { generateCardLocations } from './locations/cardLocations.mjs';
import { generateChargeLocations } from './locations/chargeLocations.mjs';
import { generateParkingZones } from './locations/parkingZones.mjs';
import { createSiteGenerator } from './locations/sites.mjs';
import { AC_TARIFFS, DC_TARIFFS } from './locations/tariffs.mjs';
import { buildNeighborhoods } from './neighborhoods.mjs';
import { createRandom } from './random.mjs';
import { buildMotorways, buildRegionalRoads } from './roads.mjs';
import { buildTerrain } from './terrain.mjs';
import { isDetailedTown, readTowns } from './towns.mjs';

const RANDOM_SEED = 0.31;
const SOURCE_HASH_FILE = 'source-hash.json';

function hashSources() {
  const hash = createHash('sha256');
  readdirSync(import.meta.dirname, { recursive: true })
    .filter(fileName => path.extname(fileName))
    .sort()
    .forEach(fileName =>
      hash.update(readFileSync(path.join(import.meta.dirname, fileName))),
    );
  return hash.digest('hex');
}

function buildLayer(features) {
  return turf.truncate(turf.featureCollection(features), { precision: 5 });
}

function buildGeodata() {
  const random = createRandom(RANDOM_SEED);
  const terrain = buildTerrain();
  const allTowns = readTowns();
  const towns = allTowns.filter(isDetailedTown);
  const motorways = buildMotorways();
  const context = { towns, motorways, terrain, random };
  const regionalRoads = buildRegionalRoads(context);
  const neighborhoods = buildNeighborhoods(context);
  const sites = createSiteGenerator(context);

  writeGeodata('basemap.json', {
    towns: allTowns,
    waterBodies: buildLayer(terrain.waterBodies),
    rivers: buildLayer(terrain.rivers),
    borders: buildLayer(terrain.borders),
    motorways: buildLayer(motorways),
    regionalRoads: buildLayer(regionalRoads),
    neighborhoods: buildLayer(
      neighborhoods.map(({ ring, town, streetBearing, isPark }) =>
        turf.polygon([ring], {
          population: town.population,
          streetBearing,
          isPark,
        }),
      ),
    ),
  });
  writeGeodata(
    'locations.geojson',
    turf.featureCollection([
      ...generateCardLocations(sites, random),
      ...generateParkingZones(neighborhoods, random),
    ]),
  );
  writeGeodata('ocpi.json', {
    locations: generateChargeLocations(sites, random),
    tariffs: [...AC_TARIFFS, ...DC_TARIFFS],
  });
}

const sourceHash = hashSources();
const isCurrent =
  existsSync(path.join(GEODATA_DIRECTORY, SOURCE_HASH_FILE)) &&
  readGeodata(SOURCE_HASH_FILE) === sourceHash;

if (!isCurrent) {
  buildGeodata();
  writeGeodata(SOURCE_HASH_FILE, sourceHash);
}
