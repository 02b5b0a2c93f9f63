import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';

const MODES = ['normal', 'slow', 'silent', 'refusing'];
const DEFAULT_DELAY_SECONDS = 8;

/** `GET` and `PUT /control/mode {mode, delaySeconds?}`; `delaySeconds` applies to `slow`. */
export function createOperatorMode() {
  let settings = { mode: 'normal', delaySeconds: DEFAULT_DELAY_SECONDS };

  function setMode(request, response) {
    const { mode, delaySeconds = DEFAULT_DELAY_SECONDS } = request.body;
    if (!MODES.includes(mode)) {
      const message = `mode=${mode} must be one of ${MODES.join(', ')}`;
      return response.status(422).json({ message });
    }
    settings = { mode, delaySeconds };
    return response.sendStatus(204);
  }

  return {
    router: express
      .Router()
      .get('/control/mode', (request, response) => response.json(settings))
      .put('/control/mode', setMode),
    isSilent: () => settings.mode === 'silent',
    isRefusing: () => settings.mode === 'refusing',
    waitIfSlow: () =>
      sleep(settings.mode === 'slow' ? settings.delaySeconds * 1000 : 0),
  };
}
