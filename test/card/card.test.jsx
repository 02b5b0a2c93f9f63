import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { renderApp, triggerEvent } from '../renderApp';
import { pressControl } from '../userActions';

const getBlockSwitch = () => screen.getByRole('switch', { name: 'Block card' });

function renderCardTab(cardFields) {
  const api = createFakeApi();
  Object.assign(api.state.card, cardFields);
  return renderApp({ api, tab: 'Card' });
}

test('shows the masked number and the status', async () => {
  await renderCardTab();

  expect(screen.getByText('•••• 4821')).toBeOnTheScreen();
  expect(screen.getByText('Your card is active')).toBeOnTheScreen();
});

test('says that a card without a number is being prepared', async () => {
  await renderCardTab({ last4: null, network: null });

  expect(screen.getByText(/Your card is being prepared/)).toBeOnTheScreen();
});

test('blocks the card', async () => {
  const { user } = await renderCardTab();

  await pressControl(user, 'switch', 'Block card');

  expect(await screen.findByText('Blocked')).toBeOnTheScreen();
  expect(getBlockSwitch()).toBeChecked();
});

test('unblocks the card', async () => {
  const { user } = await renderCardTab({ status: 'blocked' });

  await pressControl(user, 'switch', 'Block card');

  expect(await screen.findByText('Your card is active')).toBeOnTheScreen();
});

test('shows a confirmed block without waiting for the refetch', async () => {
  const { api, user } = await renderCardTab();
  api.setLatency(10000, 'getCard');

  await pressControl(user, 'switch', 'Block card');

  expect(await screen.findByText('Blocked')).toBeOnTheScreen();
});

test('does not show the card as blocked when blocking fails', async () => {
  const { api, user } = await renderCardTab();
  api.refuseOperation('blockCard', { status: 500, code: 'internal_error' });

  await pressControl(user, 'switch', 'Block card');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(getBlockSwitch()).not.toBeChecked();
});

test('disables every write while offline', async () => {
  const { api } = await renderCardTab();

  await triggerEvent(() => api.setOffline(true));

  expect(getBlockSwitch()).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add to wallet' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Request' })).toBeDisabled();
});
