import { stringify } from 'csv-stringify/sync';
import pLimit from 'p-limit';
import type { MemberHours, TeamHours } from '@/domain/api/report-endpoints';
import { membersCollection } from '@/domain/collections';
import { sumMinutes } from '@/domain/hours';
import type { Member } from '@/domain/member';
import { getMemberHours } from './member-hours';
import type { ReportScope } from './report-scope';

const MAX_CONCURRENT_MEMBER_COUNT = 8;
const CSV_OPTIONS = { escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n]/ } as const;
const CSV_HEADER = ['Member', 'Email', 'Date', 'Time zone', 'Duty minutes', 'Scheduled minutes', 'Combined minutes'];

/** Maps each member's hours, by name and removed members included. Only the results of `mapHours` stay in memory. */
async function mapTeamHours<Result>(
  scope: ReportScope,
  mapHours: (member: Member, hours: MemberHours) => Result,
): Promise<Result[]> {
  const members = await scope.db.query(membersCollection, (query) => query.where('teamId', '==', scope.teamId));
  members.sort((first, second) => first.displayName.localeCompare(second.displayName));
  return pLimit(MAX_CONCURRENT_MEMBER_COUNT).map(members, async (member) =>
    mapHours(member, await getMemberHours(scope, member)),
  );
}

export async function getTeamHours(scope: ReportScope): Promise<TeamHours> {
  const entries = await mapTeamHours(scope, ({ id, isActive }, { total }) =>
    isActive || total.unionMinutes > 0 ? [{ userId: id, ...total }] : [],
  );
  const members = entries.flat();
  return { total: sumMinutes(members), members };
}

/** Days without time have no row. The byte order mark makes Excel read the names as UTF-8. */
export async function exportTeamHours(scope: ReportScope): Promise<string> {
  const memberChunks = await mapTeamHours(scope, ({ displayName, email }, { days }) => {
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
      ]);
    return stringify(rows, CSV_OPTIONS);
  });
  return stringify([CSV_HEADER], { ...CSV_OPTIONS, bom: true }) + memberChunks.join('');
}
