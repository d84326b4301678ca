import { addMilliseconds } from 'date-fns/addMilliseconds';
import pLimit from 'p-limit';
import { SECOND_MS } from '@/domain/primitives';
import type { ServerContext } from '../context';
import { runEffects } from '../db/run-transaction';
import { describeError } from '../describe-error';
import { claimTask } from './run-task';
import { recordSchedulerRun } from './scheduler-status';
import { type Task, tasksCollection } from './task';

/** Longer than the minute between two runs, so that one run is always listening. */
const SCHEDULER_WINDOW_MS = 75 * SECOND_MS;
/** Limits reads and commits only, so that tasks which wait for a slow gateway cannot delay the others. */
const MAX_CONCURRENT_TASK_COUNT = 64;
/** Enough to keep every slot busy. The listener receives later tasks as earlier ones are deleted. */
const MAX_LOADED_TASK_COUNT = 2 * MAX_CONCURRENT_TASK_COUNT;

/** Listens for `windowMs` to the tasks that are due within that window, and runs each at its due time. */
export async function runScheduler(context: ServerContext, windowMs = SCHEDULER_WINDOW_MS): Promise<void> {
  const limitConcurrency = pLimit(MAX_CONCURRENT_TASK_COUNT);
  const timers = new Map<string, NodeJS.Timeout>();
  const runs = new Set<Promise<void>>();
  let isListening = true;

  function runWhenDue(task: Task): void {
    const { id: taskId, dueAt } = task;
    // A timer can fire a millisecond early, so the clock is checked again when it does.
    const delayMs = dueAt.getTime() - context.clock.now().getTime();
    if (delayMs > 0) {
      timers.set(taskId, setTimeout(runWhenDue, delayMs, task));
      return;
    }
    const run = limitConcurrency(() => (isListening ? claimTask(context, taskId) : []))
      .then((effects) => runEffects(context, effects))
      .catch((error) => context.logger.error('task left for the next run', { taskId, ...describeError(error) }))
      .finally(() => runs.delete(run));
    runs.add(run);
  }

  function listenUntil(windowEnd: Date): Promise<void> {
    const dueTasks = context.db.createQuery(tasksCollection, (query) =>
      query.where('dueAt', '<=', windowEnd).orderBy('dueAt').limit(MAX_LOADED_TASK_COUNT),
    );
    return new Promise((resolve, reject) => {
      const unsubscribe = dueTasks.onSnapshot((snapshot) => {
        for (const { type, doc } of snapshot.docChanges()) {
          clearTimeout(timers.get(doc.id));
          if (type !== 'removed') runWhenDue(tasksCollection.schema.parse(doc.data()));
        }
      }, reject);
      setTimeout(() => resolve(unsubscribe()), windowMs);
    });
  }

  try {
    await Promise.all([
      listenUntil(addMilliseconds(context.clock.now(), windowMs)),
      recordSchedulerRun(context).catch((error) => context.logger.error('run not recorded', describeError(error))),
    ]);
  } finally {
    isListening = false;
    timers.forEach((timer) => clearTimeout(timer));
    await Promise.all(runs);
  }
}
