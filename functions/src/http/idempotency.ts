import { z } from 'zod';
import { DAY_MS } from '@/domain/primitives';
import { findReceipt, storeReceipt } from '../db/receipts';
import type { Transaction } from '../db/transaction';
import { hashParts } from '../identifiers';
import { ApiError } from './api-error';

const IDEMPOTENCY_PERIOD_MS = 7 * DAY_MS;

const storedResponseSchema = z.object({ bodyHash: z.string(), response: z.unknown().optional() });

interface IdempotentRequest {
  /** The caller, the path and the `Idempotency-Key`. */
  scope: string[];
  body: unknown;
}

/** Runs `execute` unless this request has succeeded before. The response is stored in the commit of its writes. */
export async function executeOnce(
  transaction: Transaction,
  { scope, body }: IdempotentRequest,
  execute: () => unknown,
): Promise<unknown> {
  const receiptKey = ['request', ...scope];
  const bodyHash = hashParts(JSON.stringify(body ?? null));
  const receipt = await findReceipt(transaction, receiptKey);
  if (receipt === null) {
    const response = await execute();
    storeReceipt(transaction, receiptKey, JSON.stringify({ bodyHash, response }), IDEMPOTENCY_PERIOD_MS);
    return response;
  }
  const stored = storedResponseSchema.parse(JSON.parse(receipt));
  if (stored.bodyHash !== bodyHash) {
    throw new ApiError(422, 'idempotency_key_reused', 'This Idempotency-Key was already used with another body');
  }
  return stored.response;
}
