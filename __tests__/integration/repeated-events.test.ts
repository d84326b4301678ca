import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import { acknowledgeAlertEndpoint, listAlertsEndpoint } from '@/domain/api/alert-endpoints';
import { removeDeviceEndpoint } from '@/domain/api/device-endpoints';
import { getAlertsCollection } from '@/domain/collections';
import { MINUTE_MS } from '@/domain/primitives';
import { Database } from '@/functions/src/db/database';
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

test('a higher severity goes to the member on duty when the owner is unreachable', async () => {
  const driver = await PipelineDriver.create(server, { plan: 'free' });
  const params = await arrangeAlert(driver, { severity: 'info' });
  await server.call(driver.ben, acknowledgeAlertEndpoint, { params });
  await server.call(driver.ben, removeDeviceEndpoint, { params: { deviceId: driver.ben.deviceId } });

  await server.postWebhook(driver.team, { ...event, severity: 'critical' });

  expect(driver.takeSends()).toEqual(['push Ana']);
});

test('a raise to critical repeats again after the escalation had ended', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{ targetMinutes: 5 }]);
  await arrangeAlert(driver, { severity: 'major' });
  await server.advanceTime(60 * MINUTE_MS);
  await arrangeAlert(driver, { severity: 'critical' });

  await server.advanceTime(MINUTE_MS);

  expect(driver.takeSends()).toEqual(['push Ana']);
});

test('an acknowledgement succeeds although a repeat lands before each of its optimistic commits', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await arrangeAlert(driver, {});
  const { db } = server.context;
  const alertReference = db.getReference(getAlertsCollection(driver.team.teamId), params.alertId);
  server.context.db = new (class extends Database {
    override async commit(batch: WriteBatch): Promise<void> {
      await alertReference.update({ occurrenceCount: FieldValue.increment(1) });
      await super.commit(batch);
    }
  })(db.firestore);

  const alert = await server.call(driver.ben, acknowledgeAlertEndpoint, { params });

  expect(alert.status).toBe('acknowledged');
});
