import { Temporal } from 'temporal-polyfill';
import { compareByStart, isOverlapping, type Period } from '@/domain/period';
import type { DailyShift, RotationFields } from '@/domain/rotation';
import { formatUtcDay } from '@/domain/shift';
import { addCalendarDays, countCalendarDays, getIsoWeekday } from '@/domain/zone';

export interface PlannedShift extends Period {
  userId: string;
}

/** A wall time on the day `dayIndex` days after the rotation's `startDate`. */
interface WallTime {
  dayIndex: number;
  time: string;
}

interface Slot {
  start: WallTime;
  end: WallTime;
  /** The position among the shifts of one day. */
  dailyIndex: number;
}

/** One day each for the UTC offset, a start before the handoff time, and an end after midnight. */
const MARGIN_DAYS = 3;

function isWorkingDay({ startDate, weekdays }: RotationFields, dayIndex: number): boolean {
  return weekdays?.includes(getIsoWeekday(addCalendarDays(startDate, dayIndex))) ?? true;
}

/** One slot per run of consecutive working days, from handoff time to handoff time. */
function getContinuousSlots(rotation: RotationFields, dayIndexes: number[]): Slot[] {
  const time = rotation.handoffTime;
  const slots: Slot[] = [];
  for (const dayIndex of dayIndexes.filter((index) => isWorkingDay(rotation, index))) {
    const previous = slots.at(-1);
    const end = { dayIndex: dayIndex + 1, time };
    if (previous?.end.dayIndex === dayIndex) previous.end = end;
    else slots.push({ start: { dayIndex, time }, end, dailyIndex: 0 });
  }
  return slots;
}

/** A shift belongs to the turn in which it starts, so one that starts before the handoff time is on the next day. */
function getDailySlots(rotation: RotationFields, dailyHours: DailyShift[], dayIndexes: number[]): Slot[] {
  const slots = dayIndexes.flatMap((turnDayIndex) =>
    dailyHours.map(({ start, end }, dailyIndex) => {
      const dayIndex = start < rotation.handoffTime ? turnDayIndex + 1 : turnDayIndex;
      const endDayIndex = end <= start ? dayIndex + 1 : dayIndex;
      return { start: { dayIndex, time: start }, end: { dayIndex: endDayIndex, time: end }, dailyIndex };
    }),
  );
  return slots.filter(({ start }) => isWorkingDay(rotation, start.dayIndex));
}

function planTurn(rotation: RotationFields, timeZone: string, turnIndex: number): PlannedShift[] {
  const { userIds, startDate, intervalDays, dailyHours } = rotation;
  const dayIndexes = Array.from({ length: intervalDays }, (_, index) => turnIndex * intervalDays + index);
  const slots = dailyHours ? getDailySlots(rotation, dailyHours, dayIndexes) : getContinuousSlots(rotation, dayIndexes);

  // Temporal resolves a repeated wall time to its first instant, and moves a skipped one forward.
  function getInstant({ dayIndex, time }: WallTime): Date {
    const wallTime = Temporal.PlainDateTime.from(`${addCalendarDays(startDate, dayIndex)}T${time}`);
    return new Date(wallTime.toZonedDateTime(timeZone).epochMilliseconds);
  }

  return slots.flatMap(({ start, end, dailyIndex }) => {
    // After removals a day can have more shifts than members. The extra shifts stay empty, and show as gaps.
    const userId = dailyIndex < userIds.length ? userIds[(turnIndex + dailyIndex) % userIds.length] : undefined;
    return userId ? { userId, start: getInstant(start), end: getInstant(end) } : [];
  });
}

function getTurnIndexAt(
  { startDate, handoffTime, intervalDays }: RotationFields,
  timeZone: string,
  time: Date,
): number {
  const wallTime = Temporal.Instant.fromEpochMilliseconds(time.getTime()).toZonedDateTimeISO(timeZone);
  const isBeforeHandoff = Temporal.PlainTime.compare(wallTime, handoffTime) < 0;
  const dayIndex = countCalendarDays(startDate, wallTime.toPlainDate().toString()) - (isBeforeHandoff ? 1 : 0);
  return Math.max(0, Math.floor(dayIndex / intervalDays));
}

/** A negative `stepCount` rotates to the right. */
function rotateLeft(userIds: readonly string[], stepCount: number): string[] {
  const index = stepCount % userIds.length;
  return [...userIds.slice(index), ...userIds.slice(0, index)];
}

/** Returns `userIds` without `userId`, arranged so that the turns from `time` on keep their order. */
export function removeFromTurnOrder(rotation: RotationFields, timeZone: string, userId: string, time: Date): string[] {
  const turnIndex = getTurnIndexAt(rotation, timeZone, time);
  const upcomingUserIds = rotateLeft(rotation.userIds, turnIndex).filter((id) => id !== userId);
  return rotateLeft(upcomingUserIds, -turnIndex);
}

/** Returns the rotation's whole shifts that overlap `range`, by start. */
export function planShifts(rotation: RotationFields, timeZone: string, range: Period): PlannedShift[] {
  const getTurnIndex = (time: Date, marginDays: number) =>
    Math.floor((countCalendarDays(rotation.startDate, formatUtcDay(time)) + marginDays) / rotation.intervalDays);
  const firstTurnIndex = Math.max(0, getTurnIndex(range.start, -MARGIN_DAYS));
  const turnCount = getTurnIndex(range.end, MARGIN_DAYS) - firstTurnIndex + 1;
  return Array.from({ length: turnCount }, (_, index) => planTurn(rotation, timeZone, firstTurnIndex + index))
    .flat()
    .filter((shift) => shift.start < shift.end && isOverlapping(shift, range))
    .sort(compareByStart);
}
