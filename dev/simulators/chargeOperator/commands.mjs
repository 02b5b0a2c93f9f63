import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';
import { sendData } from './transport.mjs';

const COMMAND_TIMEOUT_SECONDS = 90;
const CHARGER_LATENCY_MS = 1500;
const START_RESULTS_BY_STATUS = {
  AVAILABLE: 'ACCEPTED',
  BLOCKED: 'EVSE_OCCUPIED',
  CHARGING: 'EVSE_OCCUPIED',
  RESERVED: 'EVSE_OCCUPIED',
};

const sendCommandResponse = (response, result) =>
  sendData(response, { result, timeout: COMMAND_TIMEOUT_SECONDS });

/** The Commands receiver. In silent mode, a command is accepted and then dropped. */
export function createCommandsRouter({ state, mode, network, chargers, emsp }) {
  async function acceptCommand(response, executeCommand) {
    sendCommandResponse(response, 'ACCEPTED');
    if (!mode.isSilent()) {
      await Promise.all([sleep(CHARGER_LATENCY_MS), mode.waitIfSlow()]);
      await executeCommand();
    }
  }

  function startSession({ body: command }, response) {
    const chargePoint = network.findChargePoint(
      command.location_id,
      command.evse_uid,
      command.connector_id,
    );
    if (!chargePoint || mode.isRefusing()) {
      return sendCommandResponse(response, 'REJECTED');
    }
    return acceptCommand(response, async () => {
      const result =
        START_RESULTS_BY_STATUS[chargePoint.evse.status] ?? 'EVSE_INOPERATIVE';
      // Not awaited: the result and the Session reach the eMSP in either order.
      emsp.pushCommandResult(command.response_url, result);
      if (result === 'ACCEPTED') {
        await chargers.startSession(chargePoint, 'COMMAND', command);
      }
    });
  }

  function stopSession({ body: command }, response) {
    const session = state.sessions.find(
      ({ id }) => id === command.session_id.toUpperCase(),
    );
    if (!session) {
      return sendCommandResponse(response, 'UNKNOWN_SESSION');
    }
    if (mode.isRefusing()) {
      return sendCommandResponse(response, 'REJECTED');
    }
    return acceptCommand(response, () =>
      Promise.all([
        emsp.pushCommandResult(command.response_url, 'ACCEPTED'),
        chargers.stopSession(session),
      ]),
    );
  }

  return express
    .Router()
    .post('/commands/START_SESSION', startSession)
    .post('/commands/STOP_SESSION', stopSession)
    .post('/commands/:command', (request, response) =>
      sendCommandResponse(response, 'NOT_SUPPORTED'),
    );
}
