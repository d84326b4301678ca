import type { Alert } from '@/domain/alert';
import { useOutboxActions } from '@/hooks/outbox/useOutbox';
import { useSession } from '@/hooks/session/useSession';
import { type AlertView, createAlertView } from '@/lib/alerts/alert-view';
import { getActionAlertId } from '@/lib/outbox/outbox-action';

/** Like `useAlertView` for several alerts. It re-renders for every Outbox change, so rows must not use it. */
export function useAlertViews(alerts: readonly Alert[]): AlertView[] {
  const actions = useOutboxActions();
  const userId = useSession().member.id;
  return alerts.map((alert) =>
    createAlertView(
      alert,
      actions.filter((action) => getActionAlertId(action) === alert.id),
      userId,
    ),
  );
}
