import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface UserStorage extends KeyValueStorage {
  /** Removes the user's items except `retainedKeys`, and ignores later writes from screens that are still mounted. */
  erase(retainedKeys?: string[]): Promise<void>;
}

/** The part of AsyncStorage that belongs to one user. */
export function createUserStorage(userId: string): UserStorage {
  const prefix = `user/${userId}/`;
  let isErased = false;

  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    async setItem(key, value) {
      if (!isErased) await AsyncStorage.setItem(prefix + key, value);
    },
    async erase(retainedKeys = []) {
      isErased = true;
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(
        keys.filter((key) => key.startsWith(prefix) && !retainedKeys.includes(key.slice(prefix.length))),
      );
    },
  };
}
