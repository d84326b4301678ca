import { findCurrentShiftPeriod } from '@/domain/duty-roster';
import type { Member, Role } from '@/domain/member';
import { containsTime } from '@/domain/period';
import type { Shift } from '@/domain/shift';
import { countCalendarDays, getZoneDate, type Zone } from '@/domain/zone';
import { formatZoneTime } from '@/domain/zone-format';
import { formatNearbyTime } from '@/lib/duty/schedule-text';

const RELATIVE_DAY_NAMES = ['today', 'tomorrow'];

export const ROLE_DETAILS: Record<Role, { label: string; description: string }> = {
  responder: { label: 'Responder', description: 'Gets alerts, responds to them and raises new ones' },
  manager: { label: 'Manager', description: 'Also manages members, shifts, escalation and sources' },
};

export interface UpcomingSchedule {
  /** The team's shifts from `now` on, by start. */
  shifts: readonly Shift[];
  zone: Zone;
  now: Date;
}

function formatShiftStart({ start }: Shift, { zone, now }: UpcomingSchedule): string {
  const dayName = RELATIVE_DAY_NAMES[countCalendarDays(getZoneDate(zone, now), getZoneDate(zone, start))];
  return dayName ? `${dayName} ${formatZoneTime(zone, start)}` : formatNearbyTime(zone, start, now);
}

/** What follows "On duty": "until 06:00" during a shift, otherwise "since 23:40". */
export function describeOnDuty(
  member: Pick<Member, 'id' | 'onDutySince'>,
  { shifts, zone, now }: UpcomingSchedule,
): string {
  const currentPeriod = findCurrentShiftPeriod(shifts, member.id, now);
  if (currentPeriod) return `until ${formatNearbyTime(zone, currentPeriod.end, now)}`;
  return member.onDutySince ? `since ${formatNearbyTime(zone, member.onDutySince, now)}` : '';
}

/** "Next shift today 06:00", "Manager · today 14:00", "Backup until 08:00" or "No shift planned". */
export function describeOffDuty(member: Pick<Member, 'id' | 'role'>, schedule: UpcomingSchedule): string {
  const { zone, now } = schedule;
  const shift = schedule.shifts.find(({ userId }) => userId === member.id);
  const isManager = member.role === 'manager';
  if (!shift) return isManager ? 'Manager · no shift planned' : 'No shift planned';
  if (containsTime(shift, now)) return `Backup until ${formatNearbyTime(zone, shift.end, now)}`;
  const start = formatShiftStart(shift, schedule);
  if (shift.tier === 'backup') return `Backup from ${start}`;
  return isManager ? `Manager · ${start}` : `Next shift ${start}`;
}
