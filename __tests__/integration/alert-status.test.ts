import { acknowledgeAlertEndpoint, closeAlertEndpoint } from '@/domain/api/alert-endpoints';
import { PipelineDriver } from '../support/pipeline-driver';
import { setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

test('records who acknowledged and when', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await driver.arrangeAlert();

  const alert = await server.call(driver.ben, acknowledgeAlertEndpoint, { params });

  expect(alert).toMatchObject({ status: 'acknowledged', ackBy: driver.ben.userId, ackAt: server.clock.now() });
});

test('names the first member when a second one acknowledges', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await driver.arrangeAlert();
  await server.call(driver.ben, acknowledgeAlertEndpoint, { params });

  const response = await server.request(driver.ana, acknowledgeAlertEndpoint, { params });

  expect(response).toEqual({
    status: 409,
    body: { error: { code: 'already_acknowledged', message: 'Already acknowledged by Ben Okafor' } },
  });
});

test('accepts exactly one of 20 simultaneous acknowledgements', async () => {
  const driver = await PipelineDriver.create(server, { memberCount: 20 });
  const params = await driver.arrangeAlert();

  const responses = await Promise.all(
    driver.team.members.map((member) => server.request(member, acknowledgeAlertEndpoint, { params })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array<number>(19).fill(409)]);
  expect(await driver.getAuditActions(params)).toEqual(['created', 'notified', 'acknowledged']);
});

test("accepts a member's own repeated acknowledgement without a second audit entry", async () => {
  const driver = await PipelineDriver.create(server);
  const params = await driver.arrangeAlert();
  await server.call(driver.ben, acknowledgeAlertEndpoint, { params });

  await server.call(driver.ben, acknowledgeAlertEndpoint, { params });

  expect(await driver.getAuditActions(params)).toEqual(['created', 'notified', 'acknowledged']);
});

test('closes an open alert without an acknowledgement', async () => {
  const driver = await PipelineDriver.create(server);
  const params = await driver.arrangeAlert();

  const alert = await server.call(driver.ben, closeAlertEndpoint, { params });

  expect(alert).toMatchObject({ status: 'closed', closedBy: driver.ben.userId, ackBy: null });
});

test.each([acknowledgeAlertEndpoint, closeAlertEndpoint])('refuses $path on a closed alert', async (endpoint) => {
  const driver = await PipelineDriver.create(server);
  const params = await driver.arrangeAlert();
  await server.call(driver.ben, closeAlertEndpoint, { params });

  const response = await server.request(driver.ana, endpoint, { params });

  expect(response).toEqual({
    status: 409,
    body: { error: { code: 'already_closed', message: 'Already closed by Ben Okafor' } },
  });
});
