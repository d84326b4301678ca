import { getMessagesCollection } from '@/domain/chat';
import { DAY_MS } from '@/domain/primitives';
import { links } from '@/domain/push-notification';
import { truncateText } from '@/domain/text';
import type { ServerContext } from '../../context';
import { claimOnce } from '../../db/receipts';
import { runTransaction } from '../../db/run-transaction';
import { schedulePushNotice } from '../notifications/notices';
import { listActiveMembers } from '../teams/members';

const MAX_PREVIEW_LENGTH = 200;

/** Runs after a member stores a message. A trigger can fire more than once, so a receipt guards it. */
export function handleChatMessage(context: ServerContext, teamId: string, messageId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    if (!(await claimOnce(transaction, ['chat', teamId, messageId], DAY_MS))) return;
    const [message, members] = await Promise.all([
      transaction.getRequired(getMessagesCollection(teamId), messageId),
      listActiveMembers(transaction, teamId),
    ]);
    schedulePushNotice(
      transaction,
      members.filter(({ id }) => id !== message.userId),
      {
        kind: 'chat',
        title: members.find(({ id }) => id === message.userId)?.displayName ?? 'Chat',
        body: truncateText(message.text, MAX_PREVIEW_LENGTH),
        link: links.chatChannel(message.channelId),
      },
    );
  });
}
