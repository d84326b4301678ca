import { ALERT_EVENT_NAMES, type AlertEventName, type WebhookResult } from '@/domain/outbound-webhook';

export const EVENT_LABELS: Record<AlertEventName, string> = {
  created: 'Created',
  acknowledged: 'Acknowledged',
  closed: 'Closed',
  escalated: 'Escalated',
  escalation_exhausted: 'Nobody answered',
  severity_raised: 'Severity raised',
  assigned: 'Assigned',
  annotated: 'Annotated',
};

export function describeEvents(events: readonly AlertEventName[]): string {
  const labels = ALERT_EVENT_NAMES.filter((name) => events.includes(name)).map((name) => EVENT_LABELS[name]);
  return labels.length === ALERT_EVENT_NAMES.length ? 'All alert events' : labels.join(', ');
}

export function describeResult({ outcome, httpStatus }: WebhookResult): string {
  const descriptions = {
    delivered: 'Delivered',
    http_error: `The receiver answered with error ${httpStatus}`,
    redirect: 'It redirects. Add its final address instead',
    private_address: 'Not sent: the address is on a private network',
    timeout: 'The receiver took too long to answer',
    unreachable: "Couldn't connect to the receiver",
  };
  return descriptions[outcome];
}
