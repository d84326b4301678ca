import type { SampleTeam } from '@/dev/server/create-sample-team';
import { listAnnotationsEndpoint } from '@/domain/api/alert-endpoints';
import {
  opsgenieCreateEndpoint,
  opsgenieRequestStatusEndpoint,
  pagerDutyEnqueueEndpoint,
} from '@/domain/api/webhook-endpoints';
import { listTeamAlerts } from '../support/inbound/inbound-team';
import { setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

const postToPath = (team: SampleTeam, path: string, body: unknown = {}) =>
  server.postWebhook({ webhookUrl: team.webhookUrl + path }, body);

test.each(['/v2/enqueue', '/v2/alerts', '/v2/alerts/a/close'])('%s answers 401 to a wrong token', async (path) => {
  const response = await server.postWebhook({ webhookUrl: `${server.apiUrl}/webhooks/wrong${path}` }, {});

  expect(response.status).toBe(401);
});

describe('PagerDuty', () => {
  const trigger = { event_action: 'trigger', payload: { summary: 'Fan failed', severity: 'critical' } };

  test('answers 202 with the dedup_key', async () => {
    const team = await server.createTeam();

    const response = await postToPath(team, '/v2/enqueue', { ...trigger, dedup_key: 'fan-1' });

    expect(response).toEqual({
      status: 202,
      body: { status: 'success', message: 'Event processed', dedup_key: 'fan-1' },
    });
    expect(server.takeSends()).toHaveLength(1);
  });

  test.each([
    ['acknowledge', 'acknowledged'],
    ['resolve', 'closed'],
  ])('applies %s to the dedup_key that it generated', async (event_action, status) => {
    const team = await server.createTeam();
    const { dedup_key } = pagerDutyEnqueueEndpoint.response.parse(
      (await postToPath(team, '/v2/enqueue', trigger)).body,
    );
    server.takeSends();

    await postToPath(team, '/v2/enqueue', { event_action, dedup_key });

    expect(await listTeamAlerts(server, team)).toMatchObject([{ status }]);
  });
});

describe('Opsgenie', () => {
  /** Creates an alert as Zabbix does: with a trailing slash, and then polling for its id. */
  async function createAlert(alias?: string) {
    const team = await server.createTeam();
    const response = await postToPath(team, '/v2/alerts/', { message: 'Fan failed', alias });
    const { requestId } = opsgenieCreateEndpoint.response.parse(response.body);
    const statusResponse = await fetch(`${team.webhookUrl}/v2/alerts/requests/${requestId}`);
    server.takeSends();
    return { team, response, result: opsgenieRequestStatusEndpoint.response.parse(await statusResponse.json()).data };
  }

  test('answers 202, and reports the alert id for the request', async () => {
    const { team, response, result } = await createAlert('fan-1');

    expect(response.status).toBe(202);
    expect(result.success).toBe(true);
    expect(await listTeamAlerts(server, team)).toMatchObject([{ id: result.alertId, title: 'Fan failed' }]);
  });

  test.each([
    ['acknowledge', 'acknowledged'],
    ['close', 'closed'],
  ])('applies %s by an alias that needs escaping', async (action, status) => {
    const { team } = await createAlert('rack 4/fan');

    const response = await postToPath(team, `/v2/alerts/rack%204%2Ffan/${action}?identifierType=alias`);

    expect(response.status).toBe(202);
    expect(await listTeamAlerts(server, team)).toMatchObject([{ status }]);
  });

  test('closes an alert that has no alias by its id', async () => {
    const { team, result } = await createAlert();

    await postToPath(team, `/v2/alerts/${result.alertId}/close`);

    expect(await listTeamAlerts(server, team)).toMatchObject([{ status: 'closed' }]);
  });

  test('adds a note as an annotation', async () => {
    const { team, result } = await createAlert('fan-1');

    await postToPath(team, '/v2/alerts/fan-1/notes?identifierType=alias', { note: 'Spare ordered' });

    const annotations = await server.call(team.members[0], listAnnotationsEndpoint, {
      params: { alertId: result.alertId },
    });
    expect(annotations.items).toMatchObject([{ text: 'Spare ordered' }]);
  });
});
