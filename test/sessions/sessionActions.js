import { createFakeApi } from '../fakeApi/createFakeApi';
import { createId } from '../fakeApi/createId';
import { createSession, updateSession } from '../fakeApi/sessionsRoutes';
import { openLocation, renderMapInUtrecht } from '../map/mapActions';
import { renderApp, triggerEvent } from '../renderApp';

const LOCATION_TYPES = { charge: 'charge', park: 'park_zone' };
const MARKER_NAMES = { charge: /Laadplein Jaarbeurs/, park: /Zone 33012/ };

export const listNotifications = platform => [
  ...platform.controls.notifications.values(),
];

export const findLocation = (api, sessionType) =>
  api.state.locations.find(({ type }) => type === LOCATION_TYPES[sessionType]);

export const listStartBodies = api =>
  api.getRequests('startSession').map(({ body }) => body);

export function createApiWithPlates(licensePlates = ['X999XX']) {
  const api = createFakeApi();
  api.state.licensePlates = licensePlates.map(licensePlate => ({
    id: createId(),
    licensePlate,
    countryCode: 'NL',
  }));
  return api;
}

/** Stores a session, active unless `overrides` say otherwise. */
export function addSession(api, type, overrides) {
  const session = createSession(findLocation(api, type), overrides);
  api.state.sessions.unshift(session);
  return session;
}

/** Pushes `changes` of the newest session. */
export const pushUpdate = (api, changes) =>
  triggerEvent(() => updateSession(api, api.state.sessions[0], changes));

/** Launches the app and opens the Location Detail at which a session of `type` starts. */
export async function renderStartPanel(
  type,
  { api = createApiWithPlates(), ...options } = {},
) {
  const app = await renderMapInUtrecht({ api, ...options });
  await openLocation(app.user, MARKER_NAMES[type]);
  return app;
}

/** Launches the app and opens a session by its link. */
export async function renderSession(
  type,
  overrides,
  { api = createFakeApi(), platform } = {},
) {
  const session = addSession(api, type, overrides);
  const app = await renderApp({ api, platform });
  await triggerEvent(() =>
    app.platform.controls.openLink(`ritpas://sessions/${session.id}`),
  );
  return { ...app, session };
}
