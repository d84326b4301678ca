import type { Alert } from '@/domain/alert';
import { useAlertActions } from '@/hooks/outbox/useOutbox';
import { useSession } from '@/hooks/session/useSession';
import { type AlertView, createAlertView } from '@/lib/alerts/alert-view';

export function useAlertView(alert: Alert): AlertView {
  return createAlertView(alert, useAlertActions(alert.id), useSession().member.id);
}
