import type { SignInAddress } from '@/domain/api/sign-in-endpoints';
import type { CodeRequestResult } from '@/domain/one-time-code';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/transaction';
import { findActiveMemberByEmail } from '../teams/add-member';
import { getSignInRecordId } from './code-records';
import { findActiveMemberByPhone, parsePhoneField } from './phone-numbers';
import { createCodeError, redeemCode } from './redeem-code';
import { requestCode } from './request-code';
import { assertChannelConfigured, scheduleCodeSend } from './send-code';

const METHODS = {
  email: { channel: 'mail', findMember: findActiveMemberByEmail },
  phone: { channel: 'sms', findMember: findActiveMemberByPhone },
} as const;

async function normalizeAddress(input: SignInAddress): Promise<string> {
  return input.method === 'email' ? input.address : parsePhoneField('address', input.address, input.region);
}

/** An address without an account passes through the same writes, limits and response. */
export async function requestSignInCode(
  context: ServerContext,
  transaction: Transaction,
  input: SignInAddress,
): Promise<CodeRequestResult> {
  const { channel, findMember } = METHODS[input.method];
  assertChannelConfigured(context, channel);
  const address = await normalizeAddress(input);
  const member = await findMember(transaction, address);
  const owner = member && { teamId: member.teamId, userId: member.id };
  const target = { purpose: 'sign_in' as const, channel, address, owner };
  const { result, codeToSend } = await requestCode(transaction, getSignInRecordId(address), target);
  if (codeToSend) scheduleCodeSend(transaction, codeToSend);
  return result;
}

/** Resolves with a custom token. If the token cannot be signed, the code stays usable. */
export async function signInWithCode(context: ServerContext, input: SignInAddress, code: string): Promise<string> {
  const address = await normalizeAddress(input);
  return redeemCode(context, { recordId: getSignInRecordId(address), code }, async (transaction, { owner }) => {
    // The member may have been removed, or have changed their number, since the code was sent.
    const member = await METHODS[input.method].findMember(transaction, address);
    if (!member || member.id !== owner?.userId) throw createCodeError('expired_code');
    return context.auth.createCustomToken(member.id);
  });
}
