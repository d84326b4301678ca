import { type CalendarUnit, groupDays } from '@/domain/date-range';
import { formatCalendarDate } from '@/domain/zone-format';
import { formatDateRange } from './report-text';

const MAX_DAILY_BAR_COUNT = 31;
const MAX_WEEKLY_BAR_COUNT = 18;
const MAX_LABEL_COUNT = 4;

export interface DayValue {
  date: string;
  value: number;
}

function getChartUnit(dayCount: number): CalendarUnit {
  if (dayCount <= MAX_DAILY_BAR_COUNT) return 'day';
  return dayCount <= 7 * MAX_WEEKLY_BAR_COUNT ? 'week' : 'month';
}

/** Returns one bar per day, week or month, whichever fits a phone. The bar that includes `today` is highlighted. */
export function createRangeBars(days: readonly DayValue[], today: string, formatValue: (value: number) => string) {
  const unit = getChartUnit(days.length);
  const groups = groupDays(days, unit);
  const isSingleWeek = days.length <= 7;
  const labelInterval = isSingleWeek ? 1 : Math.ceil(groups.length / MAX_LABEL_COUNT);
  const datePattern = unit === 'month' ? 'MMM' : 'd MMM';

  const bars = groups.map((group, index) => {
    const value = group.days.reduce((sum, day) => sum + day.value, 0);
    // A label is wider than its bar, so the labels start away from the chart's edge.
    const hasLabel = index % labelInterval === Math.floor((labelInterval - 1) / 2);
    return {
      id: group.from,
      value,
      label: hasLabel ? formatCalendarDate(group.from, isSingleWeek ? 'EEE' : datePattern) : undefined,
      accessibilityLabel: `${formatDateRange(group)}: ${formatValue(value)}`,
      tone: group.from <= today && today <= group.to ? ('success' as const) : undefined,
    };
  });
  return { unit, bars };
}
