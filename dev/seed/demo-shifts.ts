import { Temporal } from 'temporal-polyfill';
import { createShift, type Shift } from '@/domain/shift';
import { generateId } from '@/functions/src/identifiers';
import { DEMO_TIME_ZONE, type DemoMemberKey, type DemoTeam } from './demo-team';

const SHIFT_HOURS = 8;
const FIRST_SHIFT_START_HOUR = 6;
const FIRST_DAY_INDEX = -10;
const DAY_COUNT = 24;

/** Three shifts a day, repeating weekly. It begins with the shift that covers now. Null leaves a gap. */
const WEEKLY_PLAN: (DemoMemberKey | null)[][] = [
  ['ana', 'ben', 'mara'],
  ['ana', 'ben', 'mara'],
  ['jonas', 'ben', 'mara'],
  ['jonas', 'priya', 'ben'],
  ['jonas', 'priya', 'ben'],
  ['ana', null, 'mara'],
  ['ana', 'ben', 'jonas'],
];

/** Returns the wall-clock start of the shift that covers `now`: 06:00, 14:00 or 22:00. */
function getCurrentShiftStart(now: Date): Temporal.PlainDateTime {
  const localTime = Temporal.Instant.fromEpochMilliseconds(now.getTime()).toZonedDateTimeISO(DEMO_TIME_ZONE);
  const elapsedHours = (localTime.hour + 24 - FIRST_SHIFT_START_HOUR) % SHIFT_HOURS;
  return localTime
    .toPlainDateTime()
    .round({ smallestUnit: 'hour', roundingMode: 'floor' })
    .subtract({ hours: elapsedHours });
}

/** Returns the shifts from ten days before `now` to two weeks after it. Ana has the current one. */
export function createDemoShifts({ teamId, members }: DemoTeam, now: Date): Shift[] {
  const currentShiftStart = getCurrentShiftStart(now);
  const getBoundary = (dayIndex: number, shiftIndex: number) =>
    new Date(
      currentShiftStart.add({ hours: dayIndex * 24 + shiftIndex * SHIFT_HOURS }).toZonedDateTime(DEMO_TIME_ZONE)
        .epochMilliseconds,
    );
  const dayIndexes = Array.from({ length: DAY_COUNT }, (_, index) => FIRST_DAY_INDEX + index);

  return dayIndexes.flatMap((dayIndex) =>
    (WEEKLY_PLAN.at(dayIndex % WEEKLY_PLAN.length) ?? []).flatMap((memberKey, shiftIndex): Shift[] => {
      if (!memberKey) return [];
      const start = getBoundary(dayIndex, shiftIndex);
      const end = getBoundary(dayIndex, shiftIndex + 1);
      const isCoveringJonas = dayIndex === 0 && memberKey === 'mara';
      const originalUserId = isCoveringJonas ? members.jonas.id : null;
      return [createShift({ id: generateId(), teamId, userId: members[memberKey].id, start, end, originalUserId })];
    }),
  );
}
