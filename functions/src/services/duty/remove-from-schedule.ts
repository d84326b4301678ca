import { getShiftsCollection } from '@/domain/collections';
import { containsTime, getRemainingPeriod, mergePeriods, type Period, subtractPeriods } from '@/domain/period';
import { getRotationsCollection, type Rotation } from '@/domain/rotation';
import { reassignShift, type Shift, truncateShift } from '@/domain/shift';
import { getSwapRequestsCollection } from '@/domain/swap-request';
import type { Team } from '@/domain/team';
import type { Transaction } from '../../db/transaction';
import { generateId } from '../../identifiers';
import { getActiveMembers } from '../teams/members';
import { setDuty } from './duty-sessions';
import { removeFromTurnOrder } from './plan-shifts';
import { replanRotationShifts } from './rotation-shifts';
import { deleteRotationDocument } from './rotations';
import { beginScheduleChange } from './schedule-revision';
import { replaceShifts } from './shift-documents';
import { listOpenSwapRequests } from './swaps';

/** Ends the member's shifts now. One that they cover goes back to its original member, if still in the team. */
async function releaseShifts(
  transaction: Transaction,
  teamId: string,
  userId: string,
  shifts: Shift[],
): Promise<Shift[]> {
  const coveredUserIds = shifts.flatMap((shift) => (shift.userId === userId && shift.originalUserId) || []);
  const coveredMembers = await getActiveMembers(transaction, teamId, coveredUserIds);
  return shifts.flatMap((shift) => {
    if (shift.userId !== userId) return shift;
    const owner = coveredMembers.find(({ id }) => id === shift.originalUserId);
    if (!owner) return truncateShift(shift, transaction.now);
    return reassignShift(shift, { start: transaction.now, end: shift.end }, owner.id, generateId);
  });
}

/** The shorter order applies after the running shift, so that nobody goes on or off duty without a reminder. */
function getNextHandoffTime({ id }: Rotation, shifts: readonly Shift[], now: Date): Date {
  return shifts.find((shift) => shift.rotationId === id && containsTime(shift, now))?.end ?? now;
}

function findNewGaps(oldShifts: readonly Shift[], newShifts: readonly Shift[], now: Date): Period[] {
  const getCoverage = (shifts: readonly Shift[]) =>
    mergePeriods(shifts.flatMap((shift) => (shift.tier === 'primary' && getRemainingPeriod(shift, now)) || []));
  const newCoverage = getCoverage(newShifts);
  return getCoverage(oldShifts).flatMap((period) => subtractPeriods(period, newCoverage));
}

/** Takes a member off duty and out of every rotation, shift and swap request. Resolves with the gaps that this opens. */
export async function removeMemberFromSchedule(
  transaction: Transaction,
  { id: teamId, timeZone }: Pick<Team, 'id' | 'timeZone'>,
  userId: string,
): Promise<Period[]> {
  const { now } = transaction;
  await beginScheduleChange(transaction, teamId);
  const [oldShifts, rotations, requests] = await Promise.all([
    transaction.query(getShiftsCollection(teamId), (query) => query.where('end', '>', now)),
    transaction.query(getRotationsCollection(teamId), (query) => query.where('userIds', 'array-contains', userId)),
    listOpenSwapRequests(transaction, teamId),
    setDuty(transaction, userId, false),
  ]);
  for (const request of requests.filter((other) => other.userId === userId)) {
    transaction.update(getSwapRequestsCollection(teamId), request.id, { status: 'cancelled' });
  }

  let shifts = oldShifts;
  for (const oldRotation of rotations) {
    const handoff = getNextHandoffTime(oldRotation, oldShifts, now);
    const rotation = { ...oldRotation, userIds: removeFromTurnOrder(oldRotation, timeZone, userId, handoff) };
    if (rotation.userIds.length === 0) {
      deleteRotationDocument(transaction, rotation);
      continue;
    }
    transaction.set(getRotationsCollection(teamId), rotation);
    const rotationShifts = shifts.filter(({ rotationId }) => rotationId === rotation.id);
    shifts = [
      ...shifts.filter(({ rotationId }) => rotationId !== rotation.id),
      ...replanRotationShifts(rotation, timeZone, rotationShifts, handoff),
    ];
  }
  // After the replanning, which would give a returned shift to whoever has that turn in the shorter order.
  shifts = await releaseShifts(transaction, teamId, userId, shifts);
  if (oldShifts.length > 0) replaceShifts(transaction, teamId, oldShifts, shifts);
  return findNewGaps(oldShifts, shifts, now);
}
