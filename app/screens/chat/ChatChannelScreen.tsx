import { useRef } from 'react';
import type { FlatList } from 'react-native';
import type { ScreenProps } from '@/app/navigation/routes';
import { MessageComposer } from '@/components/chat/MessageComposer';
import { MessageList } from '@/components/chat/MessageList';
import { ThreadAlertLink } from '@/components/chat/ThreadAlertLink';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { StackScreen } from '@/components/ui';
import { useConversation } from '@/hooks/chat/useConversation';
import { useSession } from '@/hooks/session/useSession';
import type { ConversationMessage } from '@/lib/chat/conversation';

export function ChatChannelScreen({ route }: ScreenProps<'ChatChannel'>) {
  const { channelId } = route.params;
  const { team } = useSession();
  const conversation = useConversation(channelId);
  const listRef = useRef<FlatList<ConversationMessage>>(null);
  const isThread = channelId !== team.id;

  return (
    <StackScreen
      title={isThread ? 'Alert thread' : team.name}
      isScrollable={false}
      banner={
        <>
          {isThread && <ThreadAlertLink alertId={channelId} />}
          <OfflineBanner />
        </>
      }
      footer={<MessageComposer channelId={channelId} onQueued={() => listRef.current?.scrollToOffset({ offset: 0 })} />}
    >
      <MessageList
        conversation={conversation}
        listRef={listRef}
        emptyMessage={`${isThread ? 'Discuss this alert with the team.' : 'Write to everyone in the team.'} Messages arrive quietly, and never ring like an alert.`}
      />
    </StackScreen>
  );
}
