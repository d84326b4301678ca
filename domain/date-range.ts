import { z } from 'zod';
import type { Period } from './period';
import { addCalendarDays, countCalendarDays, getDaysPeriod, getWeekStartDate, type Zone } from './zone';

const MAX_RANGE_DAYS = 366;

export const dateSchema = z.iso
  .date('Use a date such as 2027-03-22')
  .regex(/^2/, 'Choose a date in the years 2000 to 2999');

/** Calendar dates in the team's time zone. Both are included. */
export interface DateRange {
  from: string;
  to: string;
}

function countRangeDays({ from, to }: DateRange): number {
  return countCalendarDays(from, to) + 1;
}

const hasValidDates = ({ issues }: z.core.ParsePayload) => issues.length === 0;

export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The last day must not be before the first',
    when: hasValidDates,
  })
  .refine((range) => countRangeDays(range) <= MAX_RANGE_DAYS, {
    path: ['to'],
    error: `A report covers at most ${MAX_RANGE_DAYS} days`,
    when: hasValidDates,
  });

export function listRangeDates(range: DateRange): string[] {
  return Array.from({ length: countRangeDays(range) }, (_, index) => addCalendarDays(range.from, index));
}

export function getRangePeriod(zone: Zone, range: DateRange): Period {
  return getDaysPeriod(zone, range.from, countRangeDays(range));
}

export function getMonthStartDate(date: string): string {
  return `${date.slice(0, 8)}01`;
}

export type CalendarUnit = 'day' | 'week' | 'month';

const UNIT_START_GETTERS: Record<CalendarUnit, (date: string) => string> = {
  day: (date) => date,
  week: getWeekStartDate,
  month: getMonthStartDate,
};

/** Groups consecutive `days` by `unit`. A group's range covers only its own days, so the outer two can be partial. */
export function groupDays<Day extends { date: string }>(days: readonly Day[], unit: CalendarUnit) {
  const groups = new Map<string, DateRange & { days: Day[] }>();
  for (const day of days) {
    const startDate = UNIT_START_GETTERS[unit](day.date);
    const group = groups.get(startDate) ?? { from: day.date, to: day.date, days: [] };
    groups.set(startDate, { ...group, to: day.date, days: [...group.days, day] });
  }
  return [...groups.values()];
}
