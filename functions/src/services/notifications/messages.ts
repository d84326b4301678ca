import { z } from 'zod';
import type { Alert } from '@/domain/alert';
import type { DeliveryReason } from '@/domain/delivery';
import { links, pushNotificationSchema } from '@/domain/push-notification';
import { type Severity, SEVERITY_LABELS } from '@/domain/severity';
import { formatCount, truncateText } from '@/domain/text';

const MAX_BODY_LENGTH = 300;
const MAX_SMS_TITLE_LENGTH = 120;

/** One message in the form of each channel. The push's sound is the recipient's choice, and is added when sending. */
export const messageSchema = z.object({
  push: pushNotificationSchema.omit({ sound: true }),
  sms: z.string(),
  voice: z.string(),
});
export type Message = z.infer<typeof messageSchema>;

function getHeadline(alert: Alert, reason: DeliveryReason): string {
  const severity = SEVERITY_LABELS[alert.severity];
  switch (reason) {
    case 'created':
      return severity;
    case 'repeat':
      return `${severity}, still open`;
    case 'escalation':
      return `${severity}, escalated to level ${alert.escalationLevel}`;
    case 'severity_raised':
      return `Now ${severity.toLowerCase()}`;
    case 'assignment':
      return 'Assigned to you';
    case 'reminder':
      return 'Reminder';
    case 'exhausted':
      return `${severity}, nobody responded`;
  }
}

export function createAlertMessage(alert: Alert, reason: DeliveryReason): Message {
  const headline = getHeadline(alert, reason);
  return {
    push: {
      kind: 'alert',
      title: alert.title,
      body: truncateText(`${headline} · ${alert.text || alert.sourceName}`, MAX_BODY_LENGTH),
      severity: alert.severity,
      alertId: alert.id,
      link: links.alert(alert.id),
    },
    sms:
      `Rousewell (${headline}): ${truncateText(alert.title, MAX_SMS_TITLE_LENGTH)}\n` +
      `Reply ${alert.replyCode} to acknowledge, or CLOSE ${alert.replyCode} to close.`,
    voice: `This is Rousewell. ${headline}. ${alert.title}. Press 1 to acknowledge, or 2 to close.`,
  };
}

export function createSummaryMessage(openAlertCount: number, highestSeverity: Severity): Message {
  const title = formatCount(openAlertCount, 'open alert');
  const body = `Highest severity: ${highestSeverity}. Open Rousewell to see them all.`;
  return {
    push: { kind: 'summary', title, body, severity: highestSeverity, alertId: null, link: links.alerts },
    sms: `Rousewell: ${title}. ${body}`,
    voice: `This is Rousewell. ${title}. ${body}`,
  };
}
