import { membersCollection } from '@/domain/collections';
import type { Member, Role } from '@/domain/member';
import type { Reader } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import { createNotFoundError } from '../../http/api-error';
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
