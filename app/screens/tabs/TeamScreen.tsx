import { useNavigation } from '@react-navigation/native';
import { TabScreen } from '@/components/shell/TabScreen';
import { MemberList } from '@/components/team/MemberList';
import { Button, ErrorState, SkeletonList } from '@/components/ui';
import { useMembers } from '@/hooks/session/useMembers';
import { useOnDuty } from '@/hooks/session/useOnDuty';
import { useSession } from '@/hooks/session/useSession';

export function TeamScreen() {
  const navigation = useNavigation();
  const { team, isManager } = useSession();
  const { members } = useMembers();
  const { onDutyUserIds, isLoading, error, retry } = useOnDuty();
  const isReady = !error && !isLoading;

  return (
    <TabScreen
      title="Team"
      subtitle={isReady ? `${onDutyUserIds.length} of ${members.length} on duty` : team.name}
      isScrollable={!isReady}
      actions={
        isManager && (
          <Button
            label="Add"
            icon="account-plus"
            accessibilityLabel="Add member"
            onPress={() => navigation.navigate('AddMember')}
          />
        )
      }
    >
      {error && <ErrorState title="Couldn't load the team" message={error.message} onRetry={retry} />}
      {!error && isLoading && <SkeletonList />}
      {isReady && <MemberList members={members} onDutyUserIds={onDutyUserIds} />}
    </TabScreen>
  );
}
