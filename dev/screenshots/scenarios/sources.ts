import { setLoopbackNetwork } from '@/__tests__/support/sources/loopback-network';
import { getSourcesCollection } from '@/domain/collections';
import { REFUSAL_MESSAGES } from '@/domain/inbound-limits';
import type { OutboundWebhook } from '@/domain/outbound-webhook';
import { HOUR_MS } from '@/domain/primitives';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { createApiKey } from '@/functions/src/services/api-keys/api-keys';
import {
  createWebhook,
  getOutboundWebhooksCollection,
} from '@/functions/src/services/outbound-webhooks/outbound-webhooks';
import { createSource } from '@/functions/src/services/sources/create-source';
import { deleteSource } from '@/functions/src/services/sources/delete-source';
import { recordSourceError, recordSourceEvent } from '@/functions/src/services/sources/source-activity';
import { updateSource } from '@/functions/src/services/sources/source-documents';
import type { Scenario, ScenarioContext } from '../scenario';

const BACKUP_PAYLOAD = {
  check: { id: 8, name: 'Nightly backup failed', output: 'The target volume is full.' },
  level: 'critical',
  healthy: false,
};

/** Returns a `run` that opens `route` and presses the controls with `labels`, in order. */
function pressOn(route: 'Sources' | 'ApiKeys' | 'OutboundWebhooks', ...labels: string[]) {
  return async (context: ScenarioContext) => {
    await context.navigate(route);
    await pressControls(context, labels);
  };
}

async function pressControls({ page }: ScenarioContext, labels: string[]) {
  for (const label of labels) await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().click();
}

function submitSheet(
  route: 'ApiKeys' | 'OutboundWebhooks',
  [open, field, submit]: [string, string, string],
  text: string,
) {
  return async (context: ScenarioContext) => {
    await pressOn(route, open)(context);
    await context.page.getByLabel(field, { exact: true }).fill(text);
    await pressControls(context, [submit]);
  };
}

const submitWebhook = submitSheet(
  'OutboundWebhooks',
  ['Add a webhook', 'Receiver URL', 'Add'],
  'https://localhost/hook',
);

/** Adds "Backup checks" with a payload, "Boiler house PLC" in maintenance, and a silent source with an error. */
async function addSources({ server: { context }, team: { teamId } }: ScenarioContext) {
  const { backup, silent } = await runTransaction(context, (transaction) => {
    const { now } = transaction;
    const addSource = (name: string) => createSource(transaction, { teamId, name, kind: 'webhook' }).source;
    const lastEventAt = new Date(now.getTime() - HOUR_MS);
    const maintenanceUntil = new Date(now.getTime() + HOUR_MS);
    const heartbeat = { timeoutMinutes: 15, startedAt: lastEventAt, lastPingAt: lastEventAt, missedAt: now };
    updateSource(transaction, addSource('Boiler house PLC'), { lastEventAt, maintenanceUntil });
    const longName = 'Cold store sensors in the northern warehouse, second floor';
    return {
      backup: addSource('Backup checks'),
      silent: updateSource(transaction, addSource(longName), { lastEventAt, heartbeat }),
    };
  });
  await recordSourceEvent(context, backup, BACKUP_PAYLOAD);
  await recordSourceError(context, silent, { code: 'body_too_large', message: REFUSAL_MESSAGES.body_too_large });
}

function deleteSources({ server, team }: ScenarioContext) {
  return runTransaction(server.context, async (transaction) => {
    for (const source of await transaction.query(getSourcesCollection(team.teamId))) {
      await deleteSource(transaction, source);
    }
  });
}

function addApiKeys({ server, member }: ScenarioContext) {
  return runTransaction(server.context, (transaction) =>
    ['Wall display', 'Export of closed alerts to the maintenance planning system'].map((name) =>
      createApiKey(transaction, member, name),
    ),
  );
}

