import { SECOND_MS } from '@/domain/primitives';
import { useOnDuty } from '@/hooks/session/useOnDuty';
import { useNow } from '@/hooks/useNow';
import { getServerNow } from '@/lib/stores/clock-store';

const TICK_MS = 30 * SECOND_MS;

/** The server's time. Re-renders the caller regularly, and exactly at each shift boundary through `useOnDuty`. */
export function useScheduleNow(): Date {
  useNow(TICK_MS);
  useOnDuty();
  return getServerNow();
}
