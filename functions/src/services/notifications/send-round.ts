import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Alert } from '@/domain/alert';
import { getAlertsCollection, getDeliveriesCollection } from '@/domain/collections';
import { type Delivery, isTemporaryFailure } from '@/domain/delivery';
import { SECOND_MS } from '@/domain/primitives';
import type { SendResult } from '../../adapters/senders';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/run-transaction';
import type { Transaction } from '../../db/transaction';
import { cancelTask, scheduleTask } from '../../tasks/task';
import { invalidatePushTokens } from '../devices/devices';
import { auditDeliveries } from './delivery-audit';
import { createAlertMessage } from './messages';
import { getRoundTaskKey, type Round, roundTaskType } from './round';
import { sendMessage } from './send-message';
import type { Destination } from './targets';
import { widenRound } from './widen-round';

/** Short, because other channels and members are tried only after the last of them. */
export const RETRY_DELAYS_MS = [2 * SECOND_MS, 8 * SECOND_MS, 20 * SECOND_MS];

/** A delivery without a destination already has its final status. */
export interface PlannedDelivery {
  delivery: Delivery;
  destination?: Destination;
}

function applyResult(delivery: Delivery, result: SendResult): Delivery {
  const attemptCount = delivery.attemptCount + 1;
  if (result.status === 'sent') return { ...delivery, attemptCount, status: 'sent', failure: null };
  const canRetry = isTemporaryFailure(result.failure) && attemptCount <= RETRY_DELAYS_MS.length;
  return { ...delivery, attemptCount, status: canRetry ? 'pending' : 'failed', failure: result.failure };
}

/** Stores the results, then retries the round, widens it or ends it. */
async function recordResults(
  transaction: Transaction,
  alert: Alert,
  round: Round,
  results: PlannedDelivery[],
): Promise<void> {
  const deliveries = results.map(({ delivery }) => delivery);
  for (const delivery of deliveries) transaction.set(getDeliveriesCollection(alert.teamId, alert.id), delivery);
  auditDeliveries(transaction, alert, deliveries);

  const staleDevices = results.flatMap(({ delivery, destination }) =>
    delivery.failure === 'invalid_recipient' && destination?.device ? [destination.device] : [],
  );
  await invalidatePushTokens(transaction, staleDevices);

  const isSent = deliveries.some(({ status }) => status === 'sent');
  if (isSent && alert.isUndeliverable) {
    transaction.update(getAlertsCollection(alert.teamId), alert.id, { isUndeliverable: false });
  }

  const key = getRoundTaskKey(round);
  const hasReachedRecipient = round.hasReachedRecipient || isSent;
  const pendingDeliveries = deliveries.filter(({ status }) => status === 'pending');
  const retryDelayMs = pendingDeliveries[0] && RETRY_DELAYS_MS[pendingDeliveries[0].attemptCount - 1];
  if (retryDelayMs) {
    const payload = { ...round, hasReachedRecipient, pendingDeliveryIds: pendingDeliveries.map(({ id }) => id) };
    scheduleTask(transaction, roundTaskType, { key, dueAt: addMilliseconds(transaction.now, retryDelayMs), payload });
    return;
  }
  cancelTask(transaction, roundTaskType, key);
  if (!hasReachedRecipient) await widenRound(transaction, round);
}

/** Starts all sends at once, so that a slow channel delays no other. */
export async function sendRound(
  context: ServerContext,
  alert: Alert,
  round: Round,
  plans: PlannedDelivery[],
): Promise<void> {
  const message = createAlertMessage(alert, round.reason);
  const results = await Promise.all(
    plans.map(async ({ delivery, destination }) => ({
      destination,
      delivery: destination ? applyResult(delivery, await sendMessage(context, destination, message)) : delivery,
    })),
  );
  await runTransaction(context, (transaction) => recordResults(transaction, alert, round, results));
}
