import { type DateRange, getMonthStartDate } from '@/domain/date-range';
import { addCalendarDays, getWeekStartDate } from '@/domain/zone';

export const RANGE_PRESETS = [
  { value: 'last7Days', label: 'Last 7 days' },
  { value: 'last30Days', label: 'Last 30 days' },
  { value: 'thisWeek', label: 'This week' },
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'thisYear', label: 'This year' },
] as const;
type RangePreset = (typeof RANGE_PRESETS)[number]['value'];

/** A preset moves with today's date, and a custom range does not. */
export type RangeChoice = RangePreset | DateRange;

export function resolveRange(choice: RangeChoice, today: string): DateRange {
  switch (choice) {
    case 'last7Days':
      return { from: addCalendarDays(today, -6), to: today };
    case 'last30Days':
      return { from: addCalendarDays(today, -29), to: today };
    case 'thisWeek':
      return { from: getWeekStartDate(today), to: today };
    case 'thisMonth':
      return { from: getMonthStartDate(today), to: today };
    case 'lastMonth': {
      const to = addCalendarDays(getMonthStartDate(today), -1);
      return { from: getMonthStartDate(to), to };
    }
    case 'thisYear':
      return { from: `${today.slice(0, 4)}-01-01`, to: today };
    default:
      return choice;
  }
}
