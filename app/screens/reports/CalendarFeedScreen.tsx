import { CalendarLinkDetails } from '@/components/reports/CalendarLinkDetails';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Button, EmptyState, ErrorState, SkeletonList, StackScreen } from '@/components/ui';
import { useCalendarFeed } from '@/hooks/reports/useCalendarFeed';
import { getErrorMessage } from '@/lib/api/api-error';
import { openUrl } from '@/lib/open-url';

export function CalendarFeedScreen() {
  const { feed, create, revoke } = useCalendarFeed();
  // After a failed reload the previous URL may have been revoked, so it is not shown.
  const url = feed.error ? undefined : feed.data?.url;
  const createLink = () => create.mutate({});

  function renderContent() {
    if (feed.error) {
      return (
        <ErrorState title="Couldn't load your link" message={getErrorMessage(feed.error)} onRetry={feed.refetch} />
      );
    }
    if (url === undefined) return <SkeletonList rowCount={2} />;
    if (url === null) {
      return (
        <EmptyState
          icon="calendar-sync-outline"
          tone="info"
          title="Your shifts in your calendar"
          message="Create a private link, and your calendar app keeps up with rotations and swaps. You can turn it off at any time."
        />
      );
    }
    return (
      <CalendarLinkDetails
        url={url}
        isChanging={create.isPending || revoke.isPending}
        onReplace={createLink}
        onRevoke={() => revoke.mutate({})}
      />
    );
  }

  function renderPrimaryAction() {
    if (url === undefined) return null;
    if (url === null) {
      return (
        <Button label="Create link" icon="link-plus" size="large" isLoading={create.isPending} onPress={createLink} />
      );
    }
    // Calendar apps register the webcal scheme, and subscribe to the URL instead of importing it once.
    const subscribe = () => openUrl(url.replace(/^https?:/, 'webcal:'));
    return <Button label="Add to calendar" icon="calendar-plus" size="large" onPress={subscribe} />;
  }

  return (
    <StackScreen title="Calendar feed" banner={<OfflineBanner />} footer={renderPrimaryAction()}>
      {renderContent()}
    </StackScreen>
  );
}
