import type { Ref } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Banner, EmptyState, ErrorState, Pill, Row, SkeletonList } from '@/components/ui';
import { MINUTE_MS } from '@/domain/primitives';
import type { Conversation } from '@/hooks/chat/useConversation';
import { useNow } from '@/hooks/useNow';
import type { ConversationMessage } from '@/lib/chat/conversation';
import { formatDay } from '@/lib/format/time';
import { spacing } from '@/lib/theme/tokens';
import { MessageBubble } from './MessageBubble';

/** A new message scrolls into view near the end of the list, and leaves a reader of older messages in place. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };
const INITIAL_MESSAGE_COUNT = 20;

interface MessageListProps {
  conversation: Conversation;
  emptyMessage: string;
  listRef: Ref<FlatList<ConversationMessage>>;
}

export function MessageList({ conversation, emptyMessage, listRef }: MessageListProps) {
  const { messages, isLoading, error, retry, loadOlder } = conversation;
  const nowMs = useNow(MINUTE_MS).getTime();

  function renderPlaceholder() {
    if (error) return <ErrorState title="Couldn't load the messages" message={error.message} onRetry={retry} />;
    if (isLoading) return <SkeletonList rowCount={4} />;
    return <EmptyState icon="chat-outline" title="No messages yet" message={emptyMessage} />;
  }

  function renderListStart() {
    if (error) {
      const action = { label: 'Retry', onPress: retry };
      return (
        <Banner
          tone="major"
          icon="alert-outline"
          title="Messages may be missing"
          message={error.message}
          action={action}
        />
      );
    }
    return isLoading ? <ActivityIndicator aria-label="Loading earlier messages" /> : null;
  }

  if (messages.length === 0)
    return <ScrollView contentContainerStyle={styles.placeholder}>{renderPlaceholder()}</ScrollView>;
  return (
    // Inverted, so that the latest message stays above the composer when the keyboard opens.
    <FlatList
      ref={listRef}
      testID="message-list"
      inverted
      data={messages}
      extraData={nowMs}
      initialNumToRender={INITIAL_MESSAGE_COUNT}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={loadOlder}
      ListFooterComponent={renderListStart()}
      renderItem={({ item }) => (
        <View>
          {item.isFirstOfDay && (
            <Row justify="center" role="heading" style={styles.day}>
              <Pill label={formatDay(item.sentAt.getTime(), nowMs)} />
            </Row>
          )}
          <MessageBubble {...item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, padding: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  day: { paddingTop: spacing.lg },
});
