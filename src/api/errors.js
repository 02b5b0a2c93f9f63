/**
 * @typedef {object} ApiError
 * @property {number | null} status The HTTP status, or null when the API did not reply.
 * @property {string} code A key of `i18n/<language>/errors.json`.
 * @property {string} [message] The server's text, shown for a code that the app does not know.
 * @property {object} [fieldErrors]
 * @property {number} [retryAfterSeconds]
 */

const GATEWAY_STATUSES = [502, 503, 504];
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** @returns {ApiError} */
export function toApiError({ code, response }) {
  if (!response) {
    return {
      status: null,
      code: code === 'ECONNABORTED' ? 'request_timeout' : 'network_error',
    };
  }
  const { status, data } = response;
  if (data?.code) {
    return { ...data, status };
  }
  // Without the API's error body, the reply comes from a proxy. A 2xx is then its maintenance page.
  if (status < 300 || GATEWAY_STATUSES.includes(status)) {
    return { status: null, code: 'network_error' };
  }
  return {
    status,
    code: status === 413 ? 'request_too_large' : 'unexpected_error',
  };
}

/** Whether the server refused the request for a known reason that a retry will not change. */
export function isRefusal(error) {
  const { status, code } = error ?? {};
  return (
    status >= 400 &&
    status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(status) &&
    code !== 'unexpected_error'
  );
}
