import type { ReactNode } from 'react';
import { Card, Column, Divider, Row, Text } from '@/components/ui';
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
        <Divider />
        <TotalLine label="Scheduled" description="Shifts, up to now" minutes={total.scheduledMinutes} />
        <TotalLine label="Combined" description="Switched on or in a shift" minutes={total.unionMinutes} />
      </Column>
    </Card>
  );
}

function TotalLine({ label, description, minutes }: { label: string; description: string; minutes: number }) {
  return (
    <Row justify="space-between" isWrapping accessible>
      <Column>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Column>
      <Text variant="bodyStrong" isTabular>
        {formatMinutes(minutes)}
      </Text>
    </Row>
  );
}
