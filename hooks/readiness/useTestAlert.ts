import { useEffect, useState } from 'react';
import { closeAlertEndpoint, createTestAlertEndpoint } from '@/domain/api/alert-endpoints';
import { getDeliveriesCollection } from '@/domain/collections';
import type { DeliveryFailure } from '@/domain/delivery';
import { getDeviceTag } from '@/domain/device';
import { SECOND_MS } from '@/domain/primitives';
import { useThisPhone } from '@/hooks/phone/useThisPhone';
import { useSession } from '@/hooks/session/useSession';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { onAppForeground } from '@/lib/app-state';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';
import { useServices } from '@/lib/services/app-services';

export const ARRIVAL_TIMEOUT_MS = 15 * SECOND_MS;

export type TestAlertResult =
  { status: 'waiting' | 'arrived' | 'timedOut' } | { status: 'failed'; failure: DeliveryFailure };

/** Collects from the start, because a push can arrive before the response that names its alert. */
function useArrivedAlertIds(): (string | null)[] {
  const { push } = useServices();
  const [alertIds, setAlertIds] = useState<(string | null)[]>([]);

  useEffect(() => {
    const addArrival = ({ alertId }: { alertId: string | null }) => setAlertIds((previous) => [...previous, alertId]);
    const subscriptions = [
      push.onReceive(addArrival),
      onAppForeground(() => void push.listDisplayedNotifications().then((displayed) => displayed.forEach(addArrival))),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [push]);

  return alertIds;
}

/** Raises a critical alert for this member only, and closes it when the test ends, so that it stops repeating. */
export function useTestAlert() {
  const { api } = useServices();
  const { team } = useSession();
  const { device } = useThisPhone();
  const { mutate, reset, data: alert, isPending } = useApiCommand(createTestAlertEndpoint);
  const alertId = alert?.id;
  const arrivedAlertIds = useArrivedAlertIds();
  const [timedOutAlertId, setTimedOutAlertId] = useState<string | null>(null);
  const { data: deliveries } = useLiveQuery(alertId ? getDeliveriesCollection(team.id, alertId) : null, {
    where: [['reason', '==', 'created']],
  });

  useEffect(() => {
    if (!alertId) return;
    const timer = setTimeout(() => setTimedOutAlertId(alertId), ARRIVAL_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      // It may be closed already. After any other failure it stays in the member's list, with its Close button.
      api.call(closeAlertEndpoint, { params: { alertId } }).catch(() => undefined);
    };
  }, [api, alertId]);

  function getResult(): TestAlertResult | null {
    if (!alertId) return null;
    if (arrivedAlertIds.includes(alertId)) return { status: 'arrived' };
    const delivery = deliveries?.find(({ deviceTag }) => device && deviceTag === getDeviceTag(device));
    if (delivery?.status === 'failed' && delivery.failure) return { status: 'failed', failure: delivery.failure };
    if (deliveries && !delivery) return { status: 'failed', failure: device ? 'notifications_denied' : 'no_device' };
    return { status: timedOutAlertId === alertId ? 'timedOut' : 'waiting' };
  }

  return {
    result: getResult(),
    isSending: isPending,
    sendTestAlert: () => mutate({ body: { severity: 'critical' } }),
    finishTest: reset,
  };
}
