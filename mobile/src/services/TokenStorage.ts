import * as SecureStore from 'expo-secure-store';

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
    const json = await SecureStore.getItemAsync(STORAGE_KEY, STORAGE_OPTIONS);
    return json === null ? null : (JSON.parse(json) as StoredTokens);
  },
  writeTokens: (tokens) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), STORAGE_OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
};
