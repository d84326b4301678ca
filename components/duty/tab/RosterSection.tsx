import { useNavigation } from '@react-navigation/native';
import { ScheduleAvatar } from '@/components/duty/ScheduleAvatar';
import { ErrorState, ListGroup, ListRow, Section, SkeletonList } from '@/components/ui';
import type { Zone } from '@/domain/zone';
import { useOnDuty } from '@/hooks/session/useOnDuty';
import { useSession } from '@/hooks/session/useSession';
import { capitalize } from '@/lib/format/words';
import { describeOnDuty } from '@/lib/team/member-status';

export function RosterSection({ zone, now }: { zone: Zone; now: Date }) {
  const navigation = useNavigation();
  const session = useSession();
  const { onDutyMembers, shifts, isLoading, error, retry } = useOnDuty();

  return (
    <Section title="On duty now">
      {error && <ErrorState title="Couldn't load who is on duty" message={error.message} onRetry={retry} />}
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
              subtitle={capitalize(describeOnDuty(member, { shifts, zone, now })) || undefined}
              accessibilityLabel={`${member.displayName}, on duty`}
              onPress={() => navigation.navigate('Member', { userId: member.id })}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
