import { setTimeout as sleep } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { ServerContext } from '../context';
import { describeError } from '../describe-error';
import { Transaction } from './transaction';

const MAX_ATTEMPT_COUNT = 40;
const BACKOFF_STEP_MS = 10;
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

function isConflict(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && CONFLICT_CODES.includes(error.code);
}

/**
 * Runs `callback`, commits its writes, then runs its `afterCommit` effects. On a conflict `callback` runs again, so
 * it must have no side effect of its own. If it throws, nothing is written.
 */
export async function runTransaction<Result>(
  context: ServerContext,
  callback: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    const transaction = new Transaction(context.db, context.clock.now());
    const result = await callback(transaction);
    try {
      await transaction.commit();
    } catch (error) {
      if (!isConflict(error) || attemptIndex + 1 === MAX_ATTEMPT_COUNT) throw error;
      await sleep(Math.random() * attemptIndex * BACKOFF_STEP_MS);
      continue;
    }
    for (const effect of transaction.effects) {
      await effect(context).catch((error) => context.logger.error('afterCommit effect failed', describeError(error)));
    }
    return result;
  }
}
