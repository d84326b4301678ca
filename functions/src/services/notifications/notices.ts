import { z } from 'zod';
import { isTemporaryFailure } from '@/domain/delivery';
import type { Member } from '@/domain/member';
import { MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import type { Transaction } from '../../db/transaction';
import { generateId } from '../../identifiers';
import { implementRetriedTask } from '../../tasks/retried-task';
import { defineTaskType, scheduleTask } from '../../tasks/task';
import { addressedMessageSchema, deliverMessage } from './deliver-message';

const RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 5 * MINUTE_MS];

const messageTaskType = defineTaskType('message', addressedMessageSchema);
const mailTaskType = defineTaskType(
  'mail',
  z.object({ teamId: z.string(), userId: z.string(), to: z.string(), subject: z.string(), text: z.string() }),
);

export interface Notice {
  kind?: 'notice' | 'chat';
  title: string;
  body: string;
  /** One of `links`. */
  link: string;
}

/** Sends a push that does not sound like an alert. The scheduler picks it up as soon as `transaction` commits. */
export function schedulePushNotice(transaction: Transaction, members: readonly Member[], notice: Notice): void {
  const push = { kind: 'notice' as const, ...notice, severity: null, alertId: null };
  const message = { push, sms: notice.body, voice: notice.body };
  for (const { id, teamId } of members) {
    const payload = { teamId, userId: id, channel: 'push' as const, message };
    scheduleTask(transaction, messageTaskType, { key: generateId(), dueAt: transaction.now, payload });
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

export const messageTaskHandler = implementRetriedTask(
  messageTaskType,
  RETRY_DELAYS_MS,
  async ({ context, payload }) => {
    const failure = await deliverMessage(context, payload);
    return failure && isTemporaryFailure(failure) ? 'retry' : 'done';
  },
);

export const mailTaskHandler = implementRetriedTask(mailTaskType, RETRY_DELAYS_MS, async ({ context, payload }) => {
  const result = await context.senders.mail.send({ ...payload, alertId: null });
  if (result.status === 'sent') return 'done';
  context.logger.warn('mail failed', { userId: payload.userId, failure: result.failure });
  return isTemporaryFailure(result.failure) ? 'retry' : 'done';
});
