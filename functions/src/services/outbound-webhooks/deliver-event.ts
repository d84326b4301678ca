import { z } from 'zod';
import type { OutboundWebhook, WebhookResult } from '@/domain/outbound-webhook';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import { isRecentActivity } from '@/domain/source';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/run-transaction';
import type { Transaction } from '../../db/transaction';
import { generateId } from '../../identifiers';
import { implementRetriedTask } from '../../tasks/retried-task';
import { defineTaskType, implementTask, scheduleTask } from '../../tasks/task';
import { postFiltered } from './filtered-request';
import { getOutboundWebhooksCollection, listWebhooks } from './outbound-webhooks';
import { alertEventTaskType } from './publish-alert-event';
import { signEvent } from './signature';

const RETRY_DELAYS_MS = [5 * SECOND_MS, MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS, 2 * HOUR_MS, 6 * HOUR_MS];
const RETRIED_OUTCOMES: WebhookResult['outcome'][] = ['http_error', 'timeout', 'unreachable'];

/** One task per event and webhook, so that a failing receiver causes no repeats at the others. */
const webhookDeliveryTaskType = defineTaskType(
  'webhook_delivery',
  z.object({ teamId: z.string(), webhookId: z.string(), eventId: z.string(), body: z.string() }),
);

function scheduleDelivery(transaction: Transaction, webhook: OutboundWebhook, eventId: string, body: string): void {
  scheduleTask(transaction, webhookDeliveryTaskType, {
    key: `${eventId}.${webhook.id}`,
    dueAt: transaction.now,
    payload: { teamId: webhook.teamId, webhookId: webhook.id, eventId, body },
  });
}

export function scheduleTestEvent(transaction: Transaction, webhook: OutboundWebhook): void {
  const body = JSON.stringify({ type: 'webhook.test', timestamp: transaction.now, data: { webhookId: webhook.id } });
  scheduleDelivery(transaction, webhook, generateId(), body);
}

/** An unchanged result is throttled, so that a burst of events does not contend for the webhook's document. */
function recordResult(context: ServerContext, { id, teamId }: OutboundWebhook, result: WebhookResult): Promise<void> {
  const collection = getOutboundWebhooksCollection(teamId);
  return runTransaction(context, async (transaction) => {
    const webhook = await transaction.get(collection, id);
    if (!webhook) return;
    const { outcome, httpStatus, at } = webhook.lastResult ?? {};
    if (outcome === result.outcome && httpStatus === result.httpStatus && isRecentActivity(at, transaction.now)) return;
    transaction.update(collection, id, { lastResult: { ...result, at: transaction.now } });
  });
}

export const alertEventTaskHandler = implementTask(alertEventTaskType, async ({ transaction, payload }) => {
  const { teamId, eventId, eventName, body } = payload;
  for (const webhook of await listWebhooks(transaction, teamId)) {
    if (webhook.events.includes(eventName)) scheduleDelivery(transaction, webhook, eventId, body);
  }
});

export const webhookDeliveryTaskHandler = implementRetriedTask(
  webhookDeliveryTaskType,
  RETRY_DELAYS_MS,
  async ({ context, payload }) => {
    const webhook = await context.db.get(getOutboundWebhooksCollection(payload.teamId), payload.webhookId);
    if (!webhook) return 'done';
    const headers = {
      'content-type': 'application/json',
      'user-agent': 'Rousewell',
      ...signEvent(webhook.secret, payload, context.clock.now()),
    };
    const result = await postFiltered(context.network, { url: webhook.url, headers, body: payload.body });
    await recordResult(context, webhook, result);
    return RETRIED_OUTCOMES.includes(result.outcome) ? 'retry' : 'done';
  },
);
