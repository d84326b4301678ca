import { setTimeout as sleep } from 'node:timers/promises';
import type { SampleTeam } from '@/dev/server/create-sample-team';
import type { AlertStatus } from '@/domain/alert';
import { listTeamAlerts } from '../support/inbound/inbound-team';
import { describeSends, setUpTestServer } from '../support/set-up-test-server';
import { type Alertmanager, startAlertmanager } from './alertmanager-process';

const STATUS_TIMEOUT_MS = 25_000;
const POLL_INTERVAL_MS = 200;

const server = setUpTestServer();
let alertmanager: Alertmanager;

afterEach(() => alertmanager.stop());

async function waitForStatus(team: SampleTeam, status: AlertStatus): Promise<void> {
  const deadlineMs = Date.now() + STATUS_TIMEOUT_MS;
  while (!(await listTeamAlerts(server, team)).some((alert) => alert.status === status)) {
    if (Date.now() > deadlineMs) throw new Error(`no alert has status=${status}; log:\n${alertmanager.getLog()}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

// These are the receivers of docs/integrations.md.
test.each([
  ['webhook', (url: string) => ({ webhook_configs: [{ url, send_resolved: true, max_alerts: 500 }] })],
  [
    'PagerDuty',
    (url: string) => ({
      pagerduty_configs: [
        { url: `${url}/v2/enqueue`, routing_key: 'unused', severity: '{{ or .CommonLabels.severity "error" }}' },
      ],
    }),
  ],
  ['Opsgenie', (url: string) => ({ opsgenie_configs: [{ api_url: `${url}/`, api_key: 'unused' }] })],
])('Alertmanager opens and closes an alert through its %s receiver', async (_, createReceiver) => {
  const team = await server.createTeam();
  alertmanager = await startAlertmanager(createReceiver(team.webhookUrl));
  const alert = {
    labels: { alertname: 'KilnCold', severity: 'critical' },
    annotations: { description: 'Zone 2 reads 310 °C' },
    startsAt: new Date().toISOString(),
  };

  await alertmanager.postAlert(alert);
  await waitForStatus(team, 'open');
  await alertmanager.postAlert({ ...alert, endsAt: new Date().toISOString() });
  await waitForStatus(team, 'closed');

  expect(await listTeamAlerts(server, team)).toMatchObject([
    { title: expect.stringContaining('KilnCold'), text: expect.stringContaining('310 °C'), severity: 'critical' },
  ]);
  expect(describeSends(server.takeSends(), team)).toEqual(['push Ana']);
  expect(alertmanager.getLog()).not.toMatch(/notify.*failed/i);
});
