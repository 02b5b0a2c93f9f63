import { fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  Animated,
  Dimensions,
  StatusBar,
} from 'react-native';
import {
  openLink,
  openMyPolicy,
  signInWithPassword,
} from '../account/accountActions';
import { renderApp } from '../renderApp';
import { addSession } from '../sessions/sessionActions';
import { pressButton } from '../userActions';

const getStatusBarStyle = () =>
  screen.UNSAFE_getByType(StatusBar).props.barStyle;

test('the status bar is light on a navy header', async () => {
  const { user } = await renderApp();

  await pressButton(user, 'Profile');

  expect(getStatusBarStyle()).toBe('light-content');
});

test('the status bar is dark on a plain screen that covers a navy one', async () => {
  const { user } = await renderApp();

  await openMyPolicy(user);

  expect(getStatusBarStyle()).toBe('dark-content');
});

test("Android's back button closes a dialog without confirming it", async () => {
  const { user } = await renderApp();
  await pressButton(user, 'Profile');
  await pressButton(user, 'Sign out');

  fireEvent(screen.getByText('Sign out?'), 'requestClose');

  expect(screen.queryByText('Sign out?')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

test("a link's dialog waits until another dialog has closed", async () => {
  const { platform, user } = await renderApp();
  await pressButton(user, 'Profile');
  await pressButton(user, 'Sign out');

  await openLink(platform, 'ritpas://sign-in?code=code');
  expect(screen.queryByText('Continue with this link?')).toBeNull();
  await pressButton(user, 'Cancel');

  expect(screen.getByText('Continue with this link?')).toBeOnTheScreen();
});

test('the line height stops growing together with the font size', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 3 } });

  await renderApp({ isSignedIn: false });

  expect(screen.getByText('New here?')).toHaveStyle({
    fontSize: 30,
    lineHeight: 42,
  });
  expect(screen.getByText('New here?')).toHaveProp('allowFontScaling', false);
});

test('a link to a screen opens after signing in', async () => {
  const { api, platform, user } = await renderApp({ isSignedIn: false });
  await openLink(platform, `ritpas://sessions/${addSession(api, 'charge').id}`);

  await signInWithPassword(user);

  expect(
    await screen.findByRole('heading', { name: 'Charging' }),
  ).toBeOnTheScreen();
});

test('the screen reader announces a refusal', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await signInWithPassword(user, 'sanne@voorbeeld.nl', 'wrong');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'The e-mail address or password is incorrect.',
  );
});

test.each(['Map', 'Transactions', 'Expenses', 'Card'])(
  'every button on %s has a name',
  async tab => {
    await renderApp({ tab });

    expect(screen.getAllByRole('button', { name: /\w/ })).toHaveLength(
      screen.getAllByRole('button').length,
    );
  },
);

test('the tab indicator does not spring under reduced motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  const { user } = await renderApp({ tab: 'Card' });
  const createSpring = jest.spyOn(Animated, 'spring');

  await user.press(screen.getByRole('tab', { name: 'Map' }));

  expect(createSpring).not.toHaveBeenCalled();
});
