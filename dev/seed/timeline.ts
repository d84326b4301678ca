import { createRecordingSenders } from '@/dev/server/recording-senders';
import type { ServerContext } from '@/functions/src/context';
import { runTask } from '@/functions/src/tasks/run-task';
import { tasksCollection } from '@/functions/src/tasks/task';

/** Something that happened `ageMs` before the seed ran. */
export interface TimelineStep {
  ageMs: number;
  run(context: ServerContext): Promise<unknown>;
}

/** Returns `context` with its clock stopped at `time`, and with senders that accept every message and discard it. */
export function createPastContext(context: ServerContext, time: Date): ServerContext {
  return {
    ...context,
    clock: { now: () => time },
    senders: createRecordingSenders(() => Promise.resolve({ status: 'sent' })),
  };
}

/** Runs `steps` oldest first, each with the clock at its own time. */
export async function replayTimeline(context: ServerContext, now: Date, steps: TimelineStep[]): Promise<void> {
  for (const step of [...steps].sort((first, second) => second.ageMs - first.ageMs)) {
    await step.run(createPastContext(context, new Date(now.getTime() - step.ageMs)));
  }
}

/** Runs the team's tasks that the history left due, so that the scheduler sends no notification about past events. */
export async function drainDueTasks(context: ServerContext, teamId: string): Promise<void> {
  const silentContext = createPastContext(context, context.clock.now());
  // A task can schedule another, such as the message that a review sends.
  for (;;) {
    const tasks = await context.db.query(tasksCollection, (query) => query.where('payload.teamId', '==', teamId));
    const dueTasks = tasks.filter(({ dueAt }) => dueAt <= silentContext.clock.now());
    if (dueTasks.length === 0) return;
    await Promise.all(dueTasks.map(({ id }) => runTask(silentContext, id)));
  }
}
