import { ListGroup, ListRow, Section } from '@/components/ui';
import type { SourceDetails } from '@/domain/api/source-endpoints';
import { formatAge } from '@/lib/format/time';

export function SourceActivity({ source, now }: { source: SourceDetails; now: Date }) {
  const { lastEventAt, heartbeat, lastError } = source;
  const describeAge = (time: Date | null | undefined) => (time ? formatAge(time.getTime(), now.getTime()) : 'None yet');
  return (
    <Section title="Activity">
      <ListGroup>
        <ListRow icon="tray-arrow-down" title="Last event" value={describeAge(lastEventAt)} />
        {heartbeat && <ListRow icon="pulse" title="Last ping" value={describeAge(heartbeat.lastPingAt)} />}
        <ListRow
          icon="alert-circle-outline"
          title="Last error"
          subtitle={lastError?.message}
          value={lastError ? describeAge(lastError.at) : 'None'}
        />
      </ListGroup>
    </Section>
  );
}
