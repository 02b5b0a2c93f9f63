import { createHttpClient } from '../../src/api/httpClient';
import { createTokenStore } from '../../src/api/tokenStore';
import { revokeTokens } from '../fakeApi/accountRoutes';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';

async function createClientWithExpiredToken() {
  const api = createFakeApi();
  const platform = { ...createFakePlatform(), httpAdapter: api.httpAdapter };
  const tokenStore = createTokenStore(platform);
  const onSignInExpired = jest.fn();
  const client = createHttpClient({ platform, tokenStore, onSignInExpired });
  await tokenStore.saveTokens({
    accessToken: 'expired',
    refreshToken: api.state.refreshTokens[0],
  });
  return {
    api,
    platform,
    tokenStore,
    onSignInExpired,
    requestUser: () => client.sendRequest({ url: '/me' }),
  };
}

test('ten concurrent 401s cause one refresh', async () => {
  const { api, requestUser } = await createClientWithExpiredToken();

  const responses = await Promise.all(Array.from({ length: 10 }, requestUser));

  expect(responses.map(response => response.status)).toEqual(
    Array(10).fill(200),
  );
  expect(api.getRequests('refreshTokens')).toHaveLength(1);
});

test('a 401 that arrives after the refresh causes no second one', async () => {
  const { api, requestUser } = await createClientWithExpiredToken();
  api.setLatency(1000);
  const slowRequest = requestUser();
  await jest.advanceTimersByTimeAsync(0);
  api.setLatency(0);

  await requestUser();
  await jest.advanceTimersByTimeAsync(1000);

  await expect(slowRequest).resolves.toMatchObject({ status: 200 });
  expect(api.getRequests('refreshTokens')).toHaveLength(1);
});

test('a lost refresh reply does not sign the user out', async () => {
  const { api, onSignInExpired, requestUser } =
    await createClientWithExpiredToken();
  api.dropNextReply('refreshTokens');

  await expect(requestUser()).rejects.toMatchObject({ code: 'ERR_NETWORK' });

  await expect(requestUser()).resolves.toMatchObject({ status: 200 });
  expect(onSignInExpired).not.toHaveBeenCalled();
});

test('a server error during the refresh does not sign the user out', async () => {
  const { api, onSignInExpired, requestUser } =
    await createClientWithExpiredToken();
  api.refuseOperation('refreshTokens', {
    status: 503,
    code: 'service_unavailable',
  });

  await expect(requestUser()).rejects.toMatchObject({ status: 503 });

  expect(onSignInExpired).not.toHaveBeenCalled();
});

test('a refused refresh ends the sign-in', async () => {
  const { api, onSignInExpired, requestUser } =
    await createClientWithExpiredToken();
  revokeTokens(api.state);

  await expect(requestUser()).rejects.toMatchObject({ status: 401 });

  expect(onSignInExpired).toHaveBeenCalledTimes(1);
});

test('a refresh that completes after sign-out leaves the keychain empty', async () => {
  const { api, platform, tokenStore, requestUser } =
    await createClientWithExpiredToken();
  api.setLatency(1000, 'refreshTokens');
  const request = Promise.allSettled([requestUser()]);
  await jest.advanceTimersByTimeAsync(500);

  await tokenStore.clearTokens();
  await jest.advanceTimersByTimeAsync(500);
  await request;

  expect(await platform.secureStorage.getTokens()).toBeNull();
});

test("a previous user's request is not retried with the next user's token", async () => {
  const { api, tokenStore, requestUser } = await createClientWithExpiredToken();
  api.setLatency(1000);
  const request = Promise.allSettled([requestUser()]);
  await jest.advanceTimersByTimeAsync(500);

  await tokenStore.clearTokens();
  await tokenStore.saveTokens({
    accessToken: api.state.accessToken,
    refreshToken: 'next-user',
  });
  await jest.advanceTimersByTimeAsync(2000);
  await request;

  expect(api.getRequests('getMe')).toHaveLength(1);
});

test('a reply that arrives after sign-out is discarded', async () => {
  const { api, tokenStore, requestUser } = await createClientWithExpiredToken();
  await requestUser();
  api.setLatency(1000);
  const request = Promise.allSettled([requestUser()]);
  await jest.advanceTimersByTimeAsync(500);

  await tokenStore.clearTokens();
  await jest.advanceTimersByTimeAsync(500);

  expect(await request).toMatchObject([{ status: 'rejected' }]);
});

test('a slow keychain write does not outlive a sign-out', async () => {
  const { platform, tokenStore } = await createClientWithExpiredToken();
  const { setTokens } = platform.secureStorage;
  setTokens.mockImplementationOnce(async tokens => {
    await new Promise(resolve => setTimeout(resolve, 100));
    await setTokens(tokens);
  });
  tokenStore.saveTokens({ accessToken: 'access', refreshToken: 'refresh' });

  tokenStore.clearTokens();
  await jest.advanceTimersByTimeAsync(100);

  expect(await platform.secureStorage.getTokens()).toBeNull();
});
