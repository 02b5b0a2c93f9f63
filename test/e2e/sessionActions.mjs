import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { findLocation } from './mapActions.mjs';

export const findZone = user => findLocation(user, { types: ['park_zone'] });

export const findCharger = user =>
  findLocation(user, { types: ['charge'], minKw: 50, availableOnly: true });

async function buildChargeRequest(user) {
  const { id } = await findCharger(user);
  const { connectors } = await user.api.get(`/locations/${id}`);
  const connector = connectors.find(
    item => item.status === 'available' && item.canStartRemotely,
  );
  return { locationId: id, connectorId: connector.id };
}

async function buildParkRequest(user) {
  return { locationId: (await findZone(user)).id, licensePlate: 'X-999-XX' };
}

/** Starts a session near the preview's position, and resolves to it once it is active. */
export async function startSession(user, type, fields) {
  const request = await (type === 'charge'
    ? buildChargeRequest(user)
    : buildParkRequest(user));
  const { id } = await user.api.post('/sessions', {
    type,
    ...request,
    ...fields,
    idempotencyKey: randomUUID(),
  });
  const fetchSession = () => user.api.get(`/sessions/${id}`);
  await expect.poll(fetchSession).toMatchObject({ state: 'active' });
  return fetchSession();
}

/** A fixture: a new driver whose sessions are stopped afterwards, which frees the shared charge points. */
export async function provideDriver({ backend }, provide) {
  const user = await backend.createDriver();
  await provide(user);
  const { items } = await user.api.get('/sessions', { params: { open: true } });
  await Promise.all(
    items.map(({ id }) => user.api.post(`/sessions/${id}/stop`)),
  );
}
