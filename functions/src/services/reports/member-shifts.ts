import { getShiftsCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import type { Period } from '@/domain/period';
import type { Shift } from '@/domain/shift';
import type { Reader } from '../../db/database';
import { createOverlapQuery } from '../duty/shift-documents';

/** Resolves with the member's shifts of both tiers that overlap `period`, by start. */
export function listMemberShifts(reader: Reader, member: Member, period: Period): Promise<Shift[]> {
  return reader.query(getShiftsCollection(member.teamId), (query) =>
    createOverlapQuery(period)(query.where('userId', '==', member.id)),
  );
}
