import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { compareByStart, getDurationMs, intersectPeriods, isOverlapping } from '@/domain/period';
import { HOUR_MS } from '@/domain/primitives';
import { addCalendarDays, getDaysPeriod, type Zone } from '@/domain/zone';
import { formatCalendarDate } from '@/domain/zone-format';
import type { ScheduleWeek } from '@/hooks/duty/useScheduleWeek';
import { useMembers } from '@/hooks/session/useMembers';
import { WEEKDAY_NAMES } from '@/lib/duty/schedule-text';
import { mixColors } from '@/lib/theme/mix-colors';
import { useAppTheme } from '@/lib/theme/theme';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';

interface WeekStripProps {
  zone: Zone;
  week: ScheduleWeek;
}

export function WeekStrip({ zone, week }: WeekStripProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Day" style={styles.strip}>
      {WEEKDAY_NAMES.map((name, index) => (
        <DayCell key={name} zone={zone} week={week} date={addCalendarDays(week.weekStartDate, index)} />
      ))}
    </View>
  );
}

/** A day, above a bar of its primary shifts and gaps in proportion to their length. */
function DayCell({ zone, week, date }: WeekStripProps & { date: string }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { getMemberColor } = useMembers();
  const day = getDaysPeriod(zone, date, 1);
  const isSelected = date === week.selectedDate;
  const hasGap = week.gaps.some((gap) => isOverlapping(gap, day));
  const primaryShifts = week.shifts?.filter(({ tier }) => tier === 'primary') ?? [];
  // The selected cell inverts the surface, so its segments are mixed with its text colour to keep their contrast.
  const getShiftColor = (userId: string) => mixColors(colors.onPrimary, getMemberColor(userId), isSelected ? 0.35 : 0);
  const gapColor = isSelected ? mixColors(colors.onPrimary, colors.primary, 0.2) : colors.border;
  const segments = [
    ...primaryShifts.map((shift) => ({ ...shift, color: getShiftColor(shift.userId) })),
    ...week.gaps.map((gap) => ({ ...gap, color: gapColor })),
  ].flatMap(({ color, ...period }) => {
    const part = intersectPeriods(period, day);
    return part ? { ...part, color } : [];
  });
  const highlightColor = date === week.today ? 'link' : undefined;

  return (
    <Touchable
      role="radio"
      aria-label={`${formatCalendarDate(date, 'EEEE d MMMM')}${hasGap ? ', has a gap' : ''}`}
      aria-checked={isSelected}
      onPress={() => week.selectDate(date)}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'onPrimary' : (highlightColor ?? 'textMuted')}
        maxFontSizeMultiplier={1.2}
      >
        {formatCalendarDate(date, 'EEE')}
      </Text>
      <Text
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : highlightColor}
        maxFontSizeMultiplier={1.4}
        isTabular
      >
        {formatCalendarDate(date, 'd')}
      </Text>
      <View style={styles.bar}>
        {segments.sort(compareByStart).map((segment, index) => (
          <View
            key={index}
            style={[styles.segment, { flex: getDurationMs(segment) / HOUR_MS, backgroundColor: segment.color }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  selectedCell: { backgroundColor: colors.primary },
  bar: { alignSelf: 'stretch', flexDirection: 'row', gap: 1, height: 4, marginTop: spacing.xs, overflow: 'hidden' },
  segment: { borderRadius: radii.full },
}));
