import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { ROOT_DIRECTORY } from './paths.mjs';

const STOP_TIMEOUT_MS = 5000;

async function stopProcess(child) {
  const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGINT');
  await once(child, 'exit');
  clearTimeout(timer);
}

/** Child processes that share `env`, write prefixed lines to `output` and stop together. */
export function createProcessGroup({ env, output }) {
  const children = new Set();
  const controller = new AbortController();

  /** Resolves when the command exits with code 0, and rejects otherwise. */
  async function runCommand(name, [command, ...args], cwd = ROOT_DIRECTORY) {
    controller.signal.throwIfAborted();
    const child = spawn(command, args, {
      cwd,
      env,
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        if (!controller.signal.aborted) {
          output.write(`[${name}] ${line}\n`);
        }
      });
    }
    children.add(child);
    const [code, signal] = await once(child, 'exit').finally(() =>
      children.delete(child),
    );
    if (code !== 0) {
      throw new Error(`Process "${name}" exited with ${signal ?? code}.`);
    }
  }

  return {
    /** Aborts, with the cause as its reason, when a service exits or the group stops. */
    signal: controller.signal,
    runCommand,
    startService(name, commandLine, cwd) {
      runCommand(name, commandLine, cwd).then(
        () => controller.abort(new Error(`Process "${name}" exited.`)),
        error => controller.abort(error),
      );
    },
    async stopAll() {
      controller.abort();
      await Promise.all([...children].map(stopProcess));
    },
  };
}
