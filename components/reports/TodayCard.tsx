import { Card, Column, IconTile, Row, Skeleton, Text } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useMemberHours } from '@/hooks/reports/useMemberHours';
import { formatMinutes } from '@/lib/format/duration';
import { radii } from '@/lib/theme/tokens';

/** Renders nothing if the request fails: the report below it shows the error. */
export function TodayCard({ userId, today }: { userId: string; today: string }) {
  const { data, error } = useMemberHours(userId, { from: today, to: today });
  if (!data) return error ? null : <Skeleton height={70} radius={radii.card} />;

  const { sessionMinutes } = data.total;
  const minuteCount = formatCount(sessionMinutes, 'minute');
  const isRunning = data.sessions.some(({ end }) => end === null);
  return (
    <Card>
      <Row gap="md" accessible aria-label={`Today: ${minuteCount}`}>
        <IconTile icon="clock-outline" tone={isRunning ? 'success' : 'neutral'} />
        <Column isFlexible>
          <Text variant="bodyStrong">Today</Text>
          <Text variant="bodySmall" color="textMuted">
            {isRunning ? `${minuteCount} so far` : minuteCount}
          </Text>
        </Column>
        <Text variant="heading" isTabular>
          {formatMinutes(sessionMinutes)}
        </Text>
      </Row>
    </Card>
  );
}
