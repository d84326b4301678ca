import { getHandoversCollection, type Handover } from '@/domain/handover';
import { DAY_MS } from '@/domain/primitives';
import { useSession } from '@/hooks/session/useSession';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';

/** Long enough for a note from Friday to be read on Monday. */
const MAX_AGE_MS = 4 * DAY_MS;

export function useLatestHandover(now: Date): Handover | undefined {
  const { team } = useSession();
  const { data } = useLiveQuery(getHandoversCollection(team.id), {
    orderBy: ['createdAt', 'desc'],
    limit: 1,
    persist: true,
  });
  return data?.find(({ createdAt }) => now.getTime() - createdAt.getTime() < MAX_AGE_MS);
}
