import { z } from 'zod';
import { defineCollection } from './collections';
import { dateTimeSchema, MINUTE_MS } from './primitives';

const correctionSchema = z.object({
  correctedBy: z.string(),
  correctedAt: dateTimeSchema,
  reason: z.string(),
  originalStart: dateTimeSchema,
  originalEnd: dateTimeSchema.nullable(),
});

/** The time during which a member's duty toggle was on. `end` and `minutes` are null while it runs. */
export const dutySessionSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  userId: z.string(),
  start: dateTimeSchema,
  end: dateTimeSchema.nullable(),
  minutes: z.int().nullable(),
  correction: correctionSchema.nullable(),
});
export type DutySession = z.infer<typeof dutySessionSchema>;

export const getDutySessionsCollection = (teamId: string) =>
  defineCollection(`teams/${teamId}/dutySessions`, dutySessionSchema);

/** Returns whole minutes, rounded down. */
export function getSessionMinutes(start: Date, end: Date): number {
  return Math.floor((end.getTime() - start.getTime()) / MINUTE_MS);
}
