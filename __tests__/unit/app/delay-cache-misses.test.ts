import { getAlertsCollection } from '@/domain/collections';
import { CACHE_MISS_DELAY_MS, delayCacheMisses } from '@/lib/firestore/delay-cache-misses';
import type { Listen, RawSnapshot } from '@/lib/firestore/live-request';

const CACHE_MISS: RawSnapshot = { documents: [], isFromCache: true };
const SERVER_SNAPSHOT: RawSnapshot = { documents: [{ id: 'pump' }], isFromCache: false };

function startListener() {
  const listen = jest.fn<() => void, Parameters<Listen>>(() => () => undefined);
  const onNext = jest.fn();
  const stopListening = delayCacheMisses(listen)({ collection: getAlertsCollection('team') }, onNext, jest.fn());
  const emitSnapshot = (snapshot: RawSnapshot) => listen.mock.lastCall?.[1](snapshot);
  return { onNext, emitSnapshot, stopListening };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('drops a cache miss that the server answers within the delay', () => {
  const { onNext, emitSnapshot } = startListener();

  emitSnapshot(CACHE_MISS);
  emitSnapshot(SERVER_SNAPSHOT);
  jest.advanceTimersByTime(CACHE_MISS_DELAY_MS);

  expect(onNext.mock.calls).toEqual([[SERVER_SNAPSHOT]]);
});

test('reports a cache miss after the delay', () => {
  const { onNext, emitSnapshot } = startListener();

  emitSnapshot(CACHE_MISS);
  jest.advanceTimersByTime(CACHE_MISS_DELAY_MS);

  expect(onNext.mock.calls).toEqual([[CACHE_MISS]]);
});

test('reports nothing after the listener has stopped', () => {
  const { onNext, emitSnapshot, stopListening } = startListener();

  emitSnapshot(CACHE_MISS);
  stopListening();
  jest.advanceTimersByTime(CACHE_MISS_DELAY_MS);

  expect(onNext).not.toHaveBeenCalled();
});
