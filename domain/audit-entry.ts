import { z } from 'zod';
import { CHANNELS } from './channel';
import { deliveryFailureSchema, deliveryReasonSchema } from './delivery';
import { dateTimeSchema } from './primitives';
import { severitySchema } from './severity';

export const SYSTEM_ACTOR_ID = 'system';

const auditActionSchema = z.enum([
  'created',
  'notified',
  'acknowledged',
  'escalated',
  'annotated',
  'closed',
  /** Nobody was on duty, so the whole team was selected. */
  'fallback',
  /** No recipient was reachable, so other channels and members were selected. */
  'widened',
  'delivery_failed',
  /** The burst limit replaced a notification with the next summary. */
  'summarized',
  /** No member was reachable on any channel. */
  'undeliverable',
  'escalation_exhausted',
  'assigned',
  'viewed',
  'severity_raised',
  'reminder_set',
  'suppressed',
  'suppression_ended',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

export const auditEntrySchema = z.object({
  id: z.string(),
  alertId: z.string(),
  /** A member id, a source id or SYSTEM_ACTOR_ID. */
  actor: z.string(),
  actorName: z.string(),
  action: auditActionSchema,
  channel: z.enum([...CHANNELS, 'none']),
  at: dateTimeSchema,
  /** The recipients or the assignee. */
  userIds: z.array(z.string()),
  /** For `escalated`. */
  level: z.int().optional(),
  /** For `severity_raised`. */
  severity: severitySchema.optional(),
  /** For `notified`, `summarized` and `delivery_failed`. */
  reason: deliveryReasonSchema.optional(),
  /** For `delivery_failed`. */
  failure: deliveryFailureSchema.optional(),
  /** For `reminder_set` and `suppressed`. */
  until: dateTimeSchema.optional(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
