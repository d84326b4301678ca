import type { IncomingHttpHeaders } from 'node:http';
import type { FieldMapping } from '@/domain/field-mapping';
import type { InboundEvent } from '@/domain/inbound-event';
import { MAX_EVENTS_PER_REQUEST, MAX_PARAMS_PER_EVENT, type Refusal } from '@/domain/inbound-limits';
import { isJsonObject } from '@/domain/json-fields';
import { parseAlertmanager } from './formats/alertmanager';
import { parseAwsSns, parseCloudWatchAlarm } from './formats/aws-sns';
import { parseAzureMonitor } from './formats/azure-monitor';
import { parseCloudEvent } from './formats/cloudevents';
import type { FormatParser } from './formats/format';
import { parseGeneric } from './formats/generic';
import { parseJira } from './formats/jira';
import { parseOpcUa } from './formats/opc-ua';
import { parsePagerDuty } from './formats/pagerduty';
import { parseServiceNow } from './formats/servicenow';
import { parseSignl4 } from './formats/signl4';
import { parseUptimeKuma } from './formats/uptime-kuma';
import { ensureTitle } from './title';

/** The first parser that recognizes a payload reads it. SIGNL4's keys are explicit instructions, so it is first. */
const FORMAT_PARSERS: FormatParser[] = [
  parseSignl4,
  parseAlertmanager,
  parsePagerDuty,
  parseUptimeKuma,
  parseAzureMonitor,
  parseAwsSns,
  parseCloudWatchAlarm,
  parseJira,
  parseServiceNow,
  parseOpcUa,
];

export interface WebhookInput {
  /** From `decodeBody`. */
  payload: unknown;
  headers: IncomingHttpHeaders;
  /** Applies to JSON that no built-in format recognizes. */
  fieldMapping: FieldMapping | null;
}

export type ParseResult = { status: 'parsed'; events: InboundEvent[] } | Refusal;

function parseItem(item: unknown, { headers, fieldMapping }: WebhookInput): InboundEvent[] {
  const cloudEvents = parseCloudEvent(item, headers, fieldMapping);
  if (cloudEvents) return cloudEvents;
  if (isJsonObject(item)) {
    for (const parseFormat of FORMAT_PARSERS) {
      const events = parseFormat(item);
      if (events) return events;
    }
  }
  return [parseGeneric(item, fieldMapping)];
}

/** An array of objects is a batch. Any other payload is one item. */
export function splitBatch(payload: unknown): unknown[] {
  return Array.isArray(payload) && payload.every(isJsonObject) ? payload : [payload];
}

export function isBuiltInFormat(item: unknown): boolean {
  return isJsonObject(item) && FORMAT_PARSERS.some((parseFormat) => parseFormat(item));
}

/** Detects the format of a payload and parses it. Pass the result to `finalizeEvents`. */
export function parseWebhookPayload(input: WebhookInput): InboundEvent[] {
  const { payload, headers } = input;
  // In binary mode the whole body is the data of one CloudEvent.
  const items = headers['ce-specversion'] ? [payload] : splitBatch(payload);
  let events: InboundEvent[] = [];
  for (const item of items) {
    // The request is refused at this point, so the remaining items would only delay the response.
    if (events.length > MAX_EVENTS_PER_REQUEST) break;
    events = events.concat(parseItem(item, input));
  }
  return events;
}

/** Enforces the limits, gives every trigger a title, and drops the other events that have no key to match. */
export function finalizeEvents(events: readonly InboundEvent[], sourceName: string): ParseResult {
  if (events.length > MAX_EVENTS_PER_REQUEST) return { status: 'refused', code: 'too_many_events' };
  if (events.some((event) => event.action === 'trigger' && (event.params?.length ?? 0) > MAX_PARAMS_PER_EVENT)) {
    return { status: 'refused', code: 'too_many_params' };
  }
  return {
    status: 'parsed',
    events: events
      .filter((event) => event.action === 'trigger' || event.dedupKey !== '')
      .map((event) => (event.action === 'trigger' ? ensureTitle(event, sourceName) : event)),
  };
}
