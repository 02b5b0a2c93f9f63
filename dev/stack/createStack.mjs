import { execFile } from 'node:child_process';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { GEODATA_DIRECTORY } from '../geodata/cache.mjs';
import { waitUntilAvailable } from './availability.mjs';
import { SERVER_DIRECTORY } from './paths.mjs';
import { findPython } from './prerequisites.mjs';
import { createProcessGroup } from './processGroup.mjs';

const DATABASE_SCRIPT = path.join(import.meta.dirname, 'database.py');

/** The database, API, worker, beat, simulators and control server that `env` describes. */
export function createStack({ env, output }) {
  const python = findPython();
  const processEnv = { ...process.env, ...env };
  const processes = createProcessGroup({ env: processEnv, output });

  const runPython = (name, ...args) =>
    processes.runCommand(name, [python, '-m', ...args], SERVER_DIRECTORY);
  const startPython = (name, ...args) =>
    processes.startService(name, [python, '-m', ...args], SERVER_DIRECTORY);
  const removeState = () =>
    rm(env.STATE_DIRECTORY, { recursive: true, force: true });

  async function runDatabaseCommand(command) {
    try {
      const { stdout } = await promisify(execFile)(
        python,
        [DATABASE_SCRIPT, command],
        { env: processEnv },
      );
      return stdout;
    } catch (error) {
      throw new Error(error.stderr.trim(), { cause: error });
    }
  }

  function startGunicorn(name, url, ...args) {
    const bind = `--bind=${new URL(url).host}`;
    startPython(name, 'gunicorn', bind, '--log-level=warning', ...args);
    return waitUntilAvailable(`${url}/health`, processes.signal);
  }

  function startCelery(command, ...args) {
    const options = ['--quiet', '--app=ritpas.worker'];
    startPython(command, 'celery', ...options, command, ...args);
  }

  function startServices() {
    processes.startService('simulators', [
      process.execPath,
      'dev/simulators/start.mjs',
    ]);
    startCelery('worker', '--pool=threads', '--concurrency=8');
    startCelery('beat', `--schedule=${path.join(env.STATE_DIRECTORY, 'beat')}`);
    return Promise.all([
      waitUntilAvailable(`${env.SIMULATORS_URL}/health`, processes.signal),
      startGunicorn('api', env.PUBLIC_URL),
      // One request at a time, because a CLI command captures the process's stdout.
      startGunicorn(
        'control',
        env.CONTROL_URL,
        '--worker-class=sync',
        '--timeout=120',
        'control.server:app',
      ),
    ]);
  }

  async function seedDatabase() {
    const runFlask = (...args) => runPython('seed', 'flask', ...args);
    const locationsFile = path.join(GEODATA_DIRECTORY, 'locations.geojson');
    await runFlask('locations', 'import', locationsFile);
    await runFlask(
      'operators',
      'register',
      '--name=Laadnet',
      `--versions-url=${env.SIMULATORS_URL}/charge-operator/versions`,
      `--token=${env.CHARGE_OPERATOR_TOKEN}`,
    );
    await runFlask('locations', 'pull');
    await runPython('seed', 'seed');
    await runDatabaseCommand('mark-seeded');
  }

  return {
    env,
    processes,
    stop: processes.stopAll,
    async start() {
      const isEmpty = (await runDatabaseCommand('prepare')) === 'empty';
      if (isEmpty) {
        output.write(
          'Creating the database and seeding about 25,000 locations.\n',
        );
        await removeState();
      }
      await mkdir(env.SIMULATORS_STATE_DIRECTORY, { recursive: true });
      await Promise.all([
        processes.runCommand('geodata', [
          process.execPath,
          'dev/geodata/build.mjs',
        ]),
        runPython('migrate', 'flask', 'db', 'upgrade'),
      ]);
      await startServices();
      if (isEmpty) {
        await seedDatabase();
      }
    },
    async removeData() {
      await removeState();
      await runDatabaseCommand('remove');
    },
  };
}
