import { useState } from 'react';
import { ListRow, OptionSheet } from '@/components/ui';
import { setHeartbeatEndpoint } from '@/domain/api/source-endpoints';
import type { Source } from '@/domain/source';
import { useSourceCommand } from '@/hooks/sources/useSourceCommand';
import { formatTimeout } from '@/lib/sources/source-text';

/** Each timeout is longer than its reporting interval, so that a late report raises no alert. */
const TIMEOUTS = [
  { minutes: 3, interval: 'minute' },
  { minutes: 15, interval: '5 minutes' },
  { minutes: 75, interval: 'hour' },
  { minutes: 25 * 60, interval: 'day' },
  { minutes: 8 * 24 * 60, interval: 'week' },
];

const OPTIONS = [
  { value: 'off' as const, label: 'Never' },
  ...TIMEOUTS.map(({ minutes, interval }) => ({
    value: minutes,
    label: `After ${formatTimeout(minutes)}`,
    description: `For a tool that reports every ${interval}`,
  })),
];

export function HeartbeatRow({ source: { id, heartbeat } }: { source: Source }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const command = useSourceCommand(setHeartbeatEndpoint);
  const status = heartbeat ? formatTimeout(heartbeat.timeoutMinutes) : 'Off';
  return (
    <>
      <ListRow
        icon="heart-pulse"
        title="Heartbeat"
        subtitle="Alert if it goes silent"
        value={command.isPending ? 'Saving…' : status}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet<number | 'off'>
        isVisible={isChoosing}
        title="Alert on silence"
        options={OPTIONS}
        value={heartbeat?.timeoutMinutes ?? 'off'}
        onSelect={(value) =>
          command.mutate({ params: { sourceId: id }, body: { timeoutMinutes: value === 'off' ? null : value } })
        }
        onDismiss={() => setIsChoosing(false)}
      />
    </>
  );
}
