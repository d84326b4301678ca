import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, Divider, Section } from '@/components/ui';
import { getZoneInstant, type Zone } from '@/domain/zone';
import { useScheduleWeek } from '@/hooks/duty/useScheduleWeek';
import { useSession } from '@/hooks/session/useSession';
import { spacing } from '@/lib/theme/tokens';
import { DayShifts } from './DayShifts';
import { GapBanner } from './GapBanner';
import { WeekHeader } from './WeekHeader';
import { WeekStrip } from './WeekStrip';

export function ScheduleSection({ zone, now }: { zone: Zone; now: Date }) {
  const navigation = useNavigation();
  const { isManager } = useSession();
  const week = useScheduleWeek(zone, now);

  function addShift() {
    const formatInstant = (timeOfDay: string) => getZoneInstant(zone, week.selectedDate, timeOfDay).toISOString();
    navigation.navigate('NewShift', { start: formatInstant('08:00'), end: formatInstant('16:00') });
  }

  return (
    <Section title="Schedule" action={isManager ? { label: 'Add shift', onPress: addShift } : undefined}>
      <Card style={styles.calendar}>
        <WeekHeader week={week} />
        <WeekStrip zone={zone} week={week} />
        <Divider style={styles.divider} />
        <DayShifts zone={zone} week={week} now={now} />
      </Card>
      <GapBanner zone={zone} week={week} />
    </Section>
  );
}

const styles = StyleSheet.create({
  calendar: { padding: 0, gap: 0 },
  divider: { marginHorizontal: spacing.md },
});
