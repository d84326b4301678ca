import { FlatList, StyleSheet } from 'react-native';
import { ChannelRow } from '@/components/chat/ChannelRow';
import { GroupedRow } from '@/components/shell/GroupedRow';
import { TabScreen } from '@/components/shell/TabScreen';
import { Column, EmptyState, ErrorState, Section, SkeletonList, Text } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useChatBadgeCount } from '@/hooks/chat/useChatBadgeCount';
import { useChatChannels } from '@/hooks/chat/useChatChannels';
import { useSession } from '@/hooks/session/useSession';
import { spacing } from '@/lib/theme/tokens';

export function ChatScreen() {
  const { team } = useSession();
  const { teamChannel, threads, loadMore, error, retry } = useChatChannels();
  const unreadCount = useChatBadgeCount();

  function renderPlaceholder() {
    if (error) return <ErrorState title="Couldn't load the chats" message={error.message} onRetry={retry} />;
    if (!threads) return <SkeletonList rowCount={3} />;
    return (
      <EmptyState
        icon="forum-outline"
        title="No alert threads yet"
        message="Open an alert and tap the speech bubble to discuss it. Its thread then appears here."
      />
    );
  }

  return (
    <TabScreen
      title="Chat"
      subtitle={unreadCount > 0 ? formatCount(unreadCount, 'unread message') : team.name}
      isScrollable={false}
    >
      <FlatList
        data={error ? [] : threads}
        contentContainerStyle={styles.content}
        onEndReached={loadMore}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            <Section title="Everyone">
              <GroupedRow index={0} rowCount={1}>
                <ChannelRow channelId={team.id} channel={teamChannel} />
              </GroupedRow>
            </Section>
            <Text variant="overline" color="textMuted" role="heading">
              Alert threads
            </Text>
          </Column>
        }
        ListEmptyComponent={renderPlaceholder()}
        renderItem={({ item, index }) => (
          <GroupedRow index={index} rowCount={threads?.length ?? 0}>
            <ChannelRow channelId={item.id} channel={item} />
          </GroupedRow>
        )}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  header: { paddingBottom: spacing.sm },
});
