import { z } from 'zod';
import { defineCollection } from '@/domain/collections';
import { dateTimeSchema } from '@/domain/primitives';
import { hashParts } from '../identifiers';
import type { Transaction } from './transaction';

const receiptsCollection = defineCollection(
  'receipts',
  z.object({ id: z.string(), value: z.string(), expiresAt: dateTimeSchema }),
);

/**
 * A receipt records that something was done, in the same commit as doing it. Of several transactions that find no
 * receipt for `key` and store one, exactly one commits; the others run again and find it.
 */
export async function findReceipt(transaction: Transaction, key: string[]): Promise<string | null> {
  const receipt = await transaction.get(receiptsCollection, hashParts(...key));
  return receipt && receipt.expiresAt > transaction.now ? receipt.value : null;
}

export function storeReceipt(transaction: Transaction, key: string[], value: string, lifetimeMs: number): void {
  const expiresAt = new Date(transaction.now.getTime() + lifetimeMs);
  transaction.set(receiptsCollection, { id: hashParts(...key), value, expiresAt });
}

/** Resolves with true at most once per `lifetimeMs` for one `key`. */
export async function claimOnce(transaction: Transaction, key: string[], lifetimeMs: number): Promise<boolean> {
  if ((await findReceipt(transaction, key)) !== null) return false;
  storeReceipt(transaction, key, '', lifetimeMs);
  return true;
}
