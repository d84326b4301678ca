import { useMemo } from 'react';
import type { Alert } from '@/domain/alert';
import { getAlertsCollection } from '@/domain/collections';
import { useOutboxActions } from '@/hooks/outbox/useOutbox';
import { useSession } from '@/hooks/session/useSession';
import { type AlertFilter, filterAlerts, mergeAlerts } from '@/lib/alerts/alert-filter';
import { getQueuedAlerts } from '@/lib/alerts/alert-view';
import type { QueryOptions } from '@/lib/firestore/live-request';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';
import { useIsOffline } from '@/lib/stores/connectivity-store';
import { useOpenAlerts } from './useOpenAlerts';
import { usePageLimit } from '@/hooks/usePageLimit';

export const ALERT_PAGE_SIZE = 30;

const FIRST_PAGE_QUERY: QueryOptions<Alert> = {
  where: [],
  orderBy: ['createdAt', 'desc'],
  limit: ALERT_PAGE_SIZE,
  persist: true,
};

export type AlertList = ReturnType<typeof useAlertList>;

export function useAlertList(filter: AlertFilter) {
  const { member, team } = useSession();
  const isOffline = useIsOffline();
  const actions = useOutboxActions();
  const collection = getAlertsCollection(team.id);

  const where: QueryOptions<Alert>['where'] = [];
  if (filter.status !== 'all') where.push(['status', '==', filter.status]);
  if (filter.severity !== null) where.push(['severity', '==', filter.severity]);
  const { limit, isFirstPage, raiseLimit } = usePageLimit(ALERT_PAGE_SIZE, JSON.stringify(where));
  const query = useLiveQuery(collection, {
    ...FIRST_PAGE_QUERY,
    where,
    limit,
    persist: isFirstPage && where.length === 0,
  });

  // Only these two results are stored. They stay current under every filter, and serve every filter offline.
  const firstPage = useLiveQuery(collection, FIRST_PAGE_QUERY).data;
  const openAlerts = useOpenAlerts().alerts;

  // Until the server confirms a first page, it may hold only what other listeners have fetched.
  const isIncomplete = isOffline || (query.isFromCache && isFirstPage);
  const loadedAlerts = useMemo(() => {
    const serverAlerts = isIncomplete ? mergeAlerts(query.data, firstPage, openAlerts) : query.data;
    return mergeAlerts(getQueuedAlerts(actions, member), serverAlerts);
  }, [query.data, isIncomplete, firstPage, openAlerts, actions, member]);
  const alerts = useMemo(() => filterAlerts(loadedAlerts, filter, member.id), [loadedAlerts, filter, member.id]);

  const hasMore = query.data !== undefined && query.data.length + query.invalidCount >= limit;
  return {
    alerts,
    loadedCount: query.data?.length ?? 0,
    hasMore,
    isStoredOnly: isOffline || (query.isFromCache && !query.isLoading),
    isLoading: query.isLoading && !(isOffline && firstPage),
    error: query.error?.kind === 'network' && firstPage ? null : query.error,
    retry: query.retry,
    loadMore: () => {
      if (hasMore && !isOffline) raiseLimit();
    },
  };
}
