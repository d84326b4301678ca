import { getField, getText, type JsonObject, listJsonFields } from '@/domain/json-fields';
import type { Severity } from '@/domain/severity';
import { joinTitle } from '../title';
import { type FormatParser, omitFields } from './format';

function toSeverity(opcSeverity: number): Severity | undefined {
  if (Number.isNaN(opcSeverity)) return undefined;
  if (opcSeverity > 800) return 'critical';
  return opcSeverity > 400 ? 'major' : 'info';
}

/** A LocalizedText arrives as a string or as `{locale, text}`. */
function getLocalizedText(payload: JsonObject, name: string): string | undefined {
  return getText(payload, name) ?? getText(payload, name, 'text');
}

/** Gateways spell the `Id` property of a state variable in three ways, or leave it out and send the state's name. */
function getState(payload: JsonObject, name: string): string {
  const id = getText(payload, `${name}/Id`) ?? getText(payload, `${name}.Id`) ?? getText(payload, name, 'Id');
  return (id ?? getLocalizedText(payload, name) ?? '').toLowerCase();
}

/** `EventId` changes with every event, so it never identifies the alarm. A NodeId may arrive as an object. */
function getConditionKey(payload: JsonObject): string {
  const idParts = listJsonFields(getField(payload, 'ConditionId')).map(({ value }) => value);
  if (idParts.length > 0) return idParts.join(';');
  const conditionName = getText(payload, 'ConditionName');
  const isCondition = conditionName !== undefined || getState(payload, 'ActiveState') !== '';
  return isCondition ? joinTitle(getText(payload, 'SourceName'), conditionName) : '';
}

/** An OPC UA Alarms and Conditions event, as Node-RED or a gateway forwards it. */
export const parseOpcUa: FormatParser = (payload) => {
  const sourceName = getText(payload, 'SourceName');
  const opcSeverity = Number(getText(payload, 'Severity'));
  const isOpcUaEvent = !Number.isNaN(opcSeverity) || getField(payload, 'ConditionId') !== undefined;
  if (sourceName === undefined || !isOpcUaEvent) return undefined;

  const dedupKey = getConditionKey(payload);
  if (['false', '0', 'inactive'].includes(getState(payload, 'ActiveState'))) return [{ action: 'resolve', dedupKey }];
  return [
    {
      action: 'trigger',
      title: joinTitle(sourceName, getText(payload, 'ConditionName')),
      text: getLocalizedText(payload, 'Message'),
      severity: toSeverity(opcSeverity),
      dedupKey,
      params: listJsonFields(omitFields(payload, ['SourceName', 'ConditionName', 'Message', 'EventId'])),
    },
  ];
};
