import {
  closeAlertEndpoint,
  createAlertEndpoint,
  getAlertEndpoint,
  listAlertsEndpoint,
} from '@/domain/api/alert-endpoints';
import { getPolicyEndpoint, updatePolicyEndpoint } from '@/domain/api/policy-endpoints';
import { SECOND_MS } from '@/domain/primitives';
import { PipelineDriver } from '../support/pipeline-driver';
import { setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

async function arrangeAlerts(driver: PipelineDriver, titles: string[]): Promise<void> {
  for (const title of titles) {
    await driver.arrangeAlert({ title });
    await server.advanceTime(SECOND_MS);
  }
}

describe('POST /alerts', () => {
  test('needs only a title', async () => {
    const driver = await PipelineDriver.create(server);

    const params = await driver.arrangeAlert();

    expect(await driver.getAlert(params)).toMatchObject({ severity: 'major', audience: 'on_duty', origin: 'api' });
  });

  test('has the origin app for a signed-in member', async () => {
    const driver = await PipelineDriver.create(server);

    const alert = await server.call(await server.signIn(driver.ben), createAlertEndpoint, { body: { title: 'Leak' } });
    server.takeSends();

    expect(alert).toMatchObject({ origin: 'app', createdBy: driver.ben.userId });
  });

  test('accepts a title that was cut through an emoji', async () => {
    const driver = await PipelineDriver.create(server);

    const params = await driver.arrangeAlert({ title: 'Fire 🔥'.slice(0, -1) });

    expect(await driver.getAlert(params)).toMatchObject({ title: 'Fire \uFFFD' });
  });

  test('keeps params whose keys Firestore would refuse', async () => {
    const driver = await PipelineDriver.create(server);

    const params = await driver.arrangeAlert({ params: { '': 'empty', __name__: 'up', 'a.b': 7 } });

    expect((await driver.getAlert(params)).params).toEqual({ '': 'empty', __name__: 'up', 'a.b': '7' });
  });

  test.each([
    ['title', { title: '   ' }],
    ['severity', { title: 'Leak', severity: 'urgent' }],
    ['lon', { title: 'Leak', lat: 53.5 }],
  ])('names an invalid %s', async (field, body) => {
    const driver = await PipelineDriver.create(server);

    const response = await server.request(driver.ana, createAlertEndpoint, { body });

    expect(response).toMatchObject({
      status: 400,
      body: { error: { fields: { [field]: expect.any(String) as string } } },
    });
  });

  test('refuses a body above 1 MB and names the limit', async () => {
    const driver = await PipelineDriver.create(server);

    const response = await server.request(driver.ana, createAlertEndpoint, {
      body: { title: 'x'.repeat(1024 * 1024) },
    });

    expect(response).toMatchObject({
      status: 413,
      body: { error: { message: expect.stringContaining('1048576') as string } },
    });
  });
});

describe('Idempotency-Key', () => {
  const request = { body: { title: 'Leak' }, idempotencyKey: 'key-1' };

  test('creates one alert for simultaneous requests', async () => {
    const driver = await PipelineDriver.create(server);

    const alerts = await Promise.all([1, 2, 3].map(() => server.call(driver.ben, createAlertEndpoint, request)));

    expect(new Set(alerts.map(({ id }) => id)).size).toBe(1);
    expect(driver.takeSends()).toEqual(['push Ana']);
  });

  test('is scoped to the caller', async () => {
    const driver = await PipelineDriver.create(server);

    await server.call(driver.ben, createAlertEndpoint, request);
    await server.call(driver.mara, createAlertEndpoint, request);

    expect(driver.takeSends()).toEqual(['push Ana', 'push Ana']);
  });

  test('cannot be reused with another body', async () => {
    const driver = await PipelineDriver.create(server);
    await server.call(driver.ben, createAlertEndpoint, request);
    server.takeSends();

    const response = await server.request(driver.ben, createAlertEndpoint, { ...request, body: { title: 'Fire' } });

    expect(response.status).toBe(422);
  });

  test('replays the success of a close', async () => {
    const driver = await PipelineDriver.create(server);
    const closeRequest = { params: await driver.arrangeAlert(), idempotencyKey: 'key-1' };
    const firstResponse = await server.request(driver.ben, closeAlertEndpoint, closeRequest);

    expect(await server.request(driver.ben, closeAlertEndpoint, closeRequest)).toEqual(firstResponse);
  });
});

describe('GET /alerts', () => {
  test('pages through the alerts, newest first', async () => {
    const driver = await PipelineDriver.create(server);
    await arrangeAlerts(driver, ['First', 'Second', 'Third']);

    const firstPage = await server.call(driver.ana, listAlertsEndpoint, { query: { limit: 2 } });
    const cursor = firstPage.nextCursor ?? undefined;
    const secondPage = await server.call(driver.ana, listAlertsEndpoint, { query: { limit: 2, cursor } });

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ title: 'Third' }, { title: 'Second' }] },
      { items: [{ title: 'First' }], nextCursor: null },
    ]);
  });

  test('filters by status', async () => {
    const driver = await PipelineDriver.create(server);
    await driver.arrangeAlert({ title: 'Still open' });
    await server.call(driver.ana, closeAlertEndpoint, { params: await driver.arrangeAlert() });

    const { items } = await server.call(driver.ana, listAlertsEndpoint, { query: { status: 'open' } });

    expect(items).toMatchObject([{ title: 'Still open' }]);
  });

  test('refuses an unknown cursor', async () => {
    const driver = await PipelineDriver.create(server);

    const response = await server.request(driver.ana, listAlertsEndpoint, { query: { cursor: 'unknown' } });

    expect(response.status).toBe(400);
  });

  test('answers 404 for an id with a path separator', async () => {
    const driver = await PipelineDriver.create(server);

    const response = await server.request(driver.ana, getAlertEndpoint, { params: { alertId: 'a/audit/b' } });

    expect(response.status).toBe(404);
  });
});

describe('PUT /escalation-policy', () => {
  const level = { level: 1, targetMinutes: 5, channels: ['push'] };

  test('defaults to the audience and to every severity', async () => {
    const driver = await PipelineDriver.create(server);

    await driver.setPolicy([{ targetMinutes: 240 }]);

    expect(await server.call(driver.ben, getPolicyEndpoint)).toMatchObject({
      levels: [{ targetMinutes: 240, recipientSelector: { type: 'audience' } }],
      severities: ['info', 'major', 'critical'],
    });
  });

  test.each([
    ['no level', []],
    ['six levels', [1, 2, 3, 4, 5, 6].map((number) => ({ ...level, level: number }))],
    ['a gap in the level numbers', [level, { ...level, level: 3 }]],
    ['0 minutes', [{ ...level, targetMinutes: 0 }]],
    ['241 minutes', [{ ...level, targetMinutes: 241 }]],
    ['no channel', [{ ...level, channels: [] }]],
    ['an unknown member', [{ ...level, recipientSelector: { type: 'members', userIds: ['unknown'] } }]],
  ])('refuses %s', async (_description, levels) => {
    const driver = await PipelineDriver.create(server);

    const response = await server.request(driver.ana, updatePolicyEndpoint, { body: { levels } });

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_input' } } });
  });
});
