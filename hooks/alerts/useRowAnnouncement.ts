import { getAlertOwnerId } from '@/domain/alert';
import { SEVERITY_LABELS } from '@/domain/severity';
import { useMemberNames } from './useMemberNames';
import { type AlertView, PENDING_NOTICES } from '@/lib/alerts/alert-view';
import { getAlertWarning, WARNING_LABELS } from '@/lib/alerts/alert-warning';
import { formatDateTime } from '@/lib/format/time';
import { getServerNow } from '@/lib/stores/clock-store';

/** What a screen reader says for a row. It names a time and not an age, because an age would go out of date. */
export function useRowAnnouncement({ alert, pendingAction }: AlertView): string {
  const { getName } = useMemberNames();
  const ownerId = alert.status === 'closed' ? null : getAlertOwnerId(alert);
  const warning = getAlertWarning(alert);
  return [
    alert.title,
    SEVERITY_LABELS[alert.severity],
    alert.status,
    ownerId && `with ${getName(ownerId)}`,
    warning && WARNING_LABELS[warning],
    pendingAction?.status === 'waiting' && PENDING_NOTICES[pendingAction.type],
    alert.sourceName,
    formatDateTime(alert.createdAt.getTime(), getServerNow().getTime()),
  ]
    .filter(Boolean)
    .join(', ');
}
