import { randomUUID } from 'node:crypto';
import express from 'express';
import { OCPI_PARTY } from '../../geodata/locations/tariffs.mjs';
import {
  formatAuthorization,
  OCPI_VERSION,
  sendData,
  sendError,
  sendRequest,
} from './transport.mjs';

const ROLES_BY_MODULE = {
  credentials: 'RECEIVER',
  locations: 'SENDER',
  tariffs: 'SENDER',
  sessions: 'SENDER',
  cdrs: 'SENDER',
  commands: 'RECEIVER',
  tokens: 'RECEIVER',
};

async function fetchEndpoints({ token, url }) {
  const versions = await sendRequest(token, 'GET', url);
  const version = versions.find(item => item.version === OCPI_VERSION);
  const details = await sendRequest(token, 'GET', version.url);
  return details.endpoints;
}

/** Versions and the credentials handshake. Routers mounted after this one require token C. */
export function createCredentialsRouter({ env, baseUrl, state, saveState }) {
  const getInboundToken = () =>
    state.registration?.inboundToken ?? env.CHARGE_OPERATOR_TOKEN;

  const requireToken = (request, response, next) =>
    request.get('Authorization') === formatAuthorization(getInboundToken())
      ? next()
      : sendError(response, 401, 'Authorization token is unknown');

  const requireRegistration = (request, response, next) =>
    state.registration
      ? next()
      : sendError(response, 401, 'Token A is valid for the handshake only');

  const listVersions = (request, response) =>
    sendData(response, [
      { version: OCPI_VERSION, url: `${baseUrl}/versions/${OCPI_VERSION}` },
    ]);

  const getVersionDetails = (request, response) =>
    sendData(response, {
      version: OCPI_VERSION,
      endpoints: Object.entries(ROLES_BY_MODULE).map(([identifier, role]) => ({
        identifier,
        role,
        url: `${baseUrl}/${identifier}`,
      })),
    });

  const getCredentials = (request, response) =>
    sendData(response, {
      token: getInboundToken(),
      url: `${baseUrl}/versions`,
      roles: [
        { ...OCPI_PARTY, role: 'CPO', business_details: { name: 'Laadnet' } },
      ],
    });

  async function exchangeCredentials(request, response) {
    const expectedMethod = state.registration ? 'PUT' : 'POST';
    if (request.method !== expectedMethod) {
      return sendError(response, 405, `Method must be ${expectedMethod}`);
    }
    state.registration = {
      endpoints: await fetchEndpoints(request.body),
      outboundToken: request.body.token,
      inboundToken: randomUUID(),
    };
    saveState();
    return getCredentials(request, response);
  }

  function deleteCredentials(request, response) {
    state.registration = null;
    saveState();
    sendData(response);
  }

  return express
    .Router()
    .use(requireToken)
    .get('/versions', listVersions)
    .get(`/versions/${OCPI_VERSION}`, getVersionDetails)
    .get('/credentials', getCredentials)
    .post('/credentials', exchangeCredentials)
    .put('/credentials', exchangeCredentials)
    .use(requireRegistration)
    .delete('/credentials', deleteCredentials);
}
