import type { TriggerEvent } from '@/domain/inbound-event';
import { getText, type JsonObject } from '@/domain/json-fields';
import type { Severity } from '@/domain/severity';
import { parseSeverityName } from '@/domain/severity-names';
import { parseLocationPair } from '../location';
import { type FormatParser, omitFields } from './format';
import { applyStatus, parseGenericTrigger } from './generic';

/** Checkmk reports a service's state, or for a host problem only the host's. Ignition reports a priority. */
function getSeverity(payload: JsonObject): Severity | undefined {
  const stateOrPriority = getText(payload, 'ServiceState') ?? getText(payload, 'priority');
  if (stateOrPriority !== undefined) return parseSeverityName(stateOrPriority);
  return getText(payload, 'HostState')?.toUpperCase() === 'DOWN' ? 'critical' : undefined;
}

/** The SIGNL4 webhook: the generic format with `X-S4-*` control keys. */
export const parseSignl4: FormatParser = (payload) => {
  if (!Object.keys(payload).some((key) => key.toLowerCase().startsWith('x-s4-'))) return undefined;
  const location = parseLocationPair(getText(payload, 'X-S4-Location'));
  const generic = parseGenericTrigger(
    omitFields(payload, ['X-S4-ExternalID', 'X-S4-Status', 'X-S4-Service', location && 'X-S4-Location']),
  );
  const trigger: TriggerEvent = {
    ...generic,
    text: generic.text ?? getText(payload, 'ServiceOutput'),
    severity: generic.severity ?? getSeverity(payload),
    category: getText(payload, 'X-S4-Service') ?? generic.category,
    location: location ?? generic.location,
    dedupKey: getText(payload, 'X-S4-ExternalID') ?? generic.dedupKey,
  };
  return [applyStatus(trigger, getText(payload, 'X-S4-Status'))];
};
