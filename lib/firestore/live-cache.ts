import { createRequiredContext } from '@/lib/required-context';
import type { KeyValueStorage } from '@/lib/user-storage';
import { getRequestKey, type Listen, type LiveRequest, type StoredDocument } from './live-request';
import { LiveResult } from './live-result';
import { createSnapshotStorage } from './snapshot-storage';

export interface LiveCache {
  /** Equal requests get the same result, and so share one listener. */
  getResult(request: LiveRequest): LiveResult;
  /** Restarts the listeners on a collection and its subcollections. */
  reload(collectionPath: string): void;
}

export function createLiveCache(listen: Listen, userStorage: KeyValueStorage): LiveCache {
  const results = new Map<string, LiveResult>();
  const storage = createSnapshotStorage(userStorage, (key) => results.get(key)?.isInUse ?? false);

  /** What mounted screens already know: the document itself, or the same query with another limit. */
  function findInitialDocuments(request: LiveRequest): StoredDocument[] | undefined {
    const getUnlimitedKey = (other: LiveRequest) => getRequestKey({ ...other, limit: undefined, persist: undefined });
    const siblings = [...results.values()].filter(
      (result) => result.isInUse && result.request.collection.path === request.collection.path,
    );
    if (request.documentId === undefined) {
      const [longestResult] = siblings
        .filter((result) => getUnlimitedKey(result.request) === getUnlimitedKey(request))
        .map((result) => result.getState().documents)
        .filter((documents) => documents !== undefined)
        .sort((a, b) => b.length - a.length);
      return longestResult?.slice(0, request.limit);
    }
    const document = siblings
      .flatMap((result) => result.getState().documents ?? [])
      .find(({ id }) => id === request.documentId);
    return document && [document];
  }

  return {
    getResult(request) {
      const key = getRequestKey(request);
      const knownResult = results.get(key);
      if (knownResult && !knownResult.isStopped) return knownResult;

      const result = new LiveResult(request, listen, storage, findInitialDocuments(request));
      results.forEach((other, otherKey) => other.isStopped && results.delete(otherKey));
      results.set(key, result);
      return result;
    },

    reload(collectionPath) {
      results.forEach((result) => {
        if (`${result.request.collection.path}/`.startsWith(`${collectionPath}/`)) result.reload();
      });
    },
  };
}

export const [LiveCacheContext, useLiveCache] = createRequiredContext<LiveCache>('LiveCacheContext');
