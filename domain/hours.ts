import { z } from 'zod';
import { type CalendarUnit, type DateRange, groupDays, listRangeDates } from './date-range';
import { getSessionMinutes } from './duty-session';
import { getDurationMs, intersectPeriods, mergePeriods, type Period } from './period';
import { MINUTE_MS } from './primitives';
import { getDaysPeriod, type Zone } from './zone';

export const minuteTotalsSchema = z.object({
  /** Time with the duty toggle on. */
  sessionMinutes: z.int(),
  /** Time in primary shifts. */
  scheduledMinutes: z.int(),
  /** Time in a session, a primary shift or both. */
  unionMinutes: z.int(),
});
export type MinuteTotals = z.infer<typeof minuteTotalsSchema>;

export const dayHoursSchema = minuteTotalsSchema.extend({ date: z.string() });
export type DayHours = z.infer<typeof dayHoursSchema>;

export const rangeHoursSchema = minuteTotalsSchema.extend({ from: z.string(), to: z.string() });
export type RangeHours = z.infer<typeof rangeHoursSchema>;

/**
 * Moves the start back to a whole minute and keeps the whole minutes of the length. Midnight then splits the period
 * into whole minutes, so that its days add up to its own length.
 */
function alignToMinutes({ start, end }: Period): Period {
  const startMs = Math.floor(start.getTime() / MINUTE_MS) * MINUTE_MS;
  return { start: new Date(startMs), end: new Date(startMs + getSessionMinutes(start, end) * MINUTE_MS) };
}

function countMinutesWithin(periods: readonly Period[], day: Period): number {
  const parts = periods.flatMap((period) => intersectPeriods(period, day) ?? []);
  return parts.reduce((sum, part) => sum + getDurationMs(part) / MINUTE_MS, 0);
}

/** Returns one member's minutes on each day of `range`. */
export function calculateDailyHours(
  zone: Zone,
  range: DateRange,
  { sessions, shifts }: { sessions: readonly Period[]; shifts: readonly Period[] },
): DayHours[] {
  const sessionPeriods = mergePeriods(sessions.map(alignToMinutes));
  const shiftPeriods = mergePeriods(shifts.map(alignToMinutes));
  const unionPeriods = mergePeriods([...sessionPeriods, ...shiftPeriods]);
  return listRangeDates(range).map((date) => {
    const day = getDaysPeriod(zone, date, 1);
    return {
      date,
      sessionMinutes: countMinutesWithin(sessionPeriods, day),
      scheduledMinutes: countMinutesWithin(shiftPeriods, day),
      unionMinutes: countMinutesWithin(unionPeriods, day),
    };
  });
}

export function sumMinutes(items: readonly MinuteTotals[]): MinuteTotals {
  const sumField = (field: keyof MinuteTotals) => items.reduce((sum, item) => sum + item[field], 0);
  return {
    sessionMinutes: sumField('sessionMinutes'),
    scheduledMinutes: sumField('scheduledMinutes'),
    unionMinutes: sumField('unionMinutes'),
  };
}

export function sumMinutesByUnit(days: readonly DayHours[], unit: CalendarUnit): RangeHours[] {
  return groupDays(days, unit).map(({ from, to, days: groupedDays }) => ({ from, to, ...sumMinutes(groupedDays) }));
}
