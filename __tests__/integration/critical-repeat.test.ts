import { acknowledgeAlertEndpoint, viewAlertEndpoint } from '@/domain/api/alert-endpoints';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import { PipelineDriver } from '../support/pipeline-driver';
import { setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

test('repeats a critical push every 60 s', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.arrangeAlert({ severity: 'critical' });

  await server.advanceTime(3 * MINUTE_MS);

  expect(driver.takeSends()).toEqual(['push Ana', 'push Ana', 'push Ana']);
});

test('does not repeat a major push', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.arrangeAlert({ severity: 'major' });

  await server.advanceTime(3 * MINUTE_MS);

  expect(driver.takeSends()).toEqual([]);
});

test('stops repeating only for the member who opened the alert', async () => {
  const driver = await PipelineDriver.create(server, { onDutyCount: 2 });
  const params = await driver.arrangeAlert({ severity: 'critical' });

  await server.call(driver.ana, viewAlertEndpoint, { params });
  await server.advanceTime(MINUTE_MS);

  expect(driver.takeSends()).toEqual(['push Ben']);
});

test('keeps repeating when a view from before the rise to critical arrives late', async () => {
  const driver = await PipelineDriver.create(server);
  const event = { title: 'Pump 4 overheating', dedupKey: 'pump-4' };
  await server.postWebhook(driver.team, { ...event, severity: 'major' });
  const viewedAt = server.clock.now().toISOString();
  await server.advanceTime(SECOND_MS);
  await server.postWebhook(driver.team, { ...event, severity: 'critical' });
  const alertId = server.takeSends()[0]?.alertId ?? '';

  await server.call(driver.ana, viewAlertEndpoint, { params: { alertId }, body: { viewedAt } });
  await server.advanceTime(MINUTE_MS);

  expect(driver.takeSends()).toEqual(['push Ana']);
});

test('stops repeating for everybody once anyone acknowledges', async () => {
  const driver = await PipelineDriver.create(server, { onDutyCount: 2 });
  const params = await driver.arrangeAlert({ severity: 'critical' });

  await server.call(driver.mara, acknowledgeAlertEndpoint, { params });
  await server.advanceTime(3 * MINUTE_MS);

  expect(driver.takeSends()).toEqual([]);
});

test('rings once when an escalation and a repeat are due together', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}]);
  await driver.arrangeAlert({ severity: 'critical' });

  await server.advanceTime(MINUTE_MS);

  expect(driver.takeSends()).toEqual(['push Ana']);
});

test('stops repeating when the escalation ends', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}]);
  await driver.arrangeAlert({ severity: 'critical' });
  await server.advanceTime(11 * MINUTE_MS);
  server.takeSends();

  await server.advanceTime(DAY_MS);

  expect(driver.takeSends()).toEqual([]);
});
