import AsyncStorage from '@react-native-async-storage/async-storage';

export const OFFLINE_CACHE_KEY = 'queryCache';

/** One user's part of AsyncStorage. */
export class UserStorage {
  private readonly keyPrefix: string;
  private isErased = false;

  constructor(userId: string | null) {
    this.keyPrefix = `user:${userId ?? 'guest'}:`;
  }

  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(this.keyPrefix + key);
  }

  async setItem(key: string, value: string): Promise<void> {
    // A request that was in flight at sign-out can still write its result.
    if (!this.isErased) {
      await AsyncStorage.setItem(this.keyPrefix + key, value);
    }
  }

  removeItem(key: string): Promise<void> {
    return AsyncStorage.removeItem(this.keyPrefix + key);
  }

  async eraseItems(): Promise<void> {
    this.isErased = true;
    const keys = await AsyncStorage.getAllKeys();
    await Promise.all(
      keys.filter((key) => key.startsWith(this.keyPrefix)).map((key) => AsyncStorage.removeItem(key)),
    );
  }
}
