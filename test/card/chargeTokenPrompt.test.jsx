import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import {
  advanceTime,
  renderApp,
  setAppState,
  triggerEvent,
} from '../renderApp';
import { pressButton, pressControl } from '../userActions';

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
  await pressButton(user, 'Profile');
  await enableCharging(api);
  expect(queryPrompt()).not.toBeOnTheScreen();

  await pressButton(user, 'Back');

  expect(queryPrompt()).toBeOnTheScreen();
});

test('waits until an open sheet has closed', async () => {
  const { api, user } = await renderWithoutToken(['fuel']);
  await pressControl(user, 'tab', 'Transactions');
  await pressButton(user, 'Export');
  await enableCharging(api);
  expect(api.state.isChargeTokenPromptShown).toBe(false);

  await pressButton(user, 'Close');

  expect(queryPrompt()).toBeOnTheScreen();
});

test('does not count as shown while the app is in the background', async () => {
  const { api } = await renderWithoutToken(['fuel']);
  api.setLatency(1000, 'getChargeToken');
  await enableCharging(api);

  await setAppState('background');
  await advanceTime(1000);
  await advanceTime(0);

  expect(api.state.isChargeTokenPromptShown).toBe(false);
});

test('does not return when storing that it was shown failed at first', async () => {
  const { api, user, restartApp } = await renderWithoutToken(['fuel']);
  const stopRefusing = api.refuseOperation('markChargeTokenPromptShown', {
    status: 500,
    code: 'internal_error',
  });
  await enableCharging(api);
  stopRefusing();

  await pressButton(user, 'Later');
  await restartApp();

  expect(queryPrompt()).not.toBeOnTheScreen();
});

test('Later requests nothing', async () => {
  const { api, user } = await renderWithoutToken(['charge']);

  await pressButton(user, 'Later');

  expect(api.state.chargeToken.state).toBe('none');
});

test('does not return after Later', async () => {
  const { user, restartApp } = await renderWithoutToken(['charge']);

  await pressButton(user, 'Later');
  await restartApp();

  expect(queryPrompt()).not.toBeOnTheScreen();
});

test('stays open with the reason when the request fails', async () => {
  const { api, user } = await renderWithoutToken(['charge']);
  api.refuseOperation('requestChargeToken', {
    status: 403,
    code: 'service_not_allowed',
  });

  await pressButton(user, 'Request');

  expect(await screen.findByText(/not part of your policy/)).toBeOnTheScreen();
  expect(queryPrompt()).toBeOnTheScreen();
});

test('leads to an empty address form for delivery at home', async () => {
  const { user } = await renderWithoutToken(['charge']);

  await pressButton(user, 'Send it to my home');

  expect(screen.getByLabelText('Street and number')).toHaveProp('value', '');
});
