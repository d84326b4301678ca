import { millisecondsToMinutes, millisecondsToSeconds } from 'date-fns';

/** "45 min", "2 h" or "37 h 12 min". */
export function formatMinutes(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Seconds below one minute, otherwise as `formatMinutes`. A negative `durationMs` counts as zero. */
export function formatDuration(durationMs: number): string {
  const seconds = millisecondsToSeconds(Math.max(0, durationMs));
  return seconds < 60 ? `${seconds} s` : formatMinutes(millisecondsToMinutes(durationMs));
}

/** "1:42" or "2:05:00". A negative `durationMs` counts as zero. */
export function formatTimer(durationMs: number): string {
  const totalSeconds = millisecondsToSeconds(Math.max(0, durationMs));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
