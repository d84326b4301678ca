import type { Alert } from '@/domain/alert';
import { getAlertsCollection, getSourcesCollection, teamsCollection } from '@/domain/collections';
import { getMaintenanceEnd, type Source } from '@/domain/source';
import type { Transaction } from '../../db/transaction';
import { implementTask, scheduleTask } from '../../tasks/task';
import { getAlertTaskKey, updateAlert } from './alert-documents';
import { suppressionEndTaskType } from './alert-task-types';
import { addAuditEntry } from './audit';
import { startEscalation } from './escalation';

function scheduleSuppressionEnd(transaction: Transaction, alert: Alert, dueAt: Date): void {
  const payload = { teamId: alert.teamId, alertId: alert.id };
  scheduleTask(transaction, suppressionEndTaskType, { key: getAlertTaskKey(alert), dueAt, payload });
}

export function suppressAlert(transaction: Transaction, alert: Alert, until: Date): Alert {
  addAuditEntry(transaction, alert, { action: 'suppressed', until });
  scheduleSuppressionEnd(transaction, alert, until);
  return updateAlert(transaction, alert, { suppressedUntil: until });
}

/** Call this in the commit that changes, ends or deletes the source's maintenance window. */
export async function recheckSuppressedAlerts(transaction: Transaction, source: Source): Promise<void> {
  const alerts = await transaction.query(getAlertsCollection(source.teamId), (query) =>
    query.where('sourceId', '==', source.id).where('suppressedUntil', '>', transaction.now),
  );
  for (const alert of alerts) scheduleSuppressionEnd(transaction, alert, transaction.now);
}

export const suppressionEndTaskHandler = implementTask(suppressionEndTaskType, async ({ transaction, payload }) => {
  const alert = await transaction.getRequired(getAlertsCollection(payload.teamId), payload.alertId);
  if (!alert.suppressedUntil || !alert.sourceId) return;
  const [team, source] = await Promise.all([
    transaction.getRequired(teamsCollection, alert.teamId),
    transaction.get(getSourcesCollection(alert.teamId), alert.sourceId),
  ]);

  const maintenanceEnd = getMaintenanceEnd(source, transaction.now);
  if (maintenanceEnd) {
    suppressAlert(transaction, alert, maintenanceEnd);
    return;
  }
  addAuditEntry(transaction, alert, { action: 'suppression_ended' });
  await startEscalation(transaction, team, updateAlert(transaction, alert, { suppressedUntil: null }));
});
