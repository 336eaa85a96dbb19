import * as SecureStore from 'expo-secure-store';
import { ensureInstallationId, readDeviceSetting } from '../storage/deviceSettings';

export interface StoredTokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  readTokens(): Promise<StoredTokens | null>;
  writeTokens(tokens: StoredTokens): Promise<void>;
  deleteTokens(): Promise<void>;
}

const STORAGE_KEY = 'tokens';
// With the default accessibility, a read by the background task throws while an iPhone is locked.
const STORAGE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async readTokens() {
    // The iOS keychain outlives the app. An installation that has ever signed in has an ID, so without one
    // any stored tokens belong to an earlier installation.
    if ((await readDeviceSetting('installationId')) === null) {
      await secureTokenStorage.deleteTokens();
      return null;
    }
    const json = await SecureStore.getItemAsync(STORAGE_KEY, STORAGE_OPTIONS);
    return json === null ? null : (JSON.parse(json) as StoredTokens);
  },
  async writeTokens(tokens) {
    await ensureInstallationId();
    await SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), STORAGE_OPTIONS);
  },
  deleteTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
};
