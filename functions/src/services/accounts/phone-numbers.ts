import { z } from 'zod';
import { defineCollection, membersCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import type { CodeRequestResult } from '@/domain/one-time-code';
import type { ServerContext } from '../../context';
import type { Reader } from '../../db/database';
import { runTransaction } from '../../db/run-transaction';
import type { Transaction } from '../../db/transaction';
import { ApiError, createFieldError } from '../../http/api-error';
import { hashParts } from '../../identifiers';
import { codeRecordsCollection, getPhoneVerificationRecordId } from './code-records';
import { parsePhoneNumber } from './parse-phone-number';
import { createCodeError, redeemCode } from './redeem-code';
import { requestCode } from './request-code';
import { assertChannelConfigured, sendCode } from './send-code';

/** One document per number, so that concurrent verifications cannot give a number to two accounts. */
const phoneClaimsCollection = defineCollection('phoneClaims', z.object({ id: z.string(), userId: z.string() }));

/** `phone` is in E.164. */
export async function findActiveMemberByPhone(reader: Reader, phone: string): Promise<Member | null> {
  const [member] = await reader.query(membersCollection, (query) =>
    query.where('phone', '==', phone).where('isActive', '==', true).limit(1),
  );
  return member ?? null;
}

/** Resolves with the number in E.164, or throws a 400 for `field`. */
export async function parsePhoneField(field: string, input: string, region?: string | null): Promise<string> {
  const result = await parsePhoneNumber(input, region);
  if (result.status === 'invalid') throw createFieldError(field, result.message);
  return result.phone;
}

export function releasePhoneClaim(transaction: Transaction, { phone }: Member): void {
  if (phone) transaction.delete(phoneClaimsCollection, hashParts(phone));
}

/** Sends within the request, unlike a sign-in code, so that the member learns of a failure. */
export async function requestPhoneCode(
  context: ServerContext,
  member: Member,
  phone: string,
): Promise<CodeRequestResult> {
  assertChannelConfigured(context, 'sms');
  if (phone === member.phone) throw createFieldError('phone', 'This is already your number');
  const recordId = getPhoneVerificationRecordId(member.id);
  const owner = { teamId: member.teamId, userId: member.id };
  const { result, codeToSend } = await runTransaction(context, (transaction) =>
    requestCode(transaction, recordId, { purpose: 'verify_phone', channel: 'sms', address: phone, owner }),
  );
  const sendResult = codeToSend && (await sendCode(context, codeToSend));
  if (sendResult?.status !== 'failed') return result;

  await runTransaction(context, (transaction) =>
    transaction.update(codeRecordsCollection, recordId, { pendingCode: null }),
  );
  throw new ApiError(502, 'text_not_sent', "The code couldn't be sent to this number. Check it and try again.");
}

export function confirmPhone(context: ServerContext, userId: string, code: string): Promise<void> {
  const recordId = getPhoneVerificationRecordId(userId);
  return redeemCode(context, { recordId, code }, async (transaction, { address: phone }) => {
    // The claim is read before the holder, so that the commit conflicts if the number is taken in between.
    await transaction.get(phoneClaimsCollection, hashParts(phone));
    const [member, holder] = await Promise.all([
      transaction.getRequired(membersCollection, userId),
      findActiveMemberByPhone(transaction, phone),
    ]);
    if (!member.isActive) throw createCodeError('expired_code');
    if (holder && holder.id !== userId) {
      throw new ApiError(409, 'phone_in_use', 'Another account has this number. Remove it there first.');
    }
    releasePhoneClaim(transaction, member);
    transaction.set(phoneClaimsCollection, { id: hashParts(phone), userId });
    transaction.update(membersCollection, userId, { phone });
  });
}

export async function removePhone(transaction: Transaction, userId: string): Promise<void> {
  releasePhoneClaim(transaction, await transaction.getRequired(membersCollection, userId));
  transaction.update(membersCollection, userId, { phone: null, smsEnabled: false, voiceEnabled: false });
}
