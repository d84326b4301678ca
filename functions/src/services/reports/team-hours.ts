import { stringify } from 'csv-stringify/sync';
import type { TeamHours } from '@/domain/api/report-endpoints';
import { membersCollection } from '@/domain/collections';
import { type DutySession, getDutySessionsCollection } from '@/domain/duty-session';
import { type DayHours, sumMinutes } from '@/domain/hours';
import type { Member } from '@/domain/member';
import { listShifts } from '../duty/shift-documents';
import { calculateMemberDays } from './member-hours';
import { createRangeTooLargeError, type ReportScope } from './report-scope';

const MAX_TEAM_SESSION_COUNT = 20_000;
const CSV_OPTIONS = { escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n]/ } as const;
const CSV_HEADER = [
  'Member',
  'Email',
  'Date',
  'Time zone',
  'Duty minutes',
  'Scheduled minutes',
  'Combined minutes',
  'Member ID',
];

/** Running sessions are left out: they count from each member's `onDutySince`. */
async function listClosedSessions({ db, teamId, period }: ReportScope): Promise<DutySession[]> {
  const sessions = await db.query(getDutySessionsCollection(teamId), (query) =>
    query
      .where('end', '>', period.start)
      .where('start', '<', period.end)
      .orderBy('end')
      .orderBy('start')
      .limit(MAX_TEAM_SESSION_COUNT + 1),
  );
  if (sessions.length > MAX_TEAM_SESSION_COUNT) throw createRangeTooLargeError(MAX_TEAM_SESSION_COUNT, 'duty sessions');
  return sessions;
}

/** Maps each member's days, by name and removed members included. Only the results of `mapDays` stay in memory. */
async function mapTeamDays<Result>(
  scope: ReportScope,
  mapDays: (member: Member, days: DayHours[]) => Result,
): Promise<Result[]> {
  // The members are read first: a session that ends between the reads is then found twice and merged, and not missed.
  const members = await scope.db.query(membersCollection, (query) => query.where('teamId', '==', scope.teamId));
  const [sessions, shifts] = await Promise.all([
    listClosedSessions(scope),
    listShifts(scope.db, scope.teamId, scope.period),
  ]);
  members.sort((first, second) => first.displayName.localeCompare(second.displayName));
  return members.map((member) => {
    const belongsToMember = ({ userId }: { userId: string }) => userId === member.id;
    const days = calculateMemberDays(scope, member, sessions.filter(belongsToMember), shifts.filter(belongsToMember));
    return mapDays(member, days);
  });
}

export async function getTeamHours(scope: ReportScope): Promise<TeamHours> {
  const entries = await mapTeamDays(scope, ({ id, isActive }, days) => {
    const total = sumMinutes(days);
    return isActive || total.unionMinutes > 0 ? [{ userId: id, ...total }] : [];
  });
  const members = entries.flat();
  return { total: sumMinutes(members), members };
}

/** Days without time have no row. The byte order mark makes Excel read the names as UTF-8. */
export async function exportTeamHours(scope: ReportScope): Promise<string> {
  const memberChunks = await mapTeamDays(scope, ({ id, displayName, email }, days) => {
    const rows = days
      .filter(({ unionMinutes }) => unionMinutes > 0)
      .map(({ date, sessionMinutes, scheduledMinutes, unionMinutes }) => [
        displayName,
        email,
        date,
        scope.zone.timeZone,
        sessionMinutes,
        scheduledMinutes,
        unionMinutes,
        id,
      ]);
    return stringify(rows, CSV_OPTIONS);
  });
  return stringify([CSV_HEADER], { ...CSV_OPTIONS, bom: true }) + memberChunks.join('');
}
