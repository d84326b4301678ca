import { addMilliseconds } from 'date-fns/addMilliseconds';
import { z } from 'zod';
import { defineCollection, membersCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import {
  MAX_PASSKEY_COUNT,
  type Passkey,
  type PasskeyOptions,
  type PasskeyProof,
  passkeySchema,
} from '@/domain/passkey';
import { dateTimeSchema } from '@/domain/primitives';
import type { ServerContext } from '../../context';
import type { Reader } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import { ApiError } from '../../http/api-error';
import { hashParts } from '../../identifiers';
import {
  CEREMONY_TIMEOUT_MS,
  generateCreationOptions,
  generateRequestOptions,
  publicKeyCredentialSchema,
  verifyAssertion,
  verifyCreation,
} from './webauthn';

/** A document's id is the hash of its credential id. */
const passkeysCollection = defineCollection(
  'passkeys',
  passkeySchema.extend({ ...publicKeyCredentialSchema.shape, userId: z.string() }),
);

/** `userId` is the member who is adding a passkey, or null for a sign-in. */
const challengesCollection = defineCollection(
  'passkeyChallenges',
  z.object({ id: z.string(), userId: z.string().nullable(), expiresAt: dateTimeSchema }),
);

function storeChallenge(transaction: Transaction, { challenge }: PasskeyOptions, userId: string | null): void {
  const expiresAt = addMilliseconds(transaction.now, CEREMONY_TIMEOUT_MS);
  transaction.create(challengesCollection, { id: hashParts(challenge), userId, expiresAt });
}

async function consumeChallenge(transaction: Transaction, { challenge }: PasskeyProof, userId: string | null) {
  const stored = await transaction.get(challengesCollection, hashParts(challenge));
  if (!stored || stored.userId !== userId || stored.expiresAt <= transaction.now) {
    throw new ApiError(400, 'expired_challenge', 'That took too long. Try again.');
  }
  transaction.delete(challengesCollection, stored.id);
}

function createInvalidPasskeyError(): ApiError {
  return new ApiError(400, 'invalid_passkey', "The passkey couldn't be verified. Try again.");
}

function listStoredPasskeys(reader: Reader, userId: string) {
  return reader.query(passkeysCollection, (query) => query.where('userId', '==', userId));
}

function assertBelowLimit(passkeys: readonly Passkey[]): void {
  if (passkeys.length < MAX_PASSKEY_COUNT) return;
  throw new ApiError(409, 'too_many_passkeys', `You have ${MAX_PASSKEY_COUNT} passkeys. Remove one first.`);
}

export async function listPasskeys(reader: Reader, userId: string): Promise<Passkey[]> {
  const passkeys = (await listStoredPasskeys(reader, userId)).map((passkey) => passkeySchema.parse(passkey));
  return passkeys.sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime());
}

export async function startPasskeyCreation(context: ServerContext, transaction: Transaction, member: Member) {
  const passkeys = await listStoredPasskeys(transaction, member.id);
  assertBelowLimit(passkeys);
  const options = await generateCreationOptions(context, member, passkeys);
  storeChallenge(transaction, options, member.id);
  return options;
}

export async function addPasskey(
  context: ServerContext,
  transaction: Transaction,
  { userId, name, ...proof }: PasskeyProof & { userId: string; name: string },
): Promise<Passkey> {
  await consumeChallenge(transaction, proof, userId);
  assertBelowLimit(await listStoredPasskeys(transaction, userId));
  const credential = await verifyCreation(context, proof);
  if (!credential) throw createInvalidPasskeyError();
  const passkey = { id: hashParts(credential.credentialId), name, createdAt: transaction.now, lastUsedAt: null };
  if (await transaction.get(passkeysCollection, passkey.id)) {
    throw new ApiError(409, 'passkey_exists', 'This passkey was already added');
  }
  transaction.create(passkeysCollection, { ...passkey, ...credential, userId });
  return passkey;
}

/** Succeeds for a passkey that is gone or belongs to another member: either way it does not sign `userId` in. */
export async function removePasskey(transaction: Transaction, userId: string, passkeyId: string): Promise<void> {
  const passkey = await transaction.get(passkeysCollection, passkeyId);
  if (passkey?.userId === userId) transaction.delete(passkeysCollection, passkeyId);
}

export async function removeAllPasskeys(transaction: Transaction, userId: string): Promise<void> {
  for (const { id } of await listStoredPasskeys(transaction, userId)) transaction.delete(passkeysCollection, id);
}

export async function startPasskeySignIn(context: ServerContext, transaction: Transaction): Promise<PasskeyOptions> {
  const options = await generateRequestOptions(context);
  storeChallenge(transaction, options, null);
  return options;
}

/** Resolves with a custom token. */
export async function signInWithPasskey(context: ServerContext, transaction: Transaction, proof: PasskeyProof) {
  await consumeChallenge(transaction, proof, null);
  const credentialId = proof.credential.id;
  if (typeof credentialId !== 'string') throw createInvalidPasskeyError();
  const passkey = await transaction.get(passkeysCollection, hashParts(credentialId));
  const member = passkey && (await transaction.get(membersCollection, passkey.userId));
  if (!passkey || !member?.isActive) {
    throw new ApiError(400, 'unknown_passkey', 'This passkey was removed. Sign in with a code.');
  }
  const counter = await verifyAssertion(context, proof, passkey);
  if (counter === null) throw createInvalidPasskeyError();
  transaction.update(passkeysCollection, passkey.id, { counter, lastUsedAt: transaction.now });
  return context.auth.createCustomToken(member.id);
}
