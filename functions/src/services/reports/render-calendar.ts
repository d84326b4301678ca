import { addDays } from 'date-fns/addDays';
import { teamsCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import type { ShiftTier } from '@/domain/shift';
import type { ServerContext } from '../../context';
import { listMemberShifts } from './member-shifts';

const PAST_DAY_COUNT = 31;
const FUTURE_DAY_COUNT = 366;
const REFRESH_INTERVAL_SECONDS = 3600;
const EVENT_TITLES: Record<ShiftTier, string> = { primary: 'On duty', backup: 'Backup' };

/** Returns the member's shifts as iCalendar text. Times are in UTC, which every calendar converts itself. */
export async function renderCalendar({ db, clock }: ServerContext, member: Member): Promise<string> {
  const now = clock.now();
  const [{ ICalCalendar }, team, shifts] = await Promise.all([
    import('ical-generator'),
    db.getRequired(teamsCollection, member.teamId),
    listMemberShifts(db, member, { start: addDays(now, -PAST_DAY_COUNT), end: addDays(now, FUTURE_DAY_COUNT) }),
  ]);
  return new ICalCalendar({
    // ical-generator escapes the text of events, but writes the calendar's name as it is.
    name: `${team.name.replace(/\s+/g, ' ')} shifts`,
    prodId: { company: 'Rousewell', product: 'Shifts' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: shifts.map(({ id, start, end, tier, originalUserId }) => ({
      id: `${id}@rousewell`,
      stamp: now,
      start,
      end,
      summary: `${EVENT_TITLES[tier]}${originalUserId === null ? '' : ' (cover)'}: ${team.name}`,
    })),
  }).toString();
}
