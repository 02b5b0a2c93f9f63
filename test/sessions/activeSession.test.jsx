import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { createId } from '../fakeApi/createId';
import { endSession, failCommand } from '../fakeApi/sessionsRoutes';
import {
  advanceTime,
  renderApp,
  setAppState,
  triggerEvent,
} from '../renderApp';
import { getButton, pressButton } from '../userActions';
import { pushUpdate, renderSession } from './sessionActions';

describe('charging', () => {
  test('estimates kWh times the tariff', async () => {
    await renderSession('charge', { kwh: 28.4 });

    expect(screen.getByText('€ 17.61')).toBeOnTheScreen();
  });

  test('subtracts the estimate from the budget', async () => {
    await renderSession('charge', { kwh: 28.4 });

    expect(screen.getByText('€ 232.39')).toBeOnTheScreen();
  });

  test.each([
    [64, 'kWh · battery 64%'],
    [null, 'kWh · 7% of budget'],
  ])(
    'with batteryPercent=%s the ring says "%s"',
    async (batteryPercent, expectedCaption) => {
      await renderSession('charge', { kwh: 28.4, batteryPercent });

      expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
    },
  );

  test('does not subtract another currency from the budget', async () => {
    await renderSession('charge', { kwh: 10, currency: 'CHF' });

    expect(screen.getByText('CHF 6.20')).toBeOnTheScreen();
    expect(screen.queryByText('Budget left after this')).not.toBeOnTheScreen();
  });

  test('shows a token session at a charger that is not on the map', async () => {
    await renderSession('charge', {
      origin: 'token',
      location: null,
      connector: null,
      tariffCentsPerKwh: null,
    });

    expect(
      screen.getByText('Price unknown · started with your charge token'),
    ).toBeOnTheScreen();
  });

  test('ignores a push with an older revision', async () => {
    const { api, session } = await renderSession('charge', {
      kwh: 28.4,
      revision: 5,
    });

    await triggerEvent(() =>
      api.emit('session', { ...session, kwh: 20, revision: 4 }),
    );

    expect(screen.getByText('28.4')).toBeOnTheScreen();
  });
});

describe('time', () => {
  test('derives the timer from timestamps after a time in the background', async () => {
    await renderSession('charge');
    await setAppState('background');

    jest.setSystemTime(new Date('2027-01-10T11:11:05+01:00'));
    await setAppState('active');

    expect(screen.getByText('1:30:05')).toBeOnTheScreen();
  });

  test('counts real time across the change to daylight saving time', async () => {
    jest.setSystemTime(new Date('2027-03-28T03:30:00+02:00'));

    await renderSession('park', { startedAt: '2027-03-28T01:30:00+01:00' });

    expect(screen.getByText('1:00:00')).toBeOnTheScreen();
  });

  test('raises the parking estimate with each started quarter of an hour', async () => {
    await renderSession('park', { startedAt: '2027-01-10T09:26:00+01:00' });
    expect(screen.getByText('€ 1.45')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText('€ 2.90')).toBeOnTheScreen();
  });

  test('freezes the parking estimate at the stop request', async () => {
    const { user } = await renderSession('park', {
      startedAt: '2027-01-10T09:26:10+01:00',
    });

    await pressButton(user, 'Stop parking');
    await advanceTime(30000);

    expect(screen.getByText('€ 1.45')).toBeOnTheScreen();
  });
});

describe('stopping', () => {
  test('opens the receipt when the cable is unplugged', async () => {
    const { api, session } = await renderSession('charge', { kwh: 41.2 });

    await triggerEvent(() => endSession(api, session, 2554));

    expect(screen.getByText('€ 25.54')).toBeOnTheScreen();
    expect(getButton('Done')).toBeOnTheScreen();
  });

  test('warns of further billing when the server stays silent for 60 s', async () => {
    await renderSession('charge', { state: 'stopping' });

    await advanceTime(60000);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /you may still be billed/,
    );
  });

  test('sends the stop again after it failed', async () => {
    const { api, session, user } = await renderSession('charge', {
      state: 'stopping',
    });
    await triggerEvent(() => failCommand(api, session, 'timeout'));

    await pressButton(user, 'Try again');

    expect(screen.getByText('Stopping charging…')).toBeOnTheScreen();
  });

  test('says that the session still runs when the stop request fails', async () => {
    const { api, user } = await renderSession('charge');
    api.refuseOperation('stopSession', { status: 500, code: 'internal_error' });

    await pressButton(user, 'Stop charging');

    expect(screen.getByRole('alert')).toHaveTextContent(/still running/);
  });

  test('says why Try again is disabled after a failed stop while offline', async () => {
    const { api } = await renderSession('charge', {
      state: 'failed',
      failedCommand: 'stop',
    });

    await triggerEvent(() => api.setOffline(true));

    expect(screen.getByRole('alert')).toHaveTextContent(/You are offline/);
  });

  test('disables Stop while offline and says that the session continues', async () => {
    const { api } = await renderSession('charge');

    await triggerEvent(() => api.setOffline(true));

    expect(getButton('Stop charging')).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(
      /Your session continues/,
    );
  });
});

describe('polling', () => {
  test('polls every 5 s while the socket is disconnected', async () => {
    const api = createFakeApi();
    api.setSocketAvailable(false);
    await renderSession('charge', { kwh: 1 }, { api });
    await pushUpdate(api, { kwh: 2.5 });

    await advanceTime(5100);

    expect(screen.getByText('2.5')).toBeOnTheScreen();
  });

  test('reaches the receipt without a socket', async () => {
    const api = createFakeApi();
    api.setSocketAvailable(false);
    const { session } = await renderSession(
      'charge',
      { state: 'stopping' },
      { api },
    );
    endSession(api, session, 2554);

    await advanceTime(5100);

    expect(
      await screen.findByRole('button', { name: 'Done' }),
    ).toBeOnTheScreen();
  });

  test('recovers a lost confirmation while the socket is connected', async () => {
    const { session } = await renderSession('park', { state: 'starting' });
    Object.assign(session, { state: 'active', revision: 2 });

    await advanceTime(5100);

    expect(getButton('Stop parking')).toBeEnabled();
  });

  test('sends no request for meter values while the socket is connected', async () => {
    const { api } = await renderSession('charge');
    const requestCount = api.getRequests('listSessions').length;

    await pushUpdate(api, { kwh: 2.5 });
    await advanceTime(20000);

    expect(api.getRequests('listSessions')).toHaveLength(requestCount);
  });
});

test('gives haptic feedback when the operator confirms the start', async () => {
  const { api, platform } = await renderSession('park', { state: 'starting' });

  await pushUpdate(api, { state: 'active' });

  expect(platform.haptics.triggerFeedback).toHaveBeenLastCalledWith('success');
});

test('explains a link to an unknown session', async () => {
  const { platform } = await renderApp();

  await triggerEvent(() =>
    platform.controls.openLink(`ritpas://sessions/${createId()}`),
  );

  expect(screen.getByText(/could not be found/)).toBeOnTheScreen();
});
