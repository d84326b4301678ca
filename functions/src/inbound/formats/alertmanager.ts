import type { InboundEvent } from '@/domain/inbound-event';
import { getField, getText, isJsonObject, listJsonFields } from '@/domain/json-fields';
import { parseSeverityName } from '@/domain/severity-names';
import { type FormatParser, omitFields } from './format';

/** Versions before 0.19 send no fingerprint. The label set identifies an alert just as well. */
function formatLabelSet(labels: unknown): string {
  const pairs = listJsonFields(labels).map(({ key, value }) => `${key}=${value}`);
  return pairs.sort().join(',');
}

function parseAlert(alert: unknown): InboundEvent {
  const labels = getField(alert, 'labels');
  const annotations = getField(alert, 'annotations');
  const dedupKey = getText(alert, 'fingerprint') ?? formatLabelSet(labels);
  // The top-level status stays `firing` while any alert of the group fires.
  if (getText(alert, 'status')?.toLowerCase() === 'resolved') return { action: 'resolve', dedupKey };
  return {
    action: 'trigger',
    title: getText(annotations, 'summary') ?? getText(labels, 'alertname') ?? '',
    text: getText(annotations, 'description') ?? getText(annotations, 'message'),
    severity: parseSeverityName(getText(labels, 'severity')),
    dedupKey,
    params: [
      ...listJsonFields(labels),
      ...listJsonFields(isJsonObject(annotations) ? omitFields(annotations, ['summary', 'description']) : undefined),
      ...['values', 'generatorURL', 'dashboardURL', 'panelURL', 'silenceURL'].flatMap((name) =>
        listJsonFields(getField(alert, name), name),
      ),
    ],
  };
}

/** Prometheus Alertmanager, and Grafana Alerting, which extends its format. */
export const parseAlertmanager: FormatParser = (payload) => {
  const alerts = getField(payload, 'alerts');
  if (!Array.isArray(alerts)) return undefined;
  const isAlertGroup =
    alerts.length === 0
      ? getField(payload, 'receiver') !== undefined
      : alerts.every((alert) => isJsonObject(getField(alert, 'labels')) || getText(alert, 'fingerprint'));
  return isAlertGroup ? alerts.map(parseAlert) : undefined;
};
