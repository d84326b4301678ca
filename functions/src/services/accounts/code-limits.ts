import { DAY_MS, HOUR_MS, SECOND_MS } from '@/domain/primitives';

const RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_FAILED_ATTEMPT_COUNT = 5;
/** The longest window of `REQUEST_LIMITS`. Older requests need not be stored. */
export const REQUEST_HISTORY_MS = DAY_MS;

const REQUEST_LIMITS = [
  { windowMs: RESEND_INTERVAL_MS, maxCount: 1 },
  { windowMs: HOUR_MS, maxCount: 5 },
  { windowMs: REQUEST_HISTORY_MS, maxCount: 10 },
];

/** Returns the time until another code may be requested, or 0. `requestTimes` is in ascending order. */
export function getRequestDelayMs(requestTimes: readonly Date[], now: Date): number {
  const delaysMs = REQUEST_LIMITS.map(({ windowMs, maxCount }) => {
    const oldestCountedTime = requestTimes.at(-maxCount);
    return oldestCountedTime ? oldestCountedTime.getTime() + windowMs - now.getTime() : 0;
  });
  return Math.max(0, ...delaysMs);
}
