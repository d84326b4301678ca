import {
  createOutboundWebhookEndpoint,
  deleteOutboundWebhookEndpoint,
  listOutboundWebhooksEndpoint,
  testOutboundWebhookEndpoint,
} from '@/domain/api/outbound-webhook-endpoints';
import { createFieldError } from '../http/api-error';
import { implementRoute } from '../http/route';
import { scheduleTestEvent } from '../services/outbound-webhooks/deliver-event';
import { isPrivateUrl } from '../services/outbound-webhooks/filtered-request';
import {
  createWebhook,
  deleteWebhook,
  getTeamWebhook,
  listWebhooks,
} from '../services/outbound-webhooks/outbound-webhooks';

export const outboundWebhookRoutes = [
  implementRoute(listOutboundWebhooksEndpoint, async ({ transaction, caller }) => {
    const webhooks = await listWebhooks(transaction, caller.teamId);
    return { items: webhooks.map(({ secret, ...webhook }) => webhook), nextCursor: null };
  }),

  implementRoute(createOutboundWebhookEndpoint, async ({ context, transaction, caller, body }) => {
    if (await isPrivateUrl(context.network, body.url)) {
      throw createFieldError('url', 'This address is on a private network. Use one that is public');
    }
    return createWebhook(transaction, { ...body, teamId: caller.teamId });
  }),

  implementRoute(testOutboundWebhookEndpoint, async ({ transaction, caller, params }) =>
    scheduleTestEvent(transaction, await getTeamWebhook(transaction, caller.teamId, params.webhookId)),
  ),

  implementRoute(deleteOutboundWebhookEndpoint, async ({ transaction, caller, params }) =>
    deleteWebhook(transaction, await getTeamWebhook(transaction, caller.teamId, params.webhookId)),
  ),
];
