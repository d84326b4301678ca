import type { ReactNode } from 'react';
import { Card, Column, Row, StatTile, Text } from '@/components/ui';
import type { MinuteTotals } from '@/domain/hours';
import { formatMinutes } from '@/lib/format/duration';

interface HoursTotalCardProps {
  label: string;
  total: MinuteTotals;
  children?: ReactNode;
}

export function HoursTotalCard({ label, total, children }: HoursTotalCardProps) {
  const dutyTime = formatMinutes(total.sessionMinutes);
  return (
    <Card>
      <Column gap="md">
        <Column accessible aria-label={`${label}: ${dutyTime}`}>
          <Text variant="display" isTabular>
            {dutyTime}
          </Text>
          <Text variant="bodySmall" color="textMuted">
            {label}
          </Text>
        </Column>
        {children}
        <Row align="stretch" isWrapping>
          <StatTile value={formatMinutes(total.scheduledMinutes)} label="Scheduled" />
          <StatTile value={formatMinutes(total.unionMinutes)} label="Combined" />
        </Row>
        <Text variant="caption" color="textMuted">
          On duty is time with the duty switch on. Scheduled is shift time up to now. Combined counts time in either
          once.
        </Text>
      </Column>
    </Card>
  );
}
