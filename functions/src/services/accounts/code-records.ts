import { z } from 'zod';
import { defineCollection } from '@/domain/collections';
import { dateTimeSchema } from '@/domain/primitives';
import { hashParts } from '../../identifiers';
import { MAX_FAILED_ATTEMPT_COUNT } from './code-limits';

const codeTargetSchema = z.object({
  purpose: z.enum(['sign_in', 'verify_phone']),
  channel: z.enum(['mail', 'sms']),
  address: z.string(),
  /** Null for an address without an account, which gets the same record and no message. */
  owner: z.object({ teamId: z.string(), userId: z.string() }).nullable(),
});
export type CodeTarget = z.infer<typeof codeTargetSchema>;

const pendingCodeSchema = codeTargetSchema.extend({
  requestId: z.string(),
  /** Null until the code is generated, at the moment of sending. */
  codeHash: z.string().nullable(),
  failedAttemptCount: z.int(),
  validUntil: dateTimeSchema,
});
export type PendingCode = z.infer<typeof pendingCodeSchema>;

const codeRecordSchema = z.object({
  id: z.string(),
  pendingCode: pendingCodeSchema.nullable(),
  requestTimes: z.array(dateTimeSchema),
  expiresAt: dateTimeSchema,
});
type CodeRecord = z.infer<typeof codeRecordSchema>;

/** Every request and every attempt writes its record, so concurrent ones are counted one after the other. */
export const codeRecordsCollection = defineCollection('oneTimeCodes', codeRecordSchema);

export function getSignInRecordId(address: string): string {
  return hashParts('sign_in', address);
}

/** Keyed by member, so that changing the number does not reset the limits. */
export function getPhoneVerificationRecordId(userId: string): string {
  return hashParts('verify_phone', userId);
}

export function hashCode({ requestId }: PendingCode, code: string): string {
  return hashParts(requestId, code);
}

/** Returns the record's code while it accepts attempts. */
export function getUsableCode(record: CodeRecord | null, now: Date): PendingCode | null {
  const pendingCode = record?.pendingCode;
  if (!pendingCode || pendingCode.validUntil <= now) return null;
  return pendingCode.failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT ? pendingCode : null;
}
