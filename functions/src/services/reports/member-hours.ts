import type { MemberHours } from '@/domain/api/report-endpoints';
import type { DutySession } from '@/domain/duty-session';
import { calculateDailyHours, type DayHours, sumMinutes, sumMinutesByUnit } from '@/domain/hours';
import type { Member } from '@/domain/member';
import { type Shift, truncateShift } from '@/domain/shift';
import type { Reader } from '../../db/database';
import { ApiError } from '../../http/api-error';
import { getTeamMember } from '../teams/manage-members';
import { getSessionPeriods, listMemberSessions } from './member-sessions';
import { listMemberShifts } from './member-shifts';
import type { ReportScope } from './report-scope';

/** Resolves with the member `userId`, removed or not, or throws if `caller` may not see that member's hours. */
export async function getReportedMember(reader: Reader, caller: Member, userId: string): Promise<Member> {
  if (userId === caller.id) return caller;
  if (caller.role !== 'manager') {
    throw new ApiError(403, 'manager_required', "Only a manager can see another member's hours");
  }
  return getTeamMember(reader, caller.teamId, userId);
}

/** Sessions and shifts both count up to `now`, so that the three totals are comparable. */
export function calculateMemberDays(
  { zone, range, now }: ReportScope,
  member: Member,
  sessions: readonly DutySession[],
  shifts: readonly Shift[],
): DayHours[] {
  return calculateDailyHours(zone, range, {
    sessions: getSessionPeriods(member, sessions, now),
    shifts: shifts.filter(({ tier }) => tier === 'primary').flatMap((shift) => truncateShift(shift, now)),
  });
}

export async function getMemberHours(scope: ReportScope, member: Member): Promise<MemberHours> {
  const [sessions, shifts] = await Promise.all([
    listMemberSessions(scope.db, member, scope.period),
    listMemberShifts(scope.db, member, scope.period),
  ]);
  const days = calculateMemberDays(scope, member, sessions, shifts);
  return {
    total: sumMinutes(days),
    days,
    weeks: sumMinutesByUnit(days, 'week'),
    months: sumMinutesByUnit(days, 'month'),
    sessions,
  };
}
