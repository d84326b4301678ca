import { teamsCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import { DAY_MS } from '@/domain/primitives';
import type { Team } from '@/domain/team';
import { findReceipt, storeReceipt } from '../../db/receipts';
import type { Transaction } from '../../db/transaction';
import { ApiError } from '../../http/api-error';
import { scheduleMail } from '../notifications/notices';
import { addMember, type NewMember } from './add-member';
import { countActiveMembers } from './members';

const DEFAULT_LIMITS = { maxMemberCount: 1000, maxDailyInvitationCount: 1000 };

/** The mail holds no credential: sign-in proves the address with a code. `inviter` is absent for a first manager. */
export function scheduleInvitation(transaction: Transaction, team: Team, member: Member, inviter?: Member): void {
  const introduction = inviter ? `${inviter.displayName} added you` : 'You have been added';
  scheduleMail(transaction, [member], {
    subject: `Join ${team.name} on Rousewell`,
    text: [
      `Hello ${member.displayName},`,
      '',
      `${introduction} to ${team.name} as a ${member.role}. The team uses Rousewell to get alerts to whoever is on duty.`,
      '',
      '1. Install the Rousewell app on your phone.',
      `2. Sign in with ${member.email}. You get a code by email, and need no password.`,
      '3. Allow notifications. Until you do, alerts cannot ring on your phone.',
    ].join('\n'),
  });
}

/** Counts per UTC day. Throws a 429 past `maxCount`, which adding and removing members in turn would otherwise avoid. */
async function recordInvitation(transaction: Transaction, teamId: string, maxCount: number): Promise<void> {
  const key = ['invitations', teamId, String(Math.floor(transaction.now.getTime() / DAY_MS))];
  const invitationCount = Number(await findReceipt(transaction, key)) + 1;
  if (invitationCount > maxCount) {
    const message = `A team can send ${maxCount.toLocaleString('en')} invitations a day. Try again tomorrow`;
    throw new ApiError(429, 'too_many_invitations', message);
  }
  storeReceipt(transaction, key, String(invitationCount), DAY_MS);
}

/** Adds a member to the team of `inviter`, and mails the invitation. */
export async function inviteMember(
  transaction: Transaction,
  inviter: Member,
  invitee: Omit<NewMember, 'teamId'>,
  { maxMemberCount, maxDailyInvitationCount } = DEFAULT_LIMITS,
): Promise<Member> {
  const { teamId } = inviter;
  // This comes first: simultaneous invitations conflict on its receipt, and then count the members again.
  await recordInvitation(transaction, teamId, maxDailyInvitationCount);
  const [team, memberCount] = await Promise.all([
    transaction.getRequired(teamsCollection, teamId),
    countActiveMembers(transaction, teamId),
  ]);
  if (memberCount >= maxMemberCount) {
    const message = `A team can have ${maxMemberCount.toLocaleString('en')} members. Remove one first`;
    throw new ApiError(409, 'limit_reached', message);
  }
  const member = await addMember(transaction, { ...invitee, teamId });
  scheduleInvitation(transaction, team, member, inviter);
  return member;
}
