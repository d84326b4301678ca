import { getField, getText, isJsonObject, listJsonFields } from '@/domain/json-fields';
import type { Severity } from '@/domain/severity';
import { parseSeverityName } from '@/domain/severity-names';
import { joinTitle } from '../title';
import { type FormatParser, omitFields } from './format';

const SEVERITY_BY_PRIORITY: Record<number, Severity> = { 1: 'critical', 2: 'major', 3: 'major', 4: 'info', 5: 'info' };
const FINAL_STATE = /^([678]\b|resolved|closed|cancell?ed)/i;

/** A ServiceNow incident record. Its `severity` field is ignored: incidents leave it at the default. */
export const parseServiceNow: FormatParser = (payload) => {
  // The Table API wraps the record in `result`.
  const record = isJsonObject(payload.result) ? payload.result : payload;
  if (getField(record, 'sys_id') === undefined || getField(record, 'short_description') === undefined) return undefined;
  // A field is its value, its display value ("1 - Critical"), or an object with both.
  const getValue = (name: string) => getText(record, name) ?? getText(record, name, 'value');

  const dedupKey = getValue('sys_id') ?? '';
  if (FINAL_STATE.test(getValue('state') ?? '')) return [{ action: 'resolve', dedupKey }];
  const priority = getValue('priority');
  return [
    {
      action: 'trigger',
      title: joinTitle(getValue('number'), getValue('short_description')),
      text: getValue('description'),
      severity: SEVERITY_BY_PRIORITY[Number.parseInt(priority ?? '', 10)] ?? parseSeverityName(priority),
      dedupKey,
      params: listJsonFields(omitFields(record, ['sys_id', 'number', 'short_description', 'description', 'severity'])),
    },
  ];
};
