import * as accountRoutes from './accountRoutes';
import * as cardRoutes from './cardRoutes';
import * as claimsRoutes from './claimsRoutes';
import {
  assertValidRequest,
  assertValidResponse,
  findOperation,
  getSuccessStatus,
} from './contract';
import { FakeApiError } from './FakeApiError';
import * as mapRoutes from './mapRoutes';
import * as policyRoutes from './policyRoutes';
import * as sessionsRoutes from './sessionsRoutes';
import * as transactionsRoutes from './transactionsRoutes';

const FEATURES = [
  accountRoutes,
  policyRoutes,
  mapRoutes,
  sessionsRoutes,
  transactionsRoutes,
  cardRoutes,
  claimsRoutes,
];

const HANDLERS = Object.assign(
  {},
  ...FEATURES.map(feature => feature.handlers),
);

const isBinary = value =>
  ArrayBuffer.isView(value) || value?.constructor.name === 'ArrayBuffer';

/** Routes a request to the handler that has its operationId, and checks both against openapi.json. */
export function createFakeServer(emit) {
  const state = Object.assign(
    {},
    ...FEATURES.map(feature => feature.createState()),
  );
  const requests = [];
  const refusals = new Map();

  function runHandler(operation, request) {
    const { operationId, security } = operation;
    if (refusals.has(operationId)) {
      throw refusals.get(operationId);
    }
    if (
      security &&
      operationId !== 'refreshTokens' &&
      request.token !== state.accessToken
    ) {
      throw new FakeApiError(401, 'unauthenticated');
    }
    if (!HANDLERS[operationId]) {
      throw new Error(`No handler for operationId=${operationId}`);
    }
    return HANDLERS[operationId]({ ...request, state, emit });
  }

  function createResponse(operation, request) {
    try {
      return {
        status: getSuccessStatus(operation),
        data: runHandler(operation, request),
      };
    } catch (error) {
      if (!(error instanceof FakeApiError)) {
        throw error;
      }
      return { status: error.status, data: error.body };
    }
  }

  function handleRequest({ method, url, params: query = {}, data, headers }) {
    const { operation, params } = findOperation(method, url);
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const token = headers.Authorization?.replace('Bearer ', '');
    assertValidRequest(operation, body);
    requests.push({ operationId: operation.operationId, params, query, body });

    const response = createResponse(operation, { params, query, body, token });
    assertValidResponse(operation, response);
    return {
      operationId: operation.operationId,
      status: response.status,
      data: isBinary(response.data)
        ? response.data
        : JSON.stringify(response.data),
    };
  }

  /** Answers every call of `operationId` with this error, until the returned function is called. */
  function refuseOperation(operationId, { status, code, ...details }) {
    refusals.set(operationId, new FakeApiError(status, code, details));
    return () => refusals.delete(operationId);
  }

  const getRequests = operationId =>
    requests
      .filter(request => request.operationId === operationId)
      .map(({ params, query, body }) => ({ params, query, body }));

  return { state, handleRequest, refuseOperation, getRequests };
}
