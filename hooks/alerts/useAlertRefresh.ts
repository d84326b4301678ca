import { useMutation } from '@tanstack/react-query';
import { getAlertsCollection } from '@/domain/collections';
import { useOutbox } from '@/hooks/outbox/useOutbox';
import { useSession } from '@/hooks/session/useSession';
import { getErrorMessage } from '@/lib/api/api-error';
import { syncServerClock } from '@/lib/api/sync-server-clock';
import { useLiveCache } from '@/lib/firestore/live-cache';
import { useServices } from '@/lib/services/app-services';
import { showToast } from '@/lib/stores/toast-store';

/** Pull to refresh: restarts the alert listeners, retries the Outbox, and reports if the server cannot be reached. */
export function useAlertRefresh() {
  const { api } = useServices();
  const { team } = useSession();
  const liveCache = useLiveCache();
  const outbox = useOutbox();
  const { mutate, isPending } = useMutation({
    mutationFn: () => {
      liveCache.reload(getAlertsCollection(team.id).path);
      outbox.flush();
      return syncServerClock(api);
    },
    onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
  });
  return { refreshAlerts: () => mutate(), isRefreshing: isPending };
}
