import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';
import { createStack } from './createStack.mjs';
import { createStackEnv, DEV_PORTS } from './environment.mjs';

// Below the ephemeral range, where an outgoing connection could take a port before we bind it.
const MIN_PORT = 15000;
const MAX_PORT = 30000;

/** A stack on free ports with a temporary database, so that several can run at once. */
export async function createTestStack(output) {
  const ports = {};
  for (const name of Object.keys(DEV_PORTS)) {
    ports[name] = await getPort({
      host: '127.0.0.1',
      port: portNumbers(randomInt(MIN_PORT, MAX_PORT), MAX_PORT),
    });
  }
  const env = createStackEnv({
    ports,
    databaseName: `ritpas_e2e_${process.pid}_${ports.api}`,
  });
  const stack = createStack({ env, output });

  return {
    ...stack,
    async stop() {
      await stack.stop();
      await stack.removeData();
    },
  };
}
