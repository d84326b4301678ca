import { type GatewayReply, type HttpGateway, startHttpGateway } from '@/__tests__/support/gateways/http-gateway';
import { PipelineDriver } from '@/__tests__/support/pipeline-driver';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { setLoopbackNetwork } from '@/__tests__/support/sources/loopback-network';
import { acknowledgeAlertEndpoint, closeAlertEndpoint } from '@/domain/api/alert-endpoints';
import type { BodyInput, Endpoint } from '@/domain/api/endpoint';
import {
  createOutboundWebhookEndpoint,
  deleteOutboundWebhookEndpoint,
  listOutboundWebhooksEndpoint,
  testOutboundWebhookEndpoint,
} from '@/domain/api/outbound-webhook-endpoints';
import { teamsCollection } from '@/domain/collections';
import { MAX_OUTBOUND_WEBHOOK_COUNT } from '@/domain/outbound-webhook';
import { DAY_MS, SECOND_MS } from '@/domain/primitives';
import { postFiltered } from '@/functions/src/services/outbound-webhooks/filtered-request';
import { signEvent } from '@/functions/src/services/outbound-webhooks/signature';

const server = setUpTestServer();
let pipeline: PipelineDriver;
let anaSession: { idToken: string };
let receiver: HttpGateway;
let reply: GatewayReply;

beforeEach(async () => {
  setLoopbackNetwork(server.context, { isAllowed: true });
  reply = { status: 204 };
  receiver = await startHttpGateway(() => reply);
  pipeline = await PipelineDriver.create(server);
  anaSession = await server.signIn(pipeline.ana);
});

afterEach(() => receiver.close());

const getReceiverUrl = (host = 'localhost') => `http://${host}:${new URL(receiver.url).port}/hook`;
const getReceivedTypes = () => receiver.requests.map(({ body }) => JSON.parse(body).type);

function addWebhook(fields?: Partial<BodyInput<typeof createOutboundWebhookEndpoint>>) {
  return server.call(anaSession, createOutboundWebhookEndpoint, { body: { url: getReceiverUrl(), ...fields } });
}

async function sendTestEvent({ id }: { id: string }): Promise<void> {
  await server.call(pipeline.ana, testOutboundWebhookEndpoint, { params: { webhookId: id } });
  await server.runDueTasks();
}

async function getLastResult() {
  return (await server.call(pipeline.ana, listOutboundWebhooksEndpoint)).items[0]?.lastResult;
}

describe('management', () => {
  const itemEndpoints: Endpoint[] = [testOutboundWebhookEndpoint, deleteOutboundWebhookEndpoint];

  test.each([listOutboundWebhooksEndpoint, createOutboundWebhookEndpoint, ...itemEndpoints])(
    '$method $path refuses a responder',
    async (endpoint) => {
      const response = await server.request(pipeline.ben, endpoint, { params: { webhookId: 'any' } });

      expect(response).toMatchObject({ status: 403, body: { error: { code: 'manager_required' } } });
    },
  );

  test.each(itemEndpoints)("$method $path does not find another team's webhook", async (endpoint) => {
    const params = { webhookId: (await addWebhook()).id };
    const [otherManager] = (await server.createTeam({ memberCount: 1 })).members;

    expect((await server.request(otherManager, endpoint, { params })).status).toBe(404);
  });

  test('an API key cannot add a webhook', async () => {
    const body = { url: getReceiverUrl() };

    expect((await server.request(pipeline.ana, createOutboundWebhookEndpoint, { body })).status).toBe(403);
  });

  test('the list omits the signing secret', async () => {
    const { secret } = await addWebhook();

    expect(JSON.stringify(await server.request(pipeline.ana, listOutboundWebhooksEndpoint))).not.toContain(secret);
  });

  test('adding a webhook sends it nothing', async () => {
    await addWebhook();

    expect(receiver.requests).toEqual([]);
  });

  test.each(['localhost/hook', 'ftp://localhost/hook', ''])('refuses the URL "%s"', async (url) => {
    expect((await server.request(anaSession, createOutboundWebhookEndpoint, { body: { url } })).status).toBe(400);
  });

  test('refuses a webhook past the limit', async () => {
    for (let count = 0; count < MAX_OUTBOUND_WEBHOOK_COUNT; count += 1) await addWebhook();

    await expect(addWebhook()).rejects.toThrow('limit_reached');
  });

  test('alerts publish events until the last webhook is deleted', async () => {
    const publishingStates = [];
    for (const { id } of [await addWebhook(), await addWebhook()]) {
      await server.call(pipeline.ana, deleteOutboundWebhookEndpoint, { params: { webhookId: id } });
      const team = await server.context.db.getRequired(teamsCollection, pipeline.team.teamId);
      publishingStates.push(team.hasOutboundWebhooks);
    }

    expect(publishingStates).toEqual([true, false]);
  });
});

