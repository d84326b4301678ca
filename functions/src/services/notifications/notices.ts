import { z } from 'zod';
import { channelSchema } from '@/domain/channel';
import { teamsCollection } from '@/domain/collections';
import { isTemporaryFailure } from '@/domain/delivery';
import type { Member } from '@/domain/member';
import { MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import type { SendResult } from '../../adapters/senders';
import type { Transaction } from '../../db/transaction';
import { generateId } from '../../identifiers';
import { implementRetriedTask } from '../../tasks/retried-task';
import { defineTaskType, scheduleTask } from '../../tasks/task';
import { listDevices } from '../devices/devices';
import { getActiveMembers } from '../teams/members';
import { type Message, messageSchema } from './messages';
import { sendMessage } from './send-message';
import { resolveTarget, type Target } from './targets';

const RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 5 * MINUTE_MS];

const recipientSchema = z.object({ teamId: z.string(), userId: z.string() });
const messageTaskType = defineTaskType(
  'message',
  recipientSchema.extend({ channel: channelSchema, message: messageSchema }),
);
const mailTaskType = defineTaskType(
  'mail',
  recipientSchema.extend({ to: z.string(), subject: z.string(), text: z.string() }),
);

/** Sends a message that has no delivery record. The scheduler picks it up as soon as `transaction` commits. */
export function scheduleMessage(transaction: Transaction, { member, channel }: Target, message: Message): void {
  const payload = { teamId: member.teamId, userId: member.id, channel, message };
  scheduleTask(transaction, messageTaskType, { key: generateId(), dueAt: transaction.now, payload });
}

export interface Notice {
  kind?: 'notice' | 'chat';
  title: string;
  body: string;
  /** One of `links`. */
  link: string;
}

/** Sends a push that does not sound like an alert. */
export function schedulePushNotice(transaction: Transaction, members: readonly Member[], notice: Notice): void {
  const push = { kind: 'notice' as const, ...notice, severity: null, alertId: null };
  for (const member of members) {
    scheduleMessage(transaction, { member, channel: 'push' }, { push, sms: notice.body, voice: notice.body });
  }
}

export function scheduleMail(
  transaction: Transaction,
  members: readonly Member[],
  mail: { subject: string; text: string },
): void {
  for (const { id, teamId, email } of members) {
    const payload = { teamId, userId: id, to: email, ...mail };
    scheduleTask(transaction, mailTaskType, { key: generateId(), dueAt: transaction.now, payload });
  }
}

function getOutcome(results: SendResult[]): 'done' | 'retry' {
  const isSent = results.some(({ status }) => status === 'sent');
  const canRetry = results.some((result) => result.status === 'failed' && isTemporaryFailure(result.failure));
  return !isSent && canRetry ? 'retry' : 'done';
}

export const messageTaskHandler = implementRetriedTask(
  messageTaskType,
  RETRY_DELAYS_MS,
  async ({ context, payload }) => {
    const { teamId, userId, channel, message } = payload;
    const [team, [member], devices] = await Promise.all([
      context.db.getRequired(teamsCollection, teamId),
      getActiveMembers(context.db, teamId, [userId]),
      listDevices(context.db, [userId]),
    ]);
    const resolution = member && resolveTarget(team, { member, channel }, devices);
    if (resolution?.status !== 'reachable') return 'done';
    const sends = resolution.destinations.map((destination) => sendMessage(context, destination, message));
    return getOutcome(await Promise.all(sends));
  },
);

export const mailTaskHandler = implementRetriedTask(mailTaskType, RETRY_DELAYS_MS, async ({ context, payload }) => {
  const result = await context.senders.mail.send({ ...payload, alertId: null });
  if (result.status === 'failed')
    context.logger.warn('mail failed', { userId: payload.userId, failure: result.failure });
  return getOutcome([result]);
});
