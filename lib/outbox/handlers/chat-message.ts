import type { ActionHandler } from '@/lib/outbox/action-handler';

export const chatMessageHandler: ActionHandler<{ messageId: string; channelId: string; text: string }> = {
  send: () => Promise.reject(new Error('chatMessageHandler.send is not implemented')),
  keepsRejected: true,
};
