import express from 'express';
import { createOutageSwitch } from '../outageSwitch.mjs';
import { loadSearchIndex } from './searchIndex.mjs';

const DEFAULT_LIMIT = 15;
const KNOWN_PARAMETERS = ['q', 'limit', 'lat', 'lon', 'lang'];

function findQueryError(query) {
  const unknownParameter = Object.keys(query).find(
    name => !KNOWN_PARAMETERS.includes(name),
  );
  if (unknownParameter) {
    return `Unknown query parameter '${unknownParameter}'.`;
  }
  if (query.lang && query.lang !== 'default') {
    return `Language '${query.lang}' is not supported.`;
  }
  return query.q ? undefined : "Missing search term 'q'.";
}

/** Photon's `GET /api`, on the towns and addresses of dev/geodata/. */
export function createGeocoderSimulator() {
  const searchIndex = loadSearchIndex();

  function searchFeatures({ query }, response) {
    const message = findQueryError(query);
    if (message) {
      return response.status(400).json({ message });
    }

    return response.json({
      type: 'FeatureCollection',
      features: searchIndex
        .findFeatures(query.q)
        .slice(0, Number(query.limit ?? DEFAULT_LIMIT)),
    });
  }

  return express.Router().use(createOutageSwitch()).get('/api', searchFeatures);
}
