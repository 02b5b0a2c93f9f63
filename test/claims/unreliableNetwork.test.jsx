import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { buildClaim } from '../fakeApi/claimsRoutes';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { advanceTime } from '../renderApp';
import { getButton, pressButton } from '../userActions';
import {
  listClaimStatuses,
  renderExpenses,
  renderFilledForm,
} from './claimActions';

// 1 MB at 200 kbit/s.
const SLOW_TRANSFER_MS = 40000;

/** A fake API behind a proxy that answers every POST to `/claims` with its own HTML page. */
function createApiBehindProxy(status) {
  const api = createFakeApi();
  async function httpAdapter(config) {
    if (config.method !== 'post' || !config.url.startsWith('/claims')) {
      return api.httpAdapter(config);
    }
    const response = { status, data: '<h1>Maintenance</h1>', headers: {} };
    if (status >= 400) {
      throw new AxiosError(`status=${status}`, null, config, null, response);
    }
    return response;
  }
  return { ...api, httpAdapter };
}

/** A fake API that receives an upload only after SLOW_TRANSFER_MS, unless it was ended earlier. */
function createApiWithSlowUplink() {
  const api = createFakeApi();
  async function httpAdapter(config) {
    if (config.data instanceof FormData) {
      await new Promise(resolve => setTimeout(resolve, SLOW_TRANSFER_MS));
      if (config.signal.aborted || config.timeout < SLOW_TRANSFER_MS) {
        throw new AxiosError('Upload ended', AxiosError.ECONNABORTED, config);
      }
    }
    return api.httpAdapter(config);
  }
  return { ...api, httpAdapter };
}

async function submitWithSlowUpload() {
  const app = await renderFilledForm({ api: createApiWithSlowUplink() });
  await pressButton(app.user, 'Submit claim');
  return app;
}

test('an upload that takes 40 seconds succeeds', async () => {
  const { api } = await submitWithSlowUpload();

  await advanceTime(SLOW_TRANSFER_MS);

  expect(listClaimStatuses(api)).toEqual(['submitted']);
});

test('the form closes after 15 seconds, while a slow upload continues', async () => {
  await submitWithSlowUpload();

  await advanceTime(15000);

  expect(getButton('Parking, € 12.50, Sending…, Today')).toBeVisible();
});

test('a draft that is deleted during its upload is not submitted', async () => {
  const { api, user } = await submitWithSlowUpload();
  await advanceTime(15000);
  await pressButton(user, 'Parking, € 12.50, Sending…, Today');

  await pressButton(user, 'Delete draft');
  await pressButton(user, 'Delete');
  await advanceTime(SLOW_TRANSFER_MS);

  expect(listClaimStatuses(api)).toEqual(['draft']);
});

test('a receipt download that takes 40 seconds succeeds', async () => {
  const { api, user } = await renderExpenses({ claims: [buildClaim()] });
  api.setLatency(SLOW_TRANSFER_MS, 'getReceipt');
  await pressButton(user, /^Public transport/);

  await advanceTime(SLOW_TRANSFER_MS);

  expect(getButton('View receipt')).toBeVisible();
});

test.each([200, 404])(
  "a proxy's page with status %i leaves the draft queued",
  async status => {
    const { user } = await renderFilledForm({
      api: createApiBehindProxy(status),
    });

    await pressButton(user, 'Submit claim');

    expect(screen.getByText(/We will keep trying/)).toBeVisible();
  },
);
