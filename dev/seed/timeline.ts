import { createRecordingSenders } from '@/dev/server/recording-senders';
import type { ServerContext } from '@/functions/src/context';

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
