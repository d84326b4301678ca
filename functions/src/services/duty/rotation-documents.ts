import { getShiftsCollection } from '@/domain/collections';
import { getRotationsCollection, type Rotation } from '@/domain/rotation';
import type { Shift } from '@/domain/shift';
import type { Transaction } from '../../db/transaction';
import { replanRotationShifts } from './rotation-shifts';
import { replaceShifts } from './shift-documents';

/** Resolves with the rotation's shifts that end after `time`. */
export function listRotationShifts(transaction: Transaction, { id, teamId }: Rotation, time: Date): Promise<Shift[]> {
  return transaction.query(getShiftsCollection(teamId), (query) =>
    query.where('rotationId', '==', id).where('end', '>', time),
  );
}

/** Stores `rotation`, and makes its shifts follow it from `time` on. */
export async function applyRotation(
  transaction: Transaction,
  rotation: Rotation,
  timeZone: string,
  time: Date,
): Promise<void> {
  const shifts = await listRotationShifts(transaction, rotation, time);
  transaction.set(getRotationsCollection(rotation.teamId), rotation);
  replaceShifts(transaction, rotation.teamId, shifts, replanRotationShifts(rotation, timeZone, shifts, time));
}
