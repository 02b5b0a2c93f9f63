import express from 'express';
import { sendData, sendError, STATUS_CODES } from './transport.mjs';

const TOKEN_PATH = '/tokens/:countryCode/:partyId/:uid';

const getTokenKey = ({ params, query }) =>
  [params.countryCode, params.partyId, params.uid, query.type ?? 'RFID']
    .join('/')
    .toUpperCase();

/** The Tokens receiver. */
export function createTokensRouter({ state, saveState }) {
  const requireKnownToken = (request, response, next) =>
    state.tokens[getTokenKey(request)]
      ? next()
      : sendError(
          response,
          404,
          `Token uid=${request.params.uid} is unknown`,
          STATUS_CODES.unknownToken,
        );

  const getToken = (request, response) =>
    sendData(response, state.tokens[getTokenKey(request)]);

  function saveToken(request, response) {
    const key = getTokenKey(request);
    const retainedFields = request.method === 'PATCH' ? state.tokens[key] : {};
    state.tokens[key] = { ...retainedFields, ...request.body };
    saveState();
    sendData(response);
  }

  return express
    .Router()
    .get(TOKEN_PATH, requireKnownToken, getToken)
    .put(TOKEN_PATH, saveToken)
    .patch(TOKEN_PATH, requireKnownToken, saveToken);
}
