import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { isTemporaryFailure } from '@/domain/delivery';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@/domain/one-time-code';
import { SECOND_MS } from '@/domain/primitives';
import type { SendResult } from '../../adapters/senders';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/run-transaction';
import type { Transaction } from '../../db/transaction';
import { ApiError } from '../../http/api-error';
import { generateId } from '../../identifiers';
import { implementRetriedTask } from '../../tasks/retried-task';
import { defineTaskType, scheduleTask } from '../../tasks/task';
import { codeRecordsCollection, type CodeTarget, getUsableCode, hashCode } from './code-records';

const RETRY_DELAYS_MS = [5 * SECOND_MS, 20 * SECOND_MS];
const CODE_NAMES = { sign_in: 'sign-in code', verify_phone: 'verification code' };
const UNAVAILABLE_MESSAGES = {
  mail: "This Rousewell server can't send email yet. Ask whoever runs it.",
  sms: "This Rousewell server can't send text messages yet. Ask whoever runs it.",
};

const codeReferenceSchema = z.object({ recordId: z.string(), requestId: z.string() });
export type CodeReference = z.infer<typeof codeReferenceSchema>;

const sendCodeTaskType = defineTaskType('sendCode', codeReferenceSchema);

export function assertChannelConfigured({ senders }: ServerContext, channel: CodeTarget['channel']): void {
  if (!senders[channel].isConfigured) throw new ApiError(409, 'channel_not_configured', UNAVAILABLE_MESSAGES[channel]);
}

function formatCodeMessage({ purpose, channel }: CodeTarget, code: string) {
  const sentences = [
    `${code} is your Rousewell ${CODE_NAMES[purpose]}.`,
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Don't share it.`,
    "If you didn't ask for it, ignore this message.",
  ];
  return { subject: `Your Rousewell ${CODE_NAMES[purpose]}`, text: sentences.join(channel === 'mail' ? '\n\n' : ' ') };
}

/**
 * Generates the code, stores its hash and sends it, so that the code itself is never stored. Resolves with null if
 * the address has no account, or if the request was replaced, used or has expired.
 */
export async function sendCode(
  context: ServerContext,
  { recordId, requestId }: CodeReference,
): Promise<SendResult | null> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const target = await runTransaction(context, async (transaction) => {
    const pendingCode = getUsableCode(await transaction.get(codeRecordsCollection, recordId), transaction.now);
    if (pendingCode?.requestId !== requestId || !pendingCode.owner) return null;
    const codeHash = hashCode(pendingCode, code);
    transaction.update(codeRecordsCollection, recordId, { pendingCode: { ...pendingCode, codeHash } });
    return pendingCode;
  });
  if (!target?.owner) return null;

  const envelope = { ...target.owner, alertId: null, to: target.address };
  const { subject, text } = formatCodeMessage(target, code);
  const result = await (target.channel === 'mail'
    ? context.senders.mail.send({ ...envelope, subject, text })
    : context.senders.sms.send({ ...envelope, text }));
  if (result.status === 'failed') {
    context.logger.warn('code not sent', { userId: envelope.userId, channel: target.channel, failure: result.failure });
  }
  return result;
}

/** Sends outside the request, so that neither the response's duration nor a gateway failure reveals an account. */
export function scheduleCodeSend(transaction: Transaction, reference: CodeReference): void {
  scheduleTask(transaction, sendCodeTaskType, { key: generateId(), dueAt: transaction.now, payload: reference });
}

export const sendCodeTaskHandler = implementRetriedTask(
  sendCodeTaskType,
  RETRY_DELAYS_MS,
  async ({ context, payload }) => {
    const result = await sendCode(context, payload);
    return result?.status === 'failed' && isTemporaryFailure(result.failure) ? 'retry' : 'done';
  },
);
