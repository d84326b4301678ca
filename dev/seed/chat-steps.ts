import { getMessagesCollection } from '@/domain/chat';
import { MINUTE_MS } from '@/domain/primitives';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { generateId } from '@/functions/src/identifiers';
import { handleChatMessage } from '@/functions/src/services/chat/handle-chat-message';
import type { DemoMemberKey, DemoTeam } from './demo-team';
import type { TimelineStep } from './timeline';

type ChatLine = [ageMinutes: number, author: DemoMemberKey, text: string];

export const TEAM_CHAT: ChatLine[] = [
  [1510, 'jonas', 'Could anyone take my next shift? Dentist.'],
  [1502, 'mara', 'I can cover it.'],
  [1500, 'jonas', 'Thanks, I owe you one.'],
  [190, 'mara', 'Handover: line 4 needs its filters changed, and chiller 3 is back on automatic.'],
  [184, 'ana', 'Got it. Jonas is on site with me.'],
  [41, 'tomas', 'The new flame sensors arrived. They are in the cage, shelf B1.'],
];

export const HISTORIAN_CHAT: ChatLine[] = [
  [21, 'ana', 'Do we lose trend data if it fills up?'],
  [20, 'ben', 'No, the collectors buffer for two days. I am freeing 400 GB now.'],
];

/** `getChannelId` is called when a step runs, because an alert has no id before its own step. */
export function createChatSteps(team: DemoTeam, getChannelId: () => string, lines: ChatLine[]): TimelineStep[] {
  return lines.map(([ageMinutes, author, text]) => ({
    ageMs: ageMinutes * MINUTE_MS,
    async run(context) {
      const message = { id: generateId(), channelId: getChannelId(), userId: team.members[author].id, text };
      await runTransaction(context, (transaction) =>
        transaction.create(getMessagesCollection(team.teamId), { ...message, sentAt: transaction.now }),
      );
      await handleChatMessage(context, team.teamId, message.id);
    },
  }));
}
