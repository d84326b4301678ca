import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { viewAlertEndpoint } from '@/domain/api/alert-endpoints';
import { useSession } from '@/hooks/session/useSession';
import type { AlertView } from '@/lib/alerts/alert-view';
import { isRetryableError } from '@/lib/api/api-error';
import { useServices } from '@/lib/services/app-services';
import { useIsOffline } from '@/lib/stores/connectivity-store';

/**
 * Tells the server that the member has opened the alert, which stops its critical repeat for that member. It counts
 * once per visit: a screen that stays open on a locked phone must not silence a later rise in severity.
 */
export function useRecordView({ alert, pendingAction }: AlertView): void {
  const { api } = useServices();
  const { member } = useSession();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const visitId = useId();
  const [isRecorded, setIsRecorded] = useState(false);
  if (!isRecorded && alert.viewedUserIds.includes(member.id)) setIsRecorded(true);

  // A query rather than a mutation, because it is idempotent, and should start and retry by itself while enabled.
  useQuery({
    queryKey: [viewAlertEndpoint.path, alert.id, visitId],
    queryFn: () => api.call(viewAlertEndpoint, { params: { alertId: alert.id } }),
    enabled: !isRecorded && isFocused && !isOffline && alert.status === 'open' && pendingAction?.type !== 'createAlert',
    retry: (_failureCount, error) => isRetryableError(error),
    staleTime: Infinity,
  });
}
