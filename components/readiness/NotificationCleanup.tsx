import { useEffect } from 'react';
import { getAlertsCollection } from '@/domain/collections';
import { useAlertActions } from '@/hooks/outbox/useOutbox';
import { useDisplayedAlerts } from '@/hooks/phone/useDisplayedAlerts';
import { useSession } from '@/hooks/session/useSession';
import { useLiveDocument } from '@/lib/firestore/useLiveDocument';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';
import { isNotificationObsolete } from '@/lib/push/handled-alerts';

interface WatcherProps {
  onObsolete: (alertId: string | null) => void;
}

/** Removes the notifications of handled alerts. It listens only to alerts that have a notification. */
export function NotificationCleanup() {
  const { displayedAlerts, dismissAlert } = useDisplayedAlerts();
  return displayedAlerts.map(({ alertId, receivedAt }) =>
    alertId === null ? (
      <SummaryWatcher key="summary" onObsolete={dismissAlert} />
    ) : (
      <AlertWatcher key={alertId} alertId={alertId} receivedAt={receivedAt} onObsolete={dismissAlert} />
    ),
  );
}

function AlertWatcher({
  alertId,
  receivedAt,
  onObsolete,
}: WatcherProps & { alertId: string; receivedAt: Date | null }) {
  const { team } = useSession();
  const { data: alert } = useLiveDocument(getAlertsCollection(team.id), alertId);
  const isHandledHere = useAlertActions(alertId).some(({ type }) => type === 'acknowledge' || type === 'close');
  const isObsolete = isHandledHere || (!!alert && isNotificationObsolete(alert, receivedAt));

  useEffect(() => {
    if (isObsolete) onObsolete(alertId);
  }, [isObsolete, alertId, onObsolete]);
  return null;
}

function SummaryWatcher({ onObsolete }: WatcherProps) {
  const { member, team } = useSession();
  const { data: openAlerts, isFromCache } = useLiveQuery(getAlertsCollection(team.id), {
    where: [
      ['notifiedUserIds', 'array-contains', member.id],
      ['status', '==', 'open'],
    ],
    limit: 1,
  });
  const isObsolete = !isFromCache && openAlerts?.length === 0;

  useEffect(() => {
    if (isObsolete) onObsolete(null);
  }, [isObsolete, onObsolete]);
  return null;
}
