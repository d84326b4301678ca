import { getRemainingPeriod, subtractPeriods } from '@/domain/period';
import type { Rotation } from '@/domain/rotation';
import { createShift, type Shift, type ShiftTier, truncateShift } from '@/domain/shift';
import { generateId } from '../../identifiers';
import { type PlannedShift, planShifts } from './plan-shifts';

const isSwap = (shift: Shift) => shift.originalUserId !== null;

function createRotationShift({ id: rotationId, teamId, tier }: Rotation, plannedShift: PlannedShift): Shift {
  return createShift({ ...plannedShift, id: generateId(), teamId, tier, rotationId });
}

/** Gives `swap` the `tier` from `time` on. With its old tier, its period would be a gap in the new one. */
function changeSwapTier(swap: Shift, tier: ShiftTier, time: Date): Shift[] {
  const remainingPeriod = getRemainingPeriod(swap, time);
  if (!remainingPeriod || swap.tier === tier) return [swap];
  return [...truncateShift(swap, time), createShift({ ...swap, ...remainingPeriod, id: generateId(), tier })];
}

/** Returns what stays of a rotation's `shifts` when it ends at `time`: the past, and the swaps. */
export function endRotationShifts(shifts: readonly Shift[], time: Date): Shift[] {
  return shifts.flatMap((shift) => (isSwap(shift) ? shift : truncateShift(shift, time)));
}

/** Returns the shifts that replace `shifts` when `rotation` applies from `time`. A shift that continues keeps its id. */
export function replanRotationShifts(
  rotation: Rotation,
  timeZone: string,
  shifts: readonly Shift[],
  time: Date,
): Shift[] {
  const reservedPeriods = [...rotation.excludedPeriods, ...shifts.filter(isSwap)];
  const plannedShifts = planShifts(rotation, timeZone, { start: time, end: rotation.generatedUntil }).flatMap(
    (shift) => {
      const remainingPeriod = getRemainingPeriod(shift, time);
      const freePeriods = remainingPeriod ? subtractPeriods(remainingPeriod, reservedPeriods) : [];
      return freePeriods.map((period) => ({ ...period, userId: shift.userId }));
    },
  );

  const replacedShifts = shifts.filter((shift) => !isSwap(shift) && shift.end > time);
  const replacedShiftsByStartMs = new Map(
    replacedShifts.map((shift) => [Math.max(shift.start.getTime(), time.getTime()), shift]),
  );
  const newShifts = plannedShifts.map((planned) => {
    const replaced = replacedShiftsByStartMs.get(planned.start.getTime());
    const isSameAssignment = replaced?.userId === planned.userId && replaced.tier === rotation.tier;
    return replaced && (isSameAssignment || replaced.start >= time)
      ? createShift({ ...replaced, userId: planned.userId, tier: rotation.tier, end: planned.end })
      : createRotationShift(rotation, planned);
  });

  const newShiftIds = new Set(newShifts.map(({ id }) => id));
  const keptShifts = endRotationShifts(shifts, time)
    .filter(({ id }) => !newShiftIds.has(id))
    .flatMap((shift) => (isSwap(shift) ? changeSwapTier(shift, rotation.tier, time) : shift));
  return [...keptShifts, ...newShifts];
}
