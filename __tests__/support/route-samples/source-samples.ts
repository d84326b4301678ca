import {
  createOutboundWebhookEndpoint,
  deleteOutboundWebhookEndpoint,
  listOutboundWebhooksEndpoint,
  testOutboundWebhookEndpoint,
} from '@/domain/api/outbound-webhook-endpoints';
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
import { EMPTY_FIELD_MAPPING } from '@/domain/field-mapping';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { createWebhook, listWebhooks } from '@/functions/src/services/outbound-webhooks/outbound-webhooks';
import { setLoopbackNetwork } from '../sources/loopback-network';
import { addDaysFromNow, defineSample, type SampleFixture } from './route-sample';

const FIELD_MAPPING = { ...EMPTY_FIELD_MAPPING, titlePath: 'machine' };
/** No sample runs tasks, so nothing is posted to it. */
const WEBHOOK_URL = 'http://127.0.0.1/alerts';

/** Adds a source, so that the team's first webhook keeps its token and settings for the other samples. */
async function arrangeSource({ server, team }: SampleFixture) {
  const { id } = await server.call(team.members[0], createSourceEndpoint, { body: { name: 'Line 2' } });
  return { params: { sourceId: id } };
}

async function arrangePayload({ server, team }: SampleFixture) {
  await server.postWebhook(team, { title: 'Press stopped', machine: 'Press 3' });
  return { params: { sourceId: team.webhookSourceId } };
}

/** Reuses a webhook, since a team can have only a few. */
function arrangeWebhook({ server, team: { teamId } }: SampleFixture) {
  return runTransaction(server.context, async (transaction) => {
    const [storedWebhook] = await listWebhooks(transaction, teamId);
    const { id } =
      storedWebhook ?? (await createWebhook(transaction, { teamId, url: WEBHOOK_URL, events: ['closed'] }));
    return { params: { webhookId: id } };
  });
}

export const sourceSamples = [
  defineSample(listSourcesEndpoint),
  defineSample(createSourceEndpoint, () => ({ body: { name: 'Line 2' } })),
  ...[getSourceEndpoint, deleteSourceEndpoint, regenerateSourceTokenEndpoint, testSourceEndpoint].map((endpoint) =>
    defineSample(endpoint, arrangeSource),
  ),
  defineSample(updateSourceEndpoint, async (fixture) => ({
    ...(await arrangeSource(fixture)),
    body: { name: 'Line 3' },
  })),
  defineSample(setHeartbeatEndpoint, async (fixture) => ({
    ...(await arrangeSource(fixture)),
    body: { timeoutMinutes: 60 },
  })),
  defineSample(setMaintenanceEndpoint, async (fixture) => ({
    ...(await arrangeSource(fixture)),
    body: { until: addDaysFromNow(fixture, 1) },
  })),
  defineSample(setFieldMappingEndpoint, async (fixture) => ({
    ...(await arrangeSource(fixture)),
    body: { fieldMapping: FIELD_MAPPING },
  })),
  defineSample(getLastPayloadEndpoint, arrangePayload),
  defineSample(previewFieldMappingEndpoint, async (fixture) => ({
    ...(await arrangePayload(fixture)),
    query: FIELD_MAPPING,
  })),

  defineSample(listOutboundWebhooksEndpoint, async (fixture) => {
    await arrangeWebhook(fixture);
    return {};
  }),
  defineSample(createOutboundWebhookEndpoint, ({ server }) => {
    setLoopbackNetwork(server.context, { isAllowed: true });
    return { body: { url: WEBHOOK_URL } };
  }),
  defineSample(testOutboundWebhookEndpoint, arrangeWebhook),
  defineSample(deleteOutboundWebhookEndpoint, arrangeWebhook),
];
