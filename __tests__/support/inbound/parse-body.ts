import type { IncomingHttpHeaders } from 'node:http';
import type { FieldMapping } from '@/domain/field-mapping';
import type { InboundEvent } from '@/domain/inbound-event';
import { decodeBody } from '@/functions/src/inbound/decode-body';
import { finalizeEvents, type ParseResult, parseWebhookPayload } from '@/functions/src/inbound/parse-webhook';

interface ParseOptions {
  headers?: IncomingHttpHeaders;
  fieldMapping?: FieldMapping;
}

/** Runs the webhook's pure steps for a source named "Plant". A string or buffer is sent as it is, the rest as JSON. */
export async function parseBody(
  body: unknown,
  { headers = {}, fieldMapping }: ParseOptions = {},
): Promise<ParseResult> {
  const bytes = Buffer.isBuffer(body) ? body : Buffer.from(typeof body === 'string' ? body : JSON.stringify(body));
  const decoded = await decodeBody(bytes, headers['content-type']);
  if (decoded.status === 'refused') return decoded;
  const events = parseWebhookPayload({ payload: decoded.payload, headers, fieldMapping: fieldMapping ?? null });
  return finalizeEvents(events, 'Plant');
}

export async function parseEvents(body: unknown, options?: ParseOptions): Promise<InboundEvent[]> {
  const result = await parseBody(body, options);
  if (result.status === 'refused') throw new Error(`body was refused with code=${result.code}`);
  return result.events;
}

/** For a body that must yield exactly one event. */
export async function parseEvent(body: unknown, options?: ParseOptions): Promise<InboundEvent> {
  const [event, ...otherEvents] = await parseEvents(body, options);
  if (!event || otherEvents.length > 0)
    throw new Error(`expected one event, got ${otherEvents.length + (event ? 1 : 0)}`);
  return event;
}
