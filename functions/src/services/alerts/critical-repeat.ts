import { addMinutes } from 'date-fns/addMinutes';
import type { Alert } from '@/domain/alert';
import type { Transaction } from '../../db/transaction';
import { scheduleTask } from '../../tasks/task';
import { getAlertTaskKey } from './alert-documents';
import { repeatTaskType } from './alert-task-types';

/** Ends the repeat of an alert that does not escalate, and so has no last level to end it. */
const MAX_REPEAT_COUNT_WITHOUT_ESCALATION = 60;

export function isRepeatNeeded(alert: Alert, userId: string, repeatNumber: number): boolean {
  return (
    alert.severity === 'critical' &&
    alert.status === 'open' &&
    !alert.viewedUserIds.includes(userId) &&
    !alert.isEscalationExhausted &&
    (alert.nextEscalationAt !== null || repeatNumber <= MAX_REPEAT_COUNT_WITHOUT_ESCALATION)
  );
}

/** Every push restarts the member's minute, so that an escalation and a repeat do not ring seconds apart. */
export function scheduleRepeat(transaction: Transaction, alert: Alert, userId: string, repeatNumber: number): void {
  if (!isRepeatNeeded(alert, userId, repeatNumber)) return;
  scheduleTask(transaction, repeatTaskType, {
    key: getAlertTaskKey(alert, userId),
    dueAt: addMinutes(transaction.now, 1),
    payload: { teamId: alert.teamId, alertId: alert.id, userId, repeatNumber },
  });
}
