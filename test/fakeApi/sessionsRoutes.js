import { getLocationDistanceMeters } from '../../src/utils/mapGeometry';
import { createId } from './createId';
import { FakeApiError } from './FakeApiError';
import { serializeLocationSummary } from './mapRoutes';
import { addTransaction } from './transactionsRoutes';

const NEARBY_ZONE_METERS = 75;

const getTimestamp = () => new Date().toISOString();

/** Both lists are in the API's order: newest first. */
export const createState = () => ({
  sessions: [],
  sessionsByIdempotencyKey: {},
  licensePlates: [],
});

export function createSession(location, overrides) {
  const { id, name, address, city, lat, lon, zoneCode, boundary } = location;
  const isParking = location.type === 'park_zone';
  const connector =
    location.connectors.find(item => item.id === overrides?.connectorId) ??
    location.connectors[0];

  return {
    id: createId(),
    userId: createId(),
    type: isParking ? 'park' : 'charge',
    origin: 'app',
    revision: 1,
    state: 'active',
    stateChangedAt: getTimestamp(),
    failedCommand: null,
    failureReason: null,
    startedAt: getTimestamp(),
    stopRequestedAt: null,
    endsAt: null,
    endedAt: null,
    locationId: id,
    location: { id, name, address, city, lat, lon, zoneCode, boundary },
    connectorId: connector?.id ?? null,
    connector: connector
      ? {
          id: connector.id,
          type: connector.type,
          kw: connector.kw,
          evseNumber: connector.evseNumber,
        }
      : null,
    licensePlate: isParking ? 'X999XX' : null,
    licensePlateCountryCode: isParking ? 'NL' : null,
    kwh: null,
    powerKw: null,
    batteryPercent: null,
    currency: 'EUR',
    tariffCentsPerKwh: connector?.tariffCentsPerKwh ?? null,
    tariffCentsPerHour: location.tariffCentsPerHour,
    costCents: null,
    isSettled: false,
    transactionId: null,
    ...overrides,
  };
}

/** Applies `changes` as the server does for an operator's message, and pushes the session. */
export function updateSession({ emit }, session, changes) {
  const stateChange = changes.state && { stateChangedAt: getTimestamp() };
  Object.assign(session, stateChange, changes, {
    revision: session.revision + 1,
  });
  emit('session', { ...session });
  return session;
}

export function endSession(server, session, costCents) {
  const transaction = addTransaction(server, {
    service: session.type,
    source: 'app',
    status: 'pending',
    amountCents: costCents,
    merchantName: session.location.name,
    kwh: session.kwh,
    sessionId: session.id,
  });
  updateSession(server, session, {
    state: 'ended',
    endedAt: getTimestamp(),
    costCents,
    transactionId: transaction.id,
  });
}

export function failCommand(server, session, failureReason) {
  const isStart = session.state === 'starting';
  updateSession(server, session, {
    state: 'failed',
    failedCommand: isStart ? 'start' : 'stop',
    failureReason,
    endedAt: isStart ? getTimestamp() : null,
  });
}

function findSession({ state, params }) {
  const session = state.sessions.find(({ id }) => id === params.sessionId);
  if (!session) {
    throw new FakeApiError(404, 'not_found');
  }
  return session;
}

function checkStartAllowed(state, type) {
  const budget = state.budgets.find(({ service }) => service === type);
  if (budget.spentCents >= budget.limitCents) {
    throw new FakeApiError(403, 'budget_exhausted');
  }
  if (
    state.sessions.some(session => session.type === type && !session.endedAt)
  ) {
    throw new FakeApiError(422, 'session_already_open');
  }
}

export const handlers = {
  getSession: findSession,

  listSessions: ({ state, query }) => ({
    items: state.sessions
      .filter(session => !query.open || !session.endedAt)
      .slice(0, query.limit),
    nextCursor: null,
  }),

  startSession({ state, body: { idempotencyKey, ...fields } }) {
    if (!state.sessionsByIdempotencyKey[idempotencyKey]) {
      checkStartAllowed(state, fields.type);
      const location = state.locations.find(
        ({ id }) => id === fields.locationId,
      );
      const session = createSession(location, { ...fields, state: 'starting' });
      state.sessions.unshift(session);
      state.sessionsByIdempotencyKey[idempotencyKey] = session;
    }
    return state.sessionsByIdempotencyKey[idempotencyKey];
  },

  stopSession(request) {
    const session = findSession(request);
    if (session.state === 'starting') {
      failCommand(request, session, 'cancelled');
    } else if (!session.endedAt) {
      updateSession(request, session, {
        state: 'stopping',
        stopRequestedAt: session.stopRequestedAt ?? getTimestamp(),
      });
    }
    return session;
  },

  setSessionEndTime: request =>
    updateSession(request, findSession(request), request.body),

  listZonesByCode: ({ state, query }) => ({
    items: state.locations
      .filter(({ zoneCode }) => zoneCode === query.code)
      .map(zone => serializeLocationSummary(zone)),
  }),

  listZonesAtPosition: ({ state, query }) => ({
    items: state.locations
      .filter(({ type }) => type === 'park_zone')
      .map(zone => ({
        ...serializeLocationSummary(zone),
        distanceMeters: Math.round(getLocationDistanceMeters(query, zone)),
      }))
      .filter(({ distanceMeters }) => distanceMeters <= NEARBY_ZONE_METERS),
  }),

  listLicensePlates: ({ state }) => ({ items: state.licensePlates }),

  saveLicensePlate({ state, body }) {
    state.licensePlates.unshift({ id: createId(), ...body });
    return state.licensePlates[0];
  },

  deleteLicensePlate({ state, params }) {
    state.licensePlates = state.licensePlates.filter(
      ({ id }) => id !== params.plateId,
    );
  },
};
