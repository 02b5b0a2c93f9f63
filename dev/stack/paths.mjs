import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const CACHE_DIRECTORY = path.join(DEV_DIRECTORY, '.cache');
export const VITE_CONFIG_FILE = path.join(
  DEV_DIRECTORY,
  'preview/vite.config.mjs',
);

// Holds the environment of the stack that `npm run test:stack` keeps running.
export const TEST_STACK_FILE =
  process.env.TEST_STACK_FILE ?? path.join(CACHE_DIRECTORY, 'testStack.json');
