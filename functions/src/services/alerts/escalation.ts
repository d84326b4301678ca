import { addMinutes } from 'date-fns/addMinutes';
import type { Alert } from '@/domain/alert';
import { getAlertsCollection, teamsCollection } from '@/domain/collections';
import type { DeliveryReason } from '@/domain/delivery';
import { getEscalationLevel, hasNextLevel } from '@/domain/escalation-policy';
import type { Team } from '@/domain/team';
import type { Transaction } from '../../db/transaction';
import { implementTask, scheduleTask } from '../../tasks/task';
import { startRound } from '../notifications/start-round';
import { getEnabledTargets, getTargets } from '../notifications/targets';
import { publishAlertEvent } from '../outbound-webhooks/publish-alert-event';
import { listManagers } from '../teams/members';
import { getAlertTaskKey, updateAlert } from './alert-documents';
import { escalationTaskType } from './alert-task-types';
import { type Actor, addAuditEntry, SYSTEM_ACTOR } from './audit';
import { type Recipients, selectLevelRecipients } from './recipients';

/**
 * Starts the current level's target time. It counts from now rather than from the previous deadline, so that a
 * scheduler that was down advances one level and does not flood.
 */
export function scheduleEscalation(transaction: Transaction, alert: Alert): Alert {
  const { targetMinutes } = getEscalationLevel(alert.escalationLevels, alert.escalationLevel);
  const dueAt = addMinutes(transaction.now, targetMinutes);
  const payload = { teamId: alert.teamId, alertId: alert.id };
  scheduleTask(transaction, escalationTaskType, { key: getAlertTaskKey(alert), dueAt, payload });
  return updateAlert(transaction, alert, { nextEscalationAt: dueAt });
}

/** Notifies the recipients of the alert's current level, on that level's channels. */
export async function notifyCurrentLevel(
  transaction: Transaction,
  team: Team,
  alert: Alert,
  { reason, knownAudience }: { reason: DeliveryReason; knownAudience?: Recipients },
): Promise<Alert> {
  const { members, isFallback } = await selectLevelRecipients(transaction, alert, alert.escalationLevel, knownAudience);
  if (isFallback) addAuditEntry(transaction, alert, { action: 'fallback', userIds: members.map(({ id }) => id) });
  const { channels } = getEscalationLevel(alert.escalationLevels, alert.escalationLevel);
  const sequence = `${alert.escalationLevel}-${alert.severity}`;
  return startRound(transaction, team, alert, { reason, sequence, targets: getTargets(members, channels) });
}

/** Notifies level 1, and starts the escalation if the policy includes the alert's severity. */
export function startEscalation(
  transaction: Transaction,
  team: Team,
  alert: Alert,
  knownAudience?: Recipients,
): Promise<Alert> {
  const isEscalating = team.escalationPolicy.severities.includes(alert.severity);
  const startedAlert = isEscalating ? scheduleEscalation(transaction, alert) : alert;
  return notifyCurrentLevel(transaction, team, startedAlert, { reason: 'created', knownAudience });
}

/** Moves an open alert that has a next level to that level. */
export async function escalateAlert(transaction: Transaction, team: Team, alert: Alert, actor: Actor): Promise<Alert> {
  const escalationLevel = alert.escalationLevel + 1;
  addAuditEntry(transaction, alert, { action: 'escalated', level: escalationLevel }, actor);
  const raisedAlert = updateAlert(transaction, alert, { escalationLevel, suppressedUntil: null });
  const escalatedAlert = await notifyCurrentLevel(transaction, team, scheduleEscalation(transaction, raisedAlert), {
    reason: 'escalation',
  });
  publishAlertEvent(transaction, team, escalatedAlert, 'escalated');
  return escalatedAlert;
}

async function exhaustEscalation(transaction: Transaction, team: Team, alert: Alert): Promise<void> {
  const managers = await listManagers(transaction, team.id);
  addAuditEntry(transaction, alert, { action: 'escalation_exhausted', userIds: managers.map(({ id }) => id) });
  const exhaustedAlert = updateAlert(transaction, alert, { isEscalationExhausted: true, nextEscalationAt: null });
  const targets = getEnabledTargets(team, managers);
  await startRound(transaction, team, exhaustedAlert, { reason: 'exhausted', sequence: '1', targets });
  publishAlertEvent(transaction, team, exhaustedAlert, 'escalation_exhausted');
}

export const escalationTaskHandler = implementTask(escalationTaskType, async ({ transaction, payload }) => {
  const [team, alert] = await Promise.all([
    transaction.getRequired(teamsCollection, payload.teamId),
    transaction.getRequired(getAlertsCollection(payload.teamId), payload.alertId),
  ]);
  if (alert.status !== 'open' || !alert.nextEscalationAt || alert.nextEscalationAt > transaction.now) return;
  if (hasNextLevel(alert.escalationLevels, alert.escalationLevel)) {
    await escalateAlert(transaction, team, alert, SYSTEM_ACTOR);
  } else {
    await exhaustEscalation(transaction, team, alert);
  }
});
