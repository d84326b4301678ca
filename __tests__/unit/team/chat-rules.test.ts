import { addMessageToChannel, type ChatChannel, type ChatMessage, countUnreadMessages } from '@/domain/chat';
import { DAY_MS, MINUTE_MS } from '@/domain/primitives';
import { buildConversation } from '@/lib/chat/conversation';
import { advanceReadMark, createReadMarks, getReadMark } from '@/lib/chat/read-marks';
import type { OutboxAction } from '@/lib/outbox/outbox-action';

const NOON = new Date(2027, 2, 22, 12);
const getTimeMs = (minute: number) => NOON.getTime() + minute * MINUTE_MS;

function createMessage(userId: string, minute: number): ChatMessage {
  return { id: `message-${minute}`, channelId: 'team', userId, text: 'Hello', sentAt: new Date(getTimeMs(minute)) };
}

function createChannel(first: ChatMessage, ...others: ChatMessage[]): ChatChannel {
  return others.reduce(
    (channel, message) => addMessageToChannel(channel, message, null),
    addMessageToChannel(null, first, null),
  );
}

function createAction(
  { id, channelId, text, sentAt }: ChatMessage,
  status: OutboxAction['status'],
): OutboxAction<'chatMessage'> {
  return {
    id: `action-${id}`,
    type: 'chatMessage',
    payload: { messageId: id, channelId, text },
    createdAt: sentAt,
    attempts: 0,
    status,
  };
}

describe('unread counts', () => {
  test("count only other members' messages after the read mark", () => {
    const channel = createChannel(createMessage('ben', 0), createMessage('ana', 1), createMessage('ben', 2));

    expect(countUnreadMessages(channel, 'ana', getTimeMs(0))).toBe(1);
  });

  test('stop at 100, so that the summary does not grow with the history', () => {
    const laterMessages = Array.from({ length: 150 }, (_, index) => createMessage('ben', index + 1));

    expect(countUnreadMessages(createChannel(createMessage('ben', 0), ...laterMessages), 'ana', 0)).toBe(100);
  });
});

describe('read marks', () => {
  const marks = createReadMarks(NOON);

  test('start one day before the sign-in', () => {
    expect(getReadMark(marks, 'team')).toBe(NOON.getTime() - DAY_MS);
  });

  test('never move back', () => {
    const laterMarks = advanceReadMark(marks, 'team', getTimeMs(5));

    expect(getReadMark(advanceReadMark(laterMarks, 'team', getTimeMs(1)), 'team')).toBe(getTimeMs(5));
  });

  test('keep a channel read after its mark is evicted', () => {
    const minutes = Array.from({ length: 250 }, (_, minute) => minute);

    const result = minutes.reduce(
      (current, minute) => advanceReadMark(current, `alert-${minute}`, getTimeMs(minute)),
      marks,
    );

    expect(Object.keys(result.byChannelId)).toHaveLength(200);
    expect(getReadMark(result, 'alert-10')).toBeGreaterThanOrEqual(getTimeMs(10));
  });
});

describe('a conversation', () => {
  const ownMessage = createMessage('ana', 0);

  test.each([
    ['sending', 'pending'],
    ['waiting', 'pending'],
    ['sent', 'sent'],
    ['rejected', 'failed'],
  ] as const)('shows a %s message that Firestore also lists once, as %s', (status, state) => {
    expect(buildConversation([ownMessage], [createAction(ownMessage, status)], 'ana')).toMatchObject([{ state }]);
  });

  test('keeps a sent message until the listener delivers it', () => {
    expect(buildConversation([], [createAction(ownMessage, 'sent')], 'ana')).toMatchObject([{ state: 'sent' }]);
  });

  test('starts a group at a new author and after a pause', () => {
    const messages = [createMessage('ben', 20), createMessage('ben', 2), createMessage('ben', 1), ownMessage];

    expect(buildConversation(messages, [], 'ana').map(({ isFirstOfGroup }) => isFirstOfGroup)).toEqual([
      true,
      false,
      true,
      true,
    ]);
  });
});
