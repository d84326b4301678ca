import { compareByStart } from '@/domain/period';
import { getSwapRequestsCollection, type SwapRequest } from '@/domain/swap-request';
import { useSession } from '@/hooks/session/useSession';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';

/** The open requests for cover, by start. */
export function useSwapRequests(now: Date): SwapRequest[] {
  const { team } = useSession();
  const { data = [] } = useLiveQuery(getSwapRequestsCollection(team.id), {
    where: [['status', '==', 'open']],
    persist: true,
  });
  return data.filter(({ end }) => end > now).sort(compareByStart);
}
