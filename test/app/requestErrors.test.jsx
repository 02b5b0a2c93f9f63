import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { openMyPolicy } from '../account/accountActions';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { advanceTime, renderApp } from '../renderApp';
import { pressButton } from '../userActions';

test('a slow call shows a skeleton, times out after 15 seconds and can be retried', async () => {
  const api = createFakeApi();
  api.setLatency(60000, 'listBudgets');
  const { user } = await renderApp({ api });
  await openMyPolicy(user);

  await advanceTime(14000);
  expect(screen.getAllByRole('progressbar', { name: 'Loading' })).toHaveLength(
    2,
  );
  await advanceTime(1000);
  expect(
    screen.getByText('This is taking too long. Please try again.'),
  ).toBeOnTheScreen();
  api.setLatency(0);
  await pressButton(user, 'Try again');

  expect(await screen.findByText('€ 400 left')).toBeOnTheScreen();
});

/** Answers the budgets' request with a `response` that openapi.json does not allow. */
async function openPolicyWithResponse(response) {
  const api = createFakeApi();
  const { platform } = await renderApp({ api });
  screen.unmount();

  async function sendRequest(config) {
    if (config.url !== '/me/budgets') {
      return api.httpAdapter(config);
    }
    if (response.status >= 400) {
      throw new AxiosError('Refused', undefined, config, null, { ...response });
    }
    return { ...response };
  }

  const { user } = await renderApp({
    api: { ...api, httpAdapter: sendRequest },
    platform,
  });
  await openMyPolicy(user);
}

test("shows the server's message for a code that the app does not know", async () => {
  await openPolicyWithResponse({
    status: 403,
    data: { code: 'newer_code', message: 'Your trial has ended.' },
  });

  expect(await screen.findByText('Your trial has ended.')).toBeOnTheScreen();
});

test.each([200, 401, 404, 502])(
  "a proxy's page with status %d leaves the cached data on the screen",
  async status => {
    await openPolicyWithResponse({ status, data: '<h1>Maintenance</h1>' });

    expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
    expect(screen.getByText('€ 400 left')).toBeOnTheScreen();
  },
);
