import { PipelineDriver } from '@/__tests__/support/pipeline-driver';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { MAX_API_KEY_COUNT } from '@/domain/api-key';
import { listAlertsEndpoint } from '@/domain/api/alert-endpoints';
import { createApiKeyEndpoint, listApiKeysEndpoint, revokeApiKeyEndpoint } from '@/domain/api/api-key-endpoints';
import type { Endpoint } from '@/domain/api/endpoint';
import { listSourcesEndpoint } from '@/domain/api/source-endpoints';

const server = setUpTestServer();
let pipeline: PipelineDriver;
let benSession: { idToken: string };

beforeEach(async () => {
  pipeline = await PipelineDriver.create(server);
  benSession = await server.signIn(pipeline.ben);
});

const createKey = () =>
  server.call(benSession, createApiKeyEndpoint, { body: { name: 'Wall display' }, idempotencyKey: 'first' });
const getStatus = async (apiKey: string, endpoint: Endpoint) => (await server.request({ apiKey }, endpoint)).status;

test("a key has its owner's role", async () => {
  const { key } = await createKey();

  expect([await getStatus(key, listAlertsEndpoint), await getStatus(key, listSourcesEndpoint)]).toEqual([200, 403]);
});

test("lists the caller's own keys, newest first, without the key itself", async () => {
  await server.advanceTime(1000);
  const { key } = await createKey();

  const { body } = await server.request(benSession, listApiKeysEndpoint);

  expect(body).toMatchObject({ items: [{ name: 'Wall display', suffix: key.slice(-4) }, { name: 'Sample key' }] });
  expect(JSON.stringify(body)).not.toContain(key);
});

test('stores the key in no collection, also for a request with an Idempotency-Key', async () => {
  const { key } = await createKey();

  const collections = await server.context.db.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));

  expect(JSON.stringify(snapshots.flatMap(({ docs }) => docs.map((document) => document.data())))).not.toContain(key);
});

test('a revoked key stops working at once', async () => {
  const { id, key } = await createKey();

  await server.call(benSession, revokeApiKeyEndpoint, { params: { apiKeyId: id } });

  expect(await getStatus(key, listAlertsEndpoint)).toBe(401);
});

test("a manager cannot revoke another member's key", async () => {
  const params = { apiKeyId: (await createKey()).id };

  const response = await server.request(await server.signIn(pipeline.ana), revokeApiKeyEndpoint, { params });

  expect(response.status).toBe(404);
});

test.each<Endpoint>([listApiKeysEndpoint, createApiKeyEndpoint, revokeApiKeyEndpoint])(
  '$method $path refuses an API key',
  async (endpoint) => {
    const response = await server.request(pipeline.ben, endpoint, { params: { apiKeyId: 'any' } });

    expect(response).toMatchObject({ status: 403, body: { error: { code: 'sign_in_required' } } });
  },
);

test('refuses a key past the limit', async () => {
  await Promise.all(Array.from({ length: MAX_API_KEY_COUNT - 1 }, createKey));

  const response = await server.request(benSession, createApiKeyEndpoint, { body: { name: 'One more' } });

  expect(response).toMatchObject({ status: 409, body: { error: { code: 'limit_reached' } } });
});
