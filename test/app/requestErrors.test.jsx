import { screen } from '@testing-library/react-native';
import { toApiError } from '../../src/api/errors';
import { openMyPolicy, pressButton } from '../account/accountActions';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { advanceTime, renderApp } from '../renderApp';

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

test("shows the server's message for a code that the app does not know", async () => {
  const api = createFakeApi();
  const response = {
    status: 403,
    data: { code: 'newer_code', message: 'Your trial has ended.' },
  };
  const httpAdapter = config =>
    config.url === '/me'
      ? Promise.reject({ isAxiosError: true, response })
      : api.httpAdapter(config);

  await renderApp({ api: { ...api, httpAdapter } });

  expect(screen.getByText('Your trial has ended.')).toBeOnTheScreen();
});

test("treats a proxy's error page as an unreachable server", () => {
  const response = { status: 502, data: '<h1>Bad Gateway</h1>' };

  expect(toApiError({ response })).toEqual({
    status: null,
    code: 'network_error',
  });
});
