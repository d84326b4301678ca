import type { InboundEvent, TriggerEvent } from '@/domain/inbound-event';
import { getField, getText, isJsonObject, listJsonFields } from '@/domain/json-fields';
import { parseSeverityName } from '@/domain/severity-names';
import { omitFields } from './format';
import { parseGenericTrigger } from './generic';

/** The body of the Opsgenie API's "create alert". An alert without `alias` takes `defaultAlias`. */
export function parseOpsgenieAlert(body: unknown, defaultAlias: string): TriggerEvent {
  const dedupKey = getText(body, 'alias') ?? defaultAlias;
  const title = getText(body, 'message');
  if (!isJsonObject(body) || title === undefined) return { ...parseGenericTrigger(body), dedupKey };
  return {
    action: 'trigger',
    title,
    text: getText(body, 'description'),
    // Alertmanager sends no priority unless configured, but copies its labels into `details`.
    severity: parseSeverityName(getText(body, 'priority') ?? getText(body, 'details', 'severity')),
    dedupKey,
    params: [
      ...listJsonFields(getField(body, 'details')),
      ...listJsonFields(omitFields(body, ['message', 'description', 'alias', 'details', 'responders', 'visibleTo'])),
    ],
  };
}

/** An action on an existing alert. Other actions than `close` and `acknowledge` only add their note. */
export function parseOpsgenieAction(action: string, dedupKey: string, body: unknown): InboundEvent[] {
  if (action === 'close') return [{ action: 'resolve', dedupKey }];
  if (action === 'acknowledge') return [{ action: 'acknowledge', dedupKey }];
  const note = getText(body, 'note');
  return note === undefined ? [] : [{ action: 'annotate', dedupKey, text: note }];
}
