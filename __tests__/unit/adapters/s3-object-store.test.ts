import { type GatewayReply, type HttpGateway, startHttpGateway } from '@/__tests__/support/gateways/http-gateway';
import { createS3ObjectStore } from '@/functions/src/adapters/s3-object-store';

// The successful operations run against a real S3 server in __tests__/production.
let server: HttpGateway;
let replies: GatewayReply[];

beforeEach(async () => {
  server = await startHttpGateway(() => replies.shift() ?? null);
});
afterEach(() => server.close());

function createStore(timeoutMs?: number) {
  const credentials = { region: 'us-east-1', accessKeyId: 'id', secretAccessKey: 'secret' };
  return createS3ObjectStore({ bucketUrl: `${server.url}/media`, ...credentials, timeoutMs });
}

test('repeats a write after a temporary failure', async () => {
  replies = [{ status: 503 }, { status: 200 }];

  await createStore().put('key', Buffer.from('bytes'), 'audio/mpeg');

  expect(server.requests.map(({ body }) => body)).toEqual(['bytes', 'bytes']);
});

test('rejects with the error code when the bucket does not exist', async () => {
  replies = [{ status: 404, body: '<Error><Code>NoSuchBucket</Code></Error>' }];

  await expect(createStore().get('key')).rejects.toThrow('status 404 (NoSuchBucket)');
});

test('rejects when the store does not answer', async () => {
  replies = [];

  await expect(createStore(50).get('key')).rejects.toMatchObject({ name: 'TimeoutError' });
});
