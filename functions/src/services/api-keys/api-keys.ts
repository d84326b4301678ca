import { z } from 'zod';
import { defineCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import { dateTimeSchema } from '@/domain/primitives';
import type { Reader } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import { generateSecret, hashParts } from '../../identifiers';

export const API_KEY_PREFIX = 'rw_';

const storedApiKeySchema = z.object({
  /** The hash of the key. */
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  /** The key's last four characters, by which its owner recognises it. */
  suffix: z.string(),
  createdAt: dateTimeSchema,
});
export type StoredApiKey = z.infer<typeof storedApiKeySchema>;

export const apiKeysCollection = defineCollection('apiKeys', storedApiKeySchema);

/** Returns the key itself, which is not stored. */
export function createApiKey(transaction: Transaction, owner: Member, name: string): StoredApiKey & { key: string } {
  const key = API_KEY_PREFIX + generateSecret();
  const apiKey = { id: hashParts(key), userId: owner.id, name, suffix: key.slice(-4), createdAt: transaction.now };
  transaction.create(apiKeysCollection, apiKey);
  return { ...apiKey, key };
}

export function findApiKey(reader: Reader, key: string): Promise<StoredApiKey | null> {
  return reader.get(apiKeysCollection, hashParts(key));
}
