import { acknowledgeAlertEndpoint, listAlertsEndpoint } from '@/domain/api/alert-endpoints';
import { MINUTE_MS } from '@/domain/primitives';
import { PipelineDriver } from '../support/pipeline-driver';
import { setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

const event = { title: 'Pumps down', dedupKey: 'pumps' };

async function arrangeAlert(driver: PipelineDriver, fields: object): Promise<{ alertId: string }> {
  await server.postWebhook(driver.team, { ...event, ...fields });
  server.takeSends();
  const { items } = await server.call(driver.ana, listAlertsEndpoint);
  return { alertId: items[0]?.id ?? '' };
}

test('the next notification has the latest title', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}]);
  await arrangeAlert(driver, { title: '3 pumps down' });

  await server.postWebhook(driver.team, { ...event, title: '4 pumps down' });
  await server.advanceTime(MINUTE_MS);

  expect(server.takeSends()).toMatchObject([{ payload: { title: '4 pumps down' } }]);
});

test('a higher severity notifies again', async () => {
  const driver = await PipelineDriver.create(server);
  await arrangeAlert(driver, { severity: 'info' });

  await server.postWebhook(driver.team, { ...event, severity: 'critical' });

  expect(server.takeSends()).toMatchObject([{ userId: driver.ana.userId, payload: { severity: 'critical' } }]);
});

test('a lower severity leaves the severity as it is', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await arrangeAlert(driver, { severity: 'major' });

  await server.postWebhook(driver.team, { ...event, severity: 'info' });

  expect(await driver.getAlert(params)).toMatchObject({ severity: 'major', occurrenceCount: 2 });
});

test('a higher severity of an acknowledged alert notifies its owner', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await arrangeAlert(driver, { severity: 'major' });
  await server.call(driver.ben, acknowledgeAlertEndpoint, { params });

  await server.postWebhook(driver.team, { ...event, severity: 'critical' });

  expect(driver.takeSends()).toEqual(['push Ben']);
});

test('a raise to a severity that escalates starts the escalation', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}, { channels: ['sms'] }], { severities: ['major'] });
  await arrangeAlert(driver, { severity: 'info' });
  await arrangeAlert(driver, { severity: 'major' });

  await server.advanceTime(MINUTE_MS);

  expect(driver.takeSends()).toEqual(['sms Ana']);
});
