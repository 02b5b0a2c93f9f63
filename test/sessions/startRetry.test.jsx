import { screen } from '@testing-library/react-native';
import { endSession, failCommand } from '../fakeApi/sessionsRoutes';
import { advanceTime, setAppState, triggerEvent } from '../renderApp';
import { getButton, pressButton } from '../userActions';
import {
  listNotifications,
  listStartBodies,
  pushUpdate,
  renderSession,
  renderStartPanel,
} from './sessionActions';

const countIdempotencyKeys = api =>
  new Set(listStartBodies(api).map(body => body.idempotencyKey)).size;

test('repeats the idempotency key after a lost reply', async () => {
  const { api, user } = await renderStartPanel('charge');
  api.dropNextReply('startSession');
  await pressButton(user, 'Start charging');
  await advanceTime(20000);

  await pressButton(user, 'Start charging');

  expect(listStartBodies(api)).toHaveLength(2);
  expect(countIdempotencyKeys(api)).toBe(1);
  expect(screen.getByText('Starting to charge…')).toBeOnTheScreen();
});

test('starts a new session when the session of a lost reply has ended since', async () => {
  const { api, user } = await renderStartPanel('park');
  api.dropNextReply('startSession');
  await pressButton(user, 'Start parking');
  await triggerEvent(() => endSession(api, api.state.sessions[0], 145));

  await pressButton(user, 'Start parking');

  expect(screen.getByText('Starting parking…')).toBeOnTheScreen();
});

test('notifies a driver who leaves the app before parking is confirmed', async () => {
  const { platform, session } = await renderSession('park', {
    state: 'starting',
  });

  await setAppState('background');

  expect(listNotifications(platform)).toMatchObject([
    {
      title: 'Check that parking has started',
      url: `ritpas://sessions/${session.id}`,
    },
  ]);
});

test('removes the notification of an unconfirmed start on return to the app', async () => {
  const { platform } = await renderSession('park', { state: 'starting' });
  await setAppState('background');

  await setAppState('active');

  expect(listNotifications(platform)).toEqual([]);
});

test('says that parking may be unpaid when the start request gets no reply', async () => {
  const { api, user } = await renderStartPanel('park');
  api.setLatency(60000);

  await pressButton(user, 'Start parking');
  await advanceTime(15000);

  expect(screen.getByText(/assume your parking is not paid/)).toBeOnTheScreen();
});

test('starts a new session with a new key after a failed start', async () => {
  const { api, user } = await renderStartPanel('park');
  await pressButton(user, 'Start parking');
  await triggerEvent(() => failCommand(api, api.state.sessions[0], 'timeout'));

  await pressButton(user, 'Try again');

  expect(countIdempotencyKeys(api)).toBe(2);
  expect(api.state.sessions[0]).toMatchObject({
    state: 'starting',
    licensePlate: 'X999XX',
  });
  expect(screen.getByText('Starting parking…')).toBeOnTheScreen();
});

test.each([
  ['charge', 'timeout', /The charge point did not respond/],
  ['charge', 'refused', /The charge point refused/],
  ['charge', 'connector_occupied', /This connector is in use/],
  ['charge', 'not_supported', /Use your charge token/],
  ['park', 'refused', /Your parking is not paid: the operator refused/],
])(
  'explains a %s start that failed with %s',
  async (type, failureReason, expectedNotice) => {
    const { api, session } = await renderSession(type, { state: 'starting' });

    await triggerEvent(() => failCommand(api, session, failureReason));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedNotice);
  },
);

test('fails a start after 60 s when the server stays silent', async () => {
  await renderSession('charge', { state: 'starting' });

  await advanceTime(59000);
  expect(screen.getByText('Starting to charge…')).toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.getByText('Charging did not start')).toBeOnTheScreen();
  expect(getButton('Try again')).toBeEnabled();
});

test('does not fail a start at once when the clock of the phone is ahead', async () => {
  await renderSession('park', {
    state: 'starting',
    stateChangedAt: '2027-01-10T09:36:00+01:00',
  });

  expect(screen.getByText('Starting parking…')).toBeOnTheScreen();
});

test('does not fail a start on resume before the server has answered', async () => {
  const { api } = await renderSession('park', { state: 'starting' });
  await setAppState('background');
  await advanceTime(120000);
  api.setLatency(1000);

  await setAppState('active');

  expect(screen.getByText('Starting parking…')).toBeOnTheScreen();
});

test('shows a session that turns active after its start had failed', async () => {
  const { api, session } = await renderSession('charge', { state: 'starting' });
  await triggerEvent(() => failCommand(api, session, 'timeout'));

  await pushUpdate(api, {
    state: 'active',
    failedCommand: null,
    failureReason: null,
    endedAt: null,
  });

  expect(getButton('Stop charging')).toBeEnabled();
});

test('cancels a pending start', async () => {
  const { user } = await renderSession('charge', { state: 'starting' });

  await pressButton(user, 'Cancel');

  expect(screen.getByText('Charging was cancelled')).toBeOnTheScreen();
});
