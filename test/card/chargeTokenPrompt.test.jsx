import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { pressControl } from '../map/mapActions';
import { renderApp, triggerEvent } from '../renderApp';

const queryPrompt = () => screen.queryByText('You can now charge');

function renderWithoutToken(services) {
  const api = createFakeApi();
  api.state.isChargeTokenPromptShown = false;
  api.state.policy.services = services;
  return renderApp({ api });
}

const enableCharging = api =>
  triggerEvent(() => {
    api.state.policy.services.push('charge');
    api.emit('invalidate', { tags: ['Policy', 'ChargeToken'] });
  });

test('stays closed while the policy has no charging', async () => {
  await renderWithoutToken(['fuel']);

  expect(queryPrompt()).not.toBeOnTheScreen();
});

test('opens when the admin enables charging while the app is open', async () => {
  const { api } = await renderWithoutToken(['fuel']);

  await enableCharging(api);

  expect(queryPrompt()).toBeOnTheScreen();
});

test('waits until the driver is back on a tab', async () => {
  const { api, user } = await renderWithoutToken(['fuel']);
  await pressControl(user, 'button', 'Profile');
  await enableCharging(api);
  expect(queryPrompt()).not.toBeOnTheScreen();

  await pressControl(user, 'button', 'Back');

  expect(queryPrompt()).toBeOnTheScreen();
});

test('Later requests nothing, and the prompt does not return', async () => {
  const { api, user, restartApp } = await renderWithoutToken(['charge']);

  await pressControl(user, 'button', 'Later');
  await restartApp();

  expect(queryPrompt()).not.toBeOnTheScreen();
  expect(api.state.chargeToken.state).toBe('none');
});

test('stays open with the reason when the request fails', async () => {
  const { api, user } = await renderWithoutToken(['charge']);
  api.refuse('requestChargeToken', {
    status: 403,
    code: 'service_not_allowed',
  });

  await pressControl(user, 'button', 'Request');

  expect(await screen.findByText(/not part of your policy/)).toBeOnTheScreen();
  expect(queryPrompt()).toBeOnTheScreen();
});

test('leads to an empty address form for delivery at home', async () => {
  const { user } = await renderWithoutToken(['charge']);

  await pressControl(user, 'button', 'Send it to my home');

  expect(screen.getByLabelText('Street and number')).toHaveProp('value', '');
});
