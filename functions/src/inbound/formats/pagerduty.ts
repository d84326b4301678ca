import type { InboundEvent } from '@/domain/inbound-event';
import { getField, getText, isJsonObject, listJsonFields } from '@/domain/json-fields';
import { parseSeverityName } from '@/domain/severity-names';
import { type FormatParser, omitFields } from './format';
import { parseGenericTrigger } from './generic';

function formatDetails(details: unknown): string {
  return listJsonFields(details)
    .map(({ key, value }) => (key ? `${key}: ${value}` : value))
    .join('\n');
}

/** A PagerDuty Events API v2 event. A trigger without `dedup_key` takes `defaultDedupKey`. */
export function parsePagerDutyEvent(body: unknown, defaultDedupKey = ''): InboundEvent & { dedupKey: string } {
  const dedupKey = getText(body, 'dedup_key') ?? defaultDedupKey;
  const action = getText(body, 'event_action')?.toLowerCase();
  if (action === 'acknowledge' || action === 'resolve') return { action, dedupKey };

  const payload = getField(body, 'payload');
  if (!isJsonObject(payload)) {
    return { ...parseGenericTrigger(isJsonObject(body) ? omitFields(body, ['routing_key']) : body), dedupKey };
  }
  const severity = parseSeverityName(getText(payload, 'severity'));
  return {
    action: 'trigger',
    title: getText(payload, 'summary') ?? '',
    text: formatDetails(getField(payload, 'custom_details')),
    severity,
    dedupKey,
    params: [
      ...listJsonFields(omitFields(payload, ['summary', 'custom_details', severity && 'severity'])),
      ...['client', 'client_url', 'links'].flatMap((name) => listJsonFields(getField(body, name), name)),
    ],
  };
}

/** For senders that take the whole URL of the Events API, and so post to the source's URL itself. */
export const parsePagerDuty: FormatParser = (payload) =>
  getText(payload, 'event_action') && getField(payload, 'routing_key') !== undefined
    ? [parsePagerDutyEvent(payload)]
    : undefined;
