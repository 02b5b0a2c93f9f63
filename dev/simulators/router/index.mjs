import polyline from '@mapbox/polyline';
import * as turf from '@turf/turf';
import express from 'express';
import { createOutageSwitch } from '../outageSwitch.mjs';
import { loadRoadNetwork } from './roadNetwork.mjs';

const POLYLINE_PRECISION = 6;

const NO_ROAD_NEARBY = {
  error_code: 171,
  error: 'No suitable edges near location',
};
const NO_PATH = { error_code: 442, error: 'No path could be found for input' };

function sendError(response, error) {
  response
    .status(400)
    .json({ ...error, status_code: 400, status: 'Bad Request' });
}

function buildTrip(locations, { path, weight }) {
  const [origin, destination] = locations.map(({ lat, lon }) => [lon, lat]);
  const line = turf.lineString([origin, ...path, destination]);
  const summary = { length: turf.round(turf.length(line), 3), time: weight };
  return {
    status: 0,
    units: 'kilometers',
    locations,
    summary,
    legs: [{ summary, shape: polyline.fromGeoJSON(line, POLYLINE_PRECISION) }],
  };
}

/** Valhalla's `POST /route`, on the roads of dev/geodata/. */
export function createRouterSimulator() {
  const roadNetwork = loadRoadNetwork();

  function findRoute(request, response) {
    const { locations } = request.body;
    const [start, end] = locations.map(roadNetwork.findVertex);
    if (!start || !end) {
      return sendError(response, NO_ROAD_NEARBY);
    }
    const result = roadNetwork.findPath(start, end);
    if (!result) {
      return sendError(response, NO_PATH);
    }
    return response.json({ trip: buildTrip(locations, result) });
  }

  return express
    .Router()
    .use(createOutageSwitch())
    .post('/route', express.json(), findRoute);
}
