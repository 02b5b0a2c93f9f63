import * as turf from '@turf/turf';
import { readGeodata } from '../../geodata/cache.mjs';

const COUNTRY_NAMES = {
  NL: 'Nederland',
  BE: 'België',
  LU: 'Luxemburg',
  DE: 'Deutschland',
};

function tokenizeText(text) {
  return (
    text
      .normalize('NFD')
      .replace(/\p{Mark}/gu, '')
      .toLowerCase()
      .match(/[\p{Letter}\d]+/gu) ?? []
  );
}

function buildEntry(point, countryCode, properties) {
  const { name, street, housenumber, city } = properties;
  return {
    tokens: tokenizeText([name, street, housenumber, city].join(' ')),
    feature: turf.point(point, {
      osm_type: 'N',
      osm_key: 'place',
      osm_value: properties.type,
      country: COUNTRY_NAMES[countryCode],
      countrycode: countryCode,
      ...properties,
    }),
  };
}

function buildTownEntry({
  id,
  name,
  point,
  countryCode,
  province,
  isDistrict,
}) {
  const type = isDistrict ? 'district' : 'city';
  return buildEntry(point, countryCode, {
    osm_id: id,
    type,
    name,
    state: province,
  });
}

function buildAddressEntry({ geometry, properties }, index) {
  const [, street, housenumber] = properties.address.match(/^(.+) (\d+)$/);
  return buildEntry(geometry.coordinates, properties.countryCode, {
    osm_id: index + 1,
    type: 'house',
    street,
    housenumber,
    postcode: properties.postalCode,
    city: properties.city,
  });
}

/** Indexes the towns, largest first, and then the addresses of the generated locations. */
export function loadSearchIndex() {
  const entries = [
    ...readGeodata('basemap.json').towns.map(buildTownEntry),
    ...readGeodata('locations.geojson')
      .features.filter(({ properties }) => properties.address)
      .map(buildAddressEntry),
  ];

  return {
    /** Returns the features in which every word of `query` starts a word. */
    findFeatures(query) {
      const prefixes = tokenizeText(query);
      const isMatch = ({ tokens }) =>
        prefixes.length > 0 &&
        prefixes.every(prefix =>
          tokens.some(token => token.startsWith(prefix)),
        );
      return entries.filter(isMatch).map(({ feature }) => feature);
    },
  };
}
