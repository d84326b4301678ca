import { Pill } from '@/components/ui';
import { getAlertOwnerId } from '@/domain/alert';
import { useMemberNames } from '@/hooks/alerts/useMemberNames';
import type { AlertView } from '@/lib/alerts/alert-view';
import { capitalize } from '@/lib/format/words';

/** `isCompact` names the owner of an acknowledged alert in place of the status. */
export function StatusPill({ view: { alert, pendingAction }, isCompact }: { view: AlertView; isCompact?: boolean }) {
  if (pendingAction?.status === 'waiting') return <Pill tone="major" icon="cloud-off-outline" label="Not sent" />;
  if (pendingAction) return <Pill label="Sending…" />;
  if (alert.status === 'open') return <Pill tone={alert.severity} label="Open" />;
  if (alert.status === 'closed') return <Pill label="Closed" />;
  const ownerId = getAlertOwnerId(alert);
  if (!isCompact) return <Pill tone="success" icon="check" label="Acknowledged" />;
  return ownerId ? <OwnerPill userId={ownerId} /> : <Pill tone="success" icon="check" label="Source" />;
}

function OwnerPill({ userId }: { userId: string }) {
  return <Pill tone="success" icon="check" label={capitalize(useMemberNames().getName(userId))} />;
}
