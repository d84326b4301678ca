import type { ShiftPart } from '@/domain/api/swap-endpoints';
import { containsTime, getRemainingPeriod, type Period } from '@/domain/period';
import type { Shift } from '@/domain/shift';
import { formatZonePeriod } from '@/domain/zone-format';
import type { Transaction } from '../../db/transaction';
import { ApiError, createFieldError } from '../../http/api-error';
import { getTeamZone } from './time-zone';

/** Returns what is still ahead of the chosen `part` of `shift`, since a swap never changes the past. */
export function resolveShiftPart(shift: Shift, { start = shift.start, end = shift.end }: ShiftPart, now: Date): Period {
  if (shift.end <= now) throw new ApiError(409, 'shift_ended', 'This shift has already ended');
  if (!containsTime(shift, start)) throw createFieldError('start', 'Choose a time within the shift');
  if (end <= shift.start || end > shift.end) throw createFieldError('end', 'Choose a time within the shift');
  const period = getRemainingPeriod({ start, end }, now);
  if (!period) throw createFieldError('end', 'Choose a time that is still ahead');
  return period;
}

export async function describePeriod(transaction: Transaction, teamId: string, period: Period): Promise<string> {
  return formatZonePeriod(await getTeamZone(transaction, teamId), period);
}
