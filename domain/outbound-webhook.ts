import { z } from 'zod';
import { dateTimeSchema } from './primitives';

export const MAX_OUTBOUND_WEBHOOK_COUNT = 10;
const MAX_URL_LENGTH = 2000;

export const ALERT_EVENT_NAMES = [
  'created',
  'acknowledged',
  'closed',
  'escalated',
  'escalation_exhausted',
  'severity_raised',
  'assigned',
  'annotated',
] as const;
export const alertEventNameSchema = z.enum(ALERT_EVENT_NAMES);
export type AlertEventName = z.infer<typeof alertEventNameSchema>;

const webhookResultSchema = z.object({
  outcome: z.enum(['delivered', 'http_error', 'redirect', 'private_address', 'timeout', 'unreachable']),
  /** Null if no response arrived. */
  httpStatus: z.int().nullable(),
});
export type WebhookResult = z.infer<typeof webhookResultSchema>;

export const outboundWebhookSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  url: z.string(),
  events: z.array(alertEventNameSchema),
  lastResult: webhookResultSchema.extend({ at: dateTimeSchema }).nullable(),
  createdAt: dateTimeSchema,
});
export type OutboundWebhook = z.infer<typeof outboundWebhookSchema>;

export const newOutboundWebhookSchema = z.object({
  url: z
    .url({ protocol: /^https?$/, error: 'Enter an address such as https://example.com/hooks/alerts' })
    .max(MAX_URL_LENGTH, `Use at most ${MAX_URL_LENGTH} characters`),
  events: z
    .array(alertEventNameSchema)
    .min(1, 'Choose at least one event')
    .max(ALERT_EVENT_NAMES.length)
    .default([...ALERT_EVENT_NAMES]),
});
