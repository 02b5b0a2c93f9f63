import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { CACHE_DIRECTORY, DEV_DIRECTORY } from './paths.mjs';

// dev.env refers to these ports.
export const DEV_PORTS = {
  api: 8000,
  simulators: 8100,
  smtp: 8125,
  control: 8200,
};

const getLoopbackUrl = port => `http://127.0.0.1:${port}`;

function readSettings(ports) {
  const portsByDevPort = Object.fromEntries(
    Object.entries(DEV_PORTS).map(([name, port]) => [port, ports[name]]),
  );
  const text = readFileSync(path.join(DEV_DIRECTORY, 'dev.env'), 'utf8');
  return parseEnv(
    text.replace(
      /(?<=127\.0\.0\.1:)\d+/g,
      port => portsByDevPort[port] ?? port,
    ),
  );
}

/**
 * The environment variables of a stack's processes: dev.env, moved to `ports`.
 * `databaseName` replaces the one in DATABASE_URL; it also names the Redis keys and the files.
 */
export function createStackEnv({ ports, databaseName }) {
  const settings = readSettings(ports);
  const databaseUrl = new URL(
    process.env.DATABASE_URL || settings.DATABASE_URL,
  );
  const name = databaseName ?? (databaseUrl.pathname.slice(1) || 'ritpas_dev');
  databaseUrl.pathname = `/${name}`;
  const stateDirectory = path.join(CACHE_DIRECTORY, 'stacks', name);

  return {
    ...settings,
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: process.env.REDIS_URL || settings.REDIS_URL,
    REDIS_KEY_PREFIX: `ritpas_stack_${name}`,
    STATE_DIRECTORY: stateDirectory,
    FILE_STORAGE_URL: path.join(stateDirectory, 'files'),
    SIMULATORS_STATE_DIRECTORY: path.join(stateDirectory, 'simulators'),
    SIMULATORS_PORT: String(ports.simulators),
    SIMULATORS_URL: getLoopbackUrl(ports.simulators),
    CONTROL_URL: getLoopbackUrl(ports.control),
    VITE_PUBLIC_URL: settings.PUBLIC_URL,
    PYTHONPATH: DEV_DIRECTORY,
    PYTHONUNBUFFERED: '1',
    // Without cached bytecode, each of the stack's processes compiles every package again.
    PYTHONDONTWRITEBYTECODE: '',
    // Python prefers this spelling to NO_PROXY.
    no_proxy: '127.0.0.1',
    // Without this, macOS aborts a forked gunicorn worker that loads a system framework.
    OBJC_DISABLE_INITIALIZE_FORK_SAFETY: 'YES',
  };
}
