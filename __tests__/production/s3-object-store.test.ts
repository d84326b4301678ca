import { createMp3Bytes } from '@/__tests__/support/gateways/media-samples';
import { type SeaweedFs, startSeaweedFs } from '@/__tests__/support/production/seaweedfs';
import { MAX_MEDIA_BYTES } from '@/domain/media';
import type { ObjectStore } from '@/functions/src/adapters/object-store';
import { createS3ObjectStore } from '@/functions/src/adapters/s3-object-store';

let seaweedFs: SeaweedFs;
let store: ObjectStore;

beforeAll(async () => {
  seaweedFs = await startSeaweedFs();
  store = createS3ObjectStore(seaweedFs.config);
}, 200_000);
afterAll(() => seaweedFs.close());

test('returns a stored file of the largest size unchanged', async () => {
  const bytes = createMp3Bytes(MAX_MEDIA_BYTES);

  await store.put('teams/t1/large', bytes, 'audio/mpeg');

  expect(bytes.equals((await store.get('teams/t1/large')) ?? Buffer.alloc(0))).toBe(true);
});

test('returns an inclusive byte range', async () => {
  await store.put('range', Uint8Array.of(0, 1, 2, 3, 4), 'audio/mpeg');

  expect(await store.get('range', { start: 1, end: 3 })).toEqual(Uint8Array.of(1, 2, 3));
});

test('returns null for a deleted key', async () => {
  await store.put('deleted', Uint8Array.of(1), 'audio/mpeg');

  await store.delete('deleted');

  expect(await store.get('deleted')).toBeNull();
});

test('rejects a wrong secret key with the error code', async () => {
  const misconfiguredStore = createS3ObjectStore({ ...seaweedFs.config, secretAccessKey: 'wrong' });

  await expect(misconfiguredStore.get('range')).rejects.toThrow('SignatureDoesNotMatch');
});
