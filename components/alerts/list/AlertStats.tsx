import { Row, StatTile } from '@/components/ui';
import { useOpenAlerts } from '@/hooks/alerts/useOpenAlerts';
import { useResponseTimeToday } from '@/hooks/alerts/useResponseTimeToday';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { type AlertFilter, OPEN_CRITICAL_FILTER, OPEN_FILTER } from '@/lib/alerts/alert-filter';
import { formatDuration } from '@/lib/format/duration';

const NO_VALUE = '–';
const MIN_FULL_LABEL_WIDTH = 375;

function formatOpenCount({ alerts, isTruncated }: ReturnType<typeof useOpenAlerts>): string {
  return alerts ? `${alerts.length}${isTruncated ? '+' : ''}` : NO_VALUE;
}

export function AlertStats({ onFilterChange }: { onFilterChange: (filter: AlertFilter) => void }) {
  const critical = useOpenAlerts('critical');
  const open = useOpenAlerts();
  const responseMs = useResponseTimeToday();
  const isNarrow = useIsNarrow(MIN_FULL_LABEL_WIDTH);
  return (
    <Row align="stretch" isWrapping>
      <StatTile
        label="Critical"
        value={formatOpenCount(critical)}
        tone={critical.alerts?.length ? 'critical' : 'neutral'}
        onPress={() => onFilterChange(OPEN_CRITICAL_FILTER)}
      />
      <StatTile
        label="Open"
        value={formatOpenCount(open)}
        tone={open.alerts?.length ? 'major' : 'neutral'}
        onPress={() => onFilterChange(OPEN_FILTER)}
      />
      <StatTile
        label={isNarrow ? 'Response' : 'Response today'}
        value={responseMs === null ? NO_VALUE : formatDuration(responseMs)}
        tone={responseMs === null ? 'neutral' : 'success'}
      />
    </Row>
  );
}
