import { isSameDay } from 'date-fns';
import { Banner, Button, Section, SkeletonList, Timeline, type TimelineItem } from '@/components/ui';
import type { Alert } from '@/domain/alert';
import { CHANNEL_LABELS } from '@/domain/channel';
import { MINUTE_MS } from '@/domain/primitives';
import { useAuditTrail } from '@/hooks/alerts/useAuditTrail';
import { useMemberNames } from '@/hooks/alerts/useMemberNames';
import { useMembers } from '@/hooks/session/useMembers';
import { useNow } from '@/hooks/useNow';
import { describeAuditEntry, FAILURE_LABELS } from '@/lib/alerts/audit-text';
import { formatDay, formatTimeWithSeconds } from '@/lib/format/time';
import { getAuditMarker } from './audit-markers';

export function AuditTrail({ alert }: { alert: Alert }) {
  const { entries, pendingDeliveries, error, retry, hasMore, loadMore } = useAuditTrail(alert.id);
  const names = useMemberNames();
  const memberIds = [...useMembers().membersById.keys()];
  const now = useNow(MINUTE_MS);

  const pendingItems = pendingDeliveries.map(({ id, channel, userId, failure }): TimelineItem => ({
    id,
    icon: 'progress-clock',
    tone: failure ? 'major' : 'neutral',
    title: `${failure ? 'Retrying' : 'Sending'} a ${CHANNEL_LABELS[channel]} to ${names.getName(userId)}`,
    detail: failure ? FAILURE_LABELS[failure] : 'Under way',
  }));
  const entryItems = (entries ?? []).map((entry): TimelineItem => {
    const { title, detail } = describeAuditEntry(entry, { alert, names, memberIds, now });
    const day = !isSameDay(entry.at, now) && formatDay(entry.at.getTime(), now.getTime());
    return {
      id: entry.id,
      ...getAuditMarker(entry),
      title,
      detail: [day, formatTimeWithSeconds(entry.at.getTime()), detail].filter(Boolean).join(' · '),
    };
  });

  return (
    <Section title="Activity">
      {error && (
        <Banner
          tone="neutral"
          icon="history"
          title="Couldn't load the activity"
          message={error.message}
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {!error && !entries && <SkeletonList rowCount={2} />}
      <Timeline items={[...pendingItems, ...entryItems]} />
      {hasMore && <Button label="Show earlier activity" variant="text" onPress={loadMore} />}
    </Section>
  );
}
