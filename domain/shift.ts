import { z } from 'zod';
import { getRemainingPeriod, intersectPeriods, type Period, subtractPeriods } from './period';
import { dateTimeSchema, DAY_MS } from './primitives';

export const MAX_SHIFT_DAYS = 31;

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

type ShiftFields = Pick<Shift, 'id' | 'teamId' | 'userId' | 'start' | 'end'> & Partial<Shift>;

/** Derives `utcDays`, so every shift whose times change passes through here. */
export function createShift(fields: ShiftFields): Shift {
  const utcDays = getUtcDays(fields.start, fields.end);
  return { tier: 'primary', rotationId: null, originalUserId: null, ...fields, utcDays };
}

/** Returns `shift` cut off at `time`, or nothing if it starts at `time` or later. */
export function truncateShift(shift: Shift, time: Date): Shift[] {
  const elapsedPeriod = intersectPeriods(shift, { start: shift.start, end: time });
  return elapsedPeriod ? [createShift({ ...shift, ...elapsedPeriod })] : [];
}

/** Returns the parts of `shift`, with the one inside `period` given to `userId`. The first part keeps the id. */
export function reassignShift(shift: Shift, period: Period, userId: string, generateId: () => string): Shift[] {
  const coveredPeriod = intersectPeriods(shift, period);
  if (!coveredPeriod) return [shift];
  const ownerId = shift.originalUserId ?? shift.userId;
  const cover = { ...coveredPeriod, userId, originalUserId: ownerId === userId ? null : ownerId };
  return [cover, ...subtractPeriods(shift, [coveredPeriod])].map((part) =>
    createShift({ ...shift, ...part, id: part.start > shift.start ? generateId() : shift.id }),
  );
}

/**
 * Returns the parts of `range` from `now` on that no primary shift covers. A team that has no primary shift in
 * `range` keeps no schedule for it, and so has no gap, unless a primary rotation spans `range` (`hasRotation`).
 */
export function findGaps(shifts: readonly Shift[], range: Period, now: Date, { hasRotation = false } = {}): Period[] {
  const primaryShifts = shifts.filter((shift) => shift.tier === 'primary' && intersectPeriods(shift, range));
  const remainingRange = getRemainingPeriod(range, now);
  const hasSchedule = hasRotation || primaryShifts.length > 0;
  return remainingRange && hasSchedule ? subtractPeriods(remainingRange, primaryShifts) : [];
}
