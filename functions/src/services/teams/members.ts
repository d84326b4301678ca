import { membersCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import type { QueryBuilder, Reader } from '../../db/database';

export function createActiveMembersQuery(teamId: string): QueryBuilder {
  return (query) => query.where('teamId', '==', teamId).where('isActive', '==', true);
}

export function countActiveMembers(reader: Reader, teamId: string): Promise<number> {
  return reader.count(membersCollection, createActiveMembersQuery(teamId));
}

export function listActiveMembers(
  reader: Reader,
  teamId: string,
  buildQuery: QueryBuilder = (query) => query,
): Promise<Member[]> {
  return reader.query(membersCollection, (query) => buildQuery(createActiveMembersQuery(teamId)(query)));
}

export function listManagers(reader: Reader, teamId: string): Promise<Member[]> {
  return listActiveMembers(reader, teamId, (query) => query.where('role', '==', 'manager'));
}

/** Leaves out ids that are unknown, removed or of another team. */
export async function getActiveMembers(reader: Reader, teamId: string, userIds: readonly string[]): Promise<Member[]> {
  const members = await reader.getMany(membersCollection, [...new Set(userIds)]);
  return members.filter((member) => member.isActive && member.teamId === teamId);
}

export function deduplicateMembers(members: readonly Member[]): Member[] {
  return [...new Map(members.map((member) => [member.id, member])).values()];
}
