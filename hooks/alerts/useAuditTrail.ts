import { getAuditCollection, getDeliveriesCollection } from '@/domain/collections';
import { useSession } from '@/hooks/session/useSession';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';
import { usePageLimit } from '@/hooks/usePageLimit';

const PAGE_SIZE = 20;

/** The alert's audit entries, newest first, and the deliveries that have no result, and so no entry, yet. */
export function useAuditTrail(alertId: string) {
  const { team } = useSession();
  const { limit, isFirstPage, raiseLimit } = usePageLimit(PAGE_SIZE);
  const {
    data: entries,
    error,
    retry,
  } = useLiveQuery(getAuditCollection(team.id, alertId), { orderBy: ['at', 'desc'], limit, persist: isFirstPage });
  const { data: pendingDeliveries = [] } = useLiveQuery(getDeliveriesCollection(team.id, alertId), {
    where: [['status', '==', 'pending']],
    limit: PAGE_SIZE,
  });
  return { entries, pendingDeliveries, error, retry, hasMore: (entries?.length ?? 0) >= limit, loadMore: raiseLimit };
}
