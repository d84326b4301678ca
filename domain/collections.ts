import type { z } from 'zod';
import { alertSchema } from './alert';
import { annotationSchema } from './annotation';
import { auditEntrySchema } from './audit-entry';
import { deliverySchema } from './delivery';
import { deviceSchema } from './device';
import { memberSchema } from './member';
import { shiftSchema } from './shift';
import { sourceSchema } from './source';
import { teamSchema } from './team';

/** A Firestore collection and the schema that parses its documents. Every document stores its own `id`. */
export interface Collection<Document extends { id: string }> {
  path: string;
  schema: z.ZodType<Document>;
}

export function defineCollection<Document extends { id: string }>(
  path: string,
  schema: z.ZodType<Document>,
): Collection<Document> {
  return { path, schema };
}

export const teamsCollection = defineCollection('teams', teamSchema);
export const membersCollection = defineCollection('users', memberSchema);
export const devicesCollection = defineCollection('devices', deviceSchema);

export const getAlertsCollection = (teamId: string) => defineCollection(`teams/${teamId}/alerts`, alertSchema);
export const getShiftsCollection = (teamId: string) => defineCollection(`teams/${teamId}/shifts`, shiftSchema);
export const getSourcesCollection = (teamId: string) => defineCollection(`teams/${teamId}/sources`, sourceSchema);

export const getAuditCollection = (teamId: string, alertId: string) =>
  defineCollection(`teams/${teamId}/alerts/${alertId}/audit`, auditEntrySchema);
export const getAnnotationsCollection = (teamId: string, alertId: string) =>
  defineCollection(`teams/${teamId}/alerts/${alertId}/annotations`, annotationSchema);
export const getDeliveriesCollection = (teamId: string, alertId: string) =>
  defineCollection(`teams/${teamId}/alerts/${alertId}/deliveries`, deliverySchema);
