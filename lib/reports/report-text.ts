import type { DateRange } from '@/domain/date-range';
import type { MinuteTotals } from '@/domain/hours';
import { MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import type { Zone } from '@/domain/zone';
import { formatCalendarDate, formatZoneDateTime, formatZonePeriod } from '@/domain/zone-format';
import { formatDuration, formatMinutes } from '@/lib/format/duration';

/** "5 – 11 Jan 2027", "28 Jan – 3 Feb 2027" or "28 Dec 2026 – 3 Jan 2027". */
export function formatDateRange({ from, to }: DateRange, datePattern = 'd MMM yyyy'): string {
  const lastDay = formatCalendarDate(to, datePattern);
  if (from === to) return lastDay;
  if (from.slice(0, 7) === to.slice(0, 7)) return `${formatCalendarDate(from, 'd')} – ${lastDay}`;
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatCalendarDate(from, isSameYear ? 'd MMM' : datePattern)} – ${lastDay}`;
}

/** Non-breaking spaces let the text wrap only between the two totals. */
export function formatScheduleTotals({ scheduledMinutes, unionMinutes }: MinuteTotals): string {
  const parts = [`Scheduled ${formatMinutes(scheduledMinutes)}`, `Combined ${formatMinutes(unionMinutes)}`];
  return parts.map((part) => part.replaceAll(' ', '\u00A0')).join(' · ');
}

/** `end` is null for a running session. */
export function formatSessionTimes(zone: Zone, start: Date, end: Date | null): string {
  return end ? formatZonePeriod(zone, { start, end }) : `From ${formatZoneDateTime(zone, start)}`;
}

/** "25%" for a `share` of 0.25. A share that is not zero never reads as 0%. */
export function formatShare(share: number): string {
  return share > 0 && share < 0.01 ? '< 1%' : `${Math.round(share * 100)}%`;
}

/** Keeps the seconds below ten minutes, where they still matter: "1 min 18 s". */
export function formatMedian(durationMs: number | null): string {
  if (durationMs === null) return 'None yet';
  const remainderMs = durationMs % MINUTE_MS;
  const hasSeconds = durationMs > MINUTE_MS && durationMs < 10 * MINUTE_MS && remainderMs >= SECOND_MS;
  return hasSeconds ? `${formatDuration(durationMs)} ${formatDuration(remainderMs)}` : formatDuration(durationMs);
}
