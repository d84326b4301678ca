import { addMinutes } from 'date-fns/addMinutes';
import { getCurrentShifts } from '@/domain/duty-roster';
import { getDutySessionsCollection, getSessionMinutes, type DutySession } from '@/domain/duty-session';
import { MINUTE_MS } from '@/domain/primitives';
import type { Shift } from '@/domain/shift';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { generateId } from '@/functions/src/identifiers';
import { setDuty } from '@/functions/src/services/duty/duty-sessions';
import { replaceShifts } from '@/functions/src/services/duty/shift-documents';
import { createDemoShifts } from './demo-shifts';
import type { DemoTeam } from './demo-team';
import type { TimelineStep } from './timeline';

const JONAS_DUTY_AGE_MS = 212 * MINUTE_MS;

/** Members go on duty a few minutes late and off a few minutes early, by amounts that vary with `index`. */
function createWorkedSession({ teamId, userId, ...shift }: Shift, index: number): DutySession {
  const start = addMinutes(shift.start, (index * 7) % 11);
  const end = addMinutes(shift.end, -((index * 5) % 17));
  return { id: generateId(), teamId, userId, start, end, minutes: getSessionMinutes(start, end), correction: null };
}

function createDutyStartStep(userId: string, ageMs: number): TimelineStep {
  return { ageMs, run: (context) => runTransaction(context, (transaction) => setDuty(transaction, userId, true)) };
}

/** Returns the steps that store the schedule and the hours worked, and put the shift's member and Jonas on duty. */
export function createDutySteps(team: DemoTeam, now: Date): TimelineStep[] {
  const shifts = createDemoShifts(team, now);
  const sessions = shifts.filter(({ end }) => end <= now).map(createWorkedSession);
  const scheduleStep: TimelineStep = {
    ageMs: now.getTime() - Math.min(...shifts.map(({ start }) => start.getTime())),
    run: (context) =>
      runTransaction(context, (transaction) => {
        replaceShifts(transaction, team.teamId, [], shifts);
        for (const session of sessions) transaction.create(getDutySessionsCollection(team.teamId), session);
      }),
  };
  return [
    scheduleStep,
    createDutyStartStep(team.members.jonas.id, JONAS_DUTY_AGE_MS),
    ...getCurrentShifts(shifts, 'primary', now).map(({ userId, start }) =>
      createDutyStartStep(userId, now.getTime() - start.getTime()),
    ),
  ];
}
