import { findCurrentShiftPeriod } from '@/domain/duty-roster';
import type { Member } from '@/domain/member';
import { compareByStart, containsTime, getDurationMs } from '@/domain/period';
import type { Shift } from '@/domain/shift';
import type { Zone } from '@/domain/zone';
import { formatNearbyTime } from './schedule-text';

interface DutyStatusInput {
  member: Pick<Member, 'id' | 'onDutySince'>;
  /** The team's shifts from `now` to `loadedUntil`. */
  shifts: readonly Shift[];
  loadedUntil: Date;
  zone: Zone;
  now: Date;
  getShiftName(shift: Shift): string;
  getFirstName(userId: string): string;
}

export interface DutyStatus {
  description: string;
  /** How much of the current shift has passed, from 0 to 1. Null outside a shift. */
  progress: number | null;
  /** Since the toggle went on, or else since the shift began. Null while off duty. */
  elapsedMs: number | null;
}

/** Describes the member's current shift, or else their session or their next shift. */
export function getDutyStatus(input: DutyStatusInput): DutyStatus {
  const { member, shifts, loadedUntil, zone, now, getShiftName, getFirstName } = input;
  const primaryShifts = shifts.filter(({ tier }) => tier === 'primary').sort(compareByStart);
  const ownShifts = primaryShifts.filter(({ userId }) => userId === member.id);
  const currentShift = ownShifts.find((shift) => containsTime(shift, now));
  // Consecutive shifts count as one, unless they continue beyond what is loaded, so that their end is unknown.
  const joinedPeriod = findCurrentShiftPeriod(shifts, member.id, now);
  const currentPeriod = joinedPeriod && joinedPeriod.end < loadedUntil ? joinedPeriod : currentShift;
  const dutyStart = member.onDutySince ?? currentPeriod?.start;
  const elapsedMs = dutyStart ? now.getTime() - dutyStart.getTime() : null;
  const formatTime = (time: Date) => formatNearbyTime(zone, time, now);

  if (currentShift && currentPeriod) {
    const successor = primaryShifts.filter((shift) => containsTime(shift, currentPeriod.end)).at(-1);
    const successorText =
      successor && successor.userId !== member.id ? ` · ${getFirstName(successor.userId)} is next` : '';
    return {
      description: `${getShiftName(currentShift)} until ${formatTime(currentPeriod.end)}${successorText}`,
      progress: getDurationMs({ start: currentPeriod.start, end: now }) / getDurationMs(currentPeriod),
      elapsedMs,
    };
  }

  const backupShift = shifts.find((shift) => shift.userId === member.id && containsTime(shift, now));
  const nextShift = ownShifts.find(({ start }) => start > now);
  const descriptionParts = [
    member.onDutySince && `Since ${formatTime(member.onDutySince)}`,
    backupShift && `Backup until ${formatTime(backupShift.end)}`,
    nextShift && `Next shift ${formatTime(nextShift.start)}`,
  ];
  return {
    description: descriptionParts.filter(Boolean).join(' · ') || 'Switch on to get on-duty alerts',
    progress: null,
    elapsedMs,
  };
}
