import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

/** Returns a random document id. Random ids spread writes evenly over Firestore's key range. */
export function generateId(): string {
  return randomBytes(10).toString('hex');
}

/** Returns 160 random bits as lower-case hex, which survives URLs and mail addresses unchanged. */
export function generateSecret(): string {
  return randomBytes(20).toString('hex');
}

/** Returns a document id derived from `parts`, which may hold any text, secrets included. */
export function hashParts(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}

/** Compares in constant time. A null `expected` matches nothing. */
export function isSameSecret(actual: string, expected: string | null): boolean {
  return expected !== null && timingSafeEqual(Buffer.from(hashParts(actual)), Buffer.from(hashParts(expected)));
}
