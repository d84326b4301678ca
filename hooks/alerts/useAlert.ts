import { getAlertsCollection } from '@/domain/collections';
import { useAlertActions } from '@/hooks/outbox/useOutbox';
import { useSession } from '@/hooks/session/useSession';
import { getQueuedAlerts } from '@/lib/alerts/alert-view';
import { useLiveDocument } from '@/lib/firestore/useLiveDocument';

/** The stored alert, or else the one that waits in the Outbox. `alert` is null when neither exists. */
export function useAlert(alertId: string) {
  const { member, team } = useSession();
  const { data, error, retry } = useLiveDocument(getAlertsCollection(team.id), alertId, { persist: true });
  const [queuedAlert] = getQueuedAlerts(useAlertActions(alertId), member);
  return { alert: data ?? queuedAlert ?? data, error, retry };
}
