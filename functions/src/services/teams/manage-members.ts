import { membersCollection } from '@/domain/collections';
import type { Member, Role } from '@/domain/member';
import type { Team } from '@/domain/team';
import type { Reader } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import { createNotFoundError } from '../../http/api-error';
import { scheduleMail } from '../notifications/notices';
import { assertManagerRemains } from './manager-guard';

/** Finds removed members too. Throws a 404 for an unknown member, and for another team's. */
export async function getTeamMember(reader: Reader, teamId: string, userId: string): Promise<Member> {
  const member = await reader.get(membersCollection, userId);
  if (member?.teamId !== teamId) throw createNotFoundError('member');
  return member;
}

export async function setMemberRole(
  transaction: Transaction,
  teamId: string,
  userId: string,
  role: Role,
): Promise<Member> {
  const member = await getTeamMember(transaction, teamId, userId);
  if (!member.isActive) throw createNotFoundError('member');
  if (role !== 'manager') await assertManagerRemains(transaction, member);
  transaction.update(membersCollection, userId, { role });
  return { ...member, role };
}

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
