import { screen } from '@testing-library/react-native';
import { buildClaim } from '../fakeApi/claimsRoutes';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { triggerEvent } from '../renderApp';
import { getButton, pressButton } from '../userActions';
import {
  enterAmount,
  fillNewClaim,
  listDraftPhotos,
  renderExpenses,
  renderFilledForm,
  reopenExpenses,
  selectDate,
} from './claimActions';

const HALF_PAST_MIDNIGHT = new Date('2027-01-10T00:30:00+01:00');

test.each([
  ['0,01', 1],
  ['10000', 1000000],
  ['€ 1.234,56', 123456],
])('submits the amount %p as %i cents', async (text, amountCents) => {
  const { api, user } = await renderFilledForm();

  await enterAmount(text);
  await pressButton(user, 'Submit claim');

  expect(api.state.claims).toMatchObject([{ amountCents }]);
});

test.each([
  ['0,00', 'The minimum is € 0.01.'],
  ['10000,01', 'The maximum is € 10,000.'],
  ['1.234', '1.234 is ambiguous. Type 1234, or use two decimals.'],
  ['abc', 'Enter an amount such as 12.50.'],
])('refuses the amount %p inline', async (text, expectedMessage) => {
  await renderFilledForm();

  await enterAmount(text);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(getButton('Submit claim')).toBeDisabled();
});

test.each([
  ['today', '2027-01-10'],
  ['90 days ago', '2026-10-12'],
])('at 00:30, accepts %s', async (description, date) => {
  jest.setSystemTime(HALF_PAST_MIDNIGHT);
  const { api, user } = await renderFilledForm();

  await selectDate(user, date);
  await pressButton(user, 'Submit claim');

  expect(api.state.claims).toMatchObject([{ date }]);
});

test.each([
  ['tomorrow', '2027-01-11', /in the future/],
  ['91 days ago', '2026-10-11', /more than 90 days ago/],
])('at 00:30, refuses %s', async (description, date, expectedMessage) => {
  jest.setSystemTime(HALF_PAST_MIDNIGHT);
  const { user } = await renderFilledForm();

  await selectDate(user, date);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(getButton('Submit claim')).toBeDisabled();
});

test('submitting an empty form names the missing fields', async () => {
  const { api, user } = await renderExpenses();
  await pressButton(user, 'New claim');

  await pressButton(user, 'Submit claim');

  expect(screen.getByText('Enter the amount.')).toBeVisible();
  expect(screen.getByText('Choose a category.')).toBeVisible();
  expect(api.state.claims).toEqual([]);
});

test('an exhausted budget disables Submit with the reason', async () => {
  const api = createFakeApi();
  api.state.budgets.find(({ service }) => service === 'expense').spentCents =
    20000;

  await renderFilledForm({ api });

  expect(screen.getByText('Budget for this service used up')).toBeVisible();
  expect(getButton('Submit claim')).toBeDisabled();
});

test('warns of a matching card payment, and still allows the claim', async () => {
  const api = createFakeApi();
  api.state.duplicateCheck = {
    duplicateOf: 'payment',
    merchantName: 'Garage Centrum',
  };

  await renderFilledForm({ api });

  expect(screen.getByText(/^Possible duplicate.*Garage Centrum/)).toBeVisible();
  expect(getButton('Submit claim')).toBeEnabled();
});

test('offline, warns of a matching claim', async () => {
  const claims = [buildClaim({ amountCents: 1250, date: '2027-01-10' })];
  const { api, user } = await renderExpenses({ claims });
  await triggerEvent(() => api.setOffline(true));

  await fillNewClaim(user);

  expect(screen.getByText(/you already claimed this amount/)).toBeVisible();
});

test('warns of a matching queued draft', async () => {
  const { api, user } = await renderFilledForm();
  await triggerEvent(() => api.setOffline(true));
  await pressButton(user, 'Save as draft');

  await fillNewClaim(user);

  expect(screen.getByText(/you already claimed this amount/)).toBeVisible();
});

test('an unfinished form survives a restart', async () => {
  const app = await renderFilledForm();

  await reopenExpenses(app);
  await pressButton(app.user, 'Parking, € 12.50, Unfinished, Today');

  expect(screen.getByLabelText('Amount including VAT')).toHaveDisplayValue(
    '12.50',
  );
});

test('an unfinished form is not sent after a restart', async () => {
  const app = await renderFilledForm();

  await reopenExpenses(app);

  expect(app.api.state.claims).toEqual([]);
});

test('deleting a draft removes its photo', async () => {
  const { platform, user } = await renderFilledForm();

  await pressButton(user, 'Delete draft');
  await pressButton(user, 'Delete');

  expect(screen.getByText('No claims yet')).toBeVisible();
  expect(listDraftPhotos(platform)).toEqual([]);
});
