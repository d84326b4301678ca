import type { Reader } from '../../db/database';
import { createFieldError } from '../../http/api-error';
import { getActiveMembers } from '../teams/members';

/** Throws an error at `field` unless every one of `userIds` is an active member of the team. */
export async function assertActiveMembers(
  reader: Reader,
  teamId: string,
  field: string,
  userIds: readonly string[],
): Promise<void> {
  const members = await getActiveMembers(reader, teamId, userIds);
  if (members.length < new Set(userIds).size) throw createFieldError(field, 'Choose only members of your team');
}
