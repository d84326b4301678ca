import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { CODE_LIFETIME_MINUTES, type CodeRequestResult } from '@/domain/one-time-code';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import { formatCount } from '@/domain/text';
import type { Transaction } from '../../db/transaction';
import { ApiError } from '../../http/api-error';
import { generateSecret } from '../../identifiers';
import { getRequestDelayMs, REQUEST_HISTORY_MS } from './code-limits';
import { codeRecordsCollection, type CodeTarget, getUsableCode } from './code-records';
import type { CodeReference } from './send-code';

interface CodeRequest {
  result: CodeRequestResult;
  /** Null when the limits allow no new code and the previous one is still usable. */
  codeToSend: CodeReference | null;
}

function formatDelay(delayMs: number): string {
  if (delayMs > HOUR_MS) return formatCount(Math.ceil(delayMs / HOUR_MS), 'hour');
  if (delayMs > MINUTE_MS) return formatCount(Math.ceil(delayMs / MINUTE_MS), 'minute');
  return formatCount(Math.ceil(delayMs / SECOND_MS), 'second');
}

/** Replaces the record's code with one for `target`, which the caller then sends. Throws a 429 past the limits. */
export async function requestCode(
  transaction: Transaction,
  recordId: string,
  target: CodeTarget,
): Promise<CodeRequest> {
  const { now } = transaction;
  const record = await transaction.get(codeRecordsCollection, recordId);
  const historyStart = addMilliseconds(now, -REQUEST_HISTORY_MS);
  const previousTimes = record?.requestTimes.filter((time) => time > historyStart) ?? [];
  const getResult = (requestTimes: Date[]) => ({
    address: target.address,
    resendAfterSeconds: Math.ceil(getRequestDelayMs(requestTimes, now) / SECOND_MS),
  });

  const delayMs = getRequestDelayMs(previousTimes, now);
  if (delayMs > 0) {
    // A retry after a lost response must lead to the code field, because the first request's code was sent.
    const hasUsableCode = getUsableCode(record, now)?.address === target.address;
    if (hasUsableCode) return { result: getResult(previousTimes), codeToSend: null };
    throw new ApiError(429, 'too_many_codes', `Too many codes were requested. Try again in ${formatDelay(delayMs)}.`);
  }

  const requestId = generateSecret();
  const requestTimes = [...previousTimes, now];
  const validUntil = addMinutes(now, CODE_LIFETIME_MINUTES);
  transaction.set(codeRecordsCollection, {
    id: recordId,
    pendingCode: { ...target, requestId, codeHash: null, failedAttemptCount: 0, validUntil },
    requestTimes,
    expiresAt: addMilliseconds(now, REQUEST_HISTORY_MS),
  });
  return { result: getResult(requestTimes), codeToSend: { recordId, requestId } };
}
