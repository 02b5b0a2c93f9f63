import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { endSession } from '../fakeApi/sessionsRoutes';
import { triggerEvent } from '../renderApp';
import { pressButton, pressControl } from '../userActions';
import {
  addSession,
  createApiWithPlates,
  pushUpdate,
  renderStartPanel,
} from './sessionActions';

test('acceptance check 2: an exhausted budget refuses the start and creates no session', async () => {
  const api = createFakeApi();
  const budget = api.state.budgets.find(({ service }) => service === 'charge');
  Object.assign(budget, { limitCents: 5000, spentCents: 5000 });
  const { user } = await renderStartPanel('charge', { api });

  await pressButton(user, 'Start charging');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Budget for this service used up',
  );
  expect(api.state.sessions).toEqual([]);
});

test('acceptance check 3: a charging session goes from starting to active to ended and is listed with its kWh', async () => {
  const { api, user } = await renderStartPanel('charge');

  await pressButton(user, 'Start charging');
  expect(screen.getByText('Starting to charge…')).toBeOnTheScreen();

  await pushUpdate(api, { state: 'active', kwh: 41.2 });
  expect(screen.getByText('41.2')).toBeOnTheScreen();

  await pressButton(user, 'Stop charging');
  expect(screen.getByText('Stopping charging…')).toBeOnTheScreen();

  await triggerEvent(() => endSession(api, api.state.sessions[0], 2554));
  await pressButton(user, 'Done');
  await pressControl(user, 'tab', 'Transactions');

  expect(await screen.findByText(/41\.2 kWh/)).toBeOnTheScreen();
});

test('acceptance check 4: a second parking session is blocked with a notice', async () => {
  const api = createApiWithPlates();
  addSession(api, 'park');
  const { user } = await renderStartPanel('park', { api });

  await pressButton(user, 'Start parking');

  expect(screen.getByRole('alert')).toHaveTextContent(/Stop that one first/);
  expect(api.state.sessions).toHaveLength(1);
});
