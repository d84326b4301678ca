import { type ApiKey, apiKeySchema } from '@/domain/api-key';
import { defineCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import type { Reader } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import { generateSecret, hashParts } from '../../identifiers';

export const API_KEY_PREFIX = 'rw_';

export const apiKeysCollection = defineCollection('apiKeys', apiKeySchema);

/** Returns the key itself, which is not stored. */
export function createApiKey(transaction: Transaction, owner: Member, name: string): ApiKey & { key: string } {
  const key = API_KEY_PREFIX + generateSecret();
  const apiKey = { id: hashParts(key), userId: owner.id, name, suffix: key.slice(-4), createdAt: transaction.now };
  transaction.create(apiKeysCollection, apiKey);
  return { ...apiKey, key };
}

export function findApiKey(reader: Reader, key: string): Promise<ApiKey | null> {
  return reader.get(apiKeysCollection, hashParts(key));
}

/** Newest first. */
export async function listApiKeys(reader: Reader, userId: string): Promise<ApiKey[]> {
  const apiKeys = await reader.query(apiKeysCollection, (query) => query.where('userId', '==', userId));
  return apiKeys.sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime());
}
