import type { RecordedSend } from '@/dev/server/recording-senders';
import { acknowledgeAlertEndpoint } from '@/domain/api/alert-endpoints';
import { registerDeviceEndpoint } from '@/domain/api/device-endpoints';
import { membersCollection } from '@/domain/collections';
import type { SendFailure } from '@/domain/delivery';
import { MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import { Transaction } from '@/functions/src/db/transaction';
import { toMemberActor } from '@/functions/src/services/alerts/audit';
import { createAlert } from '@/functions/src/services/alerts/create-alert';
import { PipelineDriver } from '../support/pipeline-driver';
import { setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

function failSends(failure: SendFailure, isFailing: (send: RecordedSend) => boolean = () => true): void {
  server.respondToSend = (send) => (isFailing(send) ? { status: 'failed', failure } : { status: 'sent' });
}

function restoreGateway(): void {
  server.respondToSend = () => ({ status: 'sent' });
}

test('records one delivery per recipient and channel, with its result', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{ channels: ['push', 'sms'] }]);
  failSends('rejected', ({ channel }) => channel === 'sms');

  const params = await driver.arrangeAlert();

  expect(await driver.getDeliveries(params)).toMatchObject([
    { channel: 'push', status: 'sent', failure: null },
    { channel: 'sms', status: 'failed', failure: 'rejected' },
  ]);
});

test("does not reveal a device's id to the team", async () => {
  const driver = await PipelineDriver.create(server);

  const params = await driver.arrangeAlert();

  expect(JSON.stringify(await driver.getDeliveries(params))).not.toContain(driver.ana.deviceId);
});

test('retries only the delivery that failed temporarily', async () => {
  const driver = await PipelineDriver.create(server, { onDutyCount: 2 });
  failSends('gateway_timeout', ({ userId }) => userId === driver.ben.userId);
  await driver.arrangeAlert();
  restoreGateway();

  await server.advanceTime(MINUTE_MS);

  expect(driver.takeSends()).toEqual(['push Ben']);
});

test('waits longer before each retry', async () => {
  const driver = await PipelineDriver.create(server, { onDutyCount: 2 });
  const startMs = server.clock.now().getTime();
  const attemptSeconds: number[] = [];
  server.respondToSend = ({ userId }) => {
    if (userId !== driver.ben.userId) return { status: 'sent' };
    attemptSeconds.push((server.clock.now().getTime() - startMs) / SECOND_MS);
    return { status: 'failed', failure: 'gateway_error' };
  };

  await driver.raiseAlert();
  await server.advanceTime(2 * MINUTE_MS);
  server.takeSends();

  expect(attemptSeconds).toEqual([0, 2, 10, 30]);
});

test('cancels the retry of an alert that has been acknowledged', async () => {
  const driver = await PipelineDriver.create(server);
  failSends('gateway_error');
  const params = await driver.arrangeAlert();

  await server.call(driver.ben, acknowledgeAlertEndpoint, { params });
  await server.advanceTime(MINUTE_MS);

  expect(await driver.getDeliveries(params)).toMatchObject([{ status: 'cancelled' }]);
});

test('sends the push while the text gateway has not answered', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{ channels: ['sms', 'push'] }]);
  let answerText = () => {};
  const pushSent = new Promise<void>((resolve) => (answerText = resolve));
  server.respondToSend = async ({ channel }) => {
    if (channel === 'push') answerText();
    await pushSent;
    return { status: 'sent' };
  };

  await driver.raiseAlert();

  expect(driver.takeSends()).toEqual(['push Ana', 'sms Ana']);
});

test('sends a delivery that a crash after the commit left pending', async () => {
  const driver = await PipelineDriver.create(server);
  const creator = await server.context.db.getRequired(membersCollection, driver.mara.userId);
  const transaction = new Transaction(server.context.db, server.clock.now());
  const fields = { title: 'Pump 4 stopped', text: '', category: 'Machine', teamId: creator.teamId };
  await createAlert(
    transaction,
    { ...fields, severity: 'major', audience: 'on_duty', origin: 'app' },
    toMemberActor(creator),
  );
  await transaction.commit();

  await server.advanceTime(30 * SECOND_MS);

  expect(driver.takeSends()).toEqual(['push Ana']);
});

