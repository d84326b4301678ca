import { setImmediate as flushPromises } from 'node:timers/promises';
import { z } from 'zod';
import { createMemoryStorage } from '@/__tests__/support/app/memory-storage';
import { defineCollection } from '@/domain/collections';
import { dateTimeSchema } from '@/domain/primitives';
import { createLiveCache } from '@/lib/firestore/live-cache';
import type { Listen, LiveRequest } from '@/lib/firestore/live-request';
import { MAX_STORED_SNAPSHOT_COUNT } from '@/lib/firestore/snapshot-storage';

const collection = defineCollection('pumps', z.object({ id: z.string(), checkedAt: dateTimeSchema }));
const PUMP_1 = { id: 'pump-1', checkedAt: new Date('2027-01-11T03:00:00Z') };
const PUMP_2 = { id: 'pump-2', checkedAt: new Date('2027-01-11T04:00:00Z') };

/** One launch of the app. `emit` and `fail` act on the newest listener. */
function launchCache(storage = createMemoryStorage()) {
  const listen = jest.fn<ReturnType<Listen>, Parameters<Listen>>(() => () => undefined);
  const cache = createLiveCache(listen, storage);
  return {
    listen,
    async subscribe(options: Omit<LiveRequest, 'collection'> = {}) {
      const result = cache.getResult({ collection, ...options });
      const unsubscribe = result.subscribe(() => undefined);
      await flushPromises();
      return { getState: result.getState, reload: result.reload, unsubscribe };
    },
    async emit(documents: object[], { isFromCache = false } = {}) {
      listen.mock.lastCall?.[1]({ documents, isFromCache });
      await flushPromises();
    },
    fail: () => listen.mock.lastCall?.[2]({ code: 'internal' }),
  };
}

async function relaunchWithStored(documents: object[]) {
  const storage = createMemoryStorage();
  const firstLaunch = launchCache(storage);
  await firstLaunch.subscribe({ persist: true });
  await firstLaunch.emit(documents);
  const cache = launchCache(storage);
  return { cache, result: await cache.subscribe({ persist: true }) };
}

test('shares one listener between equal requests', async () => {
  const cache = launchCache();

  await cache.subscribe({ limit: 5 });
  await cache.subscribe({ limit: 5 });

  expect(cache.listen).toHaveBeenCalledTimes(1);
});

test('shows stored documents before the server answers', async () => {
  const { result } = await relaunchWithStored([PUMP_1]);

  expect(result.getState()).toEqual({
    documents: [PUMP_1],
    invalidCount: 0,
    isLoading: false,
    isFromCache: true,
    error: null,
  });
});

test.each([
  ['an empty', []],
  ['a partial', [PUMP_2]],
])('keeps stored documents when %s snapshot comes from the cache', async (_, documents) => {
  const { cache, result } = await relaunchWithStored([PUMP_1, PUMP_2]);

  await cache.emit(documents, { isFromCache: true });

  expect(result.getState().documents).toEqual([PUMP_1, PUMP_2]);
});

test('replaces stored documents with an empty answer from the server', async () => {
  const { cache, result } = await relaunchWithStored([PUMP_1]);

  await cache.emit([]);

  expect(result.getState().documents).toEqual([]);
});

test('reports offline, not an empty list, when nothing is stored', async () => {
  const cache = launchCache();
  const result = await cache.subscribe();

  await cache.emit([], { isFromCache: true });

  expect(result.getState()).toMatchObject({ documents: undefined, error: { code: 'offline' } });
});

test('lists the other documents, and reports an error, when one has an unknown format', async () => {
  const cache = launchCache();
  const result = await cache.subscribe();

  await cache.emit([PUMP_1, { id: 'pump-3' }, PUMP_2]);

  expect(result.getState()).toMatchObject({
    documents: [PUMP_1, PUMP_2],
    invalidCount: 1,
    error: { code: 'invalid_document' },
  });
});

test('does not report a single document in an unknown format as missing', async () => {
  const cache = launchCache();
  const result = await cache.subscribe({ documentId: 'pump-3' });

  await cache.emit([{ id: 'pump-3' }]);

  expect(result.getState()).toMatchObject({ documents: undefined, error: { code: 'invalid_document' } });
});

test('keeps the identity of a document that did not change', async () => {
  const { cache, result } = await relaunchWithStored([PUMP_1, PUMP_2]);
  const previousPump = result.getState().documents?.[0];

  await cache.emit([PUMP_1, { ...PUMP_2, checkedAt: new Date(0) }]);

  expect(result.getState().documents?.[0]).toBe(previousPump);
});

test('keeps the loaded rows while a higher limit loads', async () => {
  const cache = launchCache();
  await cache.subscribe({ limit: 1 });
  await cache.emit([PUMP_1]);

  const nextPage = await cache.subscribe({ limit: 2 });

  expect(nextPage.getState()).toMatchObject({ documents: [PUMP_1], isLoading: true });
});

test('takes a document from a mounted query', async () => {
  const { cache } = await relaunchWithStored([PUMP_1, PUMP_2]);

  const result = await cache.subscribe({ documentId: PUMP_2.id });

  expect(result.getState().documents).toEqual([PUMP_2]);
});

test('listens again on retry after an error', async () => {
  const cache = launchCache();
  const result = await cache.subscribe();
  cache.fail();

  result.reload();

  expect(cache.listen).toHaveBeenCalledTimes(2);
  expect(result.getState()).toMatchObject({ error: null, isLoading: true });
});

test('evicts the oldest stored result that is not in use', async () => {
  const storage = createMemoryStorage();
  const cache = launchCache(storage);
  for (let index = 0; index <= MAX_STORED_SNAPSHOT_COUNT; index += 1) {
    const result = await cache.subscribe({ documentId: `pump-${index}`, persist: true });
    await cache.emit([{ ...PUMP_1, id: `pump-${index}` }]);
    if (index > 0) result.unsubscribe();
  }

  const nextLaunch = launchCache(storage);
  const results = await Promise.all(
    ['pump-0', 'pump-1', 'pump-2'].map((documentId) => nextLaunch.subscribe({ documentId, persist: true })),
  );

  expect(results.map((result) => result.getState().documents?.[0]?.id)).toEqual(['pump-0', undefined, 'pump-2']);
});
