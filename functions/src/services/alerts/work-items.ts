import type { Alert } from '@/domain/alert';
import type { Annotation } from '@/domain/annotation';
import { getAnnotationsCollection, getAuditCollection, teamsCollection } from '@/domain/collections';
import { hasNextLevel } from '@/domain/escalation-policy';
import type { Member } from '@/domain/member';
import type { Transaction } from '../../db/transaction';
import { ApiError, createFieldError } from '../../http/api-error';
import { generateId } from '../../identifiers';
import { pushToMember } from '../notifications/start-round';
import { publishAlertEvent } from '../outbound-webhooks/publish-alert-event';
import { getActiveMembers } from '../teams/members';
import { updateAlert } from './alert-documents';
import { createStatusConflictError } from './alert-status';
import { type Actor, addAuditEntry, toMemberActor } from './audit';
import { escalateAlert } from './escalation';
import { setReminder } from './reminders';

export async function assignAlert(
  transaction: Transaction,
  alert: Alert,
  userId: string,
  actor: Actor,
): Promise<Alert> {
  if (alert.status === 'closed') throw await createStatusConflictError(transaction, alert);
  const [team, [assignee]] = await Promise.all([
    transaction.getRequired(teamsCollection, alert.teamId),
    getActiveMembers(transaction, alert.teamId, [userId]),
  ]);
  if (!assignee) throw createFieldError('userId', 'Choose a member of your team');

  addAuditEntry(transaction, alert, { action: 'assigned', userIds: [userId] }, actor);
  const updatedAlert = updateAlert(transaction, alert, { assigneeId: userId });
  const assignedAlert =
    userId === actor.userId ? updatedAlert : await pushToMember(transaction, updatedAlert, userId, 'assignment');
  publishAlertEvent(transaction, team, assignedAlert, 'assigned');
  return assignedAlert;
}

export async function escalateNow(transaction: Transaction, alert: Alert, actor: Actor): Promise<Alert> {
  if (alert.status !== 'open') throw await createStatusConflictError(transaction, alert);
  if (alert.testUserId || !hasNextLevel(alert.escalationLevels, alert.escalationLevel)) {
    throw new ApiError(409, 'no_next_level', 'This alert has no level left to escalate to');
  }
  return escalateAlert(transaction, await transaction.getRequired(teamsCollection, alert.teamId), alert, actor);
}

export async function remindMember(
  transaction: Transaction,
  alert: Alert,
  member: Member,
  minutes: number,
): Promise<Alert> {
  if (alert.status === 'closed') throw await createStatusConflictError(transaction, alert);
  if (alert.status === 'open') throw new ApiError(409, 'not_acknowledged', 'Acknowledge this alert first');
  return setReminder(transaction, alert, member, minutes);
}

async function wasSeverityRaisedAfter(transaction: Transaction, alert: Alert, time: Date): Promise<boolean> {
  const entries = await transaction.query(getAuditCollection(alert.teamId, alert.id), (query) =>
    query.where('action', '==', 'severity_raised'),
  );
  return entries.some(({ at }) => at > time);
}

/** Records the first time that `member` opens an open alert. A view from before a rise in severity does not count. */
export async function recordView(
  transaction: Transaction,
  alert: Alert,
  member: Member,
  viewedAt?: Date,
): Promise<Alert> {
  if (alert.status !== 'open' || alert.viewedUserIds.includes(member.id)) return alert;
  if (viewedAt && (await wasSeverityRaisedAfter(transaction, alert, viewedAt))) return alert;
  addAuditEntry(transaction, alert, { action: 'viewed' }, toMemberActor(member));
  return updateAlert(transaction, alert, { viewedUserIds: [...alert.viewedUserIds, member.id] });
}

/** Allowed in any status. Sending an `id` again returns the stored annotation. */
export async function annotateAlert(
  transaction: Transaction,
  alert: Alert,
  { id = generateId(), text }: { id?: string; text: string },
  actor: Actor,
): Promise<Annotation> {
  const annotationsCollection = getAnnotationsCollection(alert.teamId, alert.id);
  const [team, storedAnnotation] = await Promise.all([
    transaction.getRequired(teamsCollection, alert.teamId),
    transaction.get(annotationsCollection, id),
  ]);
  if (storedAnnotation?.userId === actor.userId && storedAnnotation.text === text) return storedAnnotation;
  if (storedAnnotation) throw createFieldError('id', 'Another annotation has this id');

  const annotation = { id, alertId: alert.id, userId: actor.userId, text, createdAt: transaction.now };
  transaction.create(annotationsCollection, annotation);
  addAuditEntry(transaction, alert, { action: 'annotated' }, actor);
  publishAlertEvent(transaction, team, alert, 'annotated');
  return annotation;
}
