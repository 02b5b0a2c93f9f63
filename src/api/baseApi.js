import { createApi } from '@reduxjs/toolkit/query/react';
import { isAxiosError } from 'axios';
import { connectionFailed } from './actions';
import { toApiError } from './errors';

async function sendQuery(
  { url, method, params, body, responseType = 'json', timeout },
  { dispatch, extra, signal },
) {
  try {
    const response = await extra.httpClient.sendRequest({
      url,
      method,
      params,
      data: body,
      responseType,
      timeout,
      signal,
    });
    return { data: response.status === 204 ? null : response.data };
  } catch (cause) {
    if (!isAxiosError(cause)) {
      extra.platform.crashReporter.captureException(cause);
      return { error: { status: null, code: 'unexpected_error' } };
    }
    const error = toApiError(cause);
    if (error.status === null && !signal.aborted) {
      dispatch(connectionFailed());
    }
    // The cached reply arrives first, so that no error screen flashes before it.
    await extra.offlineCache.waitUntilIdle();
    return { error };
  }
}

/** `generated/api.js` injects the endpoints. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
