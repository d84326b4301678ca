import { doc, type DocumentReference, getDocFromServer, serverTimestamp, setDoc } from 'firebase/firestore';
import { getMessagesCollection } from '@/domain/chat';
import { ApiError, createNetworkError } from '@/lib/api/api-error';
import { withTimeout } from '@/lib/api/with-timeout';
import type { ActionHandler } from '@/lib/outbox/action-handler';

async function isStoredBy(reference: DocumentReference, userId: string): Promise<boolean> {
  const snapshot = await getDocFromServer(reference).catch(() => {
    throw createNetworkError();
  });
  return snapshot.get('userId') === userId;
}

export const chatMessageHandler: ActionHandler<{ messageId: string; channelId: string; text: string }> = {
  send: ({ messageId, channelId, text }, { services, teamId, userId }) =>
    withTimeout(async () => {
      const reference = doc(services.firestore, getMessagesCollection(teamId).path, messageId);
      try {
        // Stays pending while offline, and rejects only when the server refuses the write.
        await setDoc(reference, { id: messageId, channelId, userId, text, sentAt: serverTimestamp() });
      } catch {
        // The rules allow no update, so they also refuse the replay of a message that has arrived.
        if (await isStoredBy(reference, userId)) return;
        throw new ApiError(403, { code: 'message_refused', message: "Your message wasn't sent." });
      }
    }),
  keepsRejected: true,
};
