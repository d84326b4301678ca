import { z } from 'zod';
import { defineCollection, teamsCollection } from '@/domain/collections';
import { MAX_OUTBOUND_WEBHOOK_COUNT, type OutboundWebhook, outboundWebhookSchema } from '@/domain/outbound-webhook';
import type { Reader } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import { ApiError, createNotFoundError } from '../../http/api-error';
import { generateId } from '../../identifiers';
import { generateSigningSecret } from './signature';

const storedWebhookSchema = outboundWebhookSchema.extend({ secret: z.string() });
type StoredWebhook = z.infer<typeof storedWebhookSchema>;

/** No client reads it: it holds the signing secret, and a URL can hold a token. */
export const getOutboundWebhooksCollection = (teamId: string) =>
  defineCollection(`teams/${teamId}/outboundWebhooks`, storedWebhookSchema);

export function listWebhooks(reader: Reader, teamId: string): Promise<StoredWebhook[]> {
  return reader.query(getOutboundWebhooksCollection(teamId), (query) => query.orderBy('createdAt'));
}

/** Throws a 404 for an unknown webhook, and so for another team's. */
export async function getTeamWebhook(reader: Reader, teamId: string, webhookId: string): Promise<StoredWebhook> {
  const webhook = await reader.get(getOutboundWebhooksCollection(teamId), webhookId);
  if (!webhook) throw createNotFoundError('webhook');
  return webhook;
}

/** Reads the team first. Every addition and deletion writes it, so simultaneous ones conflict and count again. */
async function countWebhooks(transaction: Transaction, teamId: string): Promise<number> {
  await transaction.getRequired(teamsCollection, teamId);
  return transaction.count(getOutboundWebhooksCollection(teamId));
}

export async function createWebhook(
  transaction: Transaction,
  fields: Pick<OutboundWebhook, 'teamId' | 'url' | 'events'>,
): Promise<StoredWebhook> {
  const { teamId } = fields;
  if ((await countWebhooks(transaction, teamId)) >= MAX_OUTBOUND_WEBHOOK_COUNT) {
    throw new ApiError(
      409,
      'limit_reached',
      `A team can have ${MAX_OUTBOUND_WEBHOOK_COUNT} webhooks. Delete one first`,
    );
  }
  const secret = generateSigningSecret();
  const webhook = { ...fields, id: generateId(), secret, lastResult: null, createdAt: transaction.now };
  transaction.create(getOutboundWebhooksCollection(teamId), webhook);
  transaction.update(teamsCollection, teamId, { hasOutboundWebhooks: true });
  return webhook;
}

export async function deleteWebhook(transaction: Transaction, { id, teamId }: OutboundWebhook): Promise<void> {
  const webhookCount = await countWebhooks(transaction, teamId);
  transaction.delete(getOutboundWebhooksCollection(teamId), id);
  transaction.update(teamsCollection, teamId, { hasOutboundWebhooks: webhookCount > 1 });
}
