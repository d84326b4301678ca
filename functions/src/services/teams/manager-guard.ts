import { membersCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import type { Transaction } from '../../db/transaction';
import { ApiError } from '../../http/api-error';
import { listManagers } from './members';

/** Throws a 409 unless the team still has a manager once `member` is removed or demoted. */
export async function assertManagerRemains(transaction: Transaction, member: Member): Promise<void> {
  if (member.role !== 'manager') return;
  const otherManager = (await listManagers(transaction, member.teamId)).find(({ id }) => id !== member.id);
  if (!otherManager) {
    throw new ApiError(409, 'last_manager', 'A team needs a manager. Make someone else a manager first');
  }
  // A transaction checks only the documents that it writes. This write changes nothing, but conflicts with a
  // concurrent removal or demotion of `otherManager`.
  transaction.update(membersCollection, otherManager.id, { role: 'manager' });
}
