import { z } from 'zod';
import { defineCollection } from '@/domain/collections';
import type { Transaction } from '../../db/transaction';
import { generateId } from '../../identifiers';

/** One document per team, by team id. */
const scheduleRevisionsCollection = defineCollection(
  'scheduleRevisions',
  z.object({ id: z.string(), revisionId: z.string() }),
);

/** Makes every concurrent transaction that called `beginScheduleChange` run again. It causes no conflict for the caller. */
export function recordScheduleChange(transaction: Transaction, teamId: string): void {
  transaction.set(scheduleRevisionsCollection, { id: teamId, revisionId: generateId() });
}

/**
 * Makes the transaction run again if another changes the team's schedule first. Call it before reading the shifts,
 * rotations, members or time zone, since a commit checks only the documents that it writes.
 */
export async function beginScheduleChange(transaction: Transaction, teamId: string): Promise<void> {
  await transaction.get(scheduleRevisionsCollection, teamId);
  recordScheduleChange(transaction, teamId);
}
