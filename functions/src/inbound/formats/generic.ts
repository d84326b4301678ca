import { audienceSchema } from '@/domain/alert';
import { applyFieldMapping, type FieldMapping } from '@/domain/field-mapping';
import type { InboundEvent, TriggerEvent } from '@/domain/inbound-event';
import { getText, isJsonObject, type JsonObject, listJsonFields } from '@/domain/json-fields';
import { parseSeverityName } from '@/domain/severity-names';
import { parseLocation } from '../location';
import { omitFields } from './format';

export const TITLE_KEYS = ['title', 'subject', 'summary'];
export const TEXT_KEYS = ['text', 'message', 'body', 'description'];

const JSON_START = /^(```\w*\s*)?(\[\s*)?\{/;
const INVALID_JSON_PARAM = { key: 'Format error', value: 'The body is not valid JSON, so it is shown as text.' };

function findField(payload: JsonObject, names: readonly string[]): { name?: string; text?: string } {
  return names.map((name) => ({ name, text: getText(payload, name) })).find(({ text }) => text !== undefined) ?? {};
}

/** Maps the known keys of `payload`. Every other key, and a known key with an unusable value, becomes a param. */
export function parseGenericTrigger(payload: unknown): TriggerEvent {
  if (!isJsonObject(payload)) {
    const text = listJsonFields(payload)
      .map(({ value }) => value)
      .join('\n');
    return { action: 'trigger', title: '', text, params: JSON_START.test(text) ? [INVALID_JSON_PARAM] : [] };
  }
  const title = findField(payload, TITLE_KEYS);
  const text = findField(payload, TEXT_KEYS);
  const dedupKey = findField(payload, ['dedupKey', 'dedup_key']);
  const category = findField(payload, ['category']);
  const lat = findField(payload, ['lat', 'latitude']);
  const lon = findField(payload, ['lon', 'lng', 'long', 'longitude']);
  const location = parseLocation(lat.text, lon.text);
  const severity = parseSeverityName(getText(payload, 'severity'));
  const audience = audienceSchema.safeParse(getText(payload, 'audience')?.toLowerCase()).data;
  const mappedNames = [
    ...[title, text, dedupKey, category, ...(location ? [lat, lon] : [])].map(({ name }) => name),
    severity && 'severity',
    audience && 'audience',
  ];
  return {
    action: 'trigger',
    title: title.text ?? '',
    text: text.text,
    severity,
    category: category.text,
    audience,
    location,
    dedupKey: dedupKey.text,
    params: listJsonFields(omitFields(payload, mappedNames)),
  };
}

/** Turns `trigger` into the status event that `status` names, if it names one. */
export function applyStatus(trigger: TriggerEvent, status: string | undefined): InboundEvent {
  const dedupKey = trigger.dedupKey ?? '';
  switch (status?.toLowerCase()) {
    case 'resolved':
      return { action: 'resolve', dedupKey };
    case 'acknowledged':
      return { action: 'acknowledge', dedupKey };
    default:
      return trigger;
  }
}

/**
 * Accepts any value. A field of `fieldMapping` that has a value in `mappedBody` replaces the one that the known keys
 * give.
 */
export function parseGeneric(payload: unknown, fieldMapping: FieldMapping | null, mappedBody = payload): InboundEvent {
  const trigger = parseGenericTrigger(payload);
  if (!fieldMapping) return applyStatus(trigger, getText(payload, 'status'));

  const mapped = applyFieldMapping(fieldMapping, mappedBody);
  const mappedTrigger: TriggerEvent = {
    ...trigger,
    title: mapped.title ?? trigger.title,
    text: mapped.text ?? trigger.text,
    severity: mapped.severity ?? trigger.severity,
    dedupKey: mapped.dedupKey ?? trigger.dedupKey,
  };
  if (!fieldMapping.recoveryPath) return applyStatus(mappedTrigger, getText(payload, 'status'));
  return applyStatus(mappedTrigger, mapped.isRecovery ? 'resolved' : undefined);
}
