import { addMilliseconds } from 'date-fns/addMilliseconds';
import { z } from 'zod';
import { channelSchema } from '@/domain/channel';
import { defineCollection } from '@/domain/collections';
import { dateTimeSchema, MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import { isHigherSeverity, type Severity, severitySchema } from '@/domain/severity';
import type { Transaction } from '../../db/transaction';
import { defineTaskType, scheduleTask } from '../../tasks/task';
import { getTargetKey, type Target } from './targets';

const MAX_NOTIFICATIONS_PER_MINUTE = 5;
/** A summary that is due sooner may be sent before this commit completes, so it cannot replace a notification. */
const SUMMARY_MARGIN_MS = 5 * SECOND_MS;

const burstStateSchema = z.object({
  id: z.string(),
  recentSends: z.array(z.object({ at: dateTimeSchema, severity: severitySchema })),
  summaryDueAt: dateTimeSchema.nullable(),
});
type BurstState = z.infer<typeof burstStateSchema>;

/** One per target. Once the limit is reached it is only read, so a burst does not make it a hot document. */
const burstStatesCollection = defineCollection('burstStates', burstStateSchema);

export const summaryTaskType = defineTaskType(
  'summary',
  z.object({ teamId: z.string(), userId: z.string(), channel: channelSchema }),
);

async function getBurstState(transaction: Transaction, target: Target): Promise<BurstState> {
  const id = getTargetKey(target);
  return (await transaction.get(burstStatesCollection, id)) ?? { id, recentSends: [], summaryDueAt: null };
}

/** Reads the state of all `targets` in one call. `transaction` then answers later reads from memory. */
export async function preloadBurstStates(transaction: Transaction, targets: readonly Target[]): Promise<void> {
  await transaction.getMany(burstStatesCollection, targets.map(getTargetKey));
}

/** Ensures that a summary follows, a minute after the previous one at the earliest. */
export async function scheduleSummary(transaction: Transaction, target: Target): Promise<void> {
  const state = await getBurstState(transaction, target);
  const remainingMs = state.summaryDueAt ? state.summaryDueAt.getTime() - transaction.now.getTime() : 0;
  if (remainingMs > SUMMARY_MARGIN_MS) return;

  const dueAt = addMilliseconds(transaction.now, Math.max(remainingMs, 0) + MINUTE_MS);
  transaction.set(burstStatesCollection, { ...state, summaryDueAt: dueAt });
  scheduleTask(transaction, summaryTaskType, {
    key: `${state.id}.${dueAt.getTime()}`,
    dueAt,
    payload: { teamId: target.member.teamId, userId: target.member.id, channel: target.channel },
  });
}

/** Counts one notification to `target`, or schedules the summary that replaces it. */
export async function applyBurstLimit(
  transaction: Transaction,
  target: Target,
  severity: Severity,
): Promise<'send' | 'summarize'> {
  const state = await getBurstState(transaction, target);
  const windowStart = addMilliseconds(transaction.now, -MINUTE_MS);
  const recentSends = state.recentSends.filter(({ at }) => at > windowStart);
  const isAllowed =
    recentSends.length < MAX_NOTIFICATIONS_PER_MINUTE ||
    recentSends.every((send) => isHigherSeverity(severity, send.severity));

  if (!isAllowed) {
    await scheduleSummary(transaction, target);
    return 'summarize';
  }
  transaction.set(burstStatesCollection, {
    ...state,
    recentSends: [...recentSends, { at: transaction.now, severity }],
  });
  return 'send';
}
