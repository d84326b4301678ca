import { z } from 'zod';
import type { AlertStatus } from './alert';
import { defineCollection } from './collections';
import { dateTimeSchema } from './primitives';
import { severitySchema } from './severity';

const MAX_NOTE_LENGTH = 1000;
export const MAX_HANDOVER_ALERT_COUNT = 20;
export const HANDOVER_ALERT_STATUSES: AlertStatus[] = ['open', 'acknowledged'];

export const handoverNoteSchema = z.string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`);

const handoverSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  userId: z.string(),
  note: z.string(),
  /** The newest alerts that were not closed when the note was written. */
  alerts: z.array(z.object({ id: z.string(), title: z.string(), severity: severitySchema })),
  createdAt: dateTimeSchema,
});
export type Handover = z.infer<typeof handoverSchema>;

export const getHandoversCollection = (teamId: string) => defineCollection(`teams/${teamId}/handovers`, handoverSchema);
