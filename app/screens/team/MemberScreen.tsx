import type { ScreenProps } from '@/app/navigation/routes';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { MemberHeader } from '@/components/team/MemberHeader';
import { MemberManagement } from '@/components/team/MemberManagement';
import { UpcomingShifts } from '@/components/team/UpcomingShifts';
import {
  Banner,
  EmptyState,
  ErrorState,
  ListGroup,
  ListRow,
  Section,
  SkeletonList,
  StackScreen,
} from '@/components/ui';
import type { Member } from '@/domain/member';
import { useMembers } from '@/hooks/session/useMembers';
import { useSession } from '@/hooks/session/useSession';
import { getFirstName } from '@/lib/format/words';
import { openUrl } from '@/lib/open-url';

function MemberDetails({ member }: { member: Member }) {
  const session = useSession();
  const isSelf = member.id === session.member.id;
  return (
    <>
      <MemberHeader member={member} />
      {!member.isReachable && (
        <Banner
          tone="major"
          icon="bell-off-outline"
          title="Notifications are off"
          message={
            isSelf
              ? "Alerts can't ring on your phone until you allow notifications."
              : `Alerts can't ring in the app until ${getFirstName(member.displayName)} signs in and allows notifications.`
          }
        />
      )}
      <UpcomingShifts userId={member.id} />
      <Section title="Contact">
        <ListGroup>
          <ListRow icon="cellphone" title="Phone" subtitle={member.phone ?? 'No number yet'} />
          <ListRow
            icon="email-outline"
            title="Email"
            subtitle={member.email}
            onPress={() => openUrl(`mailto:${member.email}`)}
          />
        </ListGroup>
      </Section>
      {session.isManager && <MemberManagement member={member} />}
    </>
  );
}

export function MemberScreen({ navigation, route }: ScreenProps<'Member'>) {
  const { membersById, isLoading, error, retry } = useMembers();
  const member = membersById.get(route.params.userId);

  function renderContent() {
    if (member?.isActive) return <MemberDetails member={member} />;
    if (error) return <ErrorState title="Couldn't load this member" message={error.message} onRetry={retry} />;
    if (isLoading) return <SkeletonList />;
    return (
      <EmptyState
        icon="account-off-outline"
        title={`${member?.displayName ?? 'This person'} is no longer in the team`}
        message="Their alert history and duty hours are kept."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }

  return <StackScreen banner={<OfflineBanner />}>{renderContent()}</StackScreen>;
}
