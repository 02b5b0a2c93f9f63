import axios from 'axios';

/** An axios instance whose calls resolve to the reply's body, and reject with that body. */
export function createHttpClient(baseURL, accessToken) {
  const client = axios.create({
    baseURL,
    proxy: false,
    paramsSerializer: { indexes: null },
    headers: accessToken && { Authorization: `Bearer ${accessToken}` },
  });
  client.interceptors.response.use(
    response => response.data,
    ({ config, response, message }) => {
      const cause = response
        ? `${response.status} ${JSON.stringify(response.data)}`
        : message;
      throw new Error(`${config.method.toUpperCase()} ${config.url}: ${cause}`);
    },
  );
  return client;
}
