import { z } from 'zod';
import { alertSchema } from './alert';
import { defineCollection } from './collections';
import { dateTimeSchema } from './primitives';
import { truncateText } from './text';

/** firestore.rules enforces it too. */
const MAX_MESSAGE_LENGTH = 2000;
const MAX_PREVIEW_LENGTH = 200;
/** One more than a badge shows as a number. */
const MAX_RECENT_MESSAGE_COUNT = 100;

export const messageTextSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_MESSAGE_LENGTH, `A message has at most ${MAX_MESSAGE_LENGTH} characters`);

/** Written by its author. `channelId` is the team's id or an alert's. */
const chatMessageSchema = z.object({
  id: z.string(),
  channelId: z.string(),
  userId: z.string(),
  text: z.string(),
  sentAt: dateTimeSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** Written by the server, so that the Chat tab and its badge read one document per channel and no message. */
const chatChannelSchema = z.object({
  id: z.string(),
  /** As of the latest message. Null for the team channel. */
  alert: alertSchema.pick({ title: true, severity: true }).nullable(),
  lastMessageAt: dateTimeSchema,
  lastMessage: z.object({ userId: z.string(), preview: z.string() }),
  /** Newest first. */
  recentMessages: z.array(chatMessageSchema.pick({ userId: true, sentAt: true })),
});
export type ChatChannel = z.infer<typeof chatChannelSchema>;

export const getMessagesCollection = (teamId: string) =>
  defineCollection(`teams/${teamId}/messages`, chatMessageSchema);
export const getChatChannelsCollection = (teamId: string) =>
  defineCollection(`teams/${teamId}/chatChannels`, chatChannelSchema);

export function formatMessagePreview(text: string): string {
  return truncateText(text.replace(/\s+/g, ' '), MAX_PREVIEW_LENGTH);
}

/** Returns `channel` with `message` added. Messages may be added in any order. */
export function addMessageToChannel(
  channel: ChatChannel | null,
  { channelId, userId, text, sentAt }: ChatMessage,
  alert: ChatChannel['alert'],
): ChatChannel {
  const { lastMessage, lastMessageAt } =
    channel && channel.lastMessageAt > sentAt
      ? channel
      : { lastMessage: { userId, preview: formatMessagePreview(text) }, lastMessageAt: sentAt };
  const recentMessages = [{ userId, sentAt }, ...(channel?.recentMessages ?? [])]
    .sort((a, b) => b.sentAt.getTime() - a.sentAt.getTime())
    .slice(0, MAX_RECENT_MESSAGE_COUNT);
  return { id: channelId, alert, lastMessage, lastMessageAt, recentMessages };
}

/** Counts the messages of other members after `readUntilMs`, up to MAX_RECENT_MESSAGE_COUNT. */
export function countUnreadMessages({ recentMessages }: ChatChannel, readerId: string, readUntilMs: number): number {
  return recentMessages.filter(({ userId, sentAt }) => userId !== readerId && sentAt.getTime() > readUntilMs).length;
}
