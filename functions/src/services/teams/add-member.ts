import { z } from 'zod';
import { defineCollection, membersCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import { DEFAULT_SOUND_BY_SEVERITY } from '@/domain/sound';
import type { Reader } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import { createFieldError } from '../../http/api-error';
import { generateId, hashParts } from '../../identifiers';

/** One document per address, so that concurrent invitations cannot give an address two active accounts. */
const emailClaimsCollection = defineCollection('emailClaims', z.object({ id: z.string(), userId: z.string() }));

/** `email` must be normalised by `emailSchema`. */
export async function findActiveMemberByEmail(reader: Reader, email: string): Promise<Member | null> {
  const claim = await reader.get(emailClaimsCollection, hashParts(email));
  const member = claim && (await reader.get(membersCollection, claim.userId));
  return member?.isActive ? member : null;
}

export function releaseEmailClaim(transaction: Transaction, { email }: Member): void {
  transaction.delete(emailClaimsCollection, hashParts(email));
}

export type NewMember = Pick<Member, 'teamId' | 'email' | 'displayName' | 'role'>;

/** Creates the account. Its Firebase Auth user appears at the first sign-in with a custom token. */
export async function addMember(transaction: Transaction, newMember: NewMember): Promise<Member> {
  if (await findActiveMemberByEmail(transaction, newMember.email)) {
    throw createFieldError('email', 'This address already has an account');
  }
  const member: Member = {
    ...newMember,
    id: generateId(),
    photoUrl: null,
    phone: null,
    isActive: true,
    onDuty: false,
    onDutySince: null,
    isReachable: false,
    soundBySeverity: DEFAULT_SOUND_BY_SEVERITY,
    smsEnabled: false,
    voiceEnabled: false,
    createdAt: transaction.now,
  };
  transaction.create(membersCollection, member);
  transaction.set(emailClaimsCollection, { id: hashParts(member.email), userId: member.id });
  return member;
}
