import { addWeeks } from 'date-fns';
import { useScheduleNow } from '@/hooks/duty/useScheduleNow';
import { useShifts } from '@/hooks/duty/useShifts';
import { useTeamZone } from '@/hooks/duty/useTeamZone';
import type { UpcomingSchedule } from '@/lib/team/member-status';

export const UPCOMING_WEEK_COUNT = 4;

/** The team's shifts of the next UPCOMING_WEEK_COUNT weeks. `schedule` is undefined until they are known. */
export function useUpcomingSchedule() {
  const now = useScheduleNow();
  const { zone, ...zoneState } = useTeamZone();
  const { shifts, ...shiftsState } = useShifts({ start: now, end: addWeeks(now, UPCOMING_WEEK_COUNT) });
  const schedule: UpcomingSchedule | undefined = zone && shifts && { shifts, zone, now };
  return { schedule, ...(zoneState.error ? zoneState : shiftsState) };
}
