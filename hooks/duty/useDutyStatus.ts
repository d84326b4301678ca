import { addDays } from 'date-fns';
import type { Zone } from '@/domain/zone';
import { useMembers } from '@/hooks/session/useMembers';
import { useSession } from '@/hooks/session/useSession';
import { type DutyStatus, getDutyStatus } from '@/lib/duty/duty-status';
import { getFirstName } from '@/lib/format/words';
import { useRotations } from './useRotations';
import { useShifts } from './useShifts';

const LOOKAHEAD_DAYS = 21;

/** Undefined until `zone` and the shifts are known. Without the shifts, it describes the toggle alone. */
export function useDutyStatus(zone: Zone | undefined, now: Date): DutyStatus | undefined {
  const { member } = useSession();
  const { getMemberName } = useMembers();
  const { data: rotations } = useRotations();
  const loadedUntil = addDays(now, LOOKAHEAD_DAYS);
  const { shifts, error } = useShifts({ start: now, end: loadedUntil });
  if (!zone || (!shifts && !error)) return undefined;
  return getDutyStatus({
    member,
    shifts: shifts ?? [],
    loadedUntil,
    zone,
    now,
    getShiftName: ({ rotationId }) => rotations?.find(({ id }) => id === rotationId)?.name ?? 'Shift',
    getFirstName: (userId) => getFirstName(getMemberName(userId)),
  });
}
