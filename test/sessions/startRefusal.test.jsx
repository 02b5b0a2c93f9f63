import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { advanceTime, triggerEvent } from '../renderApp';
import { pressButton } from '../userActions';
import {
  addSession,
  createApiWithPlates,
  pushUpdate,
  renderStartPanel,
} from './sessionActions';

const BUDGET_REFUSAL = 'Budget for this service used up';

const findChargeBudget = api =>
  api.state.budgets.find(({ service }) => service === 'charge');

test('a budget refusal disappears when the budget is raised', async () => {
  const api = createFakeApi();
  Object.assign(findChargeBudget(api), { limitCents: 5000, spentCents: 5000 });
  const { user } = await renderStartPanel('charge', { api });
  await pressButton(user, 'Start charging');
  expect(screen.getByText(BUDGET_REFUSAL)).toBeOnTheScreen();

  findChargeBudget(api).limitCents = 9000;
  await triggerEvent(() => api.emit('invalidate', { tags: ['Budgets'] }));
  await advanceTime(0);

  expect(screen.queryByText(BUDGET_REFUSAL)).toBeNull();
});

test('a budget refusal is shown although the cached budget has room', async () => {
  const { api, user } = await renderStartPanel('charge');
  Object.assign(findChargeBudget(api), { limitCents: 5000, spentCents: 5000 });

  await pressButton(user, 'Start charging');

  expect(screen.getByText(BUDGET_REFUSAL)).toBeOnTheScreen();
});

test('the refusal of a second session disappears when the first ends', async () => {
  const api = createApiWithPlates();
  addSession(api, 'park');
  const { user } = await renderStartPanel('park', { api });
  await pressButton(user, 'Start parking');
  expect(screen.getByText(/Stop that one first/)).toBeOnTheScreen();

  await pushUpdate(api, { state: 'ended', endedAt: new Date().toISOString() });

  expect(screen.queryByText(/Stop that one first/)).toBeNull();
});

test('another refusal stays when an open session ends', async () => {
  const api = createApiWithPlates();
  addSession(api, 'park');
  api.refuseOperation('startSession', {
    status: 403,
    code: 'budget_exhausted',
  });
  const { user } = await renderStartPanel('park', { api });
  await pressButton(user, 'Start parking');

  await pushUpdate(api, { state: 'ended', endedAt: new Date().toISOString() });

  expect(screen.getByText(BUDGET_REFUSAL)).toBeOnTheScreen();
});
