import { useState } from 'react';
import { findGaps } from '@/domain/shift';
import { getDaysPeriod, getWeekStartDate, getZoneDate, type Zone } from '@/domain/zone';
import { useRotations } from './useRotations';
import { useShifts } from './useShifts';

/** The calendar's selected day and its week. The selection follows today until the member chooses another day. */
export function useScheduleWeek(zone: Zone, now: Date) {
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const today = getZoneDate(zone, now);
  const selectedDate = chosenDate ?? today;
  const weekStartDate = getWeekStartDate(selectedDate);
  const weekPeriod = getDaysPeriod(zone, weekStartDate, 7);
  const { shifts, error, retry } = useShifts(weekPeriod);
  const { data: rotations = [] } = useRotations();
  const hasRotation = rotations.some(
    ({ tier, startDate, generatedUntil }) =>
      tier === 'primary' && startDate <= weekStartDate && weekPeriod.end <= generatedUntil,
  );

  return {
    today,
    selectedDate,
    weekStartDate,
    selectDate: (date: string) => setChosenDate(date === today ? null : date),
    shifts,
    gaps: shifts ? findGaps(shifts, weekPeriod, now, { hasRotation }) : [],
    error,
    retry,
  };
}

export type ScheduleWeek = ReturnType<typeof useScheduleWeek>;
