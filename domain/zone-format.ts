import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getDurationMs, type Period } from './period';
import { DAY_MS } from './primitives';
import { getWallTime, getZoneDate, type Zone } from './zone';

/** Formats a date such as "2027-03-22" with a date-fns `pattern`. */
export function formatCalendarDate(date: string, pattern = 'EEE d MMM'): string {
  return format(parseISO(date), pattern);
}

/** "08:00" */
export function formatZoneTime(zone: Zone, time: Date): string {
  return getWallTime(zone, time).slice(11);
}

/** "Mon 22 Mar 08:00" */
export function formatZoneDateTime(zone: Zone, time: Date, datePattern?: string): string {
  return `${formatCalendarDate(getZoneDate(zone, time), datePattern)} ${formatZoneTime(zone, time)}`;
}

/** "Mon 22 Mar 22:00 – 06:00". A period of a day or more has both dates in full, whatever `datePattern` is. */
export function formatZonePeriod(zone: Zone, period: Period, datePattern?: string): string {
  return getDurationMs(period) < DAY_MS
    ? `${formatZoneDateTime(zone, period.start, datePattern)} – ${formatZoneTime(zone, period.end)}`
    : `${formatZoneDateTime(zone, period.start)} – ${formatZoneDateTime(zone, period.end)}`;
}

/** "New York time" for America/New_York. */
export function formatZoneName(timeZone: string): string {
  return `${timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')} time`;
}
