import type { Member } from './member';
import { containsTime, mergePeriods, type Period } from './period';
import type { Shift, ShiftTier } from './shift';

export function getCurrentShifts(shifts: readonly Shift[], tier: ShiftTier, now: Date): Shift[] {
  return shifts.filter((shift) => shift.tier === tier && shift.start <= now && now < shift.end);
}

/** Returns the member's primary shift at `now`, joined with those of theirs that touch it. */
export function findCurrentShiftPeriod(shifts: readonly Shift[], userId: string, now: Date): Period | undefined {
  const ownShifts = shifts.filter((shift) => shift.userId === userId && shift.tier === 'primary');
  return mergePeriods(ownShifts).find((period) => containsTime(period, now));
}

/** Decides who is on duty, for routing, the roster and badges: the toggle is on, or a primary shift covers `now`. */
export function getOnDutyUserIds(members: readonly Member[], shifts: readonly Shift[], now: Date): string[] {
  const scheduledUserIds = new Set(getCurrentShifts(shifts, 'primary', now).map(({ userId }) => userId));
  return members
    .filter((member) => member.isActive && (member.onDuty || scheduledUserIds.has(member.id)))
    .map(({ id }) => id);
}
