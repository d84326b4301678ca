import { z } from 'zod';
import { defineCollection, getSourcesCollection } from '@/domain/collections';
import { fieldMappingSchema } from '@/domain/field-mapping';
import type { Source } from '@/domain/source';
import type { ServerConfig } from '../../context';
import type { Reader } from '../../db/database';
import { hashParts } from '../../identifiers';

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

export async function findSourceByToken(
  reader: Reader,
  token: string,
): Promise<{ source: Source; credential: SourceCredential } | null> {
  const credential = await reader.get(sourceCredentialsCollection, hashParts(token));
  const source = credential && (await reader.get(getSourcesCollection(credential.teamId), credential.sourceId));
  return source && credential && { source, credential };
}

export function formatWebhookUrl(config: ServerConfig, token: string): string {
  return `${config.apiUrl}/webhooks/${token}`;
}

export function formatInboundAddress(config: ServerConfig, token: string): string {
  return `${token}@${config.inboundMailDomain}`;
}
