import { MAX_PARAM_COUNT } from '@/domain/alert';
import type { EventPreview, LastPayload } from '@/domain/api/source-endpoints';
import type { FieldMapping } from '@/domain/field-mapping';
import { listJsonFields } from '@/domain/json-fields';
import type { Source } from '@/domain/source';
import type { Reader } from '../../db/database';
import { finalizeEvents, isBuiltInFormat, parseWebhookPayload, splitBatch } from '../../inbound/parse-webhook';
import { normalizeTrigger } from '../alerts/normalize-trigger';
import { sourceActivityCollection } from './source-activity';

export async function getLastPayload(reader: Reader, source: Source): Promise<LastPayload | null> {
  const lastPayload = (await reader.get(sourceActivityCollection, source.id))?.lastPayload;
  if (!lastPayload) return null;
  const [firstItem] = splitBatch(JSON.parse(lastPayload.json));
  // A body of plain text has one field without a path, which a mapping cannot name.
  const fields = listJsonFields(firstItem).filter(({ key }) => key !== '');
  return { ...lastPayload, fields: fields.slice(0, MAX_PARAM_COUNT), isBuiltInFormat: isBuiltInFormat(firstItem) };
}

/** Reads `json` as the webhook would, and returns its first event. Null if it would have no effect. */
export function previewEvent(source: Source, json: string, fieldMapping: FieldMapping): EventPreview | null {
  const events = parseWebhookPayload({ payload: JSON.parse(json), headers: {}, fieldMapping });
  const result = finalizeEvents(events, source.name);
  const event = result.status === 'parsed' ? result.events[0] : undefined;
  if (!event) return null;
  if (event.action !== 'trigger') return { action: event.action, dedupKey: event.dedupKey };
  const { title, text, severity, dedupKey } = normalizeTrigger(event, source);
  return { action: 'trigger', title, text, severity, dedupKey };
}
