import type { ChannelSettings } from '@/domain/api/account-endpoints';
import { membersCollection, teamsCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import { isChannelInPlan } from '@/domain/plan';
import type { Transaction } from '../../db/transaction';
import { ApiError } from '../../http/api-error';

/** A channel can always be turned off. Turning it on needs the plan and a verified number. */
export async function updateChannels(transaction: Transaction, caller: Member, settings: ChannelSettings) {
  const [member, team] = await Promise.all([
    transaction.getRequired(membersCollection, caller.id),
    transaction.getRequired(teamsCollection, caller.teamId),
  ]);
  const isEnabledByChannel = { sms: settings.smsEnabled, voice: settings.voiceEnabled };
  for (const channel of ['sms', 'voice'] as const) {
    if (!isEnabledByChannel[channel]) continue;
    if (!isChannelInPlan(team.plan, channel)) throw new ApiError(403, 'not_in_plan', 'Not in your plan');
    if (!member.phone) throw new ApiError(409, 'phone_required', 'Add your phone number first');
  }
  transaction.update(membersCollection, member.id, settings);
}
