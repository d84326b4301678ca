import { closeAlertEndpoint } from '@/domain/api/alert-endpoints';
import { receiveWebhookEndpoint } from '@/domain/api/webhook-endpoints';
import { getSourcesCollection } from '@/domain/collections';
import { MAX_WEBHOOK_BYTES } from '@/domain/inbound-limits';
import { listJsonFields } from '@/domain/json-fields';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { ACTIVITY_INTERVAL_MS } from '@/domain/source';
import { sourceActivityCollection } from '@/functions/src/services/sources/source-activity';
import { findSourceByToken, sourceCredentialsCollection } from '@/functions/src/services/sources/source-credentials';
import { listTeamAlerts } from '../support/inbound/inbound-team';
import { describeSends, setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

const getToken = (team: { webhookUrl: string }) => team.webhookUrl.replace(/.*\//, '');

afterEach(() => jest.restoreAllMocks());

describe('receiving', () => {
  test('stores the alert and notifies the member on duty before it responds', async () => {
    const team = await server.createTeam();

    const response = await server.postWebhook(team, {
      title: 'Kiln 1 cold',
      severity: 'critical',
      lat: 0,
      lon: 9.5,
      zone: 3,
    });

    expect(describeSends(server.takeSends(), team)).toEqual(['push Ana']);
    const alerts = await listTeamAlerts(server, team);
    expect(alerts).toMatchObject([
      { title: 'Kiln 1 cold', severity: 'critical', origin: 'webhook', lat: 0, lon: 9.5, params: { zone: '3' } },
    ]);
    expect(response).toEqual({
      status: 201,
      body: { eventId: expect.any(String), alertIds: [alerts[0]?.id], message: 'Alert raised: Kiln 1 cold.' },
    });
  });

  test('reads a body that has no Content-Type', async () => {
    const team = await server.createTeam();

    await fetch(team.webhookUrl, { method: 'POST', body: Buffer.from('Kiln 1 cold') });

    expect(server.takeSends()).toMatchObject([{ payload: { title: expect.stringContaining('Kiln 1 cold') } }]);
  });

  test('answers 401 to a wrong token and creates no alert', async () => {
    const team = await server.createTeam();

    const response = await server.postWebhook({ webhookUrl: `${team.webhookUrl}0` }, { title: 'Kiln 1 cold' });

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'invalid_token' } } });
    expect(await listTeamAlerts(server, team)).toEqual([]);
  });

  test('answers 401 to the token of an inbound address', async () => {
    const team = await server.createTeam();
    const token = team.inboundEmail.replace(/@.*/, '');

    expect(await server.request(null, receiveWebhookEndpoint, { params: { token }, body: {} })).toMatchObject({
      status: 401,
    });
  });

  test('answers 503 when the alert cannot be committed', async () => {
    const team = await server.createTeam();
    jest.spyOn(server.context.db, 'commit').mockRejectedValue(new Error('Firestore is unavailable'));

    expect(await server.postWebhook(team, { title: 'Kiln 1 cold' })).toMatchObject({ status: 503 });
    expect(server.takeErrorLogs()).toHaveLength(1);
  });

  test("applies the source's field mapping", async () => {
    const team = await server.createTeam();
    const fieldMapping = {
      titlePath: 'check.name',
      textPath: '',
      severityPath: '',
      dedupKeyPath: 'check.id',
      recoveryPath: 'ok',
      recoveryValue: 'true',
    };
    await runTransaction(server.context, async (transaction) => {
      const match = await findSourceByToken(transaction, getToken(team));
      transaction.update(sourceCredentialsCollection, match?.credential.id ?? '', { fieldMapping });
    });

    await server.postWebhook(team, { check: { id: 1, name: 'Backup' }, ok: false });
    await server.postWebhook(team, { check: { id: 1, name: 'Backup' }, ok: true });

    expect(await listTeamAlerts(server, team)).toMatchObject([{ title: 'Backup', status: 'closed' }]);
    expect(server.takeSends()).toHaveLength(1);
  });

  test('stores keys that Firestore reserves', async () => {
    const team = await server.createTeam();

    await server.postWebhook(team, { __name__: 'a', '': 'b', 'x.y/z': [[1], [2]], broken: '\uD83D' });

    const params = { __name__: 'a', '': 'b', 'x.y/z.0': '1', 'x.y/z.1': '2', broken: '\uFFFD' };
    expect(await listTeamAlerts(server, team)).toMatchObject([{ params }]);
    expect(server.takeSends()).toHaveLength(1);
  });

  test('cuts a title of 1,500 characters to 200 characters of valid Unicode', async () => {
    const team = await server.createTeam();

    await server.postWebhook(team, { title: '🔥'.repeat(1500) });

    expect(await listTeamAlerts(server, team)).toMatchObject([{ title: `${'🔥'.repeat(199)}…` }]);
    expect(server.takeSends()).toHaveLength(1);
  });
});

