import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { endSession, failCommand } from '../fakeApi/sessionsRoutes';
import { renderApp, triggerEvent } from '../renderApp';
import { getButton, pressButton } from '../userActions';
import { addSession } from './sessionActions';

async function renderParkingBar(overrides) {
  const api = createFakeApi();
  const session = addSession(api, 'park', overrides);
  return { ...(await renderApp({ api })), session };
}

test('shows the zone, the timer and the estimate', async () => {
  await renderParkingBar({ startedAt: '2027-01-10T08:58:50+01:00' });

  expect(getButton(/Parking · zone 33012/)).toHaveTextContent(
    /0:42:10 · about € 4\.35/,
  );
});

test.each(['Map', 'Transactions', 'Expenses', 'Card'])(
  'shows two running sessions on the %s tab',
  async tab => {
    const api = createFakeApi();
    addSession(api, 'charge');
    addSession(api, 'park');

    await renderApp({ api, tab });

    expect(getButton('Stop charging')).toBeOnTheScreen();
    expect(getButton('Stop parking')).toBeOnTheScreen();
  },
);

test('stops with one tap and opens the session', async () => {
  const { session, user } = await renderParkingBar();

  await pressButton(user, 'Stop parking');

  expect(session.state).toBe('stopping');
  expect(screen.getByRole('heading', { name: 'Parking' })).toBeOnTheScreen();
});

test('shows a session that was started elsewhere', async () => {
  const { api } = await renderApp();

  await triggerEvent(() =>
    api.emit('session', {
      ...addSession(api, 'charge', { origin: 'token', kwh: 3 }),
    }),
  );

  expect(getButton(/Charging · 3\.0 kWh/)).toBeOnTheScreen();
});

test('restores a session after a restart without a connection', async () => {
  const { api, restartApp, user } = await renderParkingBar();
  await triggerEvent(() => api.setOffline(true));

  await restartApp();
  await pressButton(user, /Offline · session continues/);

  expect(screen.getByText('X-999-XX')).toBeOnTheScreen();
});

test('announces a session that ends off screen', async () => {
  const { api, session } = await renderParkingBar();

  await triggerEvent(() => endSession(api, session, 435));

  expect(screen.getByText('Parking has stopped')).toBeOnTheScreen();
});

test('keeps a start that failed off screen until the driver has opened it', async () => {
  const { api, restartApp, session, user } = await renderParkingBar({
    state: 'starting',
  });
  await triggerEvent(() => failCommand(api, session, 'timeout'));
  await restartApp();

  await pressButton(user, /Parking did not start/);
  await pressButton(user, 'Close');

  expect(screen.queryByText('Parking did not start')).not.toBeOnTheScreen();
});

test('keeps a failed stop visible', async () => {
  const { api, session } = await renderParkingBar({ state: 'stopping' });

  await triggerEvent(() => failCommand(api, session, 'timeout'));

  expect(getButton(/Stop not confirmed/)).toBeOnTheScreen();
});
