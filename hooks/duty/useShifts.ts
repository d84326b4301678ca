import { getShiftsCollection } from '@/domain/collections';
import { compareByStart, isOverlapping, type Period } from '@/domain/period';
import { getUtcDays } from '@/domain/shift';
import { useSession } from '@/hooks/session/useSession';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';

/** The shifts that overlap `period`, by start. Firestore limits `period` to 30 UTC days. */
export function useShifts(period: Period) {
  const { team } = useSession();
  const { data, error, retry } = useLiveQuery(getShiftsCollection(team.id), {
    where: [['utcDays', 'array-contains-any', getUtcDays(period.start, period.end)]],
    persist: true,
  });
  return { shifts: data?.filter((shift) => isOverlapping(shift, period)).sort(compareByStart), error, retry };
}
