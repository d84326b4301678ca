import type { Alert } from '@/domain/alert';
import { getShiftsCollection } from '@/domain/collections';
import { getCurrentShifts, getOnDutyUserIds } from '@/domain/duty-roster';
import { getRecipientSelectors, type RecipientSelector } from '@/domain/escalation-policy';
import type { Member } from '@/domain/member';
import { formatUtcDay, type Shift, type ShiftTier } from '@/domain/shift';
import type { Transaction } from '../../db/transaction';
import { deduplicateMembers, getActiveMembers, listActiveMembers, listManagers } from '../teams/members';

type AlertScope = Pick<Alert, 'teamId' | 'audience'>;

export interface Recipients {
  members: Member[];
  /** Nobody was on duty, so `members` is the whole team. */
  isFallback: boolean;
}

async function listCurrentShifts(transaction: Transaction, teamId: string, tier: ShiftTier): Promise<Shift[]> {
  const shiftsOfToday = await transaction.query(getShiftsCollection(teamId), (query) =>
    query.where('utcDays', 'array-contains', formatUtcDay(transaction.now)),
  );
  return getCurrentShifts(shiftsOfToday, tier, transaction.now);
}

function getShiftMembers(transaction: Transaction, teamId: string, shifts: Shift[]): Promise<Member[]> {
  return getActiveMembers(
    transaction,
    teamId,
    shifts.map(({ userId }) => userId),
  );
}

/** Reads today's shifts and the members on duty only, whatever the size of the team and its schedule. */
export async function listOnDutyMembers(transaction: Transaction, teamId: string): Promise<Member[]> {
  const [toggledMembers, shifts] = await Promise.all([
    listActiveMembers(transaction, teamId, (query) => query.where('onDuty', '==', true)),
    listCurrentShifts(transaction, teamId, 'primary'),
  ]);
  const candidates = deduplicateMembers([...toggledMembers, ...(await getShiftMembers(transaction, teamId, shifts))]);
  const onDutyUserIds = getOnDutyUserIds(candidates, shifts, transaction.now);
  return candidates.filter(({ id }) => onDutyUserIds.includes(id));
}

export async function selectAudience(transaction: Transaction, { teamId, audience }: AlertScope): Promise<Recipients> {
  const onDutyMembers = audience === 'on_duty' ? await listOnDutyMembers(transaction, teamId) : [];
  if (onDutyMembers.length > 0) return { members: onDutyMembers, isFallback: false };
  return { members: await listActiveMembers(transaction, teamId), isFallback: audience === 'on_duty' };
}

async function listSelectedMembers(
  transaction: Transaction,
  teamId: string,
  selector: Exclude<RecipientSelector, { type: 'audience' }>,
): Promise<Member[]> {
  switch (selector.type) {
    case 'members':
      return getActiveMembers(transaction, teamId, selector.userIds);
    case 'backup':
      return getShiftMembers(transaction, teamId, await listCurrentShifts(transaction, teamId, 'backup'));
    case 'managers':
      return listManagers(transaction, teamId);
    case 'team':
      return listActiveMembers(transaction, teamId);
  }
}

/** `knownAudience` saves its reads when the caller has already selected it. */
export async function selectLevelRecipients(
  transaction: Transaction,
  alert: Alert,
  levelNumber: number,
  knownAudience?: Recipients,
): Promise<Recipients> {
  const selections = await Promise.all(
    getRecipientSelectors(alert.escalationLevels, levelNumber).map(async (selector) =>
      selector.type === 'audience'
        ? (knownAudience ?? selectAudience(transaction, alert))
        : { members: await listSelectedMembers(transaction, alert.teamId, selector), isFallback: false },
    ),
  );
  return {
    members: deduplicateMembers(selections.flatMap(({ members }) => members)),
    isFallback: selections.some(({ isFallback }) => isFallback),
  };
}

/** Selects the first later level that has members outside `triedUserIds`, or else the rest of the team. */
export async function selectWiderRecipients(
  transaction: Transaction,
  alert: Alert,
  triedUserIds: readonly string[],
): Promise<Member[]> {
  const isUntried = ({ id }: Member) => !triedUserIds.includes(id);
  for (const { level } of alert.escalationLevels.slice(alert.escalationLevel)) {
    const members = (await selectLevelRecipients(transaction, alert, level)).members.filter(isUntried);
    if (members.length > 0) return members;
  }
  return (await listActiveMembers(transaction, alert.teamId)).filter(isUntried);
}