describe('delivery', () => {
  test("posts the alert, signed with the webhook's secret", async () => {
    const { secret } = await addWebhook();
    const { alertId } = await pipeline.arrangeAlert();

    await server.runDueTasks();

    const [{ headers, body } = { headers: {}, body: '' }] = receiver.requests;
    expect(JSON.parse(body)).toMatchObject({ type: 'alert.created', data: { id: alertId, title: 'Pump 4 stopped' } });
    expect(headers).toMatchObject(
      signEvent(secret, { eventId: String(headers['webhook-id']), body }, server.clock.now()),
    );
    expect(await getLastResult()).toEqual({ outcome: 'delivered', httpStatus: 204, at: server.clock.now() });
  });

  test('the signature matches the Standard Webhooks test vector', () => {
    const event = { eventId: 'msg_p5jXN8AQM9LWM0D4loKWxJek', body: '{"test": 2432232314}' };

    const headers = signEvent('whsec_MfKQ9r8GKYqrTwjUPD8ILPZIo2LaLaSw', event, new Date(1614265330 * SECOND_MS));

    expect(headers['webhook-signature']).toBe('v1,g0hM9SsE+OTPJTGt/tmIKtSyZlE3uFJELVlNIOLJ1OE=');
  });

  test('posts only the chosen events', async () => {
    await addWebhook({ events: ['closed'] });
    const params = await pipeline.arrangeAlert();
    await server.call(pipeline.ana, acknowledgeAlertEndpoint, { params });
    await server.call(pipeline.ana, closeAlertEndpoint, { params });

    await server.runDueTasks();

    expect(getReceivedTypes()).toEqual(['alert.closed']);
  });

  test('posts nothing while a notification is being sent', async () => {
    await addWebhook();
    const requestCountsDuringPush: number[] = [];
    server.respondToSend = async () => {
      await server.runDueTasks();
      requestCountsDuringPush.push(receiver.requests.length);
      return { status: 'sent' };
    };

    await pipeline.arrangeAlert();
    await server.runDueTasks();

    expect(requestCountsDuringPush).toEqual([0]);
    expect(getReceivedTypes()).toEqual(['alert.created']);
  });

  test('retries a failure under the same id until it succeeds', async () => {
    reply = { status: 500 };
    await sendTestEvent(await addWebhook());
    expect(await getLastResult()).toMatchObject({ outcome: 'http_error', httpStatus: 500 });

    reply = { status: 200 };
    await server.advanceTime(DAY_MS);

    const [firstId, ...laterIds] = receiver.requests.map(({ headers }) => headers['webhook-id']);
    expect(laterIds).toEqual([firstId]);
    expect(await getLastResult()).toMatchObject({ outcome: 'delivered' });
  });

  test('gives up after seven attempts', async () => {
    reply = { status: 500 };
    await sendTestEvent(await addWebhook());

    await server.advanceTime(7 * DAY_MS);

    expect(receiver.requests).toHaveLength(7);
  });

  test('a deleted webhook gets no retry', async () => {
    reply = { status: 500 };
    const webhook = await addWebhook();
    await sendTestEvent(webhook);

    await server.call(pipeline.ana, deleteOutboundWebhookEndpoint, { params: { webhookId: webhook.id } });
    await server.advanceTime(DAY_MS);

    expect(receiver.requests).toHaveLength(1);
  });

  test('reports a host that does not resolve as unreachable', async () => {
    server.context.network.lookup = (_hostname, _options, callback) =>
      process.nextTick(() => callback(new Error('ENOTFOUND'), []));

    await sendTestEvent(await addWebhook());

    expect(await getLastResult()).toMatchObject({ outcome: 'unreachable', httpStatus: null });
  });

  test('reports a receiver that does not answer as a timeout', async () => {
    reply = null;

    const result = await postFiltered(server.context.network, { url: getReceiverUrl(), timeoutMs: 50 });

    expect(result).toEqual({ outcome: 'timeout', httpStatus: null });
  });
});

describe('address guard', () => {
  test.each(['127.0.0.1', 'localhost'])('refuses to add the private host %s', async (host) => {
    setLoopbackNetwork(server.context, { isAllowed: false });

    await expect(addWebhook({ url: getReceiverUrl(host) })).rejects.toThrow('private network');
    expect(receiver.requests).toEqual([]);
  });

  test('the guard covers https', async () => {
    setLoopbackNetwork(server.context, { isAllowed: false });

    await expect(addWebhook({ url: getReceiverUrl().replace('http', 'https') })).rejects.toThrow('private network');
  });

  test('does not connect to a host that resolves to a private address by the time of delivery', async () => {
    const webhook = await addWebhook();
    setLoopbackNetwork(server.context, { isAllowed: false });

    await sendTestEvent(webhook);

    expect(receiver.requests).toEqual([]);
    expect(await getLastResult()).toMatchObject({ outcome: 'private_address' });
  });

  test('neither follows nor retries a redirect', async () => {
    reply = { status: 307, headers: { location: `${receiver.url}/elsewhere` } };

    await sendTestEvent(await addWebhook());
    await server.advanceTime(DAY_MS);

    expect(receiver.requests.map(({ path }) => path)).toEqual(['/hook']);
    expect(await getLastResult()).toMatchObject({ outcome: 'redirect', httpStatus: 307 });
  });
});
