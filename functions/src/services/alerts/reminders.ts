import { addMinutes } from 'date-fns/addMinutes';
import { type Alert, getAlertOwnerId } from '@/domain/alert';
import { getAlertsCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import type { Team } from '@/domain/team';
import type { Transaction } from '../../db/transaction';
import { implementTask, scheduleTask } from '../../tasks/task';
import { pushToMember } from '../notifications/start-round';
import { getAlertTaskKey, updateAlert } from './alert-documents';
import { ownerReminderTaskType, reminderTaskType } from './alert-task-types';
import { addAuditEntry, toMemberActor } from './audit';

export function scheduleOwnerReminder(transaction: Transaction, team: Team, alert: Alert): void {
  const minutes = team.escalationPolicy.acknowledgedReminderMinutes;
  if (minutes === null) return;
  scheduleTask(transaction, ownerReminderTaskType, {
    key: getAlertTaskKey(alert),
    dueAt: addMinutes(transaction.now, minutes),
    payload: { teamId: alert.teamId, alertId: alert.id },
  });
}

function getOtherReminders(alert: Alert, userId: string): Alert['reminders'] {
  return alert.reminders.filter((reminder) => reminder.userId !== userId);
}

/** Replaces the pending reminder of `member`, if there is one. */
export function setReminder(transaction: Transaction, alert: Alert, member: Member, minutes: number): Alert {
  const remindAt = addMinutes(transaction.now, minutes);
  scheduleTask(transaction, reminderTaskType, {
    key: getAlertTaskKey(alert, member.id),
    dueAt: remindAt,
    payload: { teamId: alert.teamId, alertId: alert.id, userId: member.id },
  });
  addAuditEntry(transaction, alert, { action: 'reminder_set', until: remindAt }, toMemberActor(member));
  const reminders = [...getOtherReminders(alert, member.id), { userId: member.id, remindAt }];
  return updateAlert(transaction, alert, { reminders });
}

export const reminderTaskHandler = implementTask(reminderTaskType, async ({ transaction, payload }) => {
  const alert = await transaction.getRequired(getAlertsCollection(payload.teamId), payload.alertId);
  if (alert.status === 'closed') return;
  const remindedAlert = updateAlert(transaction, alert, { reminders: getOtherReminders(alert, payload.userId) });
  await pushToMember(transaction, remindedAlert, payload.userId, 'reminder');
});

export const ownerReminderTaskHandler = implementTask(ownerReminderTaskType, async ({ transaction, payload }) => {
  const alert = await transaction.getRequired(getAlertsCollection(payload.teamId), payload.alertId);
  const ownerId = getAlertOwnerId(alert);
  if (alert.status === 'acknowledged' && ownerId) await pushToMember(transaction, alert, ownerId, 'reminder');
});
