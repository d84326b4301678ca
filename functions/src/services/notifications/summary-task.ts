import { getAlertsCollection } from '@/domain/collections';
import { type DeliveryFailure, isTemporaryFailure } from '@/domain/delivery';
import { type Severity, SEVERITIES } from '@/domain/severity';
import type { QueryBuilder } from '../../db/database';
import { runTransaction } from '../../db/run-transaction';
import type { Transaction } from '../../db/transaction';
import { generateId } from '../../identifiers';
import { implementRetriedTask } from '../../tasks/retried-task';
import { defineTaskType, implementTask, scheduleTask } from '../../tasks/task';
import { addAuditEntry } from '../alerts/audit';
import { getActiveMembers } from '../teams/members';
import { scheduleSummary, summaryTaskType } from './burst-limit';
import { type AddressedMessage, addressedMessageSchema, deliverMessage } from './deliver-message';
import { createSummaryMessage } from './messages';
import { RETRY_DELAYS_MS } from './send-round';
import { widenRound } from './widen-round';

const summaryDeliveryTaskType = defineTaskType('summary_delivery', addressedMessageSchema);

function selectOpenAlerts(userId: string, severity: Severity | null): QueryBuilder {
  return (query) =>
    query
      .where('notifiedUserIds', 'array-contains', userId)
      .where('severity', '==', severity)
      .where('status', '==', 'open');
}

/** A summary counts what is open when it is sent, so it never mentions an alert that has been handled. */
export const summaryTaskHandler = implementTask(summaryTaskType, async ({ transaction, payload }) => {
  const { teamId, userId, channel } = payload;
  const [[member], ...alertCounts] = await Promise.all([
    getActiveMembers(transaction, teamId, [userId]),
    ...SEVERITIES.map((severity) => transaction.count(getAlertsCollection(teamId), selectOpenAlerts(userId, severity))),
  ]);
  const highestSeverity = SEVERITIES[alertCounts.findLastIndex((count) => count > 0)];
  if (!highestSeverity) return;

  const openAlertCount = alertCounts.reduce((sum, count) => sum + count);
  scheduleTask(transaction, summaryDeliveryTaskType, {
    key: generateId(),
    dueAt: transaction.now,
    payload: { ...payload, message: createSummaryMessage(openAlertCount, highestSeverity) },
  });
  // This replaces the critical repeat, which is a push too. Texts and calls follow only further escalations.
  if (member && highestSeverity === 'critical' && channel === 'push')
    await scheduleSummary(transaction, { member, channel });
});

/** Widens one of the most severe alerts that the summary replaced. Its recipient then sees the others in the app. */
async function widenSummary(
  transaction: Transaction,
  summary: AddressedMessage,
  failure: DeliveryFailure,
): Promise<void> {
  const { teamId, userId, channel, message } = summary;
  const [alert] = await transaction.query(getAlertsCollection(teamId), (query) =>
    selectOpenAlerts(userId, message.push.severity)(query).limit(1),
  );
  if (!alert) return;
  const reason = 'created';
  addAuditEntry(transaction, alert, { action: 'delivery_failed', channel, reason, failure, userIds: [userId] });
  const sequence = `summary-${generateId()}`;
  await widenRound(transaction, { teamId, alertId: alert.id, reason, sequence, triedTargets: [{ userId, channel }] });
}

export const summaryDeliveryTaskHandler = implementRetriedTask(
  summaryDeliveryTaskType,
  RETRY_DELAYS_MS,
  async ({ context, payload, isLastAttempt }) => {
    const failure = await deliverMessage(context, payload);
    if (failure && isTemporaryFailure(failure) && !isLastAttempt) return 'retry';
    if (failure) await runTransaction(context, (transaction) => widenSummary(transaction, payload, failure));
    return 'done';
  },
);
