import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CalendarDatePicker } from '@/components/duty/forms/CalendarDatePicker';
import { Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { addCalendarDays } from '@/domain/zone';
import { formatCalendarDate } from '@/domain/zone-format';
import type { ScheduleWeek } from '@/hooks/duty/useScheduleWeek';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/lib/theme/tokens';

export function WeekHeader({ week }: { week: ScheduleWeek }) {
  const { selectedDate, today, selectDate } = week;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const month = formatCalendarDate(selectedDate, 'MMM yyyy');
  return (
    <Row justify="space-between" gap="xs">
      <Touchable
        aria-label="Go to a date"
        aria-valuetext={month}
        onPress={() => setIsPickerVisible(true)}
        style={styles.button}
      >
        <Text variant="label">{month}</Text>
        <Icon name="chevron-down" size={18} color="textMuted" />
      </Touchable>
      <Row gap="xs">
        {selectedDate !== today && (
          <Touchable aria-label="Today" onPress={() => selectDate(today)} style={styles.button}>
            <Text variant="label" color="link">
              Today
            </Text>
          </Touchable>
        )}
        <IconButton
          icon="chevron-left"
          label="Previous week"
          onPress={() => selectDate(addCalendarDays(selectedDate, -7))}
        />
        <IconButton
          icon="chevron-right"
          label="Next week"
          onPress={() => selectDate(addCalendarDays(selectedDate, 7))}
        />
      </Row>
      <CalendarDatePicker
        isVisible={isPickerVisible}
        value={selectedDate}
        onChange={selectDate}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
});
