import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pasteText, pressButton } from '@/__tests__/support/accounts/screen-steps';
import { server } from '@/__tests__/support/app/app-server';
import { launchApp } from '@/__tests__/support/app/launch-app';
import { recordRenderedTexts } from '@/__tests__/support/app/rendered-texts';
import { createAlertEndpoint } from '@/domain/api/alert-endpoints';
import { addMessageToChannel, getChatChannelsCollection } from '@/domain/chat';
import { DAY_MS, MINUTE_MS } from '@/domain/primitives';
import { generateId } from '@/lib/generate-id';
import { chatMessageHandler } from '@/lib/outbox/handlers/chat-message';

const renderedTexts = recordRenderedTexts();

async function createTeam() {
  const { teamId, members } = await server.createTeam({ memberCount: 2 });
  const [ana, ben] = members;
  if (!ben) throw new Error(`expected memberCount=2, got ${members.length}`);
  return { teamId, ana, ben };
}

let team: Awaited<ReturnType<typeof createTeam>>;

beforeEach(async () => {
  team = await createTeam();
  renderedTexts.clear();
});

const listStoredMessages = () => server.getDocuments(`teams/${team.teamId}/messages`);
const fireTrigger = (messageId: string) =>
  server.runWithContext(
    '@/functions/src/services/chat/handle-chat-message',
    'handleChatMessage',
    team.teamId,
    messageId,
  );
const createAlert = async (title: string, id?: string) =>
  (await server.call(team.ben, createAlertEndpoint, { body: { id, title } })).id;

function createBensMessage(text: string, { channelId = team.teamId, ageMs = 0 } = {}) {
  const data = { id: generateId(), channelId, userId: team.ben.userId, text, sentAt: new Date(Date.now() - ageMs) };
  return { path: `teams/${team.teamId}/messages/${data.id}`, data };
}

async function receiveMessage(...input: Parameters<typeof createBensMessage>) {
  const message = createBensMessage(...input);
  await server.setDocuments([message]);
  await fireTrigger(message.data.id);
}

/** Stores "Line 0", the newest, to "Line <count - 1>". */
const storeLines = (count: number) =>
  server.setDocuments(
    Array.from({ length: count }, (_, index) => createBensMessage(`Line ${index}`, { ageMs: (index + 1) * MINUTE_MS })),
  );

/** Stores the summaries of "Thread 0", the latest, to "Thread <count - 1>". */
const storeThreads = (count: number) =>
  server.setDocuments(
    Array.from({ length: count }, (_, index) => {
      const message = createBensMessage('Dry', { channelId: `alert-${index}`, ageMs: (index + 1) * MINUTE_MS }).data;
      const data = addMessageToChannel(null, message, { title: `Thread ${index}`, severity: 'major' });
      return { path: `${getChatChannelsCollection(team.teamId).path}/${data.id}`, data };
    }),
  );

async function openChannel(channelId = team.teamId) {
  const app = await launchApp({ member: team.ana });
  await app.navigate('ChatChannel', { channelId });
  return app;
}

async function sendMessage(text: string) {
  await pasteText('Message', text);
  await pressButton('Send message');
}

describe('the Chat tab', () => {
  test('orders threads by their latest message', async () => {
    const [pumpId, gateId] = [await createAlert('Pump'), await createAlert('Gate')];
    await receiveMessage('Stuck', { channelId: gateId, ageMs: MINUTE_MS });
    await receiveMessage('Dry', { channelId: pumpId });

    await (await launchApp({ member: team.ana })).navigate('Tabs', { screen: 'Chat' });

    const rows = await screen.findAllByRole('button', { name: /^(Pump|Gate), 1 unread/ });
    expect(rows.map(({ props }) => props.accessibilityHint)).toEqual(['Ben: Dry', 'Ben: Stuck']);
  });

  test('the badge adds up the unread messages of all channels', async () => {
    await launchApp({ member: team.ana });

    await receiveMessage('Hello');
    await receiveMessage('Dry', { channelId: await createAlert('Pump') });

    expect(await screen.findByLabelText('Chat tab, 2 unread')).toBeOnTheScreen();
  });

  test("a teammate's message stays read after a restart", async () => {
    await openChannel();
    await sendMessage('Hello');
    await screen.findByLabelText(/^Sent /);
    await Promise.all((await listStoredMessages()).map(({ id }) => fireTrigger(id)));
    const app = await launchApp({ member: team.ben });
    await app.navigate('Tabs', { screen: 'Chat' });
    await pressButton('Sample team, 1 unread');
    await screen.findByText('Hello');

    await app.restart();
    await app.navigate('Tabs', { screen: 'Chat' });

    await screen.findByText('Ana: Hello');
    expect(screen.getByLabelText('Chat tab')).toBeOnTheScreen();
  });
});

