import { getField, getText, isJsonObject, listJsonFields } from '@/domain/json-fields';
import { parseSeverityName } from '@/domain/severity-names';
import type { FormatParser } from './format';

const COPIED_ESSENTIALS = ['severity', 'configurationItems', 'signalType', 'monitoringService', 'firedDateTime'];

/** Azure Monitor's common alert schema. */
export const parseAzureMonitor: FormatParser = (payload) => {
  const essentials = getField(payload, 'data', 'essentials');
  if (getText(payload, 'schemaId') === undefined || !isJsonObject(essentials)) return undefined;
  // Resource ids are case-insensitive.
  const dedupKey = getText(essentials, 'alertId')?.toLowerCase() ?? '';
  if (getText(essentials, 'monitorCondition')?.toLowerCase() === 'resolved') return [{ action: 'resolve', dedupKey }];
  return [
    {
      action: 'trigger',
      title: getText(essentials, 'alertRule') ?? '',
      text: getText(essentials, 'description'),
      severity: parseSeverityName(getText(essentials, 'severity')),
      dedupKey,
      params: [
        ...COPIED_ESSENTIALS.flatMap((name) => listJsonFields(getField(essentials, name), name)),
        ...listJsonFields(getField(payload, 'data', 'customProperties')),
        ...listJsonFields(getField(payload, 'data', 'alertContext', 'condition'), 'condition'),
      ],
    },
  ];
};
