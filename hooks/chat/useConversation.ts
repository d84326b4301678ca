import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { type ChatMessage, getMessagesCollection } from '@/domain/chat';
import { useOutboxActions } from '@/hooks/outbox/useOutbox';
import { useSession } from '@/hooks/session/useSession';
import { usePageLimit } from '@/hooks/usePageLimit';
import { onAppForeground } from '@/lib/app-state';
import { buildConversation } from '@/lib/chat/conversation';
import { useLiveQuery } from '@/lib/firestore/useLiveQuery';
import { useReadMarks } from './useReadMarks';

const PAGE_SIZE = 40;

/** Marks the channel as read up to `message` whenever the user can see the screen. */
function useMarkRead(channelId: string, message: ChatMessage | undefined): void {
  const { isLoaded, markRead } = useReadMarks();
  const isFocused = useIsFocused();
  const timeMs = message?.sentAt.getTime();

  useEffect(() => {
    if (!isLoaded || !isFocused || timeMs === undefined) return;
    if (AppState.currentState !== 'background') markRead(channelId, timeMs);
    return onAppForeground(() => markRead(channelId, timeMs));
  }, [channelId, timeMs, isLoaded, isFocused, markRead]);
}

/** The stored and the unsent messages of a channel, newest first. The first page is kept for offline use. */
export function useConversation(channelId: string) {
  const { member, team } = useSession();
  const { limit, isFirstPage, raiseLimit } = usePageLimit(PAGE_SIZE);
  const { data, isLoading, error, retry } = useLiveQuery(getMessagesCollection(team.id), {
    where: [['channelId', '==', channelId]],
    orderBy: ['sentAt', 'desc'],
    limit,
    persist: isFirstPage,
  });
  const actions = useOutboxActions();
  // The time of the user's own pending message is only the phone's estimate.
  useMarkRead(
    channelId,
    data?.find(({ userId }) => userId !== member.id),
  );

  const messages = useMemo(() => {
    const channelActions = actions
      .filter((action) => action.type === 'chatMessage')
      .filter(({ payload }) => payload.channelId === channelId);
    return buildConversation(data ?? [], channelActions, member.id);
  }, [data, actions, channelId, member.id]);

  return { messages, isLoading, error, retry, loadOlder: data?.length === limit ? raiseLimit : undefined };
}
export type Conversation = ReturnType<typeof useConversation>;
