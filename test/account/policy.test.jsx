import { screen } from '@testing-library/react-native';
import { createUser } from '../fakeApi/accountRoutes';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { advanceTime, renderApp } from '../renderApp';
import { pressButton } from '../userActions';
import { fillField, openMyPolicy } from './accountActions';

async function openDriverPicker() {
  const api = createFakeApi();
  const { user: admin, policy, budgets, colleagues } = api.state;
  admin.role = 'admin';
  colleagues.push({
    user: createUser({ name: 'Daan Bakker', email: 'daan@voorbeeld.nl' }),
    policy: { ...policy, region: 'NL' },
    budgets,
  });
  const { user } = await renderApp({ api });
  await openMyPolicy(user);
  await pressButton(user, 'Showing the policy of, Sanne Visser (you)');
  return user;
}

test('shows the region, what is left per service, and the excluded services', async () => {
  const api = createFakeApi();
  Object.assign(api.state.policy, {
    services: ['fuel', 'wash'],
    region: 'BENELUX',
  });
  api.state.budgets.forEach(budget =>
    Object.assign(budget, { spentCents: 7960 }),
  );
  const { user } = await renderApp({ api });

  await openMyPolicy(user);

  expect(
    await screen.findByText('Netherlands, Belgium and Luxembourg'),
  ).toBeOnTheScreen();
  expect(screen.getByText('€ 320.40 left')).toBeOnTheScreen();
  expect(screen.getByText('Used up')).toBeOnTheScreen();
  expect(screen.getAllByText('Not part of your policy')).toHaveLength(4);
  expect(screen.getByText('Budgets reset on 1 February.')).toBeOnTheScreen();
});

test('offers a driver no picker', async () => {
  const { user } = await renderApp();

  await openMyPolicy(user);

  expect(
    screen.queryByRole('button', { name: /Showing the policy of/ }),
  ).toBeNull();
});

test('offers a freelancer no driver picker', async () => {
  const api = createFakeApi();
  api.state.user.role = 'admin';
  const { user } = await renderApp({ api });

  await openMyPolicy(user);

  expect(api.getRequests('listCompanyUsers')).toHaveLength(1);
  expect(
    screen.queryByRole('button', { name: /Showing the policy of/ }),
  ).toBeNull();
});

test("shows an admin the chosen driver's policy", async () => {
  const user = await openDriverPicker();

  await user.press(await screen.findByRole('radio', { name: /Daan Bakker/ }));

  expect(
    await screen.findByText('Throughout the Netherlands'),
  ).toBeOnTheScreen();
});

test('searches the drivers', async () => {
  const user = await openDriverPicker();

  await fillField(user, 'Search by name or e-mail', 'daan');
  await advanceTime(250);

  expect(await screen.findByRole('radio')).toHaveTextContent(/Daan Bakker/);
});
