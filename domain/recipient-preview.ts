import type { Audience } from './alert';
import { getCurrentShifts, getOnDutyUserIds } from './duty-roster';
import type { RecipientSelector } from './escalation-policy';
import type { Member } from './member';
import type { Shift } from './shift';

export interface Roster {
  /** Active members only. */
  members: readonly Member[];
  shifts: readonly Shift[];
}

/** Predicts whom `selector` selects at `time`, for screens. The server selects again when it sends. */
export function previewRecipientIds(
  selector: RecipientSelector,
  audience: Audience,
  { members, shifts }: Roster,
  time: Date,
): string[] {
  const teamUserIds = members.map(({ id }) => id);
  switch (selector.type) {
    case 'audience': {
      const onDutyUserIds = audience === 'on_duty' ? getOnDutyUserIds(members, shifts, time) : [];
      return onDutyUserIds.length > 0 ? onDutyUserIds : teamUserIds;
    }
    case 'members':
      return teamUserIds.filter((id) => selector.userIds.includes(id));
    case 'backup':
      return teamUserIds.filter((id) => getCurrentShifts(shifts, 'backup', time).some(({ userId }) => userId === id));
    case 'managers':
      return members.filter(({ role }) => role === 'manager').map(({ id }) => id);
    case 'team':
      return teamUserIds;
  }
}
