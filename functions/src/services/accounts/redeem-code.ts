import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/run-transaction';
import type { Transaction } from '../../db/transaction';
import { ApiError } from '../../http/api-error';
import { isSameSecret } from '../../identifiers';
import { MAX_FAILED_ATTEMPT_COUNT } from './code-limits';
import { codeRecordsCollection, getUsableCode, hashCode, type PendingCode } from './code-records';

const REFUSAL_MESSAGES = {
  incorrect_code: "That code isn't right. Check it and try again.",
  too_many_attempts: 'Too many wrong codes. Send a new one.',
  expired_code: 'That code no longer works. Send a new one.',
};
type Refusal = keyof typeof REFUSAL_MESSAGES;

type Redemption<Result> = { status: 'redeemed'; result: Result } | { status: 'refused'; refusal: Refusal };

export function createCodeError(refusal: Refusal): ApiError {
  return new ApiError(400, refusal, REFUSAL_MESSAGES[refusal], { code: REFUSAL_MESSAGES[refusal] });
}

/**
 * Uses the code up, in one commit with the writes of `onRedeemed`. It runs a transaction of its own, because a failed
 * attempt must be stored before the refusal is thrown.
 */
export async function redeemCode<Result>(
  context: ServerContext,
  { recordId, code }: { recordId: string; code: string },
  onRedeemed: (transaction: Transaction, pendingCode: PendingCode) => Promise<Result>,
): Promise<Result> {
  const redemption = await runTransaction<Redemption<Result>>(context, async (transaction) => {
    const record = await transaction.get(codeRecordsCollection, recordId);
    const pendingCode = getUsableCode(record, transaction.now);
    if (!record || !pendingCode) return { status: 'refused', refusal: 'expired_code' };

    if (!isSameSecret(hashCode(pendingCode, code), pendingCode.codeHash)) {
      const failedAttemptCount = pendingCode.failedAttemptCount + 1;
      transaction.update(codeRecordsCollection, recordId, { pendingCode: { ...pendingCode, failedAttemptCount } });
      const refusal = failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT ? 'incorrect_code' : 'too_many_attempts';
      return { status: 'refused', refusal };
    }

    // A text costs money, so it counts towards the limits even when its code is used.
    const requestTimes = pendingCode.channel === 'sms' ? record.requestTimes : record.requestTimes.slice(0, -1);
    transaction.update(codeRecordsCollection, recordId, { pendingCode: null, requestTimes });
    return { status: 'redeemed', result: await onRedeemed(transaction, pendingCode) };
  });
  if (redemption.status === 'refused') throw createCodeError(redemption.refusal);
  return redemption.result;
}
