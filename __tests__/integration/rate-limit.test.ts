import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { listAlertsEndpoint } from '@/domain/api/alert-endpoints';
import { getTimeEndpoint } from '@/domain/api/health-endpoints';
import { MAX_REQUESTS_PER_MINUTE } from '@/functions/src/http/create-http-app';

const server = setUpTestServer();

/** A malformed token is counted as any other, and its 401 needs no database call. */
const credential = { idToken: 'malformed' };
const statusesWithinLimit = new Set<number>();

beforeAll(async () => {
  for (let count = 0; count < MAX_REQUESTS_PER_MINUTE; count += 1) {
    statusesWithinLimit.add((await server.request(credential, listAlertsEndpoint)).status);
  }
});

test('lets the limit of requests through', () => {
  expect(statusesWithinLimit).toEqual(new Set([401]));
});

test('refuses the next request, naming the limit and when to retry', async () => {
  const headers = { authorization: `Bearer ${credential.idToken}` };

  const response = await fetch(server.apiUrl + listAlertsEndpoint.path, { headers });

  expect(response.status).toBe(429);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await response.json()).toEqual({
    error: { code: 'rate_limited', message: `The limit is ${MAX_REQUESTS_PER_MINUTE} requests a minute` },
  });
});

test('counts each credential on its own', async () => {
  const [manager] = (await server.createTeam({ memberCount: 1 })).members;

  expect((await server.request(manager, listAlertsEndpoint)).status).toBe(200);
});

test('does not limit a public route', async () => {
  expect((await server.request(credential, getTimeEndpoint)).status).toBe(200);
});
