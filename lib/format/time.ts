import { differenceInCalendarDays, differenceInHours, format, isSameYear } from 'date-fns';
import { formatDuration } from './duration';
import { capitalize } from './words';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
const JUST_NOW_MS = 5000;

export function formatTime(timeMs: number): string {
  return format(timeMs, 'HH:mm');
}

export function formatTimeWithSeconds(timeMs: number): string {
  return format(timeMs, 'HH:mm:ss');
}

export function formatDate(timeMs: number): string {
  return format(timeMs, 'EEE d MMM');
}

/** "Today", "Yesterday", "Tomorrow", "Mon 4 Jan", or "4 Jan 2026" in another year. */
export function formatDay(timeMs: number, nowMs: number): string {
  return capitalize(describeDay(timeMs, nowMs));
}

/** "03:11" on the day of `nowMs`, otherwise "yesterday 03:11" or "Mon 4 Jan 03:11". */
export function formatDateTime(timeMs: number, nowMs: number): string {
  const isToday = differenceInCalendarDays(timeMs, nowMs) === 0;
  return isToday ? formatTime(timeMs) : `${describeDay(timeMs, nowMs)} ${formatTime(timeMs)}`;
}

/** "just now", "18 s ago", "4 min ago", "3 h ago", and the day from 24 hours on. */
export function formatAge(timeMs: number, nowMs: number): string {
  if (nowMs - timeMs < JUST_NOW_MS) return 'just now';
  const hours = differenceInHours(nowMs, timeMs);
  if (hours === 0) return `${formatDuration(nowMs - timeMs)} ago`;
  return hours < 24 ? `${hours} h ago` : describeDay(timeMs, nowMs);
}

function describeDay(timeMs: number, nowMs: number): string {
  const relativeName = RELATIVE_DAY_NAMES[differenceInCalendarDays(timeMs, nowMs)];
  return relativeName ?? (isSameYear(timeMs, nowMs) ? formatDate(timeMs) : format(timeMs, 'd MMM yyyy'));
}
