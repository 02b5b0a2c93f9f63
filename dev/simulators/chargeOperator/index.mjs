import express from 'express';
import { createOperatorMode } from '../operatorMode.mjs';
import { createOutageSwitch } from '../outageSwitch.mjs';
import { openStateFile } from '../stateFile.mjs';
import { createChargers } from './chargers.mjs';
import { createCommandsRouter } from './commands.mjs';
import { createControlsRouter } from './controls.mjs';
import { createCredentialsRouter } from './credentials.mjs';
import { createEmspClient } from './emspClient.mjs';
import { createNetwork } from './network.mjs';
import { createTokensRouter } from './tokens.mjs';
import { createPageHandler } from './transport.mjs';

/** A charge point operator (CPO) that speaks OCPI 2.2.1. */
export function createChargeOperatorSimulator({ env, baseUrl }) {
  const { state, saveState } = openStateFile(env, 'chargeOperator.json', {
    registration: null,
    sessions: [],
    cdrs: [],
    tokens: {},
  });
  const mode = createOperatorMode();
  const emsp = createEmspClient(state);
  const network = createNetwork(emsp);
  const chargers = createChargers({ state, saveState, network, emsp });

  return express
    .Router()
    .use(express.json())
    .use(mode.router)
    .use(createControlsRouter({ state, network, chargers, emsp }))
    .use(createOutageSwitch())
    .use(createCredentialsRouter({ env, baseUrl, state, saveState }))
    .use(createCommandsRouter({ state, mode, network, chargers, emsp }))
    .use(createTokensRouter({ state, saveState }))
    .get('/locations', createPageHandler(baseUrl, network.locations))
    .get('/tariffs', createPageHandler(baseUrl, network.tariffs))
    .get('/sessions', createPageHandler(baseUrl, state.sessions))
    .get('/cdrs', createPageHandler(baseUrl, state.cdrs));
}
