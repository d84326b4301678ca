import { z } from 'zod';
import { audienceSchema } from './alert';
import { dateTimeSchema } from './primitives';
import { severitySchema } from './severity';

export const sourceKindSchema = z.enum(['webhook', 'email', 'voice_assistant']);
export type SourceKind = z.infer<typeof sourceKindSchema>;

/** Readable by the whole team, so it holds no token, address or payload. */
export const sourceSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  name: z.string(),
  kind: sourceKindSchema,
  defaultSeverity: severitySchema,
  defaultCategory: z.string(),
  defaultAudience: audienceSchema,
  /** Until this time, alerts are stored and marked, and nobody is notified. */
  maintenanceUntil: dateTimeSchema.nullable(),
  lastEventAt: dateTimeSchema.nullable(),
  createdAt: dateTimeSchema,
});
export type Source = z.infer<typeof sourceSchema>;
