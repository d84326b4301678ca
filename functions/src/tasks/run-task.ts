import { addMilliseconds } from 'date-fns/addMilliseconds';
import { MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import type { ServerContext } from '../context';
import { commitTransaction, runEffects, runTransaction } from '../db/run-transaction';
import type { AfterCommitEffect } from '../db/transaction';
import { describeError } from '../describe-error';
import { tasksCollection } from './task';
import { taskHandlers } from './task-handlers';

const MAX_FAILURE_BACKOFF_MS = 10 * MINUTE_MS;

function commitTask(context: ServerContext, taskId: string) {
  return commitTransaction(context, async (transaction) => {
    const task = await transaction.get(tasksCollection, taskId);
    if (!task || task.dueAt > transaction.now) return;
    const handler = taskHandlers.find(({ name }) => name === task.type);
    if (!handler) throw new Error(`no handler for task type=${task.type}`);
    transaction.delete(tasksCollection, taskId);
    await handler.handle({ context, transaction, task });
  });
}

function postponeTask(context: ServerContext, taskId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const task = await transaction.get(tasksCollection, taskId);
    if (!task || task.dueAt > transaction.now) return;
    const backoffMs = Math.min(SECOND_MS * 2 ** task.failureCount, MAX_FAILURE_BACKOFF_MS);
    const dueAt = addMilliseconds(transaction.now, backoffMs);
    transaction.update(tasksCollection, taskId, { dueAt, failureCount: task.failureCount + 1 });
  });
}

/**
 * Commits the task's writes if it is still due, and resolves with its effects. A task that fails is kept, and runs
 * again with backoff.
 */
export async function claimTask(context: ServerContext, taskId: string): Promise<AfterCommitEffect[]> {
  try {
    return (await commitTask(context, taskId)).effects;
  } catch (error) {
    context.logger.error('task failed', { taskId, ...describeError(error) });
    await postponeTask(context, taskId);
    return [];
  }
}

export async function runTask(context: ServerContext, taskId: string): Promise<void> {
  await runEffects(context, await claimTask(context, taskId));
}
