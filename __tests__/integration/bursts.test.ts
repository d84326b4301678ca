import { acknowledgeAlertEndpoint, assignAlertEndpoint, listAlertsEndpoint } from '@/domain/api/alert-endpoints';
import { MINUTE_MS } from '@/domain/primitives';
import type { Severity } from '@/domain/severity';
import { PipelineDriver } from '../support/pipeline-driver';
import { setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

function raiseAlerts(driver: PipelineDriver, alertCount: number, severity: Severity = 'major') {
  return Promise.all(Array.from({ length: alertCount }, () => driver.raiseAlert({ severity })));
}

async function arrangeBurst(severity?: Severity) {
  const driver = await PipelineDriver.create(server);
  const alerts = await raiseAlerts(driver, 8, severity);
  server.takeSends();
  return { driver, alerts };
}

test('stores 20 simultaneous alerts and notifies for 5', async () => {
  const driver = await PipelineDriver.create(server);

  await raiseAlerts(driver, 20);

  expect(driver.takeSends()).toHaveLength(5);
  expect((await server.call(driver.ana, listAlertsEndpoint)).items).toHaveLength(20);
});

test('sends one summary a minute later, with the count and the highest severity', async () => {
  const { driver } = await arrangeBurst();
  await driver.raiseAlert({ severity: 'info' });

  await server.advanceTime(4 * MINUTE_MS);

  expect(server.takeSends()).toMatchObject([
    { payload: { kind: 'summary', title: '9 open alerts', severity: 'major' } },
  ]);
});

test('sends no summary once every alert has been acknowledged', async () => {
  const { driver, alerts } = await arrangeBurst();
  for (const { id } of alerts) await server.call(driver.ana, acknowledgeAlertEndpoint, { params: { alertId: id } });

  await server.advanceTime(2 * MINUTE_MS);

  expect(driver.takeSends()).toEqual([]);
});

test('sends the first alert of a higher severity at once, and not the second', async () => {
  const { driver } = await arrangeBurst();

  await driver.raiseAlert({ severity: 'critical', title: 'Boiler flame failure' });
  await driver.raiseAlert({ severity: 'critical', title: 'Gas leak' });

  expect(server.takeSends()).toMatchObject([{ payload: { title: 'Boiler flame failure' } }]);
});

test('counts escalations against the limit', async () => {
  const { driver } = await arrangeBurst();
  await server.advanceTime(MINUTE_MS);
  server.takeSends();

  await server.advanceTime(4 * MINUTE_MS);

  expect(driver.takeSends()).toEqual([...Array<string>(5).fill('push Ana'), ...Array<string>(5).fill('sms Ana')]);
});

test('keeps summarising every minute while critical alerts are open', async () => {
  await arrangeBurst('critical');

  await server.advanceTime(3 * MINUTE_MS);

  const summaries = server.takeSends().filter((send) => send.channel === 'push' && send.payload.kind === 'summary');
  expect(summaries).toHaveLength(3);
});

test('limits each member separately', async () => {
  const { driver } = await arrangeBurst();

  await driver.raiseAlert({ audience: 'team' });

  expect(driver.takeSends()).toEqual(['push Ben', 'push Mara']);
});

test('delivers an assignment during a burst', async () => {
  const { driver } = await arrangeBurst();
  const params = await driver.arrangeAlert();

  await server.call(driver.ben, assignAlertEndpoint, { params, body: { userId: driver.ana.userId } });

  expect(driver.takeSends()).toEqual(['push Ana']);
});

test('notifies other members when the summary cannot be delivered', async () => {
  const { driver } = await arrangeBurst();
  server.respondToSend = ({ userId }) =>
    userId === driver.ana.userId ? { status: 'failed', failure: 'invalid_recipient' } : { status: 'sent' };

  await server.advanceTime(MINUTE_MS);

  expect(driver.takeSends()).toEqual(['push Ana', 'push Ben', 'push Mara', 'sms Ana', 'voice Ana']);
});
