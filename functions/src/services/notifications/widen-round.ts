import type { Alert } from '@/domain/alert';
import { getAlertsCollection, teamsCollection } from '@/domain/collections';
import { getEscalationLevel } from '@/domain/escalation-policy';
import { MINUTE_MS } from '@/domain/primitives';
import { claimOnce } from '../../db/receipts';
import type { Transaction } from '../../db/transaction';
import { updateAlert } from '../alerts/alert-documents';
import { addAuditEntry } from '../alerts/audit';
import { selectWiderRecipients } from '../alerts/recipients';
import { getActiveMembers, listManagers } from '../teams/members';
import { scheduleMail } from './notices';
import { isNotificationRelevant, isSeekingResponder, type Round } from './round';
import { startRound } from './start-round';
import { getEnabledTargets } from './targets';

const UNDELIVERABLE_MAIL_INTERVAL_MS = 10 * MINUTE_MS;

/** Every alert channel has failed, so the managers are told by mail. */
async function markUndeliverable(transaction: Transaction, alert: Alert): Promise<void> {
  addAuditEntry(transaction, alert, { action: 'undeliverable' });
  updateAlert(transaction, alert, { isUndeliverable: true });
  if (!(await claimOnce(transaction, ['undeliverable', alert.teamId], UNDELIVERABLE_MAIL_INTERVAL_MS))) return;
  scheduleMail(transaction, await listManagers(transaction, alert.teamId), {
    subject: `Nobody could be reached: ${alert.title}`,
    text:
      `Rousewell could not reach anyone on your team about "${alert.title}" (${alert.severity}, from ${alert.sourceName}).\n\n` +
      'Open the app: the alert shows why each notification failed. Other alerts may be affected too, ' +
      'and you get at most one of these emails every 10 minutes.',
  });
}

/**
 * Follows a round that reached nobody with one to its members' other channels and to further members. If that round
 * fails too it widens again, until every channel of the whole team has been tried.
 */
export async function widenRound(
  transaction: Transaction,
  round: Omit<Round, 'pendingDeliveryIds' | 'hasReachedRecipient'>,
): Promise<void> {
  const { teamId, reason, triedTargets } = round;
  // The recipient of a repeat has had the alert before, and its escalation continues.
  if (reason === 'repeat') return;
  const triedUserIds = triedTargets.map(({ userId }) => userId);
  const [team, alert, triedMembers] = await Promise.all([
    transaction.getRequired(teamsCollection, teamId),
    transaction.getRequired(getAlertsCollection(teamId), round.alertId),
    getActiveMembers(transaction, teamId, triedUserIds),
  ]);
  if (alert.testUserId || !isNotificationRelevant(alert, reason)) return;

  // The owner of an acknowledged alert accepted its lower severity, so another member must be notified of the raise.
  const isAddingMembers = isSeekingResponder(alert, reason) || reason === 'severity_raised';
  const addedMembers = isAddingMembers ? await selectWiderRecipients(transaction, alert, triedUserIds) : [];
  const { channels } = getEscalationLevel(alert.escalationLevels, alert.escalationLevel);
  const targets = [
    ...getEnabledTargets(team, triedMembers).filter(
      ({ member, channel }) => !triedTargets.some((tried) => tried.userId === member.id && tried.channel === channel),
    ),
    ...getEnabledTargets(team, addedMembers, ['push', ...channels]),
  ];

  if (targets.length > 0) {
    const userIds = [...new Set(targets.map(({ member }) => member.id))];
    addAuditEntry(transaction, alert, { action: 'widened', userIds });
    await startRound(transaction, team, alert, {
      reason,
      sequence: `${round.sequence}w`,
      targets,
      earlierTargets: triedTargets,
    });
  } else if (isAddingMembers) {
    await markUndeliverable(transaction, alert);
  }
}
