import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useOutbox } from '@/hooks/outbox/useOutbox';
import type { AlertView } from '@/lib/alerts/alert-view';

/**
 * Tells the server that the member has opened the alert, which stops its critical repeat for that member. It counts
 * once per visit: a screen that stays open on a locked phone must not silence a later rise in severity. It ignores
 * `viewedUserIds`, because a stored copy of the alert can be older than the rise that emptied that list.
 */
export function useRecordView({ alert, pendingAction }: AlertView): void {
  const outbox = useOutbox();
  const isViewing = useIsFocused() && alert.status === 'open' && pendingAction?.type !== 'createAlert';
  const recordedAlertId = useRef<string>(null);

  useEffect(() => {
    if (!isViewing || recordedAlertId.current === alert.id) return;
    recordedAlertId.current = alert.id;
    void outbox.enqueue('view', { alertId: alert.id });
  }, [isViewing, alert.id, outbox]);
}
