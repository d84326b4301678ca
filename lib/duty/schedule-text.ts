import { getDurationMs, type Period } from '@/domain/period';
import { DAY_MS } from '@/domain/primitives';
import type { RotationFields } from '@/domain/rotation';
import type { Zone } from '@/domain/zone';
import { formatZoneDateTime, formatZonePeriod, formatZoneTime } from '@/domain/zone-format';

export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Within this time, a weekday names one date only. */
const UNAMBIGUOUS_WEEKDAY_MS = 6 * DAY_MS;

/** "06:00" within a day of `now`, "Mon 06:00" within the week, otherwise "Mon 22 Mar 06:00". */
export function formatNearbyTime(zone: Zone, time: Date, now: Date): string {
  const distanceMs = Math.abs(time.getTime() - now.getTime());
  if (distanceMs < DAY_MS) return formatZoneTime(zone, time);
  return formatZoneDateTime(zone, time, distanceMs < UNAMBIGUOUS_WEEKDAY_MS ? 'EEE' : undefined);
}

/** "22:00 – 06:00", with dates if the period lasts a day or more. */
export function formatShiftHours(zone: Zone, period: Period): string {
  if (getDurationMs(period) >= DAY_MS) return formatZonePeriod(zone, period);
  return `${formatZoneTime(zone, period.start)} – ${formatZoneTime(zone, period.end)}`;
}

/** "Weekly · Sat, Sun · 22:00 – 06:00" */
export function describeRotation({ intervalDays, weekdays, dailyHours, handoffTime }: RotationFields): string {
  const interval = { 1: 'Daily', 7: 'Weekly' }[intervalDays] ?? `Every ${intervalDays} days`;
  const days = weekdays && WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index + 1)).join(', ');
  return [interval, days, describeDailyHours(dailyHours) ?? `handoff at ${handoffTime}`].filter(Boolean).join(' · ');
}

function describeDailyHours(dailyHours: RotationFields['dailyHours']): string | undefined {
  if (dailyHours && dailyHours.length > 1) return `${dailyHours.length} shifts a day`;
  return dailyHours?.map(({ start, end }) => `${start} – ${end}`)[0];
}
