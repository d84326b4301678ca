import { useState } from 'react';
import { findGaps } from '@/domain/shift';
import { getDaysPeriod, getWeekStartDate, getZoneDate, type Zone } from '@/domain/zone';
import { useShifts } from './useShifts';

/** The calendar's selected day and its week. The selection follows today until the member chooses another day. */
export function useScheduleWeek(zone: Zone, now: Date) {
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const today = getZoneDate(zone, now);
  const selectedDate = chosenDate ?? today;
  const weekStartDate = getWeekStartDate(selectedDate);
  const weekPeriod = getDaysPeriod(zone, weekStartDate, 7);
  const { shifts, error, retry } = useShifts(weekPeriod);

  return {
    today,
    selectedDate,
    weekStartDate,
    selectDate: (date: string) => setChosenDate(date === today ? null : date),
    shifts,
    gaps: findGaps(shifts ?? [], weekPeriod, now),
    error,
    retry,
  };
}

export type ScheduleWeek = ReturnType<typeof useScheduleWeek>;
