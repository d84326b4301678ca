import { acknowledgeAlertEndpoint, closeAlertEndpoint, escalateAlertEndpoint } from '@/domain/api/alert-endpoints';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { runTask } from '@/functions/src/tasks/run-task';
import { tasksCollection } from '@/functions/src/tasks/task';
import { PipelineDriver } from '../support/pipeline-driver';
import { setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

test('does not escalate before the target time', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}, { channels: ['sms'] }]);
  const params = await driver.arrangeAlert();

  await server.advanceTime(MINUTE_MS - 1);

  expect(await driver.getAlert(params)).toMatchObject({ escalationLevel: 1 });
});

test("escalates at the target time, on the next level's channels", async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}, { channels: ['sms', 'voice'] }]);
  const params = await driver.arrangeAlert();

  await server.advanceTime(MINUTE_MS);

  expect(driver.takeSends()).toEqual(['sms Ana', 'voice Ana']);
  expect(await driver.getAuditEntries(params)).toContainEqual(
    expect.objectContaining({ action: 'escalated', level: 2 }),
  );
});

test("widens from on duty to the whole team under a new team's policy", async () => {
  const driver = await PipelineDriver.create(server, { plan: 'free' });
  await driver.arrangeAlert();

  await server.advanceTime(10 * MINUTE_MS);

  expect(driver.takeSends()).toEqual(['push Ana', 'push Ana', 'push Ben', 'push Mara']);
});

test('resolves the audience again at each level', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}]);
  await driver.arrangeAlert();
  await driver.updateMember(driver.ana, { onDuty: false });
  await driver.updateMember(driver.ben, { onDuty: true });

  await server.advanceTime(MINUTE_MS);

  expect(driver.takeSends()).toEqual(['push Ben']);
});

test('escalates to the member of the current backup shift', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}, { recipientSelector: { type: 'backup' } }]);
  await driver.addShift(driver.mara, { tier: 'backup' });
  await driver.arrangeAlert();

  await server.advanceTime(MINUTE_MS);

  expect(driver.takeSends()).toEqual(['push Mara']);
});

test('escalates to the managers', async () => {
  const driver = await PipelineDriver.create(server, { onDutyCount: 2 });
  await driver.setPolicy([{}, { recipientSelector: { type: 'managers' } }]);
  await driver.arrangeAlert();

  await server.advanceTime(MINUTE_MS);

  expect(driver.takeSends()).toEqual(['push Ana']);
});

test('widens when a level selects nobody', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}, { recipientSelector: { type: 'backup' } }]);
  await driver.arrangeAlert();

  await server.advanceTime(MINUTE_MS);

  expect(driver.takeSends()).toEqual(['push Ana', 'push Ben', 'push Mara']);
});

test.each([
  ['acknowledged', acknowledgeAlertEndpoint],
  ['closed', closeAlertEndpoint],
])('sends no text at 60 s for an alert that was %s at 30 s', async (_status, endpoint) => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}, { channels: ['sms'] }]);
  const params = await driver.arrangeAlert();
  await server.advanceTime(30 * SECOND_MS);

  await server.call(driver.ana, endpoint, { params });
  await server.advanceTime(HOUR_MS);

  expect(driver.takeSends()).toEqual([]);
});

test('ignores an escalation step that is replayed 120 days after the acknowledgement', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await driver.arrangeAlert();
  const tasks = await server.context.db.query(tasksCollection);
  const acknowledgedAlert = await server.call(driver.ana, acknowledgeAlertEndpoint, { params });
  await server.advanceTime(120 * DAY_MS);

  await runTransaction(server.context, (transaction) =>
    tasks.forEach((task) => transaction.set(tasksCollection, task)),
  );
  await server.runDueTasks();

  expect(tasks).toMatchObject([{ type: 'escalation' }]);
  expect(await driver.getAlert(params)).toEqual(acknowledgedAlert);
});

test('sends once per channel when two workers process the level of a member who is toggled on and scheduled', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}, { channels: ['push', 'sms'] }]);
  await driver.addShift(driver.ana);
  await driver.arrangeAlert();
  const tasks = await server.context.db.query(tasksCollection);
  server.clock.set(new Date(server.clock.now().getTime() + MINUTE_MS));

  await Promise.all([...tasks, ...tasks].map(({ id }) => runTask(server.context, id)));

  expect(driver.takeSends()).toEqual(['push Ana', 'sms Ana']);
});

test('repeats the last level ten times', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{ channels: ['sms'] }]);
  const params = await driver.arrangeAlert();

  await server.advanceTime(10 * MINUTE_MS);

  expect(driver.takeSends()).toEqual(Array(10).fill('sms Ana'));
  expect(await driver.getAlert(params)).toMatchObject({ escalationLevel: 11, isEscalationExhausted: false });
});

test('tells the managers and marks the alert when the repeats run out', async () => {
  const driver = await PipelineDriver.create(server, { onDutyCount: 0 });
  await driver.updateMember(driver.ben, { onDuty: true });
  await driver.setPolicy([{}]);
  const params = await driver.arrangeAlert();
  await server.advanceTime(10 * MINUTE_MS);
  server.takeSends();

  await server.advanceTime(DAY_MS);

  expect(driver.takeSends()).toEqual(['push Ana', 'sms Ana', 'voice Ana']);
  expect(await driver.getAlert(params)).toMatchObject({ isEscalationExhausted: true, nextEscalationAt: null });
});

test('advances one level after the scheduler was down for an hour', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}]);
  const params = await driver.arrangeAlert();
  server.clock.set(new Date(server.clock.now().getTime() + HOUR_MS));

  await server.runDueTasks();

  expect(driver.takeSends()).toEqual(['push Ana']);
  expect(await driver.getAlert(params)).toMatchObject({ escalationLevel: 2 });
});

test('keeps the levels of a running escalation when the policy is edited', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}, { channels: ['sms'] }]);
  await driver.arrangeAlert();

  await driver.setPolicy([{}, { channels: ['voice'] }]);
  await server.advanceTime(MINUTE_MS);

  expect(driver.takeSends()).toEqual(['sms Ana']);
});

test('notifies once for a severity that does not escalate', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}], { severities: ['critical'] });

  await driver.raiseAlert({ severity: 'info' });
  await server.advanceTime(HOUR_MS);

  expect(driver.takeSends()).toEqual(['push Ana']);
});

test('escalates at once on request, in the name of the member', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}, { channels: ['sms'] }]);
  const params = await driver.arrangeAlert();

  await server.call(driver.ben, escalateAlertEndpoint, { params });

  expect(driver.takeSends()).toEqual(['sms Ana']);
  expect(await driver.getAuditEntries(params)).toContainEqual(
    expect.objectContaining({ action: 'escalated', actor: driver.ben.userId }),
  );
});

test('restarts the target time after an escalation on request', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}, { targetMinutes: 5 }]);
  const params = await driver.arrangeAlert();
  await server.call(driver.ben, escalateAlertEndpoint, { params });
  server.takeSends();

  await server.advanceTime(4 * MINUTE_MS);

  expect(await driver.getAlert(params)).toMatchObject({ escalationLevel: 2 });
});
