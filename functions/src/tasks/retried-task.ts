import { addMilliseconds } from 'date-fns/addMilliseconds';
import { SECOND_MS } from '@/domain/primitives';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/run-transaction';
import { implementTask, type TaskHandler, tasksCollection, type TaskType } from './task';

/** How long a worker may take to call an outside service before the scheduler assumes that it crashed. */
export const LEASE_MS = 30 * SECOND_MS;

/**
 * For a task that calls an outside service, at least once. `attempt` runs outside any transaction, and runs again
 * after the next of `retryDelaysMs` while it resolves with `retry`.
 */
export function implementRetriedTask<Payload>(
  type: TaskType<Payload>,
  retryDelaysMs: readonly number[],
  attempt: (input: { context: ServerContext; payload: Payload; isLastAttempt: boolean }) => Promise<'done' | 'retry'>,
): TaskHandler {
  return implementTask(type, ({ transaction, task, payload }) => {
    const retryDelayMs = retryDelaysMs[task.attemptCount];
    const leasedTask = { ...task, attemptCount: task.attemptCount + 1 };
    transaction.set(tasksCollection, { ...leasedTask, dueAt: addMilliseconds(transaction.now, LEASE_MS) });

    transaction.afterCommit(async (context) => {
      const outcome = await attempt({ context, payload, isLastAttempt: retryDelayMs === undefined });
      await runTransaction(context, (nextTransaction) => {
        if (outcome === 'done' || retryDelayMs === undefined) return nextTransaction.delete(tasksCollection, task.id);
        const dueAt = addMilliseconds(nextTransaction.now, retryDelayMs);
        nextTransaction.set(tasksCollection, { ...leasedTask, dueAt });
      });
    });
  });
}
