import type { KeyValueStorage } from '@/lib/user-storage';

const INDEX_KEY = 'snapshot-index';
export const MAX_STORED_SNAPSHOT_COUNT = 100;

export interface SnapshotStorage {
  /** Resolves to the stored documents as parsed JSON, or to null. */
  load(key: string): Promise<unknown>;
  save(key: string, documents: unknown[]): Promise<void>;
}

/** Stores query results. Beyond the limit it evicts the least recently saved results that are not in use. */
export function createSnapshotStorage(storage: KeyValueStorage, isInUse: (key: string) => boolean): SnapshotStorage {
  const getStorageKey = (key: string) => `snapshot/${key}`;
  let index: Promise<Set<string>> | undefined;

  async function loadIndex(): Promise<Set<string>> {
    return new Set<string>(JSON.parse((await storage.getItem(INDEX_KEY)) ?? '[]'));
  }

  return {
    load: async (key) => JSON.parse((await storage.getItem(getStorageKey(key))) ?? 'null'),

    async save(key, documents) {
      const keys = await (index ??= loadIndex());
      keys.delete(key);
      keys.add(key);
      const excessCount = Math.max(0, keys.size - MAX_STORED_SNAPSHOT_COUNT);
      const evictedKeys = [...keys].filter((storedKey) => !isInUse(storedKey)).slice(0, excessCount);
      evictedKeys.forEach((evictedKey) => keys.delete(evictedKey));
      await Promise.all([
        storage.setItem(INDEX_KEY, JSON.stringify([...keys])),
        storage.setItem(getStorageKey(key), JSON.stringify(documents)),
        ...evictedKeys.map((evictedKey) => storage.removeItem(getStorageKey(evictedKey))),
      ]);
    },
  };
}
