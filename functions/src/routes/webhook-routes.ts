import type { Response } from 'express';
import type { Endpoint, ResponseOutput } from '@/domain/api/endpoint';
import {
  opsgenieActionEndpoint,
  opsgenieCreateEndpoint,
  opsgenieRequestStatusEndpoint,
  opsgenieUpdateEndpoint,
  pagerDutyEnqueueEndpoint,
  receiveWebhookEndpoint,
} from '@/domain/api/webhook-endpoints';
import { getAlertsCollection } from '@/domain/collections';
import type { InboundEvent } from '@/domain/inbound-event';
import { idSchema } from '@/domain/primitives';
import type { Source } from '@/domain/source';
import type { ServerContext } from '../context';
import { implementRawRoute, type Route } from '../http/route';
import { isAlexaRequest } from '../inbound/alexa/parse-alexa';
import { parseOpsgenieAction, parseOpsgenieAlert } from '../inbound/formats/opsgenie';
import { parsePagerDutyEvent } from '../inbound/formats/pagerduty';
import { parseWebhookPayload } from '../inbound/parse-webhook';
import { acceptEvents } from '../services/inbound/accept-events';
import { answerAlexaRequest } from '../services/inbound/answer-alexa';
import {
  addRedeliveryKeys,
  authenticateSource,
  readWebhookRequest,
  type WebhookRequest,
} from '../services/inbound/source-request';
import { formatSpokenReply } from '../services/inbound/spoken-reply';

function sendResponse<E extends Endpoint>(response: Response, endpoint: E, body: ResponseOutput<E>): void {
  response.status(endpoint.status).json(body);
}

function acceptWebhook(context: ServerContext, webhook: WebhookRequest, events: InboundEvent[]) {
  const { source, payload } = webhook;
  return acceptEvents(context, { source, payload, events: addRedeliveryKeys(webhook, events) });
}

/** The request is finished before the response, so its id carries the result and the status route stores nothing. */
function createOpsgenieResponse({ eventId }: WebhookRequest, [alertId]: string[]) {
  return { result: 'Request will be processed', took: 0, requestId: alertId ? `${eventId}.${alertId}` : eventId };
}

async function findDedupKey(context: ServerContext, source: Source, alertId: string): Promise<string> {
  const isValidId = idSchema.safeParse(alertId).success;
  const alert = isValidId ? await context.db.get(getAlertsCollection(source.teamId), alertId) : null;
  // After a close, the key may belong to a newer alert.
  return alert?.sourceId === source.id && alert.status !== 'closed' ? (alert.dedupKey ?? '') : '';
}

export const webhookRoutes: Route[] = [
  implementRawRoute(receiveWebhookEndpoint, async ({ context, params, request, response }) => {
    const webhook = await readWebhookRequest(context, params.token, request);
    const { source, payload, fieldMapping, eventId } = webhook;
    if (isAlexaRequest(payload)) {
      response.json(await answerAlexaRequest(context, webhook, request.headers));
      return;
    }
    const events = parseWebhookPayload({ payload, headers: request.headers, fieldMapping });
    const result = await acceptWebhook(context, webhook, events);
    const message = formatSpokenReply(source, result, context.clock.now());
    sendResponse(response, receiveWebhookEndpoint, { eventId, alertIds: result.alertIds, message });
  }),

  implementRawRoute(pagerDutyEnqueueEndpoint, async ({ context, params, request, response }) => {
    const webhook = await readWebhookRequest(context, params.token, request);
    const event = parsePagerDutyEvent(webhook.payload, webhook.eventId);
    await acceptWebhook(context, webhook, [event]);
    sendResponse(response, pagerDutyEnqueueEndpoint, {
      status: 'success',
      message: 'Event processed',
      dedup_key: event.dedupKey,
    });
  }),

  implementRawRoute(opsgenieCreateEndpoint, async ({ context, params, request, response }) => {
    const webhook = await readWebhookRequest(context, params.token, request);
    const { alertIds } = await acceptWebhook(context, webhook, [parseOpsgenieAlert(webhook.payload, webhook.eventId)]);
    sendResponse(response, opsgenieCreateEndpoint, createOpsgenieResponse(webhook, alertIds));
  }),

  implementRawRoute(opsgenieActionEndpoint, async ({ context, params, query, request, response }) => {
    const webhook = await readWebhookRequest(context, params.token, request);
    const { identifier, action } = params;
    const dedupKey =
      query.identifierType === 'alias' ? identifier.trim() : await findDedupKey(context, webhook.source, identifier);
    const { alertIds } = await acceptWebhook(context, webhook, parseOpsgenieAction(action, dedupKey, webhook.payload));
    sendResponse(response, opsgenieActionEndpoint, createOpsgenieResponse(webhook, alertIds));
  }),

  implementRawRoute(opsgenieUpdateEndpoint, async ({ context, params, request, response }) => {
    const webhook = await readWebhookRequest(context, params.token, request);
    sendResponse(response, opsgenieUpdateEndpoint, createOpsgenieResponse(webhook, []));
  }),

  implementRawRoute(opsgenieRequestStatusEndpoint, async ({ context, params, response }) => {
    await authenticateSource(context, params.token);
    const [, alertId = ''] = params.request.split('.');
    const data = { success: true, isSuccess: true, status: 'Processed', alertId };
    sendResponse(response, opsgenieRequestStatusEndpoint, { data, requestId: params.request });
  }),
];
