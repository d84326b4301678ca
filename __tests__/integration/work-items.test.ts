import {
  acknowledgeAlertEndpoint,
  annotateAlertEndpoint,
  assignAlertEndpoint,
  closeAlertEndpoint,
  escalateAlertEndpoint,
  listAnnotationsEndpoint,
  remindAlertEndpoint,
  setAlertLocationEndpoint,
} from '@/domain/api/alert-endpoints';
import { HOUR_MS, MINUTE_MS } from '@/domain/primitives';
import { PipelineDriver } from '../support/pipeline-driver';
import { setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

async function arrangeAlertAcknowledgedByBen(driver: PipelineDriver) {
  const params = await driver.arrangeAlert();
  await server.call(driver.ben, acknowledgeAlertEndpoint, { params });
  return params;
}

test('notifies the assignee of an acknowledged alert, and audits the assignment', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await arrangeAlertAcknowledgedByBen(driver);

  await server.call(driver.ben, assignAlertEndpoint, { params, body: { userId: driver.mara.userId } });

  expect(driver.takeSends()).toEqual(['push Mara']);
  expect(await driver.getAuditEntries(params)).toContainEqual(
    expect.objectContaining({ action: 'assigned', actor: driver.ben.userId, userIds: [driver.mara.userId] }),
  );
});

test('keeps an assigned alert open', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await driver.arrangeAlert();

  const alert = await server.call(driver.ben, assignAlertEndpoint, { params, body: { userId: driver.ben.userId } });

  expect(alert).toMatchObject({ status: 'open', assigneeId: driver.ben.userId });
});

test("refuses to assign an alert to another team's member", async () => {
  const driver = await PipelineDriver.create(server);
  const [outsider] = (await server.createTeam()).members;
  const params = await driver.arrangeAlert();

  const response = await server.request(driver.ana, assignAlertEndpoint, { params, body: { userId: outsider.userId } });

  expect(response).toMatchObject({
    status: 400,
    body: { error: { fields: { userId: 'Choose a member of your team' } } },
  });
});

test('refuses to escalate an acknowledged alert', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await arrangeAlertAcknowledgedByBen(driver);

  const response = await server.request(driver.ana, escalateAlertEndpoint, { params });

  expect(response).toMatchObject({ status: 409, body: { error: { code: 'already_acknowledged' } } });
});

test('reminds a member once, at the latest time that they asked for', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await arrangeAlertAcknowledgedByBen(driver);
  await server.call(driver.ben, remindAlertEndpoint, { params, body: { minutes: 5 } });
  await server.call(driver.ben, remindAlertEndpoint, { params, body: { minutes: 15 } });

  await server.advanceTime(14 * MINUTE_MS);
  const earlySends = driver.takeSends();
  await server.advanceTime(HOUR_MS);

  expect([earlySends, driver.takeSends()]).toEqual([[], ['push Ben']]);
});

test('sends no reminder of a closed alert', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await arrangeAlertAcknowledgedByBen(driver);
  await server.call(driver.ben, remindAlertEndpoint, { params, body: { minutes: 15 } });

  await server.call(driver.ben, closeAlertEndpoint, { params });
  await server.advanceTime(HOUR_MS);

  expect(driver.takeSends()).toEqual([]);
});

test('refuses a reminder on an open alert', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await driver.arrangeAlert();

  const response = await server.request(driver.ben, remindAlertEndpoint, { params, body: { minutes: 15 } });

  expect(response).toMatchObject({ status: 409, body: { error: { code: 'not_acknowledged' } } });
});

test('reminds the owner of an alert that stays acknowledged for longer than the policy allows', async () => {
  const driver = await PipelineDriver.create(server);
  await driver.setPolicy([{}], { acknowledgedReminderMinutes: 30 });
  await arrangeAlertAcknowledgedByBen(driver);

  await server.advanceTime(30 * MINUTE_MS);

  expect(driver.takeSends()).toEqual(['push Ben']);
});

test('stores an annotation once when its id is sent twice', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await driver.arrangeAlert();
  const body = { id: 'note-1', text: 'Replaced the fuse' };

  await server.call(driver.ben, annotateAlertEndpoint, { params, body });
  await server.call(driver.ben, annotateAlertEndpoint, { params, body });

  const { items } = await server.call(driver.ana, listAnnotationsEndpoint, { params });
  expect(items).toMatchObject([{ userId: driver.ben.userId, text: 'Replaced the fuse' }]);
});

test('attaches a later position from the member who raised the alert', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await driver.arrangeAlert();

  const alert = await server.call(driver.mara, setAlertLocationEndpoint, { params, body: { lat: 0, lon: 9.9661 } });

  expect(alert).toMatchObject({ lat: 0, lon: 9.9661 });
});

test('refuses a position from another member', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await driver.arrangeAlert();

  const response = await server.request(driver.ben, setAlertLocationEndpoint, { params, body: { lat: 1, lon: 2 } });

  expect(response.status).toBe(403);
});
