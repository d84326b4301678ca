import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { SourceDriver } from '@/__tests__/support/sources/source-driver';
import type { Endpoint } from '@/domain/api/endpoint';
import {
  createSourceEndpoint,
  deleteSourceEndpoint,
  getLastPayloadEndpoint,
  getSourceEndpoint,
  listSourcesEndpoint,
  previewFieldMappingEndpoint,
  regenerateSourceTokenEndpoint,
  setFieldMappingEndpoint,
  setHeartbeatEndpoint,
  setMaintenanceEndpoint,
  testSourceEndpoint,
  updateSourceEndpoint,
} from '@/domain/api/source-endpoints';
import { MAX_WEBHOOK_BYTES } from '@/domain/inbound-limits';
import { MAX_SOURCE_COUNT } from '@/domain/source';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { createSource } from '@/functions/src/services/sources/create-source';
import { sourceActivityCollection } from '@/functions/src/services/sources/source-activity';
import { sourceCredentialsCollection } from '@/functions/src/services/sources/source-credentials';

const server = setUpTestServer();
let source: SourceDriver;

beforeEach(async () => {
  source = await SourceDriver.create(server);
});

const BACKUP_PAYLOAD = { check: { id: 8, name: 'Backup failed' }, level: 'low', healthy: false };
const BACKUP_MAPPING = {
  titlePath: 'check.name',
  textPath: '',
  severityPath: 'level',
  dedupKeyPath: 'check.id',
  recoveryPath: 'healthy',
  recoveryValue: 'true',
};

async function arrangePayload(payload: unknown): Promise<void> {
  await source.postEvent(payload);
  source.takeSends();
}

const saveMapping = (fieldMapping: typeof BACKUP_MAPPING | null) =>
  server.call(source.ana, setFieldMappingEndpoint, { params: source.params, body: { fieldMapping } });

test('the list omits a source that is deleted while it is being read', async () => {
  const { db } = server.context;
  const querySnapshots = db.querySnapshots.bind(db);
  jest.spyOn(db, 'querySnapshots').mockImplementationOnce(async (...input) => {
    const snapshots = await querySnapshots(...input);
    await server.call(source.ana, deleteSourceEndpoint, { params: source.params });
    return snapshots;
  });

  const { items } = await server.call(source.ana, listSourcesEndpoint);

  expect(items.map(({ name }) => name)).toEqual(['Email']);
});

describe('access', () => {
  const itemEndpoints: Endpoint[] = [
    getSourceEndpoint,
    updateSourceEndpoint,
    deleteSourceEndpoint,
    regenerateSourceTokenEndpoint,
    testSourceEndpoint,
    setHeartbeatEndpoint,
    setMaintenanceEndpoint,
    setFieldMappingEndpoint,
    getLastPayloadEndpoint,
    previewFieldMappingEndpoint,
  ];
  const createValidInput = ({ body }: Endpoint) => ({
    params: source.params,
    query: BACKUP_MAPPING as never,
    body: body && { name: 'Renamed', timeoutMinutes: null, until: null, fieldMapping: null },
  });

  test.each([listSourcesEndpoint, createSourceEndpoint, ...itemEndpoints])(
    '$method $path refuses a responder',
    async (endpoint) => {
      expect((await server.request(source.ben, endpoint, createValidInput(endpoint))).status).toBe(403);
    },
  );

  test.each(itemEndpoints)("$method $path does not find another team's source", async (endpoint) => {
    const [otherManager] = (await server.createTeam({ memberCount: 1 })).members;

    expect((await server.request(otherManager, endpoint, createValidInput(endpoint))).status).toBe(404);
  });
});

test("lists a new team's inbound address and webhook URL", async () => {
  const { items } = await server.call(source.ana, listSourcesEndpoint);

  expect(items.map(({ address }) => address)).toEqual([source.team.inboundEmail, source.team.webhookUrl]);
});

test("a new source's events take its defaults", async () => {
  const { id } = await server.call(source.ana, createSourceEndpoint, {
    body: { name: ' Line 2 ', defaultSeverity: 'info', defaultCategory: 'Machine', defaultAudience: 'team' },
  });
  const { address } = await server.call(source.ana, getSourceEndpoint, { params: { sourceId: id } });

  await server.postWebhook({ webhookUrl: address }, { title: 'Oil low' });

  expect(await source.listAlerts()).toMatchObject([{ sourceName: 'Line 2', severity: 'info', category: 'Machine' }]);
  expect(source.takeSends()).toEqual(['push Ana', 'push Ben', 'push Mara']);
});

test('refuses a blank name', async () => {
  const response = await server.request(source.ana, createSourceEndpoint, { body: { name: '  ' } });

  expect(response).toMatchObject({ status: 400, body: { error: { fields: { name: 'Enter a name' } } } });
});

test('refuses a source past the limit', async () => {
  await runTransaction(server.context, (transaction) => {
    for (let count = 2; count < MAX_SOURCE_COUNT; count += 1) {
      createSource(transaction, { teamId: source.team.teamId, name: `Source ${count}`, kind: 'webhook' });
    }
  });

  const response = await server.request(source.ana, createSourceEndpoint, { body: { name: 'One more' } });

  expect(response).toMatchObject({ status: 409, body: { error: { code: 'limit_reached' } } });
});

