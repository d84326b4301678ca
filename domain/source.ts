import { z } from 'zod';
import { audienceSchema, DEFAULT_CATEGORY } from './alert';
import { categoryNameSchema } from './alert-presets';
import { createNameSchema, dateTimeSchema, SECOND_MS } from './primitives';
import { severitySchema } from './severity';

/** A source's documents are written at most once per interval, however fast its events arrive. */
export const ACTIVITY_INTERVAL_MS = 10 * SECOND_MS;
export const MAX_SOURCE_COUNT = 200;
export const MAX_HEARTBEAT_MINUTES = 32 * 24 * 60;
export const MAX_MAINTENANCE_DAYS = 30;
const MAX_SOURCE_NAME_LENGTH = 60;

export const sourceKindSchema = z.enum(['webhook', 'email', 'voice_assistant']);
export type SourceKind = z.infer<typeof sourceKindSchema>;

const heartbeatSchema = z.object({
  /** How long the source may be silent before an alert is raised. */
  timeoutMinutes: z.int(),
  startedAt: dateTimeSchema,
  lastPingAt: dateTimeSchema.nullable(),
  /** Set from the alert until the next event or ping. */
  missedAt: dateTimeSchema.nullable(),
});
export type Heartbeat = z.infer<typeof heartbeatSchema>;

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
  heartbeat: heartbeatSchema.nullable().default(null),
  lastEventAt: dateTimeSchema.nullable(),
  createdAt: dateTimeSchema,
});
export type Source = z.infer<typeof sourceSchema>;

export const sourceErrorSchema = z.object({ code: z.string(), message: z.string(), at: dateTimeSchema });

export const sourceSettingsSchema = z.object({
  name: createNameSchema(MAX_SOURCE_NAME_LENGTH),
  defaultSeverity: severitySchema,
  defaultCategory: categoryNameSchema,
  defaultAudience: audienceSchema,
});
export type SourceSettings = z.infer<typeof sourceSettingsSchema>;

export const SOURCE_DEFAULTS: Omit<SourceSettings, 'name'> = {
  defaultSeverity: 'major',
  defaultCategory: DEFAULT_CATEGORY,
  defaultAudience: 'on_duty',
};

/** True while a throttled activity time needs no update. */
export function isRecentActivity(time: Date | null | undefined, now: Date): boolean {
  return now.getTime() - (time?.getTime() ?? 0) < ACTIVITY_INTERVAL_MS;
}

/** Returns the end of the source's maintenance window, or null outside one. */
export function getMaintenanceEnd(source: Source | null, now: Date): Date | null {
  return source?.maintenanceUntil && source.maintenanceUntil > now ? source.maintenanceUntil : null;
}
