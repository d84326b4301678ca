import { useEffect, useMemo, useState } from 'react';
import { getShiftsCollection } from '@/domain/collections';
import { getOnDutyUserIds } from '@/domain/duty-roster';
import { DAY_MS } from '@/domain/primitives';
import { getUtcDays, type Shift } from '@/domain/shift';
import { useNow } from '@/hooks/useNow';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';
import { getServerNow } from '@/lib/stores/clock-store';
import { useMembers } from './useMembers';
import { useSession } from './useSession';

/** The next start or end of a shift, or the next UTC midnight if that is sooner. */
function getNextBoundaryMs(shifts: readonly Shift[], now: Date): number {
  const nextMidnightMs = (Math.floor(now.getTime() / DAY_MS) + 1) * DAY_MS;
  const boundaries = shifts.flatMap(({ start, end }) => [start, end]).filter((time) => time > now);
  return Math.min(nextMidnightMs, ...boundaries.map((time) => time.getTime()));
}

/** Who is on duty now. `shifts` holds every shift that overlaps today or tomorrow, in UTC. */
export function useOnDuty() {
  const { member, team } = useSession();
  const { members, ...membersState } = useMembers();
  const [, setPassedBoundaryCount] = useState(0);
  // Re-renders when the server clock is corrected and when the app returns to the foreground.
  useNow(null);
  const now = getServerNow();

  const { data, ...shiftsState } = useLiveQuery(getShiftsCollection(team.id), {
    where: [['utcDays', 'array-contains-any', getUtcDays(now, new Date(now.getTime() + DAY_MS))]],
    persist: true,
  });
  const shifts = useMemo(() => data ?? [], [data]);
  const nextBoundaryMs = getNextBoundaryMs(shifts, now);

  useEffect(() => {
    const delayMs = nextBoundaryMs - getServerNow().getTime();
    const timer = setTimeout(() => setPassedBoundaryCount((count) => count + 1), delayMs);
    return () => clearTimeout(timer);
  });

  const roster = useMemo(() => {
    // The roster is the same at every instant up to the next boundary.
    const time = new Date(nextBoundaryMs - 1);
    const onDutyUserIds = getOnDutyUserIds(members, shifts, time);
    return {
      onDutyUserIds,
      onDutyMembers: members.filter(({ id }) => onDutyUserIds.includes(id)),
    };
  }, [members, shifts, nextBoundaryMs]);

  return {
    ...roster,
    shifts,
    isOnDuty: member.onDuty || roster.onDutyUserIds.includes(member.id),
    isLoading: membersState.isLoading || shiftsState.isLoading,
    // Offline, a new day has no stored shifts, but the duty toggles are still known.
    error: membersState.error ?? (shiftsState.error?.kind === 'refused' ? shiftsState.error : null),
    retry: membersState.error ? membersState.retry : shiftsState.retry,
  };
}
