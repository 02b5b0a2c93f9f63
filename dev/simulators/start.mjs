// Serves every provider simulator on SIMULATORS_PORT. dev/stack starts this process.
import express from 'express';
import { createCardIssuerSimulator } from './cardIssuer/index.mjs';
import { createChargeOperatorSimulator } from './chargeOperator/index.mjs';
import { createGeocoderSimulator } from './geocoder/index.mjs';
import { requireLocalRequest } from './localRequests.mjs';
import { createMailSimulator } from './mail/index.mjs';
import { createParkingOperatorSimulator } from './parkingOperator/index.mjs';
import { createRouterSimulator } from './router/index.mjs';

const FACTORIES_BY_PATH = {
  '/card-issuer': createCardIssuerSimulator,
  '/charge-operator': createChargeOperatorSimulator,
  '/geocoder': createGeocoderSimulator,
  '/mail': createMailSimulator,
  '/parking-operator': createParkingOperatorSimulator,
  '/router': createRouterSimulator,
};

const { env } = process;
const app = express().use(requireLocalRequest);

for (const [path, createSimulator] of Object.entries(FACTORIES_BY_PATH)) {
  const baseUrl = env.SIMULATORS_URL + path;
  app.use(path, await createSimulator({ env, baseUrl }));
}
app.get('/health', (request, response) => response.sendStatus(204));
app.listen(Number(env.SIMULATORS_PORT), '127.0.0.1');
