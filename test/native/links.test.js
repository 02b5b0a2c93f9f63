import { Linking } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { links } from '../../native/links';
import { registerNotificationHandlers } from '../../native/notifications';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const notification = { data: { url: 'ritpas://sessions/1' } };
const listener = jest.fn();
let unsubscribe;

function emitNotificationEvent(registerHandler, type) {
  const [handleEvent] = registerHandler.mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

beforeEach(() => {
  jest.clearAllMocks();
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
  Linking.getInitialURL.mockResolvedValue(null);
  notifee.getInitialNotification.mockResolvedValue(null);
  registerNotificationHandlers();
  unsubscribe = links.subscribe(listener);
});

afterEach(() => unsubscribe());

test('has no initial URL after a plain launch', async () => {
  expect(await links.getInitialUrl()).toBeNull();
});

test('returns the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue('ritpas://sign-in?code=abc');

  expect(await links.getInitialUrl()).toBe('ritpas://sign-in?code=abc');
});

test('returns the URL of the notification that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });

  expect(await links.getInitialUrl()).toBe('ritpas://sessions/1');
});

test('delivers a link that arrives while the app runs', () => {
  const [, emitLink] = Linking.addEventListener.mock.lastCall;

  emitLink({ url: 'ritpas://sign-in?code=abc' });

  expect(listener).toHaveBeenCalledWith('ritpas://sign-in?code=abc');
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers a notification tap from %s as its URL',
  async methodName => {
    await emitNotificationEvent(notifee[methodName], EventType.PRESS);

    expect(listener).toHaveBeenCalledWith('ritpas://sessions/1');
  },
);

test('ignores a dismissed notification', async () => {
  await emitNotificationEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('delivers nothing after unsubscribing', async () => {
  unsubscribe();

  await emitNotificationEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(listener).not.toHaveBeenCalled();
});
