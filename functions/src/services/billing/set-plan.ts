import { z } from 'zod';
import { defineCollection, teamsCollection } from '@/domain/collections';
import type { Plan } from '@/domain/plan';
import { dateTimeSchema } from '@/domain/primitives';
import type { Transaction } from '../../db/transaction';
import { createNotFoundError } from '../../http/api-error';

/** The time of each team's latest plan change, by team id. */
const planChangesCollection = defineCollection('planChanges', z.object({ id: z.string(), decidedAt: dateTimeSchema }));

/**
 * Changes nothing if a later decision was already applied, because billing events arrive in any order. Members'
 * channel settings and the policy are kept: the plan is checked at each send, so an upgrade restores them.
 */
export async function setPlan(
  transaction: Transaction,
  teamId: string,
  plan: Plan,
  decidedAt = transaction.now,
): Promise<'applied' | 'superseded'> {
  const [team, latestChange] = await Promise.all([
    transaction.get(teamsCollection, teamId),
    transaction.get(planChangesCollection, teamId),
  ]);
  if (!team) throw createNotFoundError('team');
  if (latestChange && latestChange.decidedAt > decidedAt) return 'superseded';
  transaction.update(teamsCollection, teamId, { plan });
  transaction.set(planChangesCollection, { id: teamId, decidedAt });
  return 'applied';
}
