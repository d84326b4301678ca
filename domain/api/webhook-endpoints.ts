import { z } from 'zod';
import { defineEndpoint } from './endpoint';

/** The token in the path is the credential. The body is read by its content, whatever its Content-Type. */
const webhookEndpoint = { method: 'POST', access: 'public', requestContentType: '*/*' } as const;

export const receiveWebhookEndpoint = defineEndpoint({
  ...webhookEndpoint,
  path: '/webhooks/{token}',
  summary: 'Receive events from a source, in any supported format',
  status: 201,
  response: z.object({
    eventId: z.string(),
    /** The alerts that the events created or changed. */
    alertIds: z.array(z.string()),
    /** A sentence that a voice assistant can speak. */
    message: z.string(),
  }),
});

export const pagerDutyEnqueueEndpoint = defineEndpoint({
  ...webhookEndpoint,
  path: '/webhooks/{token}/v2/enqueue',
  summary: 'Receive an event as the PagerDuty Events API v2 does',
  status: 202,
  response: z.object({ status: z.literal('success'), message: z.string(), dedup_key: z.string() }),
});

const opsgenieEndpoint = {
  ...webhookEndpoint,
  status: 202,
  response: z.object({ result: z.string(), took: z.number(), requestId: z.string() }),
} as const;

export const opsgenieCreateEndpoint = defineEndpoint({
  ...opsgenieEndpoint,
  path: '/webhooks/{token}/v2/alerts',
  summary: 'Create an alert as the Opsgenie alert API does',
});

export const opsgenieActionEndpoint = defineEndpoint({
  ...opsgenieEndpoint,
  path: '/webhooks/{token}/v2/alerts/{identifier}/{action}',
  summary: 'Close, acknowledge or annotate an alert as the Opsgenie alert API does',
  query: z.object({ identifierType: z.string().default('id') }),
});

export const opsgenieUpdateEndpoint = defineEndpoint({
  ...opsgenieEndpoint,
  method: 'PUT',
  path: '/webhooks/{token}/v2/alerts/{identifier}/{field}',
  summary: 'Accept an Opsgenie field update without effect; a repeated create updates the alert',
});

export const opsgenieRequestStatusEndpoint = defineEndpoint({
  method: 'GET',
  access: 'public',
  path: '/webhooks/{token}/v2/alerts/requests/{request}',
  summary: 'Report the result of a request as the Opsgenie alert API does',
  status: 200,
  response: z.object({
    data: z.object({ success: z.boolean(), isSuccess: z.boolean(), status: z.string(), alertId: z.string() }),
    requestId: z.string(),
  }),
});
