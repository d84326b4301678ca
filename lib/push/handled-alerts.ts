import type { Alert } from '@/domain/alert';
import { SECOND_MS } from '@/domain/primitives';

/** Covers the push's transit time and the error of the phone's server clock. */
const ARRIVAL_MARGIN_MS = 5 * SECOND_MS;

/**
 * A notification that arrives well after the acknowledgement is a reminder or an assignment, and stays.
 * `receivedAt` is null for one that arrived in the background.
 */
export function isNotificationObsolete(alert: Pick<Alert, 'status' | 'ackAt'>, receivedAt: Date | null): boolean {
  if (alert.status !== 'acknowledged') return alert.status === 'closed';
  return !receivedAt || !alert.ackAt || receivedAt.getTime() < alert.ackAt.getTime() + ARRIVAL_MARGIN_MS;
}
