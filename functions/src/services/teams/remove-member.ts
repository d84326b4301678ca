import { type Alert, getAlertOwnerId } from '@/domain/alert';
import { devicesCollection, getAlertsCollection, membersCollection, teamsCollection } from '@/domain/collections';
import type { EscalationLevel } from '@/domain/escalation-policy';
import type { Member } from '@/domain/member';
import type { Team } from '@/domain/team';
import type { Transaction } from '../../db/transaction';
import { deleteSignInCredentials } from '../accounts/delete-credentials';
import { apiKeysCollection, listApiKeys } from '../api-keys/api-keys';
import { listDevices } from '../devices/devices';
import { removeMemberFromSchedule } from '../duty/remove-from-schedule';
import { revokeCalendarFeed } from '../reports/calendar-feeds';
import { releaseEmailClaim } from './add-member';
import { eraseProfile } from './erase-profile';
import { getTeamMember } from './manage-members';
import { assertManagerRemains } from './manager-guard';
import { scheduleRemovalNotice } from './removal-notice';

interface Removal {
  teamId: string;
  userId: string;
  /** The member deletes their own account, which also erases their profile. */
  isAccountDeletion?: boolean;
}

async function revokeAccess(transaction: Transaction, member: Member): Promise<void> {
  const [apiKeys, devices] = await Promise.all([
    listApiKeys(transaction, member.id),
    listDevices(transaction, [member.id]),
    deleteSignInCredentials(transaction, member),
  ]);
  for (const { id } of apiKeys) transaction.delete(apiKeysCollection, id);
  for (const { id } of devices) transaction.delete(devicesCollection, id);
  revokeCalendarFeed(transaction, member.id);
  releaseEmailClaim(transaction, member);
  transaction.update(membersCollection, member.id, { isActive: false, isReachable: false });
}

/** A level that named nobody else goes to the managers. Returns the numbers of those levels. */
function removeFromPolicy(transaction: Transaction, { id, escalationPolicy }: Team, userId: string): number[] {
  const vacatedLevels: number[] = [];
  const levels = escalationPolicy.levels.map((level): EscalationLevel => {
    if (level.recipientSelector.type !== 'members') return level;
    const userIds = level.recipientSelector.userIds.filter((otherId) => otherId !== userId);
    if (userIds.length > 0) return { ...level, recipientSelector: { type: 'members', userIds } };
    vacatedLevels.push(level.level);
    return { ...level, recipientSelector: { type: 'managers' } };
  });
  transaction.update(teamsCollection, id, { escalationPolicy: { ...escalationPolicy, levels } });
  return vacatedLevels;
}

/** The alerts that are not closed and for which `member` is responsible. */
async function listOwnedAlerts(transaction: Transaction, member: Member): Promise<Alert[]> {
  const listAlertsBy = (field: 'assigneeId' | 'ackBy') =>
    transaction.query(getAlertsCollection(member.teamId), (query) =>
      query.where(field, '==', member.id).where('status', 'in', ['open', 'acknowledged']),
    );
  const alerts = (await Promise.all([listAlertsBy('assigneeId'), listAlertsBy('ackBy')])).flat();
  const alertsById = new Map(alerts.map((alert) => [alert.id, alert]));
  return [...alertsById.values()].filter((alert) => getAlertOwnerId(alert) === member.id);
}

/**
 * Ends the member's access, duty session, future shifts and part in the policy in one commit, and tells the managers
 * what that leaves open. Does nothing for a member who is already removed. Throws a 409 for the last manager.
 */
export async function removeMember(
  transaction: Transaction,
  { teamId, userId, isAccountDeletion = false }: Removal,
): Promise<void> {
  const [team, member] = await Promise.all([
    transaction.getRequired(teamsCollection, teamId),
    getTeamMember(transaction, teamId, userId),
  ]);
  if (!member.isActive) return;
  await assertManagerRemains(transaction, member);

  const [gaps, ownedAlerts] = await Promise.all([
    removeMemberFromSchedule(transaction, team, userId),
    listOwnedAlerts(transaction, member),
    revokeAccess(transaction, member),
  ]);
  const vacatedLevels = removeFromPolicy(transaction, team, userId);
  await scheduleRemovalNotice(transaction, { team, member, isAccountDeletion, gaps, ownedAlerts, vacatedLevels });
  if (isAccountDeletion) await eraseProfile(transaction, member);
}
