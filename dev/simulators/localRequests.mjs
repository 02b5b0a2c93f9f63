const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];
const FOREIGN_FETCH_SITES = ['cross-site', 'same-site'];

/** Refuses what another web page sends through the developer's browser, also by DNS rebinding. */
export function requireLocalRequest(request, response, next) {
  const isLocal =
    LOOPBACK_HOSTNAMES.includes(request.hostname) &&
    !FOREIGN_FETCH_SITES.includes(request.get('Sec-Fetch-Site'));
  return isLocal ? next() : response.sendStatus(403);
}
