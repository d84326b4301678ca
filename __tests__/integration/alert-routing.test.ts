import { createTestAlertEndpoint } from '@/domain/api/alert-endpoints';
import { HOUR_MS } from '@/domain/primitives';
import { PipelineDriver } from '../support/pipeline-driver';
import { setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

test('notifies only the member on duty', async () => {
  const driver = await PipelineDriver.create(server);

  await driver.raiseAlert();

  expect(driver.takeSends()).toEqual(['push Ana']);
});

test('notifies everybody when the audience is the team', async () => {
  const driver = await PipelineDriver.create(server);

  await driver.raiseAlert({ audience: 'team' });

  expect(driver.takeSends()).toEqual(['push Ana', 'push Ben', 'push Mara']);
});

test('notifies a member whose shift covers now', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.addShift(driver.ben);

  await driver.raiseAlert();

  expect(driver.takeSends()).toEqual(['push Ana', 'push Ben']);
});

test('does not notify a member whose shift ends now', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.addShift(driver.ben, { end: server.clock.now() });

  await driver.raiseAlert();

  expect(driver.takeSends()).toEqual(['push Ana']);
});

test('does not put the member of a backup shift on duty', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.addShift(driver.ben, { tier: 'backup' });

  await driver.raiseAlert();

  expect(driver.takeSends()).toEqual(['push Ana']);
});

test('does not notify a removed member who still has a shift', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.addShift(driver.ben);
  await driver.updateMember(driver.ben, { isActive: false });

  await driver.raiseAlert();

  expect(driver.takeSends()).toEqual(['push Ana']);
});

test('falls back to the whole team and audits it when nobody is on duty', async () => {
  const driver = await PipelineDriver.create(server, { onDutyCount: 0 });

  const { id: alertId } = await driver.raiseAlert();

  expect(driver.takeSends()).toEqual(['push Ana', 'push Ben', 'push Mara']);
  expect(await driver.getAuditActions({ alertId })).toEqual(['created', 'fallback', 'notified']);
});

test('adds the audience to the named members of level 1', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{ recipientSelector: { type: 'members', userIds: [driver.ben.userId] } }]);

  await driver.raiseAlert();

  expect(driver.takeSends()).toEqual(['push Ana', 'push Ben']);
});

test("pushes with the recipient's sound for the alert's severity", async () => {
  const driver = await PipelineDriver.create(server);
  await driver.updateMember(driver.ana, { soundBySeverity: { info: 'chime', major: 'chime', critical: 'klaxon' } });

  await driver.raiseAlert({ severity: 'critical' });

  expect(server.takeSends()).toMatchObject([{ payload: { title: 'Pump 4 stopped', sound: 'klaxon' } }]);
});

test('sends a test alert to its caller only, and never escalates it', async () => {
  const driver = await PipelineDriver.create(server);

  await server.call(driver.ben, createTestAlertEndpoint, { body: { severity: 'major' } });
  await server.advanceTime(HOUR_MS);

  expect(driver.takeSends()).toEqual(['push Ben']);
});
