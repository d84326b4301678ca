import { z } from 'zod';
import { newOutboundWebhookSchema, outboundWebhookSchema } from '../outbound-webhook';
import { defineEndpoint } from './endpoint';
import { createPageSchema } from './pagination';

export const listOutboundWebhooksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/outbound-webhooks',
  summary: 'List the outbound webhooks with their last results, oldest first',
  access: 'manager',
  status: 200,
  response: createPageSchema(outboundWebhookSchema),
});

export const createOutboundWebhookEndpoint = defineEndpoint({
  method: 'POST',
  path: '/outbound-webhooks',
  summary: 'Add an outbound webhook; only this response holds its signing secret',
  access: 'manager',
  // A webhook would keep receiving alerts after the revocation of a leaked key.
  requiresSignIn: true,
  returnsSecret: true,
  body: newOutboundWebhookSchema,
  status: 201,
  response: outboundWebhookSchema.extend({ secret: z.string() }),
});

export const testOutboundWebhookEndpoint = defineEndpoint({
  method: 'POST',
  path: '/outbound-webhooks/{webhookId}/test',
  summary: 'Queue a `webhook.test` event for an outbound webhook',
  access: 'manager',
  status: 204,
});

export const deleteOutboundWebhookEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/outbound-webhooks/{webhookId}',
  summary: 'Delete an outbound webhook, and drop its pending retries',
  access: 'manager',
  status: 204,
});
