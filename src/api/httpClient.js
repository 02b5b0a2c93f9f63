import axios, { CanceledError } from 'axios';

const REQUEST_TIMEOUT_MS = 15000;
const HEALTH_TIMEOUT_MS = 5000;

// A proxy's 401 page says nothing about the tokens.
const isUnauthorized = ({ response }) =>
  response?.status === 401 && typeof response.data !== 'string';

export function createHttpClient({ platform, tokenStore, onSignInExpired }) {
  const client = axios.create({
    adapter: platform.httpAdapter,
    baseURL: platform.config.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Serializes arrays as `types=fuel&types=charge`.
    paramsSerializer: { indexes: null },
    // Rejects a body that is not JSON, instead of returning it as text.
    transitional: { silentJSONParsing: false },
  });
  let pendingRefresh = null;

  const sendWithToken = (config, token) =>
    client.request({
      ...config,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    });

  /** Sends a request whose 401 ends the sign-in, unless `tokens` were replaced meanwhile. */
  async function sendFinalAttempt(config, tokens, tokenName) {
    try {
      return await sendWithToken(config, tokens[tokenName]);
    } catch (error) {
      if (isUnauthorized(error) && tokenStore.getTokens() === tokens) {
        onSignInExpired();
      }
      throw error;
    }
  }

  async function rotateTokens(tokens) {
    const response = await sendFinalAttempt(
      { method: 'POST', url: '/auth/refresh' },
      tokens,
      'refreshToken',
    );
    // A reply that arrives after sign-out must not refill the keychain.
    if (tokenStore.getTokens() === tokens) {
      await tokenStore.saveTokens(response.data);
    }
  }

  /** Replaces `rejectedTokens` if they are still current. Concurrent callers share one request. */
  async function refreshTokens(rejectedTokens) {
    if (tokenStore.getTokens() === rejectedTokens) {
      pendingRefresh ??= rotateTokens(rejectedTokens).finally(() => {
        pendingRefresh = null;
      });
    }
    await pendingRefresh;
  }

  function assertSameSignIn(generation) {
    if (tokenStore.getGeneration() !== generation) {
      throw new CanceledError(`Sign-in generation=${generation} has ended`);
    }
  }

  /**
   * Sends an axios request with the access token. A 401 causes one refresh and one retry. After a
   * sign-out, the request is not retried for the next user and its reply is discarded.
   */
  async function sendRequest(config) {
    const tokens = tokenStore.getTokens();
    const generation = tokenStore.getGeneration();
    let response;
    try {
      response = await sendWithToken(config, tokens?.accessToken);
    } catch (error) {
      if (!tokens || !isUnauthorized(error)) {
        throw error;
      }
      await refreshTokens(tokens);
      assertSameSignIn(generation);
      response = await sendFinalAttempt(
        config,
        tokenStore.getTokens(),
        'accessToken',
      );
    }
    assertSameSignIn(generation);
    return response;
  }

  // A captive portal answers 200, so only the API's own 204 counts.
  const checkHealth = () =>
    client.get('/health', { timeout: HEALTH_TIMEOUT_MS }).then(
      response => response.status === 204,
      () => false,
    );

  return { sendRequest, refreshTokens, checkHealth };
}
