import { addMinutes } from 'date-fns/addMinutes';
import { getDutySessionsCollection, getSessionMinutes, type DutySession } from '@/domain/duty-session';
import { containsTime } from '@/domain/period';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/primitives';
import type { RotationFields } from '@/domain/rotation';
import type { Shift } from '@/domain/shift';
import { addCalendarDays, getZoneDate } from '@/domain/zone';
import { formatZoneTime } from '@/domain/zone-format';
import { runTransaction } from '@/functions/src/db/run-transaction';
import type { Transaction } from '@/functions/src/db/transaction';
import { generateId } from '@/functions/src/identifiers';
import { setDuty } from '@/functions/src/services/duty/duty-sessions';
import { createHandover } from '@/functions/src/services/duty/handovers';
import { type PlannedShift, planShifts } from '@/functions/src/services/duty/plan-shifts';
import { createRotation } from '@/functions/src/services/duty/rotations';
import { listShifts } from '@/functions/src/services/duty/shift-documents';
import { deleteShift } from '@/functions/src/services/duty/shifts';
import { overrideShift } from '@/functions/src/services/duty/override-shift';
import { getZone } from '@/functions/src/services/duty/time-zone';
import { DEMO_TIME_ZONE, type DemoTeam } from './demo-team';
import type { TimelineStep } from './timeline';

/** One whole cycle of five members with two days each, so that the first member has the current shift. */
const HISTORY_DAYS = 10;
const JONAS_DUTY_AGE_MS = 212 * MINUTE_MS;
const HANDOVER_NOTE = 'Boiler 2 tripped twice and restarted by itself. The spare igniter is in store room B.';
const DAILY_HOURS = [
  { start: '06:00', end: '14:00' },
  { start: '14:00', end: '22:00' },
  { start: '22:00', end: '06:00' },
];

/** Returns three shifts a day, in an order that gives Ana the shift at `now`, Ben the next and Jonas the third. */
function createRotationFields({ members }: DemoTeam, now: Date): RotationFields {
  const zone = getZone(DEMO_TIME_ZONE, now);
  const timeOfDay = formatZoneTime(zone, now);
  // Before 06:00 this is -1: the last shift of the previous day.
  const shiftIndex = DAILY_HOURS.filter(({ start }) => start <= timeOfDay).length - 1;
  const dailyHours = [...DAILY_HOURS.slice(shiftIndex), ...DAILY_HOURS.slice(0, shiftIndex)];
  return {
    name: 'Plant shift',
    userIds: [members.ana, members.ben, members.jonas, members.priya, members.mara].map(({ id }) => id),
    startDate: addCalendarDays(getZoneDate(zone, now), Math.min(shiftIndex, 0) - HISTORY_DAYS),
    handoffTime: dailyHours[0]?.start ?? timeOfDay,
    intervalDays: 2,
    weekdays: null,
    dailyHours,
    tier: 'primary',
  };
}

/** Members go on duty a few minutes late and off a few minutes early, by amounts that vary with `index`. */
function createWorkedSession(teamId: string, { userId, ...shift }: PlannedShift, index: number): DutySession {
  const start = addMinutes(shift.start, (index * 7) % 11);
  const end = addMinutes(shift.end, -((index * 5) % 17));
  return { id: generateId(), teamId, userId, start, end, minutes: getSessionMinutes(start, end), correction: null };
}

async function getShiftIn(transaction: Transaction, teamId: string, durationMs: number): Promise<Shift> {
  const start = new Date(transaction.now.getTime() + durationMs);
  const [shift] = await listShifts(transaction, teamId, { start, end: addMinutes(start, 1) });
  if (!shift) throw new Error(`the demo rotation has no shift at time=${start.toISOString()}`);
  return shift;
}

/** Returns the steps for a rotation with one swap and one gap, the hours worked, a handover, and who is on duty. */
export function createScheduleSteps(team: DemoTeam, now: Date): TimelineStep[] {
  const { teamId, members } = team;
  const fields = createRotationFields(team, now);
  const createdAt = new Date(now.getTime() - (HISTORY_DAYS + 1) * DAY_MS);
  const shifts = planShifts(fields, DEMO_TIME_ZONE, { start: createdAt, end: addMinutes(now, 1) });
  const currentShiftStart = shifts.find((shift) => containsTime(shift, now))?.start ?? now;
  const createStep = (time: Date, run: (transaction: Transaction) => Promise<unknown>): TimelineStep => ({
    ageMs: now.getTime() - time.getTime(),
    run: (context) => runTransaction(context, run),
  });

  return [
    createStep(createdAt, async (transaction) => {
      await createRotation(transaction, { id: teamId, timeZone: DEMO_TIME_ZONE }, fields);
      for (const [index, shift] of shifts.filter(({ end }) => end <= now).entries()) {
        transaction.create(getDutySessionsCollection(teamId), createWorkedSession(teamId, shift, index));
      }
    }),
    createStep(currentShiftStart, async (transaction) => {
      const jonasShift = await getShiftIn(transaction, teamId, 20 * HOUR_MS);
      await overrideShift(transaction, members.ana, jonasShift, { userId: members.mara.id });
      await deleteShift(transaction, await getShiftIn(transaction, teamId, 5 * DAY_MS + 4 * HOUR_MS));
      await createHandover(transaction, members.ben, HANDOVER_NOTE);
      await setDuty(transaction, members.ana.id, true);
    }),
    createStep(new Date(now.getTime() - JONAS_DUTY_AGE_MS), (transaction) =>
      setDuty(transaction, members.jonas.id, true),
    ),
  ];
}
