import type { Request } from 'express';
import type { FieldMapping } from '@/domain/field-mapping';
import type { InboundEvent } from '@/domain/inbound-event';
import { MAX_MAIL_BYTES, MAX_WEBHOOK_BYTES } from '@/domain/inbound-limits';
import type { Source } from '@/domain/source';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { readBody } from '../../http/request-body';
import { generateId, hashParts } from '../../identifiers';
import { decodeBody } from '../../inbound/decode-body';
import { findSourceByToken } from '../sources/source-credentials';
import { reportRefusal } from './accept-events';

const EVENT_ID_LENGTH = 20;

export interface WebhookRequest {
  source: Source;
  fieldMapping: FieldMapping | null;
  body: Buffer;
  payload: unknown;
  /** The same for every replay of a request that has an `Idempotency-Key`. */
  eventId: string;
  isReplayable: boolean;
}

export function createInvalidTokenError(): ApiError {
  return new ApiError(401, 'invalid_token', 'This webhook URL is not valid. Copy it again from Sources');
}

/** Throws a 401. An inbound address appears in mail headers and logs, so its token does not open the webhook. */
export async function authenticateSource(context: ServerContext, token: string) {
  const match = await findSourceByToken(context.db, token);
  if (!match || match.source.kind === 'email') throw createInvalidTokenError();
  return match;
}

/** Reads the body within the limit for the source's kind, and reports a larger one to the team. */
export async function readSourceBody(context: ServerContext, source: Source, request: Request): Promise<Buffer> {
  const isMail = source.kind === 'email';
  try {
    return await readBody(request, isMail ? MAX_MAIL_BYTES : MAX_WEBHOOK_BYTES);
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 413)) throw error;
    throw await reportRefusal(context, source, isMail ? 'mail_too_large' : 'body_too_large');
  }
}

export async function readWebhookRequest(
  context: ServerContext,
  token: string,
  request: Request,
): Promise<WebhookRequest> {
  const { source, credential } = await authenticateSource(context, token);
  const body = await readSourceBody(context, source, request);
  const decoded = await decodeBody(body, request.get('content-type'));
  if (decoded.status === 'refused') throw await reportRefusal(context, source, decoded.code);

  // The body is part of the id, so that a sender with a constant key in its settings loses no alert.
  const idempotencyKey = request.get('idempotency-key');
  const eventId = idempotencyKey
    ? hashParts(request.path, idempotencyKey, body.toString('base64')).slice(0, EVENT_ID_LENGTH)
    : generateId();
  const { fieldMapping } = credential;
  return { source, fieldMapping, body, payload: decoded.payload, eventId, isReplayable: Boolean(idempotencyKey) };
}

/** Makes a replay of `webhook` a redelivery of each event. An event's own key takes precedence. */
export function addRedeliveryKeys(webhook: WebhookRequest, events: InboundEvent[]): InboundEvent[] {
  if (!webhook.isReplayable) return events;
  return events.map((event, index) => ({
    ...event,
    redeliveryKey: event.redeliveryKey ?? `request:${webhook.eventId}:${index}`,
  }));
}
