import { createHmac } from 'node:crypto';
import type { BillingEvent, BillingOutcome } from '@/domain/api/billing-endpoints';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import type { ServerContext } from '../../context';
import { claimOnce } from '../../db/receipts';
import type { Transaction } from '../../db/transaction';
import { ApiError, createFieldError } from '../../http/api-error';
import { isSameSecret } from '../../identifiers';
import { setPlan } from './set-plan';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
const EVENT_ID_LIFETIME_MS = 30 * DAY_MS;

interface SignedRequest {
  /** Unix time in seconds. */
  timestamp: string;
  /** Hex HMAC-SHA256 of `<timestamp>.<body>`. */
  signature: string;
  body: Buffer;
}

export function assertValidSignature({ config, clock }: ServerContext, { timestamp, signature, body }: SignedRequest) {
  const secret = config.billingWebhookSecret;
  const expectedSignature =
    secret === null ? null : createHmac('sha256', secret).update(`${timestamp}.`).update(body).digest('hex');
  if (!isSameSecret(signature.toLowerCase(), expectedSignature)) {
    throw new ApiError(401, 'invalid_signature', 'Billing-Signature does not match Billing-Timestamp and the body');
  }
  const isRecent = Math.abs(clock.now().getTime() - Number(timestamp) * SECOND_MS) <= CLOCK_TOLERANCE_MS;
  if (!isRecent) {
    const message = `Billing-Timestamp must be Unix seconds within ${CLOCK_TOLERANCE_MS / MINUTE_MS} minutes of now`;
    throw new ApiError(401, 'invalid_timestamp', message);
  }
}

export async function applyBillingEvent(transaction: Transaction, event: BillingEvent): Promise<BillingOutcome> {
  // An event from the future would supersede every change until then.
  if (event.occurredAt.getTime() > transaction.now.getTime() + CLOCK_TOLERANCE_MS) {
    throw createFieldError('occurredAt', 'This time is in the future');
  }
  if (!(await claimOnce(transaction, ['billing-event', event.id], EVENT_ID_LIFETIME_MS))) return 'duplicate';
  const decidedAt = event.occurredAt < transaction.now ? event.occurredAt : transaction.now;
  return setPlan(transaction, event.teamId, event.plan, decidedAt);
}
