import express from 'express';

// The plaza nearest to the preview's default position.
const DEFAULT_LOCATION_ID = 'LOC264';

/** What a person does at a charge point. */
export function createControlsRouter({ state, network, chargers, emsp }) {
  function requireChargePoint(request, response, next) {
    const { locationId = DEFAULT_LOCATION_ID, evseUid } = request.body;
    response.locals.chargePoint = network.findChargePoint(locationId, evseUid);
    if (!response.locals.chargePoint) {
      const message = `No EVSE matches locationId=${locationId} evseUid=${evseUid}`;
      return response.status(404).json({ message });
    }
    return next();
  }

  async function unplugCables(request, response) {
    const locationId = request.body?.locationId;
    const sessions = chargers
      .listActiveSessions()
      .filter(session => !locationId || session.location_id === locationId);
    await Promise.all(sessions.map(chargers.stopSession));
    response.sendStatus(204);
  }

  async function presentToken(request, response) {
    const { chargePoint } = response.locals;
    const authorization = await emsp.authorizeToken(
      request.body.tokenUid,
      chargePoint.location,
      chargePoint.evse,
    );
    const { allowed } = authorization;
    if (allowed !== 'ALLOWED') {
      return response.json({ allowed, sessionId: null });
    }
    const session = await chargers.startSession(
      chargePoint,
      'AUTH_REQUEST',
      authorization,
    );
    return response.json({ allowed, sessionId: session.id });
  }

  async function setEvseStatus({ body }, response) {
    await network.setEvseStatus(response.locals.chargePoint, body.status);
    response.sendStatus(204);
  }

  return express
    .Router()
    .post('/control/unplug', unplugCables)
    .post('/control/token-presentations', requireChargePoint, presentToken)
    .put('/control/evse-status', requireChargePoint, setEvseStatus)
    .get('/control/tokens', (request, response) =>
      response.json(Object.values(state.tokens)),
    );
}
