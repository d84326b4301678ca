import type { ShiftInput } from '@/domain/api/shift-endpoints';
import { membersCollection } from '@/domain/collections';
import { containsTime } from '@/domain/period';
import { getRotationsCollection } from '@/domain/rotation';
import { createShift, type Shift, truncateShift } from '@/domain/shift';
import type { Transaction } from '../../db/transaction';
import { generateId } from '../../identifiers';
import { assertActiveMembers } from './schedule-members';
import { recordScheduleChange } from './schedule-revision';
import { replaceShifts } from './shift-documents';

/** Keeps a later edit of the rotation from restoring `shift`. */
async function excludeFromRotation(transaction: Transaction, { teamId, rotationId, start, end }: Shift): Promise<void> {
  const collection = getRotationsCollection(teamId);
  const rotation = rotationId === null ? null : await transaction.get(collection, rotationId);
  if (!rotation) return;
  const excludedPeriods = [...rotation.excludedPeriods, { start, end }].filter(
    (period) => period.end > transaction.now,
  );
  transaction.update(collection, rotation.id, { excludedPeriods });
}

/** Depends on no other shift, so it needs no `beginScheduleChange`, and parallel additions do not conflict. */
export async function addShift(transaction: Transaction, teamId: string, input: ShiftInput): Promise<Shift> {
  await assertActiveMembers(transaction, teamId, 'userId', [input.userId]);
  // Changes nothing, but its precondition fails if the member is removed before the commit.
  transaction.update(membersCollection, input.userId, { isActive: true });
  recordScheduleChange(transaction, teamId);
  const shift = createShift({ ...input, id: generateId(), teamId });
  replaceShifts(transaction, teamId, [], [shift]);
  return shift;
}

export async function updateShift(transaction: Transaction, shift: Shift, input: ShiftInput): Promise<Shift> {
  await assertActiveMembers(transaction, shift.teamId, 'userId', [input.userId]);
  await excludeFromRotation(transaction, shift);
  const originalUserId = input.userId === shift.originalUserId ? null : shift.originalUserId;
  const updatedShift = createShift({ ...shift, ...input, rotationId: null, originalUserId });
  replaceShifts(transaction, shift.teamId, [shift], [updatedShift]);
  return updatedShift;
}

/** A running shift keeps the part that has been worked. */
export async function deleteShift(transaction: Transaction, shift: Shift): Promise<void> {
  await excludeFromRotation(transaction, shift);
  const remainingShifts = containsTime(shift, transaction.now) ? truncateShift(shift, transaction.now) : [];
  replaceShifts(transaction, shift.teamId, [shift], remainingShifts);
}
