// OCPI's envelope, authorization header and pagination.
import { randomUUID } from 'node:crypto';

const MAX_PAGE_SIZE = 1000;
const REQUEST_TIMEOUT_MS = 10_000;

export const OCPI_VERSION = '2.2.1';
export const STATUS_CODES = {
  success: 1000,
  clientError: 2000,
  unknownToken: 2004,
};

export const getTimestamp = () => new Date().toISOString();

export const formatAuthorization = token =>
  `Token ${Buffer.from(token).toString('base64')}`;

export function sendData(response, data) {
  response.json({
    data,
    status_code: STATUS_CODES.success,
    timestamp: getTimestamp(),
  });
}

export function sendError(
  response,
  httpStatus,
  message,
  statusCode = STATUS_CODES.clientError,
) {
  response.status(httpStatus).json({
    status_code: statusCode,
    status_message: message,
    timestamp: getTimestamp(),
  });
}

function isInDateRange(object, { date_from: dateFrom, date_to: dateTo }) {
  const time = Date.parse(object.last_updated);
  return (
    (!dateFrom || time >= Date.parse(dateFrom)) &&
    (!dateTo || time < Date.parse(dateTo))
  );
}

/** Returns the route handler of a Sender's paged list. */
export function createPageHandler(baseUrl, allObjects) {
  return ({ path, query }, response) => {
    const objects = allObjects.filter(item => isInDateRange(item, query));
    const offset = Number(query.offset ?? 0);
    const limit = Math.min(Number(query.limit ?? MAX_PAGE_SIZE), MAX_PAGE_SIZE);
    const nextOffset = offset + limit;
    response.set({ 'X-Total-Count': objects.length, 'X-Limit': MAX_PAGE_SIZE });
    if (nextOffset < objects.length) {
      const nextQuery = new URLSearchParams({ ...query, offset: nextOffset });
      response.links({ next: `${baseUrl}${path}?${nextQuery}` });
    }
    sendData(response, objects.slice(offset, nextOffset));
  };
}

/** Resolves to the reply's `data`, and rejects unless its `status_code` is 1000. */
export async function sendRequest(token, method, url, body) {
  const response = await fetch(url, {
    method,
    headers: {
      Authorization: formatAuthorization(token),
      'Content-Type': 'application/json',
      'X-Request-ID': randomUUID(),
      'X-Correlation-ID': randomUUID(),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const reply = await response.json();
  if (reply.status_code !== STATUS_CODES.success) {
    throw new Error(`HTTP ${response.status} ${JSON.stringify(reply)}`);
  }
  return reply.data;
}
