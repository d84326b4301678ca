import { type DutySession, getDutySessionsCollection } from '@/domain/duty-session';
import type { Member } from '@/domain/member';
import type { Period } from '@/domain/period';
import type { QueryBuilder, Reader } from '../../db/database';
import { createRangeTooLargeError } from './report-scope';

export const MAX_SESSION_COUNT = 3000;

/**
 * Resolves with the member's sessions that overlap `period`, newest first. A member's sessions never overlap each
 * other, so of those that start earlier only the latest can reach into `period`, however long it is.
 */
export async function listMemberSessions(reader: Reader, member: Member, period: Period): Promise<DutySession[]> {
  const querySessions = (buildQuery: QueryBuilder) =>
    reader.query(getDutySessionsCollection(member.teamId), (query) =>
      buildQuery(query.where('userId', '==', member.id).orderBy('start', 'desc').orderBy('end', 'desc')),
    );
  const [startedSessions, earlierSessions] = await Promise.all([
    querySessions((query) =>
      query
        .where('start', '>=', period.start)
        .where('start', '<', period.end)
        .limit(MAX_SESSION_COUNT + 1),
    ),
    querySessions((query) => query.where('start', '<', period.start).limit(1)),
  ]);
  if (startedSessions.length > MAX_SESSION_COUNT) {
    throw createRangeTooLargeError(MAX_SESSION_COUNT, `duty sessions of ${member.displayName}`);
  }
  return [...startedSessions, ...earlierSessions.filter(({ end }) => end === null || end > period.start)];
}

/** The running session comes from `member.onDutySince`, since a member can be on duty without a stored session. */
export function getSessionPeriods(member: Member, sessions: readonly DutySession[], now: Date): Period[] {
  const closedPeriods = sessions.flatMap(({ start, end }) => (end ? { start, end } : []));
  return member.onDutySince ? [{ start: member.onDutySince, end: now }, ...closedPeriods] : closedPeriods;
}
