import { createTaskQueue } from '../utils/taskQueue';

/** Holds the token pair in memory, backed by the keychain. */
export function createTokenStore({ secureStorage, crashReporter }) {
  // Keeps a slow write from refilling the keychain after it was cleared.
  const enqueueWrite = createTaskQueue();
  let tokens = null;
  let generation = 0;

  return {
    getTokens: () => tokens,

    /** Changes at every sign-out, and stays the same when the tokens are refreshed. */
    getGeneration: () => generation,

    async restoreTokens() {
      tokens = await secureStorage.getTokens();
    },

    async saveTokens({ accessToken, refreshToken }) {
      tokens = { accessToken, refreshToken };
      // When the write fails, the pair in memory keeps the user signed in until the app closes.
      await enqueueWrite(() =>
        secureStorage.setTokens({ accessToken, refreshToken }),
      ).catch(error => crashReporter.captureException(error));
    },

    async clearTokens() {
      tokens = null;
      generation += 1;
      await enqueueWrite(() => secureStorage.clearTokens());
    },
  };
}
