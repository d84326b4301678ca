import { setTimeout as sleep } from 'node:timers/promises';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { ServerContext } from '../context';
import { describeError } from '../describe-error';
import type { Database } from './database';
import { isConflict } from './firestore-errors';
import { type AfterCommitEffect, Transaction } from './transaction';

/** Later attempts lock their documents, so that a flood of repeated events cannot starve an acknowledgement. */
const MAX_OPTIMISTIC_ATTEMPT_COUNT = 10;
const MAX_ATTEMPT_COUNT = 20;
const BACKOFF_STEP_MS = 10;

type Callback<Result> = (transaction: Transaction) => Result | Promise<Result>;

interface Commit<Result> {
  result: Result;
  effects: AfterCommitEffect[];
}

/** `lockedReferences` is empty for an optimistic attempt. */
async function attemptCommit<Result>(
  db: Database,
  transaction: Transaction,
  callback: Callback<Result>,
  lockedReferences: DocumentReference[],
): Promise<Result> {
  if (lockedReferences.length > 0) {
    return db.commitWithLocks(lockedReferences, async (writer) => {
      const result = await callback(transaction);
      transaction.addWritesTo(writer);
      return result;
    });
  }
  const result = await callback(transaction);
  await transaction.commit();
  return result;
}

/** The first half of `runTransaction`. The caller must pass `effects` to `runEffects`. */
export async function commitTransaction<Result>(
  { db, clock }: ServerContext,
  callback: Callback<Result>,
): Promise<Commit<Result>> {
  let lockedReferences: DocumentReference[] = [];
  for (let attemptCount = 1; ; attemptCount += 1) {
    const transaction = new Transaction(db, clock.now());
    try {
      return { result: await attemptCommit(db, transaction, callback, lockedReferences), effects: transaction.effects };
    } catch (error) {
      if (!isConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
    if (attemptCount >= MAX_OPTIMISTIC_ATTEMPT_COUNT) lockedReferences = transaction.getWrittenReferences();
    await sleep(Math.random() * (attemptCount - 1) * BACKOFF_STEP_MS);
  }
}

export async function runEffects(context: ServerContext, effects: readonly AfterCommitEffect[]): Promise<void> {
  for (const effect of effects) {
    await effect(context).catch((error) => context.logger.error('afterCommit effect failed', describeError(error)));
  }
}

/**
 * Runs `callback`, commits its writes, then runs its `afterCommit` effects. On a conflict `callback` runs again, so
 * it must have no side effect of its own. If it throws, nothing is written.
 */
export async function runTransaction<Result>(context: ServerContext, callback: Callback<Result>): Promise<Result> {
  const { result, effects } = await commitTransaction(context, callback);
  await runEffects(context, effects);
  return result;
}
