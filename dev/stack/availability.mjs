import { setTimeout as sleep } from 'node:timers/promises';

const POLLING_INTERVAL_MS = 200;

export const isAvailable = (url, signal) =>
  fetch(url, { signal }).then(
    response => response.ok,
    () => false,
  );

export async function waitUntilAvailable(url, signal) {
  while (!(await isAvailable(url, signal))) {
    signal.throwIfAborted();
    await sleep(POLLING_INTERVAL_MS);
  }
}
