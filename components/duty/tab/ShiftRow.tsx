import { ScheduleAvatar } from '@/components/duty/ScheduleAvatar';
import { Column, ListRow, Pill } from '@/components/ui';
import { containsTime } from '@/domain/period';
import type { Shift } from '@/domain/shift';
import { getZoneDate, type Zone } from '@/domain/zone';
import { formatZonePeriod } from '@/domain/zone-format';
import { useMembers } from '@/hooks/session/useMembers';
import { useSession } from '@/hooks/session/useSession';
import { formatShiftHours } from '@/lib/duty/schedule-text';
import { getFirstName } from '@/lib/format/words';

interface ShiftRowProps {
  shift: Shift;
  zone: Zone;
  /** The day in whose list the row is shown. */
  date: string;
  now: Date;
  onPress?: () => void;
}

export function ShiftRow({ shift, zone, date, now, onPress }: ShiftRowProps) {
  const { member } = useSession();
  const { getMemberName } = useMembers();
  const { userId, originalUserId } = shift;
  const name = userId === member.id ? 'You' : getMemberName(userId);
  const hours =
    getZoneDate(zone, shift.start) === date ? formatShiftHours(zone, shift) : formatZonePeriod(zone, shift, 'EEE');
  const coveredName =
    originalUserId && (originalUserId === member.id ? 'you' : getFirstName(getMemberName(originalUserId)));

  return (
    <ListRow
      leading={<ScheduleAvatar userId={userId} />}
      title={name}
      subtitle={hours}
      accessibilityLabel={`${name}, ${hours}`}
      onPress={onPress}
      trailing={
        <Column gap="xs" align="flex-end">
          {shift.tier === 'backup' && <Pill label="Backup" />}
          {shift.tier === 'primary' && containsTime(shift, now) && <Pill label="Now" tone="success" />}
          {coveredName !== null && <Pill label={`Covering ${coveredName}`} tone="info" />}
        </Column>
      }
    />
  );
}
