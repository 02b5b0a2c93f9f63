import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { createFuelStation } from '../fakeApi/mapFactories';
import { listMarkerTitles, waitForDebounce } from '../map/mapActions';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';
import {
  fillField,
  findMapTab,
  getLatestMagicLink,
  openLink,
} from './accountActions';

test('acceptance check 1: a new account sees only the services and region of its policy', async () => {
  const api = createFakeApi();
  Object.assign(api.state.policy, {
    services: ['fuel', 'charge'],
    region: 'NL',
  });
  api.state.locations.push(
    createFuelStation({
      name: 'Tankpunt Antwerpen',
      countryCode: 'BE',
      lat: 51.22,
      lon: 4.4,
    }),
  );
  const { platform, user } = await renderApp({ api, isSignedIn: false });

  await pressButton(user, 'Create an account');
  await fillField(user, 'E-mail address', 'daan@voorbeeld.nl');
  await pressButton(user, 'Send link');
  await openLink(platform, getLatestMagicLink(api));
  await fillField(user, 'First and last name', 'Daan Bakker');
  await pressButton(user, 'Continue');
  await fillField(user, 'Invite code', 'RITPAS42');
  await pressButton(user, 'Join company');
  await findMapTab();
  await waitForDebounce();

  expect(listMarkerTitles()).toEqual([
    'Laadplein Jaarbeurs',
    'Tankpunt Lage Weide',
  ]);
  expect(
    screen.getAllByRole('checkbox').map(chip => chip.props.accessibilityLabel),
  ).toEqual(['Fuel', 'Charge']);
});

test('acceptance check 11: switching to English changes all labels without a restart', async () => {
  const api = createFakeApi();
  api.state.user.locale = 'nl';
  const { user } = await renderApp({ api });
  await user.press(screen.getByRole('button', { name: 'Profiel' }));

  await user.press(screen.getByRole('radio', { name: 'English' }));

  expect(
    await screen.findByRole('heading', { name: 'Language' }),
  ).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Back' }));
  expect(
    screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel),
  ).toEqual(['Map', 'Transactions', 'Expenses', 'Card']);
  expect(api.state.user.locale).toBe('en');
});
