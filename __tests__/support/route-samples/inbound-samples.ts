import { checkRecipientEndpoint, receiveMailEndpoint, reportOversizedMailEndpoint } from '@/domain/api/mail-endpoints';
import { getPingEndpoint, postPingEndpoint } from '@/domain/api/source-endpoints';
import {
  opsgenieActionEndpoint,
  opsgenieCreateEndpoint,
  opsgenieRequestStatusEndpoint,
  opsgenieUpdateEndpoint,
  pagerDutyEnqueueEndpoint,
  receiveWebhookEndpoint,
} from '@/domain/api/webhook-endpoints';
import { generateId, generateSecret } from '@/functions/src/identifiers';
import { defineSample, type SampleFixture } from './route-sample';

function createWebhookRequest<Params extends object>({ team }: SampleFixture, params: Params, payload?: object) {
  return {
    params: { ...params, token: team.webhookUrl.split('/').at(-1) ?? '' },
    rawBody: JSON.stringify(payload),
    withoutSecret: { params: { ...params, token: generateSecret() } },
  };
}

function createRelayRequest({ server, team }: SampleFixture) {
  return {
    params: { address: team.inboundEmail },
    headers: { Authorization: `Bearer ${server.context.config.mailRelaySecret}` },
    withoutSecret: { headers: {} },
  };
}

export const inboundSamples = [
  defineSample(receiveWebhookEndpoint, (fixture) => createWebhookRequest(fixture, {}, { title: generateId() })),
  defineSample(pagerDutyEnqueueEndpoint, (fixture) =>
    createWebhookRequest(
      fixture,
      {},
      { event_action: 'trigger', payload: { summary: 'Disk full', severity: 'error' } },
    ),
  ),
  defineSample(opsgenieCreateEndpoint, (fixture) => createWebhookRequest(fixture, {}, { message: 'Disk full' })),
  defineSample(opsgenieActionEndpoint, async (fixture) => {
    const alias = generateId();
    await fixture.server.postWebhook({ webhookUrl: `${fixture.team.webhookUrl}/v2/alerts` }, { message: alias, alias });
    const request = createWebhookRequest(fixture, { identifier: alias, action: 'close' }, {});
    return { ...request, query: { identifierType: 'alias' } };
  }),
  defineSample(opsgenieUpdateEndpoint, (fixture) =>
    createWebhookRequest(fixture, { identifier: 'disk', field: 'message' }, { message: 'Disk full' }),
  ),
  defineSample(opsgenieRequestStatusEndpoint, (fixture) => createWebhookRequest(fixture, { request: generateId() })),
  defineSample(postPingEndpoint, (fixture) => createWebhookRequest(fixture, {})),
  defineSample(getPingEndpoint, (fixture) => createWebhookRequest(fixture, {})),

  defineSample(checkRecipientEndpoint, createRelayRequest),
  defineSample(reportOversizedMailEndpoint, createRelayRequest),
  defineSample(receiveMailEndpoint, (fixture) => ({
    ...createRelayRequest(fixture),
    rawBody: `From: plc@plant.example\r\nSubject: Fault ${generateId()}\r\n\r\nPump 4 stopped.\r\n`,
  })),
];
