import { sendRequest } from './transport.mjs';

const formatObjectPath = object =>
  `/${object.country_code}/${object.party_id}/${object.id}`;

/** The operator's calls to the eMSP that is stored in `state.registration`. */
export function createEmspClient(state) {
  const getModuleUrl = identifier =>
    state.registration.endpoints.find(
      endpoint => endpoint.identifier === identifier,
    ).url;

  const callEmsp = (method, url, body) =>
    sendRequest(state.registration.outboundToken, method, url, body);

  // OCPI does not retry a failed push; the receiver recovers by pulling.
  const sendPush = (method, url, body) =>
    callEmsp(method, url, body).catch(error =>
      console.warn(`${method} ${url} failed: ${error.message}`),
    );

  return {
    pushCommandResult: (responseUrl, result) =>
      sendPush('POST', responseUrl, { result }),

    pushEvseStatus: (location, evse) =>
      sendPush(
        'PATCH',
        `${getModuleUrl('locations')}${formatObjectPath(location)}/${evse.uid}`,
        { status: evse.status, last_updated: evse.last_updated },
      ),

    pushSession: session =>
      sendPush(
        'PUT',
        getModuleUrl('sessions') + formatObjectPath(session),
        session,
      ),

    pushCdr: cdr => sendPush('POST', getModuleUrl('cdrs'), cdr),

    authorizeToken: (tokenUid, location, evse) =>
      callEmsp('POST', `${getModuleUrl('tokens')}/${tokenUid}/authorize`, {
        location_id: location.id,
        evse_uids: [evse.uid],
      }),
  };
}
