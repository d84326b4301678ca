import { Banner } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useOutbox, useOutboxActions } from '@/hooks/outbox/useOutbox';
import { isQueued } from '@/lib/outbox/outbox-action';
import { useIsOffline } from '@/lib/stores/connectivity-store';

/** Shown while the phone is offline, and while the server does not answer for queued actions. */
export function OfflineBanner() {
  const isOffline = useIsOffline();
  const outbox = useOutbox();
  const queuedActions = useOutboxActions().filter(isQueued);
  const queuedCount = formatCount(queuedActions.length, 'action');

  if (isOffline) {
    const message =
      queuedActions.length > 0
        ? `${queuedCount} will be sent when you reconnect`
        : "New alerts can't reach this app until you reconnect";
    return <Banner tone="major" icon="cloud-off-outline" title="Offline" message={message} />;
  }

  if (!queuedActions.some(({ attempts }) => attempts > 0)) return null;
  return (
    <Banner
      tone="major"
      icon="cloud-sync-outline"
      title="Reconnecting"
      message={`${queuedCount} not sent yet`}
      action={{ label: 'Send now', onPress: outbox.flush }}
    />
  );
}
