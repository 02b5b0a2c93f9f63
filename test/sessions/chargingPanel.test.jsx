import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { createConnector } from '../fakeApi/mapFactories';
import {
  openLocation,
  renderMapInUtrecht,
  waitForDebounce,
} from '../map/mapActions';
import { triggerEvent } from '../renderApp';
import { getButton, pressButton, pressControl } from '../userActions';
import {
  findLocation,
  listStartBodies,
  renderStartPanel,
} from './sessionActions';

const getSelectedConnector = () => screen.getByRole('radio', { checked: true });

const createFee = fields => ({
  afterMinutes: null,
  afterKwh: null,
  startTime: null,
  endTime: null,
  weekdays: null,
  ...fields,
});

function renderConnectors(...connectorFields) {
  const api = createFakeApi();
  findLocation(api, 'charge').connectors = connectorFields.map(createConnector);
  return renderStartPanel('charge', { api });
}

test('preselects the first connector that the app can start', async () => {
  await renderConnectors(
    { status: 'occupied' },
    { canStartRemotely: false },
    { evseNumber: '7' },
  );

  expect(getSelectedConnector()).toHaveTextContent(/No\. 7/);
});

test('preselects a connector that matches the filter of the map', async () => {
  const { user } = await renderMapInUtrecht();
  await pressButton(user, 'Filters');
  await pressControl(user, 'radio', 'Type 2');
  await pressButton(user, 'Done');
  await waitForDebounce();

  await openLocation(user, /Laadplein Jaarbeurs/);

  expect(getSelectedConnector()).toHaveTextContent(/Type 2 · 22 kW/);
});

test('keeps the selection when that connector becomes occupied', async () => {
  const { api } = await renderStartPanel('charge');

  findLocation(api, 'charge').connectors[0].status = 'occupied';
  await triggerEvent(() => api.emit('invalidate', { tags: ['Locations'] }));

  expect(getSelectedConnector()).toHaveTextContent(/In use.*No\. 1041/);
});

test('starts the connector that the driver chose', async () => {
  const { api, user } = await renderStartPanel('charge');

  await pressControl(user, 'radio', /No\. 1042/);
  await pressButton(user, 'Start charging');

  expect(listStartBodies(api)).toMatchObject([
    { connectorId: findLocation(api, 'charge').connectors[1].id },
  ]);
});

test('shows the age of a status', async () => {
  await renderConnectors({ statusUpdatedAt: '2027-01-10T08:16:00Z' });

  expect(getSelectedConnector()).toHaveTextContent(/25 min ago/);
});

test.each([
  [{ type: 'start', amountCents: 35 }, 'Start fee € 0.35'],
  [
    { type: 'time', amountCents: 120, weekdays: [6, 7] },
    'Time fee € 1.20 per hour (Sat, Sun)',
  ],
  [
    { type: 'idle', amountCents: 1500, afterMinutes: 45 },
    'Idle fee € 15.00 per hour after 45 min',
  ],
  [
    { type: 'energy', amountCents: 29, startTime: '23:00', endTime: '07:00' },
    '€ 0.29/kWh from 23:00 until 07:00',
  ],
])('shows the fee %j before the start', async (fee, expectedText) => {
  await renderConnectors({ fees: [createFee(fee)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows a missing price as unknown', async () => {
  await renderConnectors({ tariffCentsPerKwh: null, currency: null });

  expect(getSelectedConnector()).toHaveTextContent(/Price unknown/);
});

test.each([
  [422, 'connector_occupied', /This connector is in use/],
  [422, 'connector_offline', /This connector is out of order/],
  [403, 'service_not_allowed', /not part of your policy/],
  [403, 'region_not_allowed', /outside the region/],
])('shows its own notice for %d %s', async (status, code, expectedNotice) => {
  const { api, user } = await renderStartPanel('charge');
  api.refuseOperation('startSession', { status, code });

  await pressButton(user, 'Start charging');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedNotice);
});

test('drops a refusal when another connector is chosen', async () => {
  const { api, user } = await renderStartPanel('charge');
  api.refuseOperation('startSession', {
    status: 422,
    code: 'connector_occupied',
  });
  await pressButton(user, 'Start charging');

  await pressControl(user, 'radio', /No\. 1042/);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('disables Start while offline', async () => {
  const { api } = await renderStartPanel('charge');

  await triggerEvent(() => api.setOffline(true));

  expect(getButton('Start charging')).toBeDisabled();
  expect(
    screen.getByText(/You can start once you are back online/),
  ).toBeOnTheScreen();
});
