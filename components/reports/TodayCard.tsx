import { Card, Column, IconTile, ListGroup, ListRow, Row, Skeleton, Text } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useMemberHours } from '@/hooks/reports/useMemberHours';
import { formatMinutes } from '@/lib/format/duration';
import { radii } from '@/lib/theme/tokens';

export function TodayCard({ userId, today }: { userId: string; today: string }) {
  const { data, error, refetch } = useMemberHours(userId, { from: today, to: today });
  if (error && !data) {
    return (
      <ListGroup>
        <ListRow
          icon="sync-alert"
          title="Couldn't load today's hours"
          subtitle="Tap to try again"
          onPress={() => void refetch()}
        />
      </ListGroup>
    );
  }
  if (!data) return <Skeleton height={70} radius={radii.card} />;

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
