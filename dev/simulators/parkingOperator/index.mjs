import express from 'express';
import { createOperatorMode } from '../operatorMode.mjs';
import { createOutageSwitch } from '../outageSwitch.mjs';
import { openStateFile } from '../stateFile.mjs';
import { createOauthRouter } from './oauth.mjs';
import { createFeeCalculator } from './pricing.mjs';

const REQUIRED_RIGHT_FIELDS = ['rightSpecification', 'rightHolder'];
const REQUIRED_SESSION_FIELDS = [
  'actualStart',
  'initiator',
  'identifiedCredentials',
  'hierarchyElement',
  'segments',
];

const sendResponseStatus = (response, code, message) =>
  response
    .status(code)
    .json({ status: code < 400 ? 'ok' : 'error', code, message });

function createPostHandler(recordsById, requiredFields, saveState) {
  return ({ body }, response) => {
    const missingField = ['id', 'version', ...requiredFields].find(
      field => !body?.[field],
    );
    if (missingField) {
      return sendResponseStatus(response, 400, `${missingField} is required`);
    }
    if (recordsById[body.id]) {
      return sendResponseStatus(response, 409, `id=${body.id} already exists`);
    }
    recordsById[body.id] = body;
    saveState();
    return sendResponseStatus(response, 201);
  };
}

function createRecordLoader(recordsById) {
  return ({ params }, response, next) => {
    response.locals.record = recordsById[params.id];
    return response.locals.record
      ? next()
      : sendResponseStatus(response, 404, `id=${params.id} is unknown`);
  };
}

const sendRecord = (request, response) => response.json(response.locals.record);

/** A street parking operator that speaks the APDS 4.1 subset of docs/sessions.md. */
export function createParkingOperatorSimulator({ env }) {
  const { state, saveState } = openStateFile(env, 'parkingOperator.json', {
    rights: {},
    sessions: {},
  });
  const { rights, sessions } = state;
  const mode = createOperatorMode();
  const calculateFee = createFeeCalculator();

  // In silent mode, a request is neither processed nor answered.
  async function applyMode(request, response, next) {
    if (mode.isRefusing() && request.method !== 'GET') {
      sendResponseStatus(response, 400, 'mode=refusing');
    } else if (!mode.isSilent()) {
      await mode.waitIfSlow();
      next();
    }
  }

  function updateSession({ body: session, params }, response) {
    const { version } = response.locals.record;
    if (session.version <= version) {
      const message = `version=${session.version} must exceed ${version}`;
      return sendResponseStatus(response, 409, message);
    }
    sessions[params.id] = session;
    if (session.actualEnd) {
      rights[session.segments[0].assignedRight.id].monetaryValue = {
        taxIncluded: true,
        serviceProvider: session.initiator,
        value: { currencyType: 'EUR', currencyValue: calculateFee(session) },
      };
    }
    saveState();
    return sendResponseStatus(response, 200);
  }

  return express
    .Router()
    .use(express.json())
    .use(mode.router)
    .use(createOutageSwitch())
    .use(createOauthRouter(env))
    .use(applyMode)
    .post(
      '/rights/assigned',
      createPostHandler(rights, REQUIRED_RIGHT_FIELDS, saveState),
    )
    .get('/rights/assigned/:id', createRecordLoader(rights), sendRecord)
    .post(
      '/sessions',
      createPostHandler(sessions, REQUIRED_SESSION_FIELDS, saveState),
    )
    .get('/sessions/:id', createRecordLoader(sessions), sendRecord)
    .put('/sessions/:id', createRecordLoader(sessions), updateSession);
}