describe('when the only recipient has an unregistered push token', () => {
  async function arrangeDeadToken(): Promise<PipelineDriver> {
    const driver = await PipelineDriver.create(server, { plan: 'free' });
    failSends('invalid_recipient', ({ userId }) => userId === driver.ana.userId);
    return driver;
  }

  test('notifies the other members at once', async () => {
    const driver = await arrangeDeadToken();

    await driver.raiseAlert();

    expect(driver.takeSends()).toEqual(['push Ana', 'push Ben', 'push Mara']);
  });

  test('audits the failure and the widening', async () => {
    const driver = await arrangeDeadToken();

    const params = await driver.arrangeAlert();

    expect(await driver.getAuditActions(params)).toEqual(['created', 'delivery_failed', 'widened', 'notified']);
  });

  test('marks the member as unreachable', async () => {
    const driver = await arrangeDeadToken();

    await driver.arrangeAlert();

    expect(await server.context.db.get(membersCollection, driver.ana.userId)).toMatchObject({ isReachable: false });
  });
});

test("tries the recipient's other channels and the next level's members when notifications are denied", async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}, { recipientSelector: { type: 'members', userIds: [driver.ben.userId] } }]);
  await server.call(await server.signIn(driver.ana), registerDeviceEndpoint, {
    params: { deviceId: driver.ana.deviceId },
    body: { name: 'Pixel', platform: 'android', pushToken: null },
  });

  await driver.raiseAlert();

  expect(driver.takeSends()).toEqual(['push Ben', 'sms Ana', 'voice Ana']);
});

test('does not widen while one recipient is reachable', async () => {
  const driver = await PipelineDriver.create(server, { onDutyCount: 2 });
  failSends('invalid_recipient', ({ userId }) => userId === driver.ana.userId);

  await driver.raiseAlert();

  expect(driver.takeSends()).toEqual(['push Ana', 'push Ben']);
});

test('falls back to push for a level whose only channel is not in the plan', async () => {
  const driver = await PipelineDriver.create(server, { plan: 'free', onDutyCount: 3 });
  await driver.updateMember(driver.ana, { smsEnabled: true });
  await driver.setPolicy([{ channels: ['sms'] }]);

  const { id: alertId } = await driver.raiseAlert();

  expect(driver.takeSends()).toEqual(['push Ana', 'push Ben', 'push Mara']);
  expect(await driver.getAuditEntries({ alertId })).toContainEqual(expect.objectContaining({ failure: 'not_in_plan' }));
});

test('sends no text to a member who turned texts off', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.updateMember(driver.ana, { smsEnabled: false });
  await driver.setPolicy([{ channels: ['push', 'sms'] }]);

  await driver.raiseAlert();

  expect(driver.takeSends()).toEqual(['push Ana']);
});

describe('when every channel of every member fails', () => {
  async function arrangeOutage() {
    const driver = await PipelineDriver.create(server);
    failSends('not_configured', ({ channel }) => channel !== 'mail');
    return { driver, params: await driver.arrangeAlert() };
  }

  test('marks the alert as undeliverable', async () => {
    const { driver, params } = await arrangeOutage();

    expect(await driver.getAlert(params)).toMatchObject({ isUndeliverable: true });
  });

  test('mails the managers once for several alerts', async () => {
    const { driver } = await arrangeOutage();
    await driver.arrangeAlert();

    await server.runDueTasks();

    expect(driver.takeSends()).toEqual(['mail Ana']);
  });

  test('clears the mark when a later level reaches somebody', async () => {
    const { driver, params } = await arrangeOutage();
    restoreGateway();

    await server.advanceTime(5 * MINUTE_MS);
    server.takeSends();

    expect(await driver.getAlert(params)).toMatchObject({ isUndeliverable: false });
  });
});
