import { isDeepStrictEqual } from 'node:util';
import { getShiftsCollection } from '@/domain/collections';
import type { Period } from '@/domain/period';
import { DAY_MS } from '@/domain/primitives';
import { MAX_SHIFT_DAYS, type Shift } from '@/domain/shift';
import type { QueryBuilder, Reader } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import { createNotFoundError } from '../../http/api-error';
import { scheduleReviews } from './review-tasks';

/** The lower bound on `start` keeps the index scan independent of the team's history. */
export function createOverlapQuery({ start, end }: Period): QueryBuilder {
  const earliestStart = new Date(start.getTime() - MAX_SHIFT_DAYS * DAY_MS);
  return (query) =>
    query
      .where('start', '>=', earliestStart)
      .where('start', '<', end)
      .where('end', '>', start)
      .orderBy('start')
      .orderBy('end');
}

/** Resolves with the shifts of both tiers that overlap `period`, by start. */
export function listShifts(reader: Reader, teamId: string, period: Period): Promise<Shift[]> {
  return reader.query(getShiftsCollection(teamId), createOverlapQuery(period));
}

export async function getTeamShift(reader: Reader, teamId: string, shiftId: string): Promise<Shift> {
  const shift = await reader.get(getShiftsCollection(teamId), shiftId);
  if (!shift) throw createNotFoundError('shift');
  return shift;
}

/** Writes the difference between `oldShifts` and `newShifts`. Every change to the schedule passes through here. */
export function replaceShifts(
  transaction: Transaction,
  teamId: string,
  oldShifts: readonly Shift[],
  newShifts: readonly Shift[],
): void {
  const collection = getShiftsCollection(teamId);
  const unmatchedShifts = new Map(oldShifts.map((shift) => [shift.id, shift]));
  for (const shift of newShifts) {
    if (!isDeepStrictEqual(shift, unmatchedShifts.get(shift.id))) transaction.set(collection, shift);
    unmatchedShifts.delete(shift.id);
  }
  for (const shiftId of unmatchedShifts.keys()) transaction.delete(collection, shiftId);
  scheduleReviews(transaction, teamId);
}
