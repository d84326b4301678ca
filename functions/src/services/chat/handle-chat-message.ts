import {
  addMessageToChannel,
  formatMessagePreview,
  getChatChannelsCollection,
  getMessagesCollection,
} from '@/domain/chat';
import { getAlertsCollection } from '@/domain/collections';
import { DAY_MS } from '@/domain/primitives';
import { links } from '@/domain/push-notification';
import type { ServerContext } from '../../context';
import { claimOnce } from '../../db/receipts';
import { runTransaction } from '../../db/run-transaction';
import { schedulePushNotice } from '../notifications/notices';
import { listActiveMembers } from '../teams/members';

/**
 * Runs after a member stores a message: updates the channel's summary and sends the quiet push. A trigger can fire
 * more than once, so a receipt guards it.
 */
export function handleChatMessage(context: ServerContext, teamId: string, messageId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    if (!(await claimOnce(transaction, ['chat', teamId, messageId], DAY_MS))) return;
    const message = await transaction.getRequired(getMessagesCollection(teamId), messageId);
    const { channelId, userId } = message;
    const channelsCollection = getChatChannelsCollection(teamId);
    const [channel, alert, members] = await Promise.all([
      transaction.get(channelsCollection, channelId),
      channelId === teamId ? null : transaction.get(getAlertsCollection(teamId), channelId),
      listActiveMembers(transaction, teamId),
    ]);
    const alertSummary = alert && { title: alert.title, severity: alert.severity };
    transaction.set(channelsCollection, addMessageToChannel(channel, message, alertSummary));

    const authorName = members.find(({ id }) => id === userId)?.displayName ?? 'Chat';
    schedulePushNotice(
      transaction,
      members.filter(({ id }) => id !== userId),
      {
        kind: 'chat',
        title: alert ? `${authorName} · ${alert.title}` : authorName,
        body: formatMessagePreview(message.text),
        link: links.chatChannel(channelId),
      },
    );
  });
}
