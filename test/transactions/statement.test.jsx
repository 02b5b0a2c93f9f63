import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp, triggerEvent } from '../renderApp';
import { getButton, pressButton, pressControl } from '../userActions';

async function openStatementSheet() {
  const app = await renderApp({ tab: 'Transactions' });
  await pressButton(app.user, 'Export');
  return app;
}

test.each([
  ['2027-01-10T09:00:00Z', 'Q4 2026'],
  ['2027-03-31T21:30:00Z', 'Q4 2026'],
  ['2027-03-31T22:30:00Z', 'Q1 2027'],
])('at %s, preselects the completed quarter %s', async (now, expectedName) => {
  jest.setSystemTime(new Date(now));

  await openStatementSheet();

  expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
});

test('names the address that receives the statement', async () => {
  const { user } = await openStatementSheet();

  await pressButton(user, 'E-mail Q4 2026');

  expect(
    await screen.findByText(/sanne@voorbeeld.nl receives a download link/),
  ).toBeOnTheScreen();
});

test('requests the previous quarter', async () => {
  const { api, user } = await openStatementSheet();

  await pressButton(user, 'E-mail Q4 2026');

  expect(api.getRequests('requestStatement')).toMatchObject([
    { body: { period: '2026-Q4' } },
  ]);
});

test('requests a month of an earlier year', async () => {
  const { api, user } = await openStatementSheet();

  await pressButton(user, 'Previous year');
  await pressControl(user, 'radio', 'March 2025');
  await pressButton(user, 'E-mail March 2025');

  expect(api.getRequests('requestStatement')).toMatchObject([
    { body: { period: '2025-03' } },
  ]);
});

test('disables the periods that have not started', async () => {
  const { user } = await openStatementSheet();

  await pressButton(user, 'Next year');

  expect(screen.getByRole('radio', { name: 'January 2027' })).toBeEnabled();
  expect(screen.getByRole('radio', { name: 'February 2027' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Q2 2027' })).toBeDisabled();
});

test("shows the server's reason when it refuses", async () => {
  const { api, user } = await openStatementSheet();
  api.refuseOperation('requestStatement', {
    status: 422,
    code: 'statement_period_in_future',
  });

  await pressButton(user, 'E-mail Q4 2026');

  expect(await screen.findByRole('alert')).toHaveTextContent(/not started yet/);
});

test('cannot be sent while offline', async () => {
  const { api } = await openStatementSheet();

  await triggerEvent(() => api.setOffline(true));

  expect(screen.getByRole('button', { name: 'E-mail Q4 2026' })).toBeDisabled();
});

test('preselects the quarter that ended while the app stayed open', async () => {
  const { user } = await renderApp({ tab: 'Transactions' });
  jest.setSystemTime(new Date('2027-04-01T09:00:00Z'));

  await pressButton(user, 'Export');

  expect(getButton('E-mail Q1 2027')).toBeOnTheScreen();
});

test('confirms the period that was sent, also after a tap on another one', async () => {
  const { api, user } = await openStatementSheet();
  api.setLatency(3000, 'requestStatement');
  await pressButton(user, 'E-mail Q4 2026');

  await pressControl(user, 'radio', 'Q3 2026');
  await advanceTime(3000);

  expect(screen.getByText(/download link for Q4 2026/)).toBeOnTheScreen();
});
