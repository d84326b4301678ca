import { useCallback, useEffect, useState } from 'react';
import type { PushNotification } from '@/domain/push-notification';
import { onAppForeground } from '@/lib/app-state';
import { useServices } from '@/lib/services/app-services';
import { getServerNow } from '@/lib/stores/clock-store';

interface DisplayedAlert {
  /** Null for the summary of a burst. */
  alertId: string | null;
  /** Null for a notification that arrived in the background. */
  receivedAt: Date | null;
}

function isRinging({ kind }: PushNotification): boolean {
  return kind === 'alert' || kind === 'summary';
}

/** The alerts that have a notification in the notification centre. */
export function useDisplayedAlerts() {
  const { push } = useServices();
  const [receivedAtByAlertId, setReceivedAtByAlertId] = useState(new Map<string | null, Date | null>());

  useEffect(() => {
    async function readNotificationCenter() {
      const notifications = (await push.listDisplayedNotifications()).filter(isRinging);
      const entries = notifications.map(({ alertId }) => [alertId, null] as const);
      setReceivedAtByAlertId((previous) => new Map([...previous, ...entries]));
    }

    function addNotification(notification: PushNotification) {
      if (!isRinging(notification)) return;
      const receivedAt = getServerNow();
      setReceivedAtByAlertId((previous) => new Map(previous).set(notification.alertId, receivedAt));
    }

    void readNotificationCenter();
    const subscriptions = [onAppForeground(() => void readNotificationCenter()), push.onReceive(addNotification)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [push]);

  const dismissAlert = useCallback(
    (alertId: string | null) => {
      setReceivedAtByAlertId((previous) => new Map([...previous].filter(([id]) => id !== alertId)));
      void push.dismissNotifications((notification) => isRinging(notification) && notification.alertId === alertId);
    },
    [push],
  );

  const displayedAlerts: DisplayedAlert[] = [...receivedAtByAlertId].map(([alertId, receivedAt]) => ({
    alertId,
    receivedAt,
  }));
  return { displayedAlerts, dismissAlert };
}
