import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { defineCollection, getSourcesCollection } from '@/domain/collections';
import { type FieldMapping, fieldMappingSchema } from '@/domain/field-mapping';
import type { Source } from '@/domain/source';
import type { ServerConfig } from '../../context';
import type { Reader } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import { createNotFoundError } from '../../http/api-error';
import { generateSecret, hashParts } from '../../identifiers';

const sourceCredentialSchema = z.object({
  /** The hash of `token`. */
  id: z.string(),
  teamId: z.string(),
  sourceId: z.string(),
  /** The last segment of the webhook URL, or the local part of the inbound address. */
  token: z.string(),
  fieldMapping: fieldMappingSchema.nullable(),
});
export type SourceCredential = z.infer<typeof sourceCredentialSchema>;

export const sourceCredentialsCollection = defineCollection('sourceCredentials', sourceCredentialSchema);

/** Returns the new token. */
export function createCredential(transaction: Transaction, source: Source, fieldMapping: FieldMapping | null): string {
  const token = generateSecret();
  const credential = { id: hashParts(token), teamId: source.teamId, sourceId: source.id, token, fieldMapping };
  transaction.create(sourceCredentialsCollection, credential);
  return token;
}

/** Throws a 404 if the source has been deleted since it was read. */
export async function getCredential(reader: Reader, source: Source): Promise<SourceCredential> {
  const [credential] = await reader.query(sourceCredentialsCollection, (query) =>
    query.where('sourceId', '==', source.id),
  );
  if (!credential) throw createNotFoundError('source');
  return credential;
}

export async function regenerateToken(transaction: Transaction, source: Source): Promise<void> {
  const { id, fieldMapping } = await getCredential(transaction, source);
  transaction.delete(sourceCredentialsCollection, id);
  createCredential(transaction, source, fieldMapping);
}

/**
 * The source that each recently used token belongs to, which never changes. Knowing it lets a request read the source
 * together with the credential instead of after it. The credential is still read, so a revoked token fails at once.
 */
const sourceKeyByTokenHash = new LRUCache<string, Pick<SourceCredential, 'teamId' | 'sourceId'>>({ max: 10_000 });

export async function findSourceByToken(
  reader: Reader,
  token: string,
): Promise<{ source: Source; credential: SourceCredential } | null> {
  const tokenHash = hashParts(token);
  const credentialRead = reader.get(sourceCredentialsCollection, tokenHash);
  const sourceKey = sourceKeyByTokenHash.get(tokenHash) ?? (await credentialRead);
  if (!sourceKey) return null;
  const { teamId, sourceId } = sourceKey;
  sourceKeyByTokenHash.set(tokenHash, { teamId, sourceId });

  const [credential, source] = await Promise.all([credentialRead, reader.get(getSourcesCollection(teamId), sourceId)]);
  return source && credential && { source, credential };
}

export function formatWebhookUrl(config: ServerConfig, token: string): string {
  return `${config.apiUrl}/webhooks/${token}`;
}

export function formatInboundAddress(config: ServerConfig, token: string): string {
  return `${token}@${config.inboundMailDomain}`;
}