describe('a conversation', () => {
  test('stores a sent message, trimmed, and empties the field', async () => {
    await openChannel();

    await sendMessage(' On my way\n');

    await screen.findByLabelText(/^Sent /);
    expect(await listStoredMessages()).toMatchObject([
      { text: 'On my way', userId: team.ana.userId, channelId: team.teamId },
    ]);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('explains why a text over the limit cannot be sent', async () => {
    await openChannel();

    await pasteText('Message', 'x'.repeat(2001));

    expect(screen.getByText('A message has at most 2000 characters')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
  });

  test('separates the days', async () => {
    await server.setDocuments([createBensMessage('Old', { ageMs: DAY_MS }), createBensMessage('New')]);

    await openChannel();

    expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  test('loads earlier messages at the end of the list', async () => {
    await storeLines(50);
    await openChannel();
    const list = await screen.findByTestId('message-list');
    expect(list.props.data).toHaveLength(40);

    fireEvent(list, 'endReached');

    await waitFor(() => expect(screen.getByTestId('message-list').props.data).toHaveLength(50));
  });

  test('a thread links to its alert', async () => {
    const alertId = await createAlert('Pump');
    const app = await openChannel(alertId);

    await pressButton('Open alert: Pump');

    expect(app.getRoute()).toMatchObject({ name: 'AlertDetail', params: { alertId } });
  });
});

describe('rendering', () => {
  test.each([20, 200])('the Chat tab renders 10 of %i threads', async (threadCount) => {
    await storeThreads(threadCount);

    await (await launchApp({ member: team.ana })).navigate('Tabs', { screen: 'Chat' });

    await screen.findByText('Thread 0');
    expect(new Set(renderedTexts.listMatches(/^Thread \d+$/)).size).toBe(10);
  });

  test.each([40, 400])('a conversation renders 20 of %i messages', async (messageCount) => {
    await storeLines(messageCount);

    await openChannel();

    await screen.findByText('Line 0');
    expect(new Set(renderedTexts.listMatches(/^Line \d+$/)).size).toBe(20);
  });

  test('a new message renders no earlier one again', async () => {
    await storeLines(3);
    await openChannel();
    await screen.findByText('Line 0');
    renderedTexts.clear();

    await receiveMessage('Hello');

    await screen.findByText('Hello');
    expect(renderedTexts.listMatches(/^Line \d+$/)).toEqual([]);
  });
});

describe('offline', () => {
  test('shows the stored messages after a restart', async () => {
    await receiveMessage('Valve 7 is closed');
    const app = await openChannel();
    await screen.findByText('Valve 7 is closed');
    await app.setAirplaneMode(true);

    await app.restart();
    await app.navigate('ChatChannel', { channelId: team.teamId });

    expect(await screen.findByText('Valve 7 is closed')).toBeOnTheScreen();
  });

  test('pending messages survive a restart, and arrive once and in order', async () => {
    const app = await openChannel();
    await app.setAirplaneMode(true);
    await sendMessage('First');
    await sendMessage('Second');
    await waitFor(() => expect(screen.getAllByText('Waiting for connection')).toHaveLength(2));

    await app.restart();
    await app.navigate('ChatChannel', { channelId: team.teamId });
    await app.setAirplaneMode(false);

    await waitFor(() => expect(screen.getAllByLabelText(/^Sent /)).toHaveLength(2));
    // Newest first, by the server's time.
    expect(screen.getAllByText(/^(First|Second)$/).map(({ props }) => props.children)).toEqual([['Second'], ['First']]);
    expect(await listStoredMessages()).toHaveLength(2);
  });

  test('the replay of a message that has arrived succeeds', async () => {
    const app = await launchApp({ member: team.ana });
    const context = {
      services: app.getServices(),
      userId: team.ana.userId,
      teamId: team.teamId,
      idempotencyKey: 'key',
      createdAt: new Date(),
    };
    const payload = { messageId: generateId(), channelId: team.teamId, text: 'Once' };
    await chatMessageHandler.send(payload, context);

    await expect(chatMessageHandler.send(payload, context)).resolves.toBeUndefined();
  });
});

describe('a refused message', () => {
  const MISSING_ALERT_ID = 'not-created-yet';

  beforeEach(async () => {
    await openChannel(MISSING_ALERT_ID);
    await sendMessage('On my way');
    await screen.findByText('Not sent');
  });

  test('is sent by Retry', async () => {
    await createAlert('Pump', MISSING_ALERT_ID);

    await pressButton('Retry message');

    expect(await screen.findByLabelText(/^Sent /)).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await pressButton('Delete message');
    await pressButton('Delete it');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });
});
