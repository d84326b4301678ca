import { z } from 'zod';
import { defineCollection } from './collections';
import { dateTimeSchema } from './primitives';

/** firestore.rules enforces it too. */
export const MAX_MESSAGE_LENGTH = 2000;

/** Written by its author. `channelId` is the team's id or an alert's. */
export const chatMessageSchema = z.object({
  id: z.string(),
  channelId: z.string(),
  userId: z.string(),
  text: z.string(),
  sentAt: dateTimeSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const getMessagesCollection = (teamId: string) =>
  defineCollection(`teams/${teamId}/messages`, chatMessageSchema);
