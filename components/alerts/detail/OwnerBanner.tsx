import { Banner } from '@/components/ui';
import { type Alert, getAlertOwnerId } from '@/domain/alert';
import { MINUTE_MS } from '@/domain/primitives';
import { useMemberNames } from '@/hooks/alerts/useMemberNames';
import { useSession } from '@/hooks/session/useSession';
import { useNow } from '@/hooks/useNow';
import { formatDuration } from '@/lib/format/duration';
import { formatDateTime } from '@/lib/format/time';

/** Says who has the alert, or how it ended. */
export function OwnerBanner({ alert }: { alert: Alert }) {
  const { member } = useSession();
  const { getName } = useMemberNames();
  const nowMs = useNow(MINUTE_MS).getTime();
  const ownerId = getAlertOwnerId(alert);
  const formatElapsed = (time: Date) => formatDuration(time.getTime() - alert.createdAt.getTime());

  if (alert.closedAt) {
    const message = `After ${formatElapsed(alert.closedAt)} · ${formatDateTime(alert.closedAt.getTime(), nowMs)}`;
    return (
      <Banner
        tone="neutral"
        icon="archive-check"
        title={alert.closedBy ? `Closed by ${getName(alert.closedBy)}` : `Closed by ${alert.sourceName}`}
        message={message}
      />
    );
  }
  if (alert.ackAt) {
    const reminder = alert.reminders.find(({ userId }) => userId === member.id);
    const reminderText = reminder ? ` · Your reminder: ${formatDateTime(reminder.remindAt.getTime(), nowMs)}` : '';
    const ownerTitle = ownerId && (ownerId === member.id ? 'You have it' : `${getName(ownerId)} has it`);
    return (
      <Banner
        tone="success"
        icon="check-circle"
        title={ownerTitle ?? `Acknowledged in ${alert.sourceName}`}
        message={`Acknowledged after ${formatElapsed(alert.ackAt)}${reminderText}`}
      />
    );
  }
  if (!ownerId) return null;
  return (
    <Banner
      tone="info"
      icon="account-arrow-left"
      title={`Assigned to ${getName(ownerId)}`}
      message="It stays open until someone acknowledges it."
    />
  );
}
