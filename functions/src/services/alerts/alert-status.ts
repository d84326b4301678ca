import type { Alert } from '@/domain/alert';
import { membersCollection, teamsCollection } from '@/domain/collections';
import type { Reader } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import { ApiError } from '../../http/api-error';
import { cancelTask } from '../../tasks/task';
import { publishAlertEvent } from '../outbound-webhooks/publish-alert-event';
import { getAlertTaskKey, updateAlert } from './alert-documents';
import { escalationTaskType } from './alert-task-types';
import { type Actor, addAuditEntry } from './audit';
import { scheduleOwnerReminder } from './reminders';

/** Returns the 409 for an alert that is no longer open, naming who handled it. */
export async function createStatusConflictError(reader: Reader, alert: Alert): Promise<ApiError> {
  const userId = alert.status === 'closed' ? alert.closedBy : alert.ackBy;
  const name = userId ? (await reader.getRequired(membersCollection, userId)).displayName : alert.sourceName;
  return new ApiError(409, `already_${alert.status}`, `Already ${alert.status} by ${name}`);
}

function leaveOpenStatus(transaction: Transaction, alert: Alert, fields: Partial<Alert>): Alert {
  if (alert.nextEscalationAt) cancelTask(transaction, escalationTaskType, getAlertTaskKey(alert));
  return updateAlert(transaction, alert, {
    ...fields,
    nextEscalationAt: null,
    suppressedUntil: null,
    isUndeliverable: false,
  });
}

/**
 * `alert` must have been read in `transaction`, so that the first acknowledgement wins. A member's own replay
 * succeeds, and any later one throws a 409.
 */
export async function acknowledgeAlert(transaction: Transaction, alert: Alert, actor: Actor): Promise<Alert> {
  if (alert.status === 'acknowledged' && alert.ackBy === actor.userId) return alert;
  if (alert.status !== 'open') throw await createStatusConflictError(transaction, alert);

  const team = await transaction.getRequired(teamsCollection, alert.teamId);
  const acknowledgedAlert = leaveOpenStatus(transaction, alert, {
    status: 'acknowledged',
    ackBy: actor.userId,
    ackAt: transaction.now,
  });
  addAuditEntry(transaction, alert, { action: 'acknowledged' }, actor);
  scheduleOwnerReminder(transaction, team, alert);
  publishAlertEvent(transaction, team, acknowledgedAlert, 'acknowledged');
  return acknowledgedAlert;
}

/** `alert` must have been read in `transaction`. Throws a 409 if it is closed. */
export async function closeAlert(transaction: Transaction, alert: Alert, actor: Actor): Promise<Alert> {
  if (alert.status === 'closed') throw await createStatusConflictError(transaction, alert);

  const team = await transaction.getRequired(teamsCollection, alert.teamId);
  const closedAlert = leaveOpenStatus(transaction, alert, {
    status: 'closed',
    closedBy: actor.userId,
    closedAt: transaction.now,
    reminders: [],
  });
  addAuditEntry(transaction, alert, { action: 'closed' }, actor);
  publishAlertEvent(transaction, team, closedAlert, 'closed');
  return closedAlert;
}
