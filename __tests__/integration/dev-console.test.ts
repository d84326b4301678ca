import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { startConsole } from '@/dev/console/start-console';
import { findFreePorts, LOOPBACK_ADDRESS } from '@/dev/stack/ports';
import { teamsCollection } from '@/domain/collections';

const STATUS = { apiUrl: '', smtpPort: 0, projectId: '', firestoreHost: '', authHost: '' };

const server = setUpTestServer();
let devConsole: Awaited<ReturnType<typeof startConsole>>;
let consoleUrl: string;

beforeEach(async () => {
  const { console: port } = await findFreePorts();
  devConsole = await startConsole(server.context, LOOPBACK_ADDRESS, port);
  consoleUrl = `http://${LOOPBACK_ADDRESS}:${port}`;
});

afterEach(() => devConsole.close());

test('answers 503 for the status until the stack is ready', async () => {
  expect((await fetch(`${consoleUrl}/status`)).status).toBe(503);
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://other.example', null],
])('answers the origin %s with the allowed origin %s', async (origin, allowedOrigin) => {
  const response = await fetch(`${consoleUrl}/sends`, { headers: { Origin: origin } });

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(allowedOrigin);
});

test("sets a team's plan", async () => {
  devConsole.markReady({ webhookUrl: '', logins: [] }, STATUS);
  const { teamId } = await server.createTeam({ plan: 'free' });

  await fetch(`${consoleUrl}/plan`, { method: 'POST', body: JSON.stringify({ teamId, plan: 'enterprise' }) });

  expect(await server.context.db.get(teamsCollection, teamId)).toMatchObject({ plan: 'enterprise' });
});
