import { z } from 'zod';
import type { Alert } from '@/domain/alert';
import { channelSchema } from '@/domain/channel';
import { type DeliveryReason, deliveryReasonSchema } from '@/domain/delivery';
import { defineTaskType } from '../../tasks/task';
import { getAlertTaskKey } from '../alerts/alert-documents';

/** One attempt to reach a set of targets about one alert. It is the payload of the task that retries it. */
const roundSchema = z.object({
  teamId: z.string(),
  alertId: z.string(),
  reason: deliveryReasonSchema,
  /** Distinguishes the rounds of one alert and reason. */
  sequence: z.string(),
  pendingDeliveryIds: z.array(z.string()),
  /** A gateway accepted one of the round's deliveries, or a summary will replace one. */
  hasReachedRecipient: z.boolean(),
  /** The targets of this round and of the rounds that it widens. */
  triedTargets: z.array(z.object({ userId: z.string(), channel: channelSchema })),
});
export type Round = z.infer<typeof roundSchema>;

export const roundTaskType = defineTaskType('delivery', roundSchema);

export function getRoundTaskKey({ teamId, alertId, reason, sequence }: Round): string {
  return getAlertTaskKey({ teamId, id: alertId }, reason, sequence);
}

const REASONS_AFTER_ACKNOWLEDGEMENT: DeliveryReason[] = ['assignment', 'reminder', 'severity_raised'];

/** Whether a delayed notification for `reason` should still go out. */
export function isNotificationRelevant(alert: Alert, reason: DeliveryReason): boolean {
  return alert.status === 'open' || (alert.status === 'acknowledged' && REASONS_AFTER_ACKNOWLEDGEMENT.includes(reason));
}

/** Whether the notification asks anybody to take an open alert, rather than addressing one particular member. */
export function isSeekingResponder(alert: Alert, reason: DeliveryReason): boolean {
  return alert.status === 'open' && alert.testUserId === null && reason !== 'assignment' && reason !== 'reminder';
}