/** The results are stored directly, so that nothing is sent. */
function addWebhooks({ server, team: { teamId } }: ScenarioContext) {
  return runTransaction(server.context, async (transaction) => {
    const at = transaction.now;
    const webhooks: Pick<OutboundWebhook, 'url' | 'events' | 'lastResult'>[] = [
      {
        url: 'https://cmms.plant.example/hooks/alerts',
        events: ['closed'],
        lastResult: { outcome: 'delivered', httpStatus: 200, at },
      },
      {
        url: 'https://status.plant.example/in',
        events: ['created', 'closed'],
        lastResult: { outcome: 'http_error', httpStatus: 502, at },
      },
      { url: `https://automation.plant.example/flows/${'7f3a9c'.repeat(20)}`, events: ['escalated'], lastResult: null },
    ];
    for (const { lastResult, ...fields } of webhooks) {
      const { id } = await createWebhook(transaction, { ...fields, teamId });
      transaction.update(getOutboundWebhooksCollection(teamId), id, { lastResult });
    }
  });
}

const allowLoopback = (isAllowed: boolean) => async (context: ScenarioContext) =>
  setLoopbackNetwork(context.server.context, { isAllowed });

const withSources = { team: 'empty', prepare: addSources } as const;
const pressInBackup = (...labels: string[]) => pressOn('Sources', 'Backup checks', ...labels);
const openSilentSource = pressOn('Sources', 'Cold store sensors in the northern warehouse, second floor');

export const scenarios: Scenario[] = [
  { name: 'checklist', team: 'empty' },
  { name: 'list', ...withSources, run: pressOn('Sources') },
  { name: 'list-empty', team: 'empty', prepare: deleteSources, run: pressOn('Sources') },
  { name: 'list-loading', prepare: ({ stallApi }) => stallApi('/sources'), run: pressOn('Sources') },
  { name: 'list-error', prepare: ({ failApi }) => failApi('/sources'), run: pressOn('Sources') },
  {
    name: 'list-offline',
    run: async (context) => {
      await context.navigate('Sources');
      await context.goOffline();
    },
  },
  { name: 'responder', role: 'responder', run: pressOn('Sources') },
  { name: 'new', run: pressOn('Sources', 'Add source', 'Create source') },
  { name: 'detail', ...withSources, run: pressInBackup() },
  { name: 'detail-maintenance', ...withSources, run: pressOn('Sources', 'Boiler house PLC') },
  { name: 'detail-silent', ...withSources, run: openSilentSource },
  {
    name: 'detail-silent-end',
    ...withSources,
    run: async (context) => {
      await openSilentSource(context);
      await context.scrollToEnd();
    },
  },
  { name: 'settings', ...withSources, run: pressInBackup('Name and defaults') },
  { name: 'heartbeat', ...withSources, run: pressInBackup('Heartbeat') },
  { name: 'maintenance', ...withSources, run: pressInBackup('Maintenance') },
  { name: 'test-alert', ...withSources, run: pressInBackup('Send test alert') },
  { name: 'setup', ...withSources, run: pressInBackup('Set-up steps') },
  { name: 'setup-tool', ...withSources, run: pressInBackup('Set-up steps', 'Prometheus Alertmanager') },
  { name: 'setup-mail', run: pressOn('Sources', 'Email', 'Set-up steps') },
  {
    name: 'mapping',
    ...withSources,
    run: pressInBackup(
      'Field mapping',
      'Title',
      'check.name',
      'Text',
      'check.output',
      'Severity',
      'level',
      'Key',
      'check.id',
    ),
  },
  { name: 'mapping-fields', ...withSources, run: pressInBackup('Field mapping', 'Title') },
  { name: 'mapping-waiting', team: 'empty', run: pressOn('Sources', 'Webhook', 'Field mapping') },
  { name: 'keys', team: 'empty', prepare: addApiKeys, run: pressOn('ApiKeys') },
  { name: 'keys-empty', team: 'empty', run: pressOn('ApiKeys') },
  {
    name: 'keys-created',
    team: 'empty',
    run: submitSheet('ApiKeys', ['Create a key', 'Name', 'Create'], 'Wall display'),
  },
  { name: 'webhooks', team: 'empty', prepare: addWebhooks, run: pressOn('OutboundWebhooks') },
  { name: 'webhooks-empty', run: pressOn('OutboundWebhooks') },
  { name: 'webhooks-private', team: 'empty', prepare: allowLoopback(false), run: submitWebhook },
  { name: 'webhooks-created', team: 'empty', prepare: allowLoopback(true), run: submitWebhook },
];
