import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { SourceDriver } from '@/__tests__/support/sources/source-driver';
import { deleteSourceEndpoint, postPingEndpoint, setHeartbeatEndpoint } from '@/domain/api/source-endpoints';
import { MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import { ACTIVITY_INTERVAL_MS } from '@/domain/source';

const server = setUpTestServer();
let source: SourceDriver;

beforeEach(async () => {
  source = await SourceDriver.create(server);
  await source.setHeartbeat(5);
});

/** An event that matches no alert, and so raises none. */
const UNMATCHED_RECOVERY = { dedupKey: 'pump-4', status: 'resolved' };

async function arrangeMissedHeartbeat(): Promise<void> {
  await source.advanceMinutes(6);
  source.takeSends();
}

test('a missed heartbeat raises an alert whose title names the source', async () => {
  await source.advanceMinutes(6);

  expect(await source.listAlerts()).toMatchObject([{ title: 'Webhook has gone silent', status: 'open' }]);
  expect(source.takeSends()).toEqual(['push Ana']);
});

test('continued silence raises nothing more', async () => {
  await arrangeMissedHeartbeat();

  await source.advanceMinutes(60);

  expect(await source.listAlerts()).toMatchObject([{ occurrenceCount: 1 }]);
});

test('a source that is deleted before its deadline raises no alert', async () => {
  await server.call(source.ana, deleteSourceEndpoint, { params: source.params });

  await source.advanceMinutes(60);

  expect(await source.listAlerts()).toEqual([]);
});

test('a ping leaves a heartbeat that is off, off', async () => {
  await source.setHeartbeat(null);

  const response = await source.sendPing();
  await source.advanceMinutes(60);

  expect(await response.json()).toEqual({ isHeartbeatEnabled: false });
  expect((await source.getSource()).heartbeat).toBeNull();
  expect(await source.listAlerts()).toEqual([]);
});

describe.each([
  ['an event', () => source.postEvent(UNMATCHED_RECOVERY)],
  ['a POST ping', () => source.sendPing({ method: 'POST', headers: { 'Idempotency-Key': 'constant' } })],
  ['a GET ping', () => source.sendPing({ method: 'GET' })],
])('%s', (_name, sendSignal) => {
  test('at every timeout keeps the heartbeat alive', async () => {
    for (let index = 0; index < 3; index += 1) {
      await source.advanceMinutes(5);
      await sendSignal();
    }

    expect(await source.listAlerts()).toEqual([]);
  });

  test('closes the alert of a missed heartbeat', async () => {
    await arrangeMissedHeartbeat();

    await sendSignal();

    expect(await source.listAlerts()).toMatchObject([{ status: 'closed' }]);
  });

  test('within the throttle interval writes nothing, and still counts', async () => {
    await sendSignal();
    const storedSource = await source.getSource();
    await server.advanceTime(ACTIVITY_INTERVAL_MS - SECOND_MS);

    await sendSignal();
    await server.advanceTime(5 * MINUTE_MS);

    expect(await source.getSource()).toEqual(storedSource);
    expect(await source.listAlerts()).toEqual([]);
  });
});

test('silence after a recovery raises a new alert', async () => {
  await arrangeMissedHeartbeat();
  await source.sendPing();

  await source.advanceMinutes(6);

  expect(await source.listAlerts()).toMatchObject([{ status: 'open' }, { status: 'closed' }]);
  expect(source.takeSends()).toEqual(['push Ana']);
});

test('a shorter timeout applies at once', async () => {
  await source.setHeartbeat(1);

  await source.advanceMinutes(2);

  expect(source.takeSends()).toEqual(['push Ana']);
});

test.each([
  ['turning the heartbeat off', () => source.setHeartbeat(null)],
  ['deleting the source', () => server.call(source.ana, deleteSourceEndpoint, { params: source.params })],
])('%s closes the alert of a missed heartbeat', async (_name, stopHeartbeat) => {
  await arrangeMissedHeartbeat();

  await stopHeartbeat();

  expect(await source.listAlerts()).toMatchObject([{ status: 'closed' }]);
});

test('silence counts from the end of maintenance', async () => {
  await source.setMaintenance(60);

  await source.advanceMinutes(65);
  expect(await source.listAlerts()).toEqual([]);

  await source.advanceMinutes(1);
  expect(source.takeSends()).toEqual(['push Ana']);
});

test('silence counts from an early end of maintenance', async () => {
  await source.setMaintenance(600);
  await source.advanceMinutes(30);
  await source.setMaintenance(null);

  await source.advanceMinutes(5);
  expect(await source.listAlerts()).toEqual([]);

  await source.advanceMinutes(1);
  expect(source.takeSends()).toEqual(['push Ana']);
});

test('refuses a ping with a wrong token', async () => {
  expect((await server.request(null, postPingEndpoint, { params: { token: 'wrong' } })).status).toBe(401);
});

test('refuses a timeout of zero', async () => {
  const input = { params: source.params, body: { timeoutMinutes: 0 } };

  expect((await server.request(source.ana, setHeartbeatEndpoint, input)).status).toBe(400);
});
