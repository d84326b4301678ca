import { z } from 'zod';
import { dateTimeSchema, DAY_MS } from './primitives';

export const shiftTierSchema = z.enum(['primary', 'backup']);
export type ShiftTier = z.infer<typeof shiftTierSchema>;

/** Covers the half-open interval from `start` to `end`. */
export const shiftSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  userId: z.string(),
  start: dateTimeSchema,
  end: dateTimeSchema,
  /** A backup shift selects escalation recipients only. It does not put its member on duty. */
  tier: shiftTierSchema,
  rotationId: z.string().nullable(),
  /** The member whose shift `userId` covers, after a swap or an override. */
  originalUserId: z.string().nullable(),
  /** Every UTC day that the shift overlaps, so that one `array-contains` query finds the current shifts. */
  utcDays: z.array(z.string()),
});
export type Shift = z.infer<typeof shiftSchema>;

export function formatUtcDay(time: Date): string {
  return time.toISOString().slice(0, 10);
}

export function getUtcDays(start: Date, end: Date): string[] {
  const firstDayIndex = Math.floor(start.getTime() / DAY_MS);
  const dayCount = Math.ceil(end.getTime() / DAY_MS) - firstDayIndex;
  return Array.from({ length: dayCount }, (_, index) => formatUtcDay(new Date((firstDayIndex + index) * DAY_MS)));
}
