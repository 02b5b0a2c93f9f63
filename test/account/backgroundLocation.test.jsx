import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';
import { advanceTime, renderApp, setAppState } from '../renderApp';
import { pressButton } from '../userActions';

const getToggle = () =>
  screen.getByRole('switch', { name: 'Background location' });

async function openDisclosure(permissionStatuses) {
  const platform = createFakePlatform();
  Object.assign(platform.controls.permissionStatuses, permissionStatuses);
  const app = await renderApp({ platform });
  await pressButton(app.user, 'Profile');
  await app.user.press(getToggle());
  return app;
}

test('requests foreground location, notifications and background location in that order', async () => {
  const { api, platform, user } = await openDisclosure({
    backgroundLocation: 'denied',
  });

  await pressButton(user, 'Continue');

  expect(platform.permissions.requestPermission.mock.calls.flat()).toEqual([
    'location',
    'notifications',
    'backgroundLocation',
  ]);
  expect(api.state.user.bgLocation).toBe(true);
});

test('requests nothing when the disclosure is cancelled', async () => {
  const { platform, user } = await openDisclosure();

  await pressButton(user, 'Cancel');

  expect(platform.permissions.requestPermission).not.toHaveBeenCalled();
  expect(getToggle()).not.toBeChecked();
});

test('leads to the settings when the permission is blocked', async () => {
  const { platform, user } = await openDisclosure({
    backgroundLocation: 'blocked',
  });
  await pressButton(user, 'Continue');

  await pressButton(user, 'Open settings');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /no parking reminders until/,
  );
  expect(platform.permissions.openSettings).toHaveBeenCalledTimes(1);
});

test('keeps leading to the settings when Android reports a blocked permission as denied', async () => {
  const { platform, user } = await openDisclosure({
    backgroundLocation: 'blocked',
  });
  await pressButton(user, 'Continue');

  await setAppState('background');
  platform.controls.permissionStatuses.backgroundLocation = 'denied';
  await setAppState('active');

  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});

test('removes the warning once the permission is granted in the settings', async () => {
  const { platform, user } = await openDisclosure({
    backgroundLocation: 'blocked',
  });
  await pressButton(user, 'Continue');

  await setAppState('background');
  platform.controls.permissionStatuses.backgroundLocation = 'granted';
  await setAppState('active');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(getToggle()).toBeChecked();
});

test('turns off with one tap', async () => {
  const { api, user } = await openDisclosure();
  await pressButton(user, 'Continue');

  await user.press(getToggle());
  await advanceTime(0);

  expect(api.state.user.bgLocation).toBe(false);
});
