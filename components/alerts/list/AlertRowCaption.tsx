import { Text } from '@/components/ui';
import { SECOND_MS } from '@/domain/primitives';
import { SEVERITY_LABELS } from '@/domain/severity';
import { useMemberNames } from '@/hooks/alerts/useMemberNames';
import { useNow } from '@/hooks/useNow';
import { type AlertView, PENDING_NOTICES } from '@/lib/alerts/alert-view';
import { getAlertWarning, WARNING_LABELS } from '@/lib/alerts/alert-warning';
import { formatAge } from '@/lib/format/time';

const AGE_INTERVAL_MS = 15 * SECOND_MS;

const preventWrapping = (text: string) => text.replace(/ /g, '\u00a0');

/** With `hasBanner`, the row's banner already shows the severity and any warning. */
export function AlertRowCaption({
  view: { alert, pendingAction },
  hasBanner,
}: {
  view: AlertView;
  hasBanner: boolean;
}) {
  const now = useNow(AGE_INTERVAL_MS);
  const { getName } = useMemberNames();
  const warning = hasBanner ? null : getAlertWarning(alert);
  const parts = [
    !hasBanner && SEVERITY_LABELS[alert.severity],
    alert.sourceName,
    preventWrapping(formatAge(alert.createdAt.getTime(), now.getTime())),
    alert.occurrenceCount > 1 && preventWrapping(`${alert.occurrenceCount} times`),
    alert.status === 'open' && alert.assigneeId && `for ${getName(alert.assigneeId)}`,
  ];
  return (
    <>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {parts.filter(Boolean).join(' · ')}
      </Text>
      {warning && (
        <Text variant="captionStrong" color={warning === 'maintenance' ? 'info' : 'critical'}>
          {WARNING_LABELS[warning]}
        </Text>
      )}
      {pendingAction?.status === 'waiting' && (
        <Text variant="captionStrong" color={pendingAction.type === 'createAlert' ? 'critical' : 'major'}>
          {PENDING_NOTICES[pendingAction.type]}
        </Text>
      )}
    </>
  );
}
