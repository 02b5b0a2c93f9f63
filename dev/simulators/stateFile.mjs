import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Returns a mutable `state` that survives a restart once `saveState` has been called. */
export function openStateFile(env, fileName, initialState) {
  const filePath = path.join(env.SIMULATORS_STATE_DIRECTORY, fileName);
  const state = existsSync(filePath)
    ? JSON.parse(readFileSync(filePath))
    : initialState;

  function saveState() {
    writeFileSync(`${filePath}.tmp`, JSON.stringify(state));
    renameSync(`${filePath}.tmp`, filePath);
  }

  return { state, saveState };
}
