import { createScheduleTeam, type ScheduleTeam, toIsoTime } from '@/__tests__/support/duty/schedule-driver';
import { describeSends, setUpTestServer } from '@/__tests__/support/set-up-test-server';
import type { SampleMember } from '@/dev/server/create-sample-team';
import { createAlertEndpoint } from '@/domain/api/alert-endpoints';
import { getChatChannelsCollection, getMessagesCollection } from '@/domain/chat';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { generateId } from '@/functions/src/identifiers';
import { handleChatMessage } from '@/functions/src/services/chat/handle-chat-message';

const server = setUpTestServer();
let team: ScheduleTeam;

beforeEach(async () => {
  team = await createScheduleTeam(server);
});

async function storeMessage(
  { userId }: SampleMember,
  text: string,
  { channelId = team.teamId, time = '03-22 00:00' } = {},
) {
  const message = { id: generateId(), channelId, userId, text, sentAt: new Date(toIsoTime(time)) };
  await runTransaction(server.context, (transaction) =>
    transaction.create(getMessagesCollection(team.teamId), message),
  );
  return message.id;
}

const fireTrigger = (messageId: string) => handleChatMessage(server.context, team.teamId, messageId);
const getChannel = (channelId = team.teamId) =>
  server.context.db.getRequired(getChatChannelsCollection(team.teamId), channelId);

async function takeSends() {
  await server.runDueTasks();
  return server.takeSends();
}

async function createAlert(): Promise<string> {
  const { id } = await server.call(team.ana, createAlertEndpoint, { body: { title: 'Pump 4', severity: 'critical' } });
  server.takeSends();
  return id;
}

test('pushes a message to everyone but its author', async () => {
  await fireTrigger(await storeMessage(team.ben, 'On my way'));

  expect(describeSends(await takeSends(), team)).toEqual(['push Ana', 'push Mara']);
});

test("pushes quietly even in a critical alert's thread", async () => {
  const channelId = await createAlert();

  await fireTrigger(await storeMessage(team.ben, 'On my\nway', { channelId }));

  expect((await takeSends())[0]?.payload).toMatchObject({
    kind: 'chat',
    sound: null,
    severity: null,
    title: 'Ben Okafor · Pump 4',
    body: 'On my way',
    link: `chat/${channelId}`,
  });
});

test('summarises a thread with its alert and latest message', async () => {
  const channelId = await createAlert();

  await fireTrigger(await storeMessage(team.ben, 'On my way', { channelId }));

  expect(await getChannel(channelId)).toMatchObject({
    alert: { title: 'Pump 4', severity: 'critical' },
    lastMessage: { userId: team.ben.userId, preview: 'On my way' },
  });
});

test('counts and pushes a message once when its trigger fires twice', async () => {
  const messageId = await storeMessage(team.ben, 'On my way');

  await Promise.all([fireTrigger(messageId), fireTrigger(messageId)]);

  expect((await getChannel()).recentMessages).toHaveLength(1);
  expect(await takeSends()).toHaveLength(2);
});

test('keeps the latest message when triggers fire out of order', async () => {
  await fireTrigger(await storeMessage(team.ben, 'Second', { time: '03-21 10:01' }));
  await fireTrigger(await storeMessage(team.mara, 'First', { time: '03-21 10:00' }));

  expect((await getChannel()).lastMessage.preview).toBe('Second');
});

test('counts every one of several simultaneous messages', async () => {
  const messageIds = await Promise.all(team.members.map((member) => storeMessage(member, 'Here')));

  await Promise.all(messageIds.map(fireTrigger));

  expect((await getChannel()).recentMessages).toHaveLength(3);
});
