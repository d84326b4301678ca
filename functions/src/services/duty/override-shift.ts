import type { ShiftPart } from '@/domain/api/swap-endpoints';
import type { Member } from '@/domain/member';
import { links } from '@/domain/push-notification';
import { reassignShift, type Shift } from '@/domain/shift';
import type { Transaction } from '../../db/transaction';
import { createFieldError } from '../../http/api-error';
import { generateId } from '../../identifiers';
import { schedulePushNotice } from '../notifications/notices';
import { getActiveMembers } from '../teams/members';
import { assertActiveMembers } from './schedule-members';
import { replaceShifts } from './shift-documents';
import { describePeriod, resolveShiftPart } from './shift-parts';

/** Notifies the member who gains the period and the one who loses it, unless that is the `manager`. */
export async function overrideShift(
  transaction: Transaction,
  manager: Member,
  shift: Shift,
  { userId, ...part }: ShiftPart & { userId: string },
): Promise<void> {
  const { teamId } = shift;
  if (userId === shift.userId) throw createFieldError('userId', 'This member already has the shift');
  await assertActiveMembers(transaction, teamId, 'userId', [userId]);
  const period = resolveShiftPart(shift, part, transaction.now);
  replaceShifts(transaction, teamId, [shift], reassignShift(shift, period, userId, generateId));

  const body = await describePeriod(transaction, teamId, period);
  const affectedUserIds = [userId, shift.userId].filter((id) => id !== manager.id);
  for (const member of await getActiveMembers(transaction, teamId, affectedUserIds)) {
    const title = `${manager.displayName} ${member.id === userId ? 'gave you a shift' : 'found cover for you'}`;
    schedulePushNotice(transaction, [member], { title, body, link: links.duty });
  }
}
