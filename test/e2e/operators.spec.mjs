// The server against the operator simulators, over OCPI and APDS, without the app.
import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures.mjs';

const POSITION = { lat: 52.0876, lon: 5.106 };

async function fetchNearestLocation({ api }, filters) {
  const { items } = await api.get('/locations/nearby', {
    params: { ...POSITION, ...filters },
  });
  return api.get(`/locations/${items[0].id}`);
}

const startSession = ({ api }, body) =>
  api.post('/sessions', { ...body, idempotencyKey: randomUUID() });

async function startCharging(user) {
  const { id, connectors } = await fetchNearestLocation(user, {
    types: 'charge',
    minKw: 50,
    availableOnly: true,
  });
  const connector = connectors.find(({ status }) => status === 'available');
  return startSession(user, {
    type: 'charge',
    locationId: id,
    connectorId: connector.id,
  });
}

async function startParking(user) {
  const { id } = await fetchNearestLocation(user, { types: 'park_zone' });
  return startSession(user, {
    type: 'park',
    locationId: id,
    licensePlate: 'x-999-xx',
  });
}

const pollSessions = ({ api }) =>
  expect.poll(async () => (await api.get('/sessions')).items);

const pollTransactions = ({ api }) =>
  expect.poll(async () => (await api.get('/transactions')).items);

const setOperatorMode = ({ simulators }, mode) =>
  Promise.all([
    simulators.put('/charge-operator/control/mode', { mode }),
    simulators.put('/parking-operator/control/mode', { mode }),
  ]);

test.afterEach(({ backend }) => setOperatorMode(backend, 'normal'));

test('a stopped charging session is settled by its CDR', async ({
  backend,
}) => {
  const user = await backend.createDriver();
  const { id } = await startCharging(user);
  await pollSessions(user).toMatchObject([
    { state: 'active', batteryPercent: expect.any(Number) },
  ]);

  await user.api.post(`/sessions/${id}/stop`);

  await pollTransactions(user).toMatchObject([
    { sessionId: id, status: 'settled', vatCents: expect.any(Number) },
  ]);
});

test('a stopped parking session is settled with its fee', async ({
  backend,
}) => {
  const user = await backend.createDriver();
  const { id } = await startParking(user);
  await pollSessions(user).toMatchObject([{ state: 'active' }]);

  await user.api.post(`/sessions/${id}/stop`);

  await pollTransactions(user).toMatchObject([
    { sessionId: id, service: 'park', status: 'settled' },
  ]);
});

test('a session started with the charge token is billed after unplugging', async ({
  backend,
}) => {
  const user = await backend.createDriver();
  await user.api.post('/charge-token/request', { addressKind: 'company' });
  const printedNumber = await backend.shipChargeToken(user);
  await user.api.post('/charge-token/activate', { printedNumber });
  await backend.simulators.post(
    '/charge-operator/control/token-presentations',
    {
      tokenUid: printedNumber.split('-').at(-1),
    },
  );
  await pollSessions(user).toMatchObject([
    { state: 'active', origin: 'token' },
  ]);

  await backend.simulators.post('/charge-operator/control/unplug');

  await pollTransactions(user).toMatchObject([
    { source: 'charge_token', status: 'settled' },
  ]);
});

test('a refusing operator fails the start', async ({ backend }) => {
  const user = await backend.createDriver();
  await setOperatorMode(backend, 'refusing');

  await startCharging(user);
  await startParking(user);

  await pollSessions(user).toMatchObject([
    { type: 'park', state: 'failed', failureReason: 'refused' },
    { type: 'charge', state: 'failed', failureReason: 'refused' },
  ]);
});
