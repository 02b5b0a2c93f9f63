import { fireEvent, screen } from '@testing-library/react-native';
import { buildClaim } from '../fakeApi/claimsRoutes';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { advanceTime, triggerEvent } from '../renderApp';
import { getButton, pressButton } from '../userActions';
import { enterAmount, renderExpenses, reopenExpenses } from './claimActions';

const REJECTION = {
  status: 'rejected',
  rejectReason: 'Receipt is not readable',
  reviewedAt: '2027-01-09T09:00:00Z',
};

const triggerEndReached = () =>
  triggerEvent(() =>
    fireEvent(screen.getByTestId('expense-list'), 'endReached'),
  );

test('lists claims by month, below their totals', async () => {
  await renderExpenses({
    claims: [
      buildClaim({ amountCents: 1000 }),
      buildClaim({ amountCents: 250, date: '2026-12-30' }),
    ],
  });

  expect(screen.getByText('€ 12.50')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeVisible();
});

test('requests the next page at the end of the list', async () => {
  const claims = Array.from({ length: 51 }, () => buildClaim());
  const { api } = await renderExpenses({ claims });

  await triggerEndReached();

  expect(api.getRequests('listClaims').at(-1).query.cursor).toBe(claims[49].id);
});

test('requests the next page when the list ends during a refetch', async () => {
  const claims = Array.from({ length: 51 }, () => buildClaim());
  const { api } = await renderExpenses({ claims });
  api.setLatency(1000, 'listClaims');
  await triggerEvent(() => api.emit('invalidate', { tags: ['Claims'] }));

  await triggerEndReached();
  await advanceTime(1000);
  await advanceTime(0);

  expect(api.getRequests('listClaims').at(-1).query.cursor).toBe(claims[49].id);
});

test('shows a rejection live, with its reason', async () => {
  const claim = buildClaim();
  const { api } = await renderExpenses({ claims: [claim] });

  Object.assign(claim, REJECTION);
  await triggerEvent(() => api.emit('invalidate', { tags: ['Claims'] }));

  expect(
    getButton('Public transport, € 31.40, Rejected, Receipt is not readable'),
  ).toBeVisible();
});

test('a failed list can be retried', async () => {
  const api = createFakeApi();
  const stopRefusing = api.refuseOperation('listClaims', {
    status: 500,
    code: 'internal_error',
  });
  const { user } = await renderExpenses({ api, claims: [buildClaim()] });
  stopRefusing();

  await pressButton(user, 'Try again');

  expect(getButton(/^Public transport/)).toBeVisible();
});

test('a policy without claims offers no new claim', async () => {
  const api = createFakeApi();
  api.state.policy.services = ['fuel'];

  await renderExpenses({ api });

  expect(screen.getByText('Claims are turned off')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'New claim' })).toBeNull();
});

test('a listed claim opens after a cold start without a connection', async () => {
  const app = await renderExpenses({ claims: [buildClaim()] });
  await triggerEvent(() => app.api.setOffline(true));
  await reopenExpenses(app);

  await pressButton(app.user, /^Public transport/);

  expect(screen.getByText('Train to Den Haag')).toBeVisible();
  expect(screen.getByText(/may be out of date/)).toBeVisible();
});

test('the detail opens the downloaded receipt in the viewer', async () => {
  const claim = buildClaim();
  const { user } = await renderExpenses({ claims: [claim] });
  await pressButton(user, /^Public transport/);

  await pressButton(user, 'View receipt');

  expect(screen.getByRole('img', { name: 'Receipt' })).toHaveProp('source', {
    uri: `file:///documents/receipts/full/${claim.receiptId}.jpg`,
  });
});

test('a failed receipt download can be retried', async () => {
  const { api, user } = await renderExpenses({ claims: [buildClaim()] });
  const stopRefusing = api.refuseOperation('getReceipt', {
    status: 500,
    code: 'internal_error',
  });
  await pressButton(user, /^Public transport/);
  stopRefusing();

  await pressButton(user, 'Try again');

  expect(getButton('View receipt')).toBeVisible();
});

describe('a rejected claim', () => {
  async function renderRejectedClaim({ isOffline = false } = {}) {
    const app = await renderExpenses({ claims: [buildClaim(REJECTION)] });
    await triggerEvent(() => app.api.setOffline(isOffline));
    await pressButton(app.user, /^Public transport/);
    await pressButton(app.user, 'Correct and resubmit');
    return app;
  }

  test('is corrected and submitted again with its receipt', async () => {
    const { api, user } = await renderRejectedClaim();

    await enterAmount('13.40');
    await pressButton(user, 'Submit claim');

    expect(api.state.claims).toMatchObject([
      { status: 'submitted', amountCents: 1340, note: 'Train to Den Haag' },
    ]);
    expect(getButton(/^Public transport.*Submitted/)).toBeVisible();
  });

  test('resumes an unfinished correction', async () => {
    const { user } = await renderRejectedClaim();
    await enterAmount('13.40');
    await pressButton(user, 'Close');

    await pressButton(user, 'Correct and resubmit');

    expect(screen.getByLabelText('Amount including VAT')).toHaveDisplayValue(
      '13.40',
    );
  });

  test('needs a new photo when its receipt cannot be downloaded', async () => {
    const { user } = await renderRejectedClaim({ isOffline: true });

    await pressButton(user, 'Save as draft');

    expect(
      screen.getByRole('alert', { name: 'Add a photo of the receipt.' }),
    ).toBeVisible();
    expect(getButton('Save as draft')).toBeDisabled();
  });
});
