import { z } from 'zod';
import { dateTimeSchema } from './primitives';

/** The half-open interval from `start` to `end`. */
export const periodSchema = z.object({ start: dateTimeSchema, end: dateTimeSchema });
export type Period = z.infer<typeof periodSchema>;

export function compareByStart(first: Period, second: Period): number {
  return first.start.getTime() - second.start.getTime();
}

export function getDurationMs({ start, end }: Period): number {
  return end.getTime() - start.getTime();
}

export function containsTime({ start, end }: Period, time: Date): boolean {
  return start <= time && time < end;
}

export function isOverlapping(first: Period, second: Period): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Returns null if the periods share no instant. */
export function intersectPeriods(first: Period, second: Period): Period | null {
  const start = first.start > second.start ? first.start : second.start;
  const end = first.end < second.end ? first.end : second.end;
  return start < end ? { start, end } : null;
}

/** Returns the part of `period` from `time` on, or null if it has ended by then. */
export function getRemainingPeriod(period: Period, time: Date): Period | null {
  return intersectPeriods(period, { start: time, end: period.end });
}

/** Returns the union of `periods`, by start, with periods that touch or overlap joined. */
export function mergePeriods(periods: readonly Period[]): Period[] {
  const mergedPeriods: Period[] = [];
  for (const { start, end } of [...periods].sort(compareByStart)) {
    const previous = mergedPeriods.at(-1);
    if (!previous || previous.end < start) mergedPeriods.push({ start, end });
    else if (previous.end < end) previous.end = end;
  }
  return mergedPeriods;
}

/** Returns the parts of `period` that none of `removedPeriods` covers, by start. */
export function subtractPeriods(period: Period, removedPeriods: readonly Period[]): Period[] {
  const remainders: Period[] = [];
  let start = period.start;
  for (const removed of mergePeriods(removedPeriods.filter((other) => isOverlapping(other, period)))) {
    if (start < removed.start) remainders.push({ start, end: removed.start });
    start = removed.end;
  }
  return start < period.end ? [...remainders, { start, end: period.end }] : remainders;
}
