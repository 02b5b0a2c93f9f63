// `npm run dev`: the server with its simulators, Metro and the browser preview.
import { waitUntilAvailable } from './stack/availability.mjs';
import { createStack } from './stack/createStack.mjs';
import { createStackEnv, DEV_PORTS } from './stack/environment.mjs';
import { VITE_CONFIG_FILE } from './stack/paths.mjs';
import { checkPortsAreFree } from './stack/prerequisites.mjs';
import { runUntilInterrupted } from './stack/runUntilInterrupted.mjs';

const PORTS = { ...DEV_PORTS, metro: 8081, preview: 5173 };
const METRO_URL = `http://127.0.0.1:${PORTS.metro}`;
const PREVIEW_URL = `http://127.0.0.1:${PORTS.preview}`;

async function createDevStack() {
  await checkPortsAreFree(PORTS);
  const env = { ...createStackEnv({ ports: PORTS }), PREVIEW_URL };
  return createStack({ env, output: process.stdout });
}

async function startDevStack({ env, processes, start }) {
  await start();
  processes.startService('metro', [
    'node_modules/.bin/react-native',
    'start',
    '--host=127.0.0.1',
    `--port=${PORTS.metro}`,
    '--no-interactive',
  ]);
  processes.startService('preview', [
    'node_modules/.bin/vite',
    `--config=${VITE_CONFIG_FILE}`,
    `--port=${PORTS.preview}`,
  ]);
  await waitUntilAvailable(PREVIEW_URL, processes.signal);
  await waitUntilAvailable(`${METRO_URL}/status`, processes.signal);

  console.log(`
Ritpas is running. Press Ctrl-C to stop it.

  Preview  ${PREVIEW_URL}
  API      ${env.PUBLIC_URL}
  Inbox    ${env.SIMULATORS_URL}/mail
  Metro    ${METRO_URL}

Test logins are beside the preview and in dev/accounts.json.
`);
}

await runUntilInterrupted(createDevStack, startDevStack);