test('a rename keeps the defaults and the address', async () => {
  await server.call(source.ana, updateSourceEndpoint, { params: source.params, body: { defaultSeverity: 'critical' } });

  await server.call(source.ana, updateSourceEndpoint, { params: source.params, body: { name: 'Grafana' } });

  expect(await source.getSource()).toMatchObject({
    name: 'Grafana',
    defaultSeverity: 'critical',
    address: source.team.webhookUrl,
  });
});

test('regenerating replaces the URL and keeps the field mapping', async () => {
  await saveMapping(BACKUP_MAPPING);

  await server.call(source.ana, regenerateSourceTokenEndpoint, { params: source.params });

  expect((await source.postEvent(BACKUP_PAYLOAD)).status).toBe(401);
  await server.postWebhook({ webhookUrl: (await source.getSource()).address }, BACKUP_PAYLOAD);
  expect(await source.listAlerts()).toMatchObject([{ title: 'Backup failed' }]);
  source.takeSends();
});

test('simultaneous regenerations leave one valid token', async () => {
  const regenerate = () => server.call(source.ana, regenerateSourceTokenEndpoint, { params: source.params });

  await Promise.all([regenerate(), regenerate(), regenerate()]);

  const credentials = await server.context.db.query(sourceCredentialsCollection);
  expect(credentials.filter(({ sourceId }) => sourceId === source.params.sourceId)).toHaveLength(1);
});

test('deleting a source removes its token and payload, and keeps its alerts', async () => {
  await arrangePayload({ title: 'Pump 4 stopped' });

  await server.call(source.ana, deleteSourceEndpoint, { params: source.params });

  expect((await source.postEvent({ title: 'Too late' })).status).toBe(401);
  expect(await server.context.db.query(sourceActivityCollection)).toEqual([]);
  expect(await source.listAlerts()).toMatchObject([{ title: 'Pump 4 stopped' }]);
});

test('reports the last refusal', async () => {
  await arrangePayload({ text: 'x'.repeat(MAX_WEBHOOK_BYTES) });

  expect((await source.getSource()).lastError).toMatchObject({ code: 'body_too_large', at: server.clock.now() });
});

test('a test alert notifies the default audience and does not count as an event', async () => {
  const alert = await server.call(source.ana, testSourceEndpoint, { params: source.params });

  expect(alert).toMatchObject({ title: 'Test alert from Webhook', severity: 'major', ...source.params });
  expect(source.takeSends()).toEqual(['push Ana']);
  expect((await source.getSource()).lastEventAt).toBeNull();
});

describe('field mapping', () => {
  const getLastPayload = async () =>
    (await server.call(source.ana, getLastPayloadEndpoint, { params: source.params })).lastPayload;
  const previewMapping = async (query: typeof BACKUP_MAPPING) =>
    (await server.call(source.ana, previewFieldMappingEndpoint, { params: source.params, query })).event;

  test('has no payload and no preview before the first event', async () => {
    expect([await getLastPayload(), await previewMapping(BACKUP_MAPPING)]).toEqual([null, null]);
  });

  test("offers the paths of a batch's first item", async () => {
    await arrangePayload([BACKUP_PAYLOAD]);

    const paths = (await getLastPayload())?.fields.map(({ key }) => key);

    expect(paths).toEqual(['check.id', 'check.name', 'level', 'healthy']);
  });

  test('marks a payload to which no mapping applies', async () => {
    await arrangePayload({ alerts: [{ status: 'firing', fingerprint: 'a1', labels: { alertname: 'DiskFull' } }] });

    expect((await getLastPayload())?.isBuiltInFormat).toBe(true);
  });

  test('previews a mapping without saving it', async () => {
    await arrangePayload(BACKUP_PAYLOAD);

    const event = await previewMapping(BACKUP_MAPPING);

    expect(event).toEqual({ action: 'trigger', title: 'Backup failed', text: '', severity: 'info', dedupKey: '8' });
    expect((await source.getSource()).fieldMapping).toBeNull();
  });

  test('previews a recovery', async () => {
    await arrangePayload({ ...BACKUP_PAYLOAD, healthy: true });

    expect(await previewMapping(BACKUP_MAPPING)).toEqual({ action: 'resolve', dedupKey: '8' });
  });

  test('a saved mapping opens and closes alerts', async () => {
    await saveMapping(BACKUP_MAPPING);

    await arrangePayload(BACKUP_PAYLOAD);
    await source.postEvent({ ...BACKUP_PAYLOAD, healthy: true });

    expect(await source.listAlerts()).toMatchObject([{ title: 'Backup failed', status: 'closed' }]);
  });

  test('null removes the mapping', async () => {
    await saveMapping(BACKUP_MAPPING);

    await saveMapping(null);

    expect((await source.getSource()).fieldMapping).toBeNull();
  });

  test('refuses a mapping for a mail source', async () => {
    const { id } = await server.call(source.ana, createSourceEndpoint, { body: { name: 'UPS', kind: 'email' } });

    const input = { params: { sourceId: id }, body: { fieldMapping: BACKUP_MAPPING } };

    expect((await server.request(source.ana, setFieldMappingEndpoint, input)).status).toBe(409);
  });
});
