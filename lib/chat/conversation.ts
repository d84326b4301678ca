import { isSameDay } from 'date-fns';
import type { ChatMessage } from '@/domain/chat';
import { MINUTE_MS } from '@/domain/primitives';
import type { OutboxAction } from '@/lib/outbox/outbox-action';

/** Messages of one author within this time share a name and an avatar. */
const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export interface ConversationMessage extends ChatMessage {
  state: 'pending' | 'sent' | 'failed';
  /** Set while the Outbox holds the message. */
  actionId: string | null;
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
}

const STATE_BY_STATUS = { sending: 'pending', waiting: 'pending', sent: 'sent', rejected: 'failed' } as const;

/**
 * Overlays the Outbox's `actions` (oldest first) on `storedMessages` (newest first), and returns them newest first.
 * The Outbox decides a message's state, because Firestore lists a write before the server has confirmed it.
 */
export function buildConversation(
  storedMessages: readonly ChatMessage[],
  actions: readonly OutboxAction<'chatMessage'>[],
  userId: string,
): ConversationMessage[] {
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const queuedMessages = actions
    .filter(({ status, payload }) => status !== 'sent' || !storedIds.has(payload.messageId))
    .map(({ id, status, createdAt, payload: { messageId, channelId, text } }) => ({
      id: messageId,
      channelId,
      userId,
      text,
      sentAt: createdAt,
      state: STATE_BY_STATUS[status],
      actionId: id,
    }))
    .reverse();
  const sentMessages = storedMessages
    .filter(({ id }) => !queuedMessages.some((queued) => queued.id === id))
    .map((message) => ({ ...message, state: 'sent' as const, actionId: null }));

  return [...queuedMessages, ...sentMessages].map((message, index, messages) => {
    const previous = messages[index + 1];
    const isFirstOfDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
    const isContinuation =
      previous?.userId === message.userId && message.sentAt.getTime() - previous.sentAt.getTime() < GROUP_INTERVAL_MS;
    return { ...message, isFirstOfDay, isFirstOfGroup: isFirstOfDay || !isContinuation };
  });
}
