import { Dirs, FileSystem } from 'react-native-file-access';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'nl.ritpas.app.tokens';

// The iOS keychain survives uninstalling; this file does not. Tokens without it
// belong to an earlier installation.
const INSTALLATION_MARKER_PATH = `${Dirs.DocumentDir}/installation-marker`;

async function clearTokens() {
  await resetGenericPassword({ service: SERVICE });
}

export const secureStorage = {
  clearTokens,

  /** Rejects while the keychain is locked, which does not mean that the user signed out. */
  async getTokens() {
    if (!(await FileSystem.exists(INSTALLATION_MARKER_PATH))) {
      await clearTokens();
      return null;
    }
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async setTokens(tokens) {
    await FileSystem.writeFile(INSTALLATION_MARKER_PATH, '');
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
};
