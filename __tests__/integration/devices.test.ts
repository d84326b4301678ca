import type { SampleMember } from '@/dev/server/create-sample-team';
import { registerDeviceEndpoint, removeDeviceEndpoint } from '@/domain/api/device-endpoints';
import { membersCollection } from '@/domain/collections';
import { MINUTE_MS } from '@/domain/primitives';
import { MAX_DEVICE_COUNT } from '@/functions/src/services/devices/devices';
import { PipelineDriver } from '../support/pipeline-driver';
import { setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

async function registerPhone(member: SampleMember, deviceId: string, pushToken: string): Promise<void> {
  await server.call(await server.signIn(member), registerDeviceEndpoint, {
    params: { deviceId },
    body: { name: 'iPhone', platform: 'ios', pushToken },
  });
}

function takePushTokens(): string[] {
  return server.takeSends().map(({ to }) => to);
}

test('rings every phone of a member', async () => {
  const driver = await PipelineDriver.create(server);
  await registerPhone(driver.ana, 'second-phone', 'second-token');

  await driver.raiseAlert();

  expect(takePushTokens().sort()).toEqual([driver.ana.pushToken, 'second-token']);
});

test('rings only the new phone after the old one is revoked', async () => {
  const driver = await PipelineDriver.create(server);
  await server.call(driver.ana, removeDeviceEndpoint, { params: { deviceId: driver.ana.deviceId } });
  await registerPhone(driver.ana, 'new-phone', 'new-token');

  await driver.raiseAlert();

  expect(takePushTokens()).toEqual(['new-token']);
});

test.each([
  ['the same installation', (ana: SampleMember) => ana.deviceId],
  ['a new installation', () => 'reinstalled'],
])('stops ringing a phone for Ana once Ben signs in on %s', async (_description, getDeviceId) => {
  const driver = await PipelineDriver.create(server, { plan: 'free' });
  await registerPhone(driver.ben, getDeviceId(driver.ana), driver.ana.pushToken);

  await driver.raiseAlert({ audience: 'team' });

  expect(driver.takeSends()).toEqual(['push Ben', 'push Ben', 'push Mara']);
});

test('does not retry a delivery to a phone that has changed owner', async () => {
  const driver = await PipelineDriver.create(server, { onDutyCount: 2 });
  server.respondToSend = ({ userId }) =>
    userId === driver.ana.userId ? { status: 'failed', failure: 'gateway_error' } : { status: 'sent' };
  await driver.arrangeAlert();

  await registerPhone(driver.mara, driver.ana.deviceId, driver.ana.pushToken);
  await server.advanceTime(MINUTE_MS);

  expect(driver.takeSends()).toEqual([]);
});

test('marks a member without a phone as unreachable', async () => {
  const driver = await PipelineDriver.create(server);

  await server.call(driver.ana, removeDeviceEndpoint, { params: { deviceId: driver.ana.deviceId } });

  expect(await server.context.db.get(membersCollection, driver.ana.userId)).toMatchObject({ isReachable: false });
});

test("does not let a member revoke a teammate's phone", async () => {
  const driver = await PipelineDriver.create(server);
  await server.call(driver.ben, removeDeviceEndpoint, { params: { deviceId: driver.ana.deviceId } });

  await driver.raiseAlert();

  expect(takePushTokens()).toEqual([driver.ana.pushToken]);
});

test("replaces a member's oldest phone past the limit", async () => {
  const driver = await PipelineDriver.create(server);
  const tokens = Array.from({ length: MAX_DEVICE_COUNT }, (_, index) => `token-${index}`);
  await server.advanceTime(MINUTE_MS);
  for (const token of tokens) await registerPhone(driver.ana, token, token);

  await driver.raiseAlert();

  expect(takePushTokens().sort()).toEqual(tokens);
});

test('does not let an update from a revoked phone register it again', async () => {
  const driver = await PipelineDriver.create(server);
  const params = { deviceId: driver.ana.deviceId };
  await server.call(driver.ana, removeDeviceEndpoint, { params });

  await server.call(await server.signIn(driver.ana), registerDeviceEndpoint, {
    params,
    body: { name: 'iPhone', platform: 'ios', pushToken: 'rotated-token', isUpdate: true },
  });

  expect(await server.context.db.get(membersCollection, driver.ana.userId)).toMatchObject({ isReachable: false });
});
