import { createHmac } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import { createAlertEndpoint } from '@/domain/api/alert-endpoints';
import { receiveBillingEventEndpoint } from '@/domain/api/billing-endpoints';
import { smsCallbackEndpoint, voiceCallbackEndpoint } from '@/domain/api/gateway-endpoints';
import { getHealthEndpoint, getTimeEndpoint } from '@/domain/api/health-endpoints';
import { getOpenApiEndpoint } from '@/domain/api/openapi-endpoints';
import { updatePolicyEndpoint } from '@/domain/api/policy-endpoints';
import { updateChannelsEndpoint } from '@/domain/api/account-endpoints';
import { DEFAULT_ESCALATION_POLICY } from '@/domain/escalation-policy';
import { formatMessageReference } from '@/functions/src/adapters/message-reference';
import { generateId } from '@/functions/src/identifiers';
import { recordSchedulerRun } from '@/functions/src/tasks/scheduler-status';
import { defineSample, type SampleFixture } from './route-sample';

/** Raises an alert that texts and calls the caller, and restores the default policy. */
async function arrangePhoneAlert({ server, team: { members }, caller }: SampleFixture) {
  const recipientSelector = { type: 'members' as const, userIds: [caller.id] };
  await server.call(caller, updateChannelsEndpoint, { body: { smsEnabled: true, voiceEnabled: true } });
  await server.call(members[0], updatePolicyEndpoint, {
    body: { levels: [{ level: 1, targetMinutes: 5, channels: ['sms', 'voice'], recipientSelector }] },
  });
  const alert = await server.call(caller, createAlertEndpoint, { body: { title: 'Pump 4 stopped' } });
  await server.call(members[0], updatePolicyEndpoint, { body: DEFAULT_ESCALATION_POLICY });
  return alert;
}

function createCallbackRequest({ server }: SampleFixture, fields: object) {
  return {
    rawBody: JSON.stringify(fields),
    headers: { Authorization: `Bearer ${server.context.config.gatewayCallbackSecret}` },
    withoutSecret: { headers: {} },
  };
}

/** The routes that the operator's gateways, billing system and monitoring call. */
export const operatorSamples = [
  defineSample(smsCallbackEndpoint, async (fixture) => {
    const { replyCode } = await arrangePhoneAlert(fixture);
    return createCallbackRequest(fixture, { from: fixture.caller.phone, text: `ack ${replyCode}` });
  }),
  defineSample(voiceCallbackEndpoint, async (fixture) => {
    const { id: alertId, teamId } = await arrangePhoneAlert(fixture);
    const reference = formatMessageReference({ teamId, alertId, userId: fixture.caller.id });
    return createCallbackRequest(fixture, { reference, digits: '1' });
  }),
  defineSample(receiveBillingEventEndpoint, ({ server: { clock, context }, team: { teamId } }) => {
    const rawBody = JSON.stringify({ id: generateId(), teamId, plan: 'enterprise', occurredAt: clock.now() });
    const timestamp = String(getUnixTime(clock.now()));
    const createHeaders = (secret: string) => ({
      'Billing-Timestamp': timestamp,
      'Billing-Signature': createHmac('sha256', secret).update(`${timestamp}.${rawBody}`).digest('hex'),
    });
    const headers = createHeaders(context.config.billingWebhookSecret ?? '');
    return { rawBody, headers, withoutSecret: { headers: createHeaders('incorrect-secret') } };
  }),
  defineSample(getHealthEndpoint, async ({ server }) => {
    await recordSchedulerRun(server.context);
    return {};
  }),
  defineSample(getTimeEndpoint),
  defineSample(getOpenApiEndpoint),
];
