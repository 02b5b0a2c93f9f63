import { buildCdr, buildMeterValues, buildSession } from './records.mjs';

const METER_INTERVAL_MS = 2000;
const CDR_DELAY_MS = 2000;

/** Runs charging sessions, and pushes each change to the eMSP. */
export function createChargers({ state, saveState, network, emsp }) {
  const listActiveSessions = () =>
    state.sessions.filter(session => session.status === 'ACTIVE');

  const getChargePoint = session =>
    network.findChargePoint(
      session.location_id,
      session.evse_uid,
      session.connector_id,
    );

  const updateMeterValues = session =>
    Object.assign(
      session,
      buildMeterValues(getChargePoint(session), session.start_date_time),
    );

  /** `authorization` is a StartSession command or an AuthorizationInfo. */
  async function startSession(chargePoint, authMethod, authorization) {
    const session = buildSession(chargePoint, authMethod, authorization);
    state.sessions.push(session);
    saveState();
    await network.setEvseStatus(chargePoint, 'CHARGING');
    await emsp.pushSession(session);
    return session;
  }

  async function stopSession(session) {
    if (session.status !== 'ACTIVE') {
      return;
    }
    const chargePoint = getChargePoint(session);
    updateMeterValues(session);
    session.status = 'COMPLETED';
    session.end_date_time = session.last_updated;
    const cdr = buildCdr(chargePoint, session);
    state.cdrs.push(cdr);
    saveState();
    await network.setEvseStatus(chargePoint, 'AVAILABLE');
    await emsp.pushSession(session);
    setTimeout(() => emsp.pushCdr(cdr), CDR_DELAY_MS);
  }

  for (const session of listActiveSessions()) {
    getChargePoint(session).evse.status = 'CHARGING';
  }
  setInterval(() => {
    for (const session of listActiveSessions()) {
      emsp.pushSession(updateMeterValues(session));
    }
  }, METER_INTERVAL_MS).unref();

  return { listActiveSessions, startSession, stopSession };
}
