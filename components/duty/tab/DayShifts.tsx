import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, ErrorState, ListRow, OptionSheet, type SheetOption, Skeleton } from '@/components/ui';
import { isOverlapping } from '@/domain/period';
import type { Shift } from '@/domain/shift';
import { getDaysPeriod, type Zone } from '@/domain/zone';
import { formatZonePeriod } from '@/domain/zone-format';
import type { ScheduleWeek } from '@/hooks/duty/useScheduleWeek';
import { useSession } from '@/hooks/session/useSession';
import { spacing } from '@/lib/theme/tokens';
import { ShiftRow } from './ShiftRow';

type ShiftAction = SheetOption<'CoverRequest' | 'ShiftOverride' | 'ShiftEditor'>;

const COVER_ACTION: ShiftAction = { value: 'CoverRequest', label: 'Ask for cover', icon: 'hand-wave-outline' };
const OVERRIDE_ACTION: ShiftAction = {
  value: 'ShiftOverride',
  label: 'Give to someone else',
  icon: 'account-switch-outline',
};
const EDIT_ACTION: ShiftAction = { value: 'ShiftEditor', label: 'Edit or delete', icon: 'pencil-outline' };

export function DayShifts({ zone, week, now }: { zone: Zone; week: ScheduleWeek; now: Date }) {
  const navigation = useNavigation();
  const { member, isManager } = useSession();
  const [selectedShift, setSelectedShift] = useState<Shift | null>(null);
  const day = getDaysPeriod(zone, week.selectedDate, 1);
  const shifts = week.shifts?.filter((shift) => isOverlapping(shift, day));

  function getActions(shift: Shift): ShiftAction[] {
    if (shift.end <= now) return isManager ? [EDIT_ACTION] : [];
    return [
      ...(shift.userId === member.id ? [COVER_ACTION] : []),
      ...(isManager ? [OVERRIDE_ACTION, EDIT_ACTION] : []),
    ];
  }

  if (!shifts && week.error)
    return <ErrorState title="Couldn't load this week" message={week.error.message} onRetry={week.retry} />;
  if (!shifts) {
    return (
      <Column gap="md" aria-label="Loading" style={styles.skeleton}>
        <Skeleton height={40} />
        <Skeleton height={40} />
      </Column>
    );
  }
  if (shifts.length === 0) {
    const nextStep = isManager
      ? 'Add a shift, or plan a whole year with a rotation.'
      : 'Your managers plan the schedule.';
    return <ListRow icon="calendar-blank-outline" title="No shifts on this day" subtitle={nextStep} />;
  }
  return (
    <Column style={styles.list}>
      {shifts.map((shift) => (
        <ShiftRow
          key={shift.id}
          shift={shift}
          zone={zone}
          date={week.selectedDate}
          now={now}
          onPress={getActions(shift).length > 0 ? () => setSelectedShift(shift) : undefined}
        />
      ))}
      {selectedShift && (
        <OptionSheet
          isVisible
          title={formatZonePeriod(zone, selectedShift)}
          options={getActions(selectedShift)}
          onSelect={(screenName) => navigation.navigate(screenName, { shiftId: selectedShift.id })}
          onDismiss={() => setSelectedShift(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.md },
  list: { paddingVertical: spacing.xs },
});
