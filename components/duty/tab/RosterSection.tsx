import { useNavigation } from '@react-navigation/native';
import { ScheduleAvatar } from '@/components/duty/ScheduleAvatar';
import { ErrorState, ListGroup, ListRow, Section, SkeletonList } from '@/components/ui';
import type { Member } from '@/domain/member';
import type { Zone } from '@/domain/zone';
import { useOnDuty } from '@/hooks/session/useOnDuty';
import { useSession } from '@/hooks/session/useSession';
import { formatNearbyTime } from '@/lib/duty/schedule-text';

export function RosterSection({ zone, now }: { zone: Zone; now: Date }) {
  const navigation = useNavigation();
  const session = useSession();
  const { onDutyMembers, currentShifts, isLoading, error, retry } = useOnDuty();

  function describeDuty({ id, onDutySince }: Member): string | undefined {
    const shift = currentShifts.find(({ userId }) => userId === id);
    if (shift) return `Until ${formatNearbyTime(zone, shift.end, now)}`;
    return onDutySince ? `Since ${formatNearbyTime(zone, onDutySince, now)}` : undefined;
  }

  return (
    <Section title="On duty now">
      {error && <ErrorState message={error.message} onRetry={retry} />}
      {!error && isLoading && <SkeletonList rowCount={1} />}
      {!error && !isLoading && (
        <ListGroup hasDividers={false}>
          {onDutyMembers.length === 0 && (
            <ListRow icon="account-off-outline" title="Nobody is on duty" subtitle="Alerts go to the whole team." />
          )}
          {onDutyMembers.map((member) => (
            <ListRow
              key={member.id}
              leading={<ScheduleAvatar userId={member.id} />}
              title={member.id === session.member.id ? 'You' : member.displayName}
              subtitle={describeDuty(member)}
              accessibilityLabel={`${member.displayName}, on duty`}
              onPress={() => navigation.navigate('Member', { userId: member.id })}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
