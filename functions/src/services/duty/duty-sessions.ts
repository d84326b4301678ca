import { addHours } from 'date-fns/addHours';
import { z } from 'zod';
import { membersCollection } from '@/domain/collections';
import { type DutySession, getDutySessionsCollection, getSessionMinutes } from '@/domain/duty-session';
import type { Member } from '@/domain/member';
import { links } from '@/domain/push-notification';
import type { Transaction } from '../../db/transaction';
import { createNotFoundError } from '../../http/api-error';
import { generateId } from '../../identifiers';
import { cancelTask, defineTaskType, implementTask, scheduleTask } from '../../tasks/task';
import { schedulePushNotice } from '../notifications/notices';

const LONG_SESSION_HOURS = 16;

const longSessionTaskType = defineTaskType('longSession', z.object({ userId: z.string() }));

function createSession({ id: userId, teamId }: Member, start: Date): DutySession {
  return { id: generateId(), teamId, userId, start, end: null, minutes: null, correction: null };
}

async function closeOpenSessions(transaction: Transaction, member: Member): Promise<void> {
  const collection = getDutySessionsCollection(member.teamId);
  const sessions = await transaction.query(collection, (query) =>
    query.where('userId', '==', member.id).where('end', '==', null),
  );
  // A member can be put on duty without a stored session, and that time counts too.
  if (sessions.length === 0 && member.onDutySince) sessions.push(createSession(member, member.onDutySince));
  for (const session of sessions) {
    const end = transaction.now;
    transaction.set(collection, { ...session, end, minutes: getSessionMinutes(session.start, end) });
  }
}

/** Closes any open session, and starts a new one if `onDuty`. Resolves with the updated member. */
export async function setDuty(transaction: Transaction, userId: string, onDuty: boolean): Promise<Member> {
  // Reading the member here makes two simultaneous toggles conflict, so that only one session stays open.
  const member = await transaction.getRequired(membersCollection, userId);
  // The member may have been removed since the request was authenticated, and nothing would close the session.
  if (onDuty && !member.isActive) throw createNotFoundError('member');
  await closeOpenSessions(transaction, member);
  if (onDuty) {
    transaction.create(getDutySessionsCollection(member.teamId), createSession(member, transaction.now));
    const dueAt = addHours(transaction.now, LONG_SESSION_HOURS);
    scheduleTask(transaction, longSessionTaskType, { key: userId, dueAt, payload: { userId } });
  } else {
    cancelTask(transaction, longSessionTaskType, userId);
  }
  const fields = { onDuty, onDutySince: onDuty ? transaction.now : null };
  transaction.update(membersCollection, userId, fields);
  return { ...member, ...fields };
}

export const longSessionTaskHandler = implementTask(longSessionTaskType, async ({ transaction, payload }) => {
  const member = await transaction.get(membersCollection, payload.userId);
  if (!member?.onDuty) return;
  schedulePushNotice(transaction, [member], {
    title: 'Still on duty?',
    body: `You have been on duty for ${LONG_SESSION_HOURS} hours. If you have finished, go off duty to keep your hours right.`,
    link: links.duty,
  });
});
