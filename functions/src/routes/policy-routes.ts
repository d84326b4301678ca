import { getPolicyEndpoint, updatePolicyEndpoint } from '@/domain/api/policy-endpoints';
import { teamsCollection } from '@/domain/collections';
import type { EscalationPolicy } from '@/domain/escalation-policy';
import type { Reader } from '../db/database';
import { createFieldError } from '../http/api-error';
import { implementRoute } from '../http/route';
import { getActiveMembers } from '../services/teams/members';

async function assertKnownRecipients(reader: Reader, teamId: string, { levels }: EscalationPolicy): Promise<void> {
  for (const [index, { recipientSelector }] of levels.entries()) {
    if (recipientSelector.type !== 'members') continue;
    const members = await getActiveMembers(reader, teamId, recipientSelector.userIds);
    if (members.length < new Set(recipientSelector.userIds).size) {
      throw createFieldError(`levels.${index}.recipientSelector.userIds`, 'Choose members of your team');
    }
  }
}

export const policyRoutes = [
  implementRoute(getPolicyEndpoint, async ({ transaction, caller: { teamId } }) => {
    const { escalationPolicy } = await transaction.getRequired(teamsCollection, teamId);
    return { ...escalationPolicy, id: teamId, teamId };
  }),

  // Channels outside the plan are stored and refused at send time, so a policy survives a downgrade and an upgrade.
  implementRoute(updatePolicyEndpoint, async ({ transaction, caller: { teamId }, body: escalationPolicy }) => {
    await assertKnownRecipients(transaction, teamId, escalationPolicy);
    transaction.update(teamsCollection, teamId, { escalationPolicy });
    return { ...escalationPolicy, id: teamId, teamId };
  }),
];
