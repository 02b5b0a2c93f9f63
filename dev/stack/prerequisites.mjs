import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import which from 'which';
import { SERVER_DIRECTORY } from './paths.mjs';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const findCommand = command => which.sync(command, { nothrow: true });

/** Returns the Python executable of the server's virtual environment. */
export function findPython() {
  if (!findCommand('poetry')) {
    throw new Error(
      'Poetry 2 is not on PATH: install it, then run `poetry -C server install`.',
    );
  }
  const { stdout } = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const python = stdout.trim();
  if (!existsSync(path.join(path.dirname(python), 'gunicorn'))) {
    throw new Error(
      "The server's packages are not installed: run `poetry -C server install`.",
    );
  }
  return python;
}

export function findChromium() {
  const { CHROMIUM_PATH } = process.env;
  const commands = CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map(findCommand).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found: install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export async function checkPortsAreFree(portsByName) {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = net.createServer().listen(port, '127.0.0.1');
    try {
      await once(server, 'listening');
    } catch (error) {
      throw new Error(
        `Port ${port} (${name}) is in use: stop the program that listens on it.`,
        { cause: error },
      );
    }
    await once(server.close(), 'close');
  }
}
