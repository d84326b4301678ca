import { z } from 'zod';
import { alertCategorySchema, alertTemplateSchema } from './alert-presets';
import { escalationPolicySchema } from './escalation-policy';
import { planSchema } from './plan';
import { dateTimeSchema } from './primitives';

/** The format of the team's stored documents. A change to a stored format raises it and adds a migration. */
export const SCHEMA_VERSION = 1;

export const teamSchema = z.object({
  id: z.string(),
  schemaVersion: z.int(),
  name: z.string(),
  plan: planSchema,
  /** An IANA name such as Europe/Berlin. */
  timeZone: z.string(),
  escalationPolicy: escalationPolicySchema,
  categories: z.array(alertCategorySchema),
  templates: z.array(alertTemplateSchema),
  /** Lets alert changes skip outbound webhooks without a read. */
  hasOutboundWebhooks: z.boolean(),
  createdAt: dateTimeSchema,
});
export type Team = z.infer<typeof teamSchema>;
