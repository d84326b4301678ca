import { FieldValue } from 'firebase-admin/firestore';
import { type Alert, getAlertOwnerId } from '@/domain/alert';
import { getAlertsCollection, teamsCollection } from '@/domain/collections';
import { isHigherSeverity } from '@/domain/severity';
import type { Team } from '@/domain/team';
import type { Transaction } from '../../db/transaction';
import { startRound } from '../notifications/start-round';
import { getTargets } from '../notifications/targets';
import { publishAlertEvent } from '../outbound-webhooks/publish-alert-event';
import { getActiveMembers } from '../teams/members';
import { updateAlert } from './alert-documents';
import { type Actor, addAuditEntry } from './audit';
import { notifyCurrentLevel, scheduleEscalation } from './escalation';
import type { TriggerFields } from './normalize-trigger';

async function notifyOfRaisedSeverity(transaction: Transaction, team: Team, alert: Alert): Promise<Alert> {
  const reason = 'severity_raised';
  const ownerId = getAlertOwnerId(alert);
  const owners =
    alert.status === 'acknowledged' && ownerId ? await getActiveMembers(transaction, team.id, [ownerId]) : [];
  if (owners.length > 0) {
    const targets = getTargets(owners, ['push']);
    return startRound(transaction, team, alert, { reason, sequence: alert.severity, targets });
  }

  const isStartingEscalation =
    alert.status === 'open' &&
    alert.nextEscalationAt === null &&
    team.escalationPolicy.severities.includes(alert.severity);
  const notifiedAlert = isStartingEscalation ? scheduleEscalation(transaction, alert) : alert;
  return notifyCurrentLevel(transaction, team, notifiedAlert, { reason });
}

/** Applies a repeated event to its alert. It notifies again only if the severity rose. */
export async function recordOccurrence(
  transaction: Transaction,
  alert: Alert,
  { title, text, params, severity }: TriggerFields,
  actor: Actor,
): Promise<void> {
  const latestFields = { title, text, params, lastOccurredAt: transaction.now };
  if (!isHigherSeverity(severity, alert.severity)) {
    // An increment commutes with every other change, so a flood of repeats causes no conflicts among them.
    const fields = { ...latestFields, occurrenceCount: FieldValue.increment(1) };
    transaction.updateUnconditionally(getAlertsCollection(alert.teamId), alert.id, fields);
    return;
  }

  const team = await transaction.getRequired(teamsCollection, alert.teamId);
  addAuditEntry(transaction, alert, { action: 'severity_raised', severity }, actor);
  const raisedAlert = updateAlert(transaction, alert, {
    ...latestFields,
    severity,
    occurrenceCount: alert.occurrenceCount + 1,
    // Whoever opened the alert saw its lower severity, so the critical repeat applies to them again.
    viewedUserIds: [],
    isEscalationExhausted: false,
  });
  if (!raisedAlert.suppressedUntil) await notifyOfRaisedSeverity(transaction, team, raisedAlert);
  publishAlertEvent(transaction, team, raisedAlert, 'severity_raised');
}
