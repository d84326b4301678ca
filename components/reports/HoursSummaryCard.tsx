import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { BarChart, Card, Column, Row, Section, Skeleton, Text } from '@/components/ui';
import { useMemberHours } from '@/hooks/reports/useMemberHours';
import { useTeamCalendar } from '@/hooks/reports/useTeamCalendar';
import { useSession } from '@/hooks/session/useSession';
import { formatMinutes } from '@/lib/format/duration';
import { createRangeBars } from '@/lib/reports/range-bars';
import { resolveRange } from '@/lib/reports/range-presets';

const CHART_HEIGHT = 44;

export function HoursSummaryCard() {
  const navigation = useNavigation();
  const { isManager } = useSession();
  const { data: calendar, error } = useTeamCalendar();
  const openHours = () => navigation.navigate('Hours');
  const reportAction = { label: 'Response times', onPress: () => navigation.navigate('ResponseReport') };

  return (
    <Section title="My hours" action={isManager ? reportAction : undefined}>
      {calendar ? (
        <RecentHours today={calendar.today} onPress={openHours} />
      ) : (
        <PendingHours hasFailed={error !== null} onPress={openHours} />
      )}
    </Section>
  );
}

function RecentHours({ today, onPress }: { today: string; onPress: () => void }) {
  const { member } = useSession();
  const { data, error } = useMemberHours(member.id, resolveRange('last7Days', today));
  if (!data) return <PendingHours hasFailed={error !== null} onPress={onPress} />;

  const dutyTime = formatMinutes(data.total.sessionMinutes);
  const days = data.days.map(({ date, sessionMinutes }) => ({ date, value: sessionMinutes }));
  const bars = createRangeBars(days, today, formatMinutes).bars.map((bar) => ({ ...bar, label: undefined }));
  return (
    <Card accessibilityLabel={`My hours, last 7 days: ${dutyTime}`} onPress={onPress}>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="title" isTabular>
            {dutyTime}
          </Text>
          <Text variant="caption" color="textMuted">
            Last 7 days
          </Text>
        </Column>
        <Column style={styles.chart}>
          <BarChart bars={bars} height={CHART_HEIGHT} />
        </Column>
      </Row>
    </Card>
  );
}

function PendingHours({ hasFailed, onPress }: { hasFailed: boolean; onPress: () => void }) {
  return (
    <Card accessibilityLabel="My hours" onPress={onPress}>
      {hasFailed ? (
        <Column>
          <Text variant="bodyStrong">{"Couldn't load your hours"}</Text>
          <Text variant="bodySmall" color="textMuted">
            Tap to try again
          </Text>
        </Column>
      ) : (
        <Skeleton height={CHART_HEIGHT} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { width: '42%' } });
