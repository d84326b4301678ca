import type { Member } from './member';
import type { Shift, ShiftTier } from './shift';

export function getCurrentShifts(shifts: readonly Shift[], tier: ShiftTier, now: Date): Shift[] {
  return shifts.filter((shift) => shift.tier === tier && shift.start <= now && now < shift.end);
}

/** Decides who is on duty, for routing, the roster and badges: the toggle is on, or a primary shift covers `now`. */
export function getOnDutyUserIds(members: readonly Member[], shifts: readonly Shift[], now: Date): string[] {
  const scheduledUserIds = new Set(getCurrentShifts(shifts, 'primary', now).map(({ userId }) => userId));
  return members
    .filter((member) => member.isActive && (member.onDuty || scheduledUserIds.has(member.id)))
    .map(({ id }) => id);
}
