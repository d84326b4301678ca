import type { IconName, TimelineItem } from '@/components/ui';
import type { AuditAction, AuditEntry } from '@/domain/audit-entry';
import type { Channel } from '@/domain/channel';

type Marker = Pick<TimelineItem, 'icon' | 'tone'>;

const CHANNEL_ICONS: Record<Channel, IconName> = { push: 'cellphone-check', sms: 'message-text', voice: 'phone' };

const MARKERS: Record<AuditAction, Marker> = {
  created: { icon: 'bell-ring', tone: 'critical' },
  notified: { icon: 'send', tone: 'success' },
  delivery_failed: { icon: 'cellphone-off', tone: 'critical' },
  summarized: { icon: 'layers-triple', tone: 'neutral' },
  fallback: { icon: 'account-group', tone: 'major' },
  widened: { icon: 'account-multiple-plus', tone: 'major' },
  undeliverable: { icon: 'bell-off', tone: 'critical' },
  escalated: { icon: 'chevron-double-up', tone: 'major' },
  escalation_exhausted: { icon: 'bell-cancel', tone: 'critical' },
  viewed: { icon: 'eye', tone: 'neutral' },
  acknowledged: { icon: 'check-bold', tone: 'success' },
  assigned: { icon: 'account-arrow-left', tone: 'info' },
  annotated: { icon: 'note-text', tone: 'info' },
  reminder_set: { icon: 'alarm', tone: 'info' },
  severity_raised: { icon: 'trending-up', tone: 'critical' },
  suppressed: { icon: 'wrench-clock', tone: 'info' },
  suppression_ended: { icon: 'wrench-check', tone: 'info' },
  closed: { icon: 'archive-check', tone: 'neutral' },
};

export function getAuditMarker({ action, channel, failure }: AuditEntry): Marker {
  const marker = MARKERS[action];
  if (action === 'notified' && channel !== 'none') return { ...marker, icon: CHANNEL_ICONS[channel] };
  // A channel that was turned off on purpose is not a fault.
  if (failure === 'not_in_plan' || failure === 'channel_disabled') return { ...marker, tone: 'neutral' };
  return marker;
}