describe('deduplication', () => {
  test('20 simultaneous events with one key make one alert and one notification per recipient', async () => {
    const team = await server.createTeam({ onDutyCount: 2 });

    await Promise.all(
      Array.from({ length: 20 }, () => server.postWebhook(team, { title: 'Kiln 1 cold', dedupKey: 'k1' })),
    );

    expect(await listTeamAlerts(server, team)).toMatchObject([{ occurrenceCount: 20 }]);
    expect(describeSends(server.takeSends(), team)).toEqual(['push Ana', 'push Ben']);
  });

  test('a resolve sent three times, and one for an unknown key, all succeed and create no alert', async () => {
    const team = await server.createTeam();
    await server.postWebhook(team, { title: 'Kiln 1 cold', dedupKey: 'k1' });
    server.takeSends();

    const statuses = [];
    for (const dedupKey of ['k1', 'k1', 'k1', 'unknown']) {
      statuses.push((await server.postWebhook(team, { dedupKey, status: 'resolved' })).status);
    }

    expect(statuses).toEqual([201, 201, 201, 201]);
    expect(await listTeamAlerts(server, team)).toMatchObject([{ status: 'closed' }]);
  });

  test('a trigger after a close opens a new alert', async () => {
    const team = await server.createTeam();

    await server.postWebhook(team, [{ dedupKey: 'k1' }, { dedupKey: 'k1', status: 'resolved' }, { dedupKey: 'k1' }]);

    expect((await listTeamAlerts(server, team)).map(({ status }) => status).sort()).toEqual(['closed', 'open']);
    expect(server.takeSends()).toHaveLength(2);
  });

  test('a replay with the same Idempotency-Key gets the same response and raises nothing', async () => {
    const team = await server.createTeam();
    const input = { params: { token: getToken(team) }, body: [{ title: 'a' }, { title: 'b' }], idempotencyKey: 'k' };

    const response = await server.request(null, receiveWebhookEndpoint, input);

    expect(await server.request(null, receiveWebhookEndpoint, input)).toEqual(response);
    expect(server.takeSends()).toHaveLength(2);
  });

  test('an Idempotency-Key that is reused for another body loses no alert', async () => {
    const team = await server.createTeam();

    for (const title of ['a', 'b']) {
      await server.request(null, receiveWebhookEndpoint, {
        params: { token: getToken(team) },
        body: { title },
        idempotencyKey: 'k',
      });
    }

    expect(server.takeSends()).toHaveLength(2);
  });
});

describe('limits', () => {
  const createBody = (sizeBytes: number) => ({ text: 'x'.repeat(sizeBytes - '{"text":""}'.length) });

  test('accepts a body of exactly 1 MB', async () => {
    const team = await server.createTeam();

    expect(await server.postWebhook(team, createBody(MAX_WEBHOOK_BYTES))).toMatchObject({ status: 201 });
    expect(server.takeSends()).toHaveLength(1);
  });

  test('refuses a larger body, names the limit and records the error', async () => {
    const team = await server.createTeam();
    const error = { code: 'body_too_large', message: 'The request body exceeds the limit of 1 MB.' };

    expect(await server.postWebhook(team, createBody(MAX_WEBHOOK_BYTES + 1))).toEqual({ status: 413, body: { error } });
    expect(await server.context.db.get(sourceActivityCollection, team.webhookSourceId)).toMatchObject({
      lastError: error,
    });
    expect(server.takeSends()).toHaveLength(1);
  });

  test('raises one alert that names the source, however many requests are refused', async () => {
    const team = await server.createTeam();

    await server.postWebhook(team, Array(501).fill({}));
    await server.postWebhook(team, JSON.parse(`${'['.repeat(33)}${']'.repeat(33)}`));

    expect(await listTeamAlerts(server, team)).toMatchObject([
      { title: 'An event from Webhook was refused', occurrenceCount: 2 },
    ]);
    expect(describeSends(server.takeSends(), team)).toEqual(['push Ana']);
  });

  test('tells the team again after the alert about refusals was closed', async () => {
    const team = await server.createTeam();
    await server.postWebhook(team, Array(501).fill({}));
    const alertId = server.takeSends()[0]?.alertId ?? '';
    await server.call(team.members[0], closeAlertEndpoint, { params: { alertId } });

    await server.postWebhook(team, Array(501).fill({}));

    expect(describeSends(server.takeSends(), team)).toEqual(['push Ana']);
  });
});

describe('source activity', () => {
  // An unmatched resolve counts as activity, and sends nothing.
  const createEvent = (fields: object) => ({ dedupKey: 'unknown', status: 'resolved', ...fields });
  const getLastPayload = async (sourceId: string): Promise<unknown> =>
    JSON.parse((await server.context.db.getRequired(sourceActivityCollection, sourceId)).lastPayload?.json ?? 'null');

  test('records the time and the payload of an event', async () => {
    const team = await server.createTeam();

    await server.postWebhook(team, createEvent({ zone: 3 }));

    const source = await server.context.db.get(getSourcesCollection(team.teamId), team.webhookSourceId);
    expect(source?.lastEventAt).toEqual(server.clock.now());
    expect(await getLastPayload(team.webhookSourceId)).toEqual(createEvent({ zone: 3 }));
  });

  test.each([
    [ACTIVITY_INTERVAL_MS - 1, 'first'],
    [ACTIVITY_INTERVAL_MS, 'second'],
  ])('with %d ms between two events, keeps the %s payload', async (delayMs, order) => {
    const team = await server.createTeam();

    await server.postWebhook(team, createEvent({ order: 'first' }));
    await server.advanceTime(delayMs);
    await server.postWebhook(team, createEvent({ order: 'second' }));

    expect(await getLastPayload(team.webhookSourceId)).toMatchObject({ order });
  });

  test('shortens a large payload and keeps its paths', async () => {
    const team = await server.createTeam();

    await server.postWebhook(team, createEvent({ job: { log: 'x'.repeat(500_000) } }));

    const fields = listJsonFields(await getLastPayload(team.webhookSourceId));
    expect(fields).toContainEqual({ key: 'job.log', value: `${'x'.repeat(199)}…` });
  });
});
