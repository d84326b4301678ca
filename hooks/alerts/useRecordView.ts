import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { viewAlertEndpoint } from '@/domain/api/alert-endpoints';
import type { AlertView } from '@/lib/alerts/alert-view';
import { isRetryableError } from '@/lib/api/api-error';
import { useServices } from '@/lib/services/app-services';
import { useIsOffline } from '@/lib/stores/connectivity-store';

/**
 * Tells the server that the member has opened the alert, which stops its critical repeat for that member. It counts
 * once per visit: a screen that stays open on a locked phone must not silence a later rise in severity. It ignores
 * `viewedUserIds`, because a stored copy of the alert can be older than the rise that emptied that list.
 */
export function useRecordView({ alert, pendingAction }: AlertView): void {
  const { api } = useServices();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const visitId = useId();

  // A query rather than a mutation, because it is idempotent, and should start and retry by itself while enabled.
  useQuery({
    queryKey: [viewAlertEndpoint.path, alert.id, visitId],
    queryFn: () => api.call(viewAlertEndpoint, { params: { alertId: alert.id } }),
    enabled: isFocused && !isOffline && alert.status === 'open' && pendingAction?.type !== 'createAlert',
    retry: (_failureCount, error) => isRetryableError(error),
    staleTime: Infinity,
  });
}
