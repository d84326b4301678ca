import type { Member } from '@/domain/member';
import type { Transaction } from '../../db/transaction';
import { codeRecordsCollection, getPhoneVerificationRecordId, getSignInRecordId } from './code-records';
import { removeAllPasskeys } from './passkeys';
import { releasePhoneClaim } from './phone-numbers';

/** Deletes the member's passkeys, phone claim and codes. `member` must still hold its email address and number. */
export async function deleteSignInCredentials(transaction: Transaction, member: Member): Promise<void> {
  await removeAllPasskeys(transaction, member.id);
  releasePhoneClaim(transaction, member);
  transaction.delete(codeRecordsCollection, getPhoneVerificationRecordId(member.id));
  transaction.delete(codeRecordsCollection, getSignInRecordId(member.email));
  if (member.phone) transaction.delete(codeRecordsCollection, getSignInRecordId(member.phone));
}
