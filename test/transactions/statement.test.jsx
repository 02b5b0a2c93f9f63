import { screen } from '@testing-library/react-native';
import { pressControl } from '../map/mapActions';
import { renderApp, triggerEvent } from '../renderApp';

async function openStatementSheet() {
  const app = await renderApp({ tab: 'Transactions' });
  await pressControl(app.user, 'button', 'Export');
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

test('requests the quarter and names the address that receives it', async () => {
  const { api, user } = await openStatementSheet();

  await pressControl(user, 'button', 'E-mail Q4 2026');

  expect(
    await screen.findByText(/sanne@voorbeeld.nl receives a download link/),
  ).toBeOnTheScreen();
  expect(api.getRequests('requestStatement')).toMatchObject([
    { body: { period: '2026-Q4' } },
  ]);
});

test('requests a month of an earlier year', async () => {
  const { api, user } = await openStatementSheet();

  await pressControl(user, 'button', 'Previous year');
  await pressControl(user, 'radio', 'March 2025');
  await pressControl(user, 'button', 'E-mail March 2025');

  expect(api.getRequests('requestStatement')).toMatchObject([
    { body: { period: '2025-03' } },
  ]);
});

test('disables the periods that have not started', async () => {
  const { user } = await openStatementSheet();

  await pressControl(user, 'button', 'Next year');

  expect(screen.getByRole('radio', { name: 'January 2027' })).toBeEnabled();
  expect(screen.getByRole('radio', { name: 'February 2027' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Q2 2027' })).toBeDisabled();
});

test("shows the server's reason when it refuses", async () => {
  const { api, user } = await openStatementSheet();
  api.refuse('requestStatement', {
    status: 422,
    code: 'statement_period_in_future',
  });

  await pressControl(user, 'button', 'E-mail Q4 2026');

  expect(await screen.findByRole('alert')).toHaveTextContent(/not started yet/);
});

test('cannot be sent while offline', async () => {
  const { api } = await openStatementSheet();

  await triggerEvent(() => api.setOffline(true));

  expect(screen.getByRole('button', { name: 'E-mail Q4 2026' })).toBeDisabled();
});
