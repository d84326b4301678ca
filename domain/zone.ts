import { z } from 'zod';
import type { Period } from './period';
import { DAY_MS, MINUTE_MS } from './primitives';

/** A time zone as a table of UTC offsets. The server computes it, so that the phone needs no time zone database. */
export const zoneSchema = z.object({
  timeZone: z.string(),
  /** Applies before the first transition. */
  initialOffsetMinutes: z.number(),
  /** In chronological order. */
  transitions: z.array(z.object({ epochMs: z.number(), offsetMinutes: z.number() })),
});
export type Zone = z.infer<typeof zoneSchema>;

function getOffsetMs({ transitions, initialOffsetMinutes }: Zone, timeMs: number): number {
  const transition = transitions.filter(({ epochMs }) => epochMs <= timeMs).at(-1);
  return (transition?.offsetMinutes ?? initialOffsetMinutes) * MINUTE_MS;
}

/** Returns the wall time as "2027-03-22T08:00". */
export function getWallTime(zone: Zone, time: Date): string {
  return new Date(time.getTime() + getOffsetMs(zone, time.getTime())).toISOString().slice(0, 16);
}

/** Returns the calendar date as "2027-03-22". */
export function getZoneDate(zone: Zone, time: Date): string {
  return getWallTime(zone, time).slice(0, 10);
}

/** A wall time that occurs twice gives its first instant. One that is skipped moves forward by the skipped time. */
export function getZoneInstant(zone: Zone, date: string, timeOfDay: string): Date {
  const wallTimeMs = Date.parse(`${date}T${timeOfDay}:00Z`);
  const offsetBeforeMs = getOffsetMs(zone, wallTimeMs - DAY_MS);
  const offsetAfterMs = getOffsetMs(zone, wallTimeMs + DAY_MS);
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(zone, wallTimeMs - offsetMs) === offsetMs,
  );
  return new Date(wallTimeMs - (validOffsetMs ?? offsetBeforeMs));
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countCalendarDays(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns `dayCount` whole days from the start of `date`. */
export function getDaysPeriod(zone: Zone, date: string, dayCount: number): Period {
  return {
    start: getZoneInstant(zone, date, '00:00'),
    end: getZoneInstant(zone, addCalendarDays(date, dayCount), '00:00'),
  };
}

/** Returns the Monday of the week of `date`. */
export function getWeekStartDate(date: string): string {
  return addCalendarDays(date, 1 - getIsoWeekday(date));
}
