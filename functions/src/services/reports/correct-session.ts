import { z } from 'zod';
import type { CorrectionInput } from '@/domain/api/report-endpoints';
import { defineCollection, membersCollection } from '@/domain/collections';
import {
  type DutySession,
  dutySessionSchema,
  getDutySessionsCollection,
  getSessionMinutes,
} from '@/domain/duty-session';
import type { Member } from '@/domain/member';
import { containsTime, isOverlapping, type Period } from '@/domain/period';
import { formatZonePeriod } from '@/domain/zone-format';
import type { Transaction } from '../../db/transaction';
import { createFieldError, createNotFoundError } from '../../http/api-error';
import { setDuty } from '../duty/duty-sessions';
import { getTeamZone } from '../duty/time-zone';
import { getSessionPeriods, listMemberSessions } from './member-sessions';

/** Every corrected version of a member's sessions. The id is the sequence number. */
export const getCorrectionLogCollection = (teamId: string, userId: string) =>
  defineCollection(
    `teams/${teamId}/members/${userId}/dutyCorrections`,
    z.object({ id: z.string(), sequenceNumber: z.int(), session: dutySessionSchema }),
  );

async function assertNoOverlap(transaction: Transaction, session: DutySession, period: Period): Promise<void> {
  const member = await transaction.getRequired(membersCollection, session.userId);
  const sessions = await listMemberSessions(transaction, member, period);
  const otherSessions = sessions.filter(({ id }) => id !== session.id);
  const conflict = getSessionPeriods(member, otherSessions, transaction.now).find((other) =>
    isOverlapping(other, period),
  );
  if (!conflict) return;
  const zone = await getTeamZone(transaction, session.teamId);
  const field = containsTime(conflict, period.start) || conflict.start < session.start ? 'start' : 'end';
  throw createFieldError(field, `This overlaps the session ${formatZonePeriod(zone, conflict)}`);
}

/** Replaces the session's times, and ends it if it is running. The times as first recorded are kept. */
export async function correctSession(
  transaction: Transaction,
  manager: Member,
  sessionId: string,
  { start, end, reason }: CorrectionInput,
): Promise<DutySession> {
  const sessionsCollection = getDutySessionsCollection(manager.teamId);
  const session = await transaction.get(sessionsCollection, sessionId);
  if (!session) throw createNotFoundError('session');
  if (end > transaction.now) throw createFieldError('end', 'The end must not be in the future');

  // Simultaneous corrections claim the same sequence number, so one of them repeats the overlap check.
  const logCollection = getCorrectionLogCollection(session.teamId, session.userId);
  const [lastEntry] = await transaction.query(logCollection, (query) =>
    query.orderBy('sequenceNumber', 'desc').limit(1),
  );
  const sequenceNumber = (lastEntry?.sequenceNumber ?? 0) + 1;

  if (session.end === null) await setDuty(transaction, session.userId, false);
  await assertNoOverlap(transaction, session, { start, end });

  const original = session.correction ?? { originalStart: session.start, originalEnd: session.end };
  const correction = { ...original, correctedBy: manager.id, correctedAt: transaction.now, reason };
  const correctedSession = { ...session, start, end, minutes: getSessionMinutes(start, end), correction };
  transaction.set(sessionsCollection, correctedSession);
  transaction.create(logCollection, { id: String(sequenceNumber), sequenceNumber, session: correctedSession });
  return correctedSession;
}
