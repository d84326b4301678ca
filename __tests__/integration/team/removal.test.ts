import { describeResponse } from '@/__tests__/support/accounts/responses';
import { createScheduleTeam, type ScheduleTeam } from '@/__tests__/support/duty/schedule-driver';
import { createJpegBytes } from '@/__tests__/support/gateways/media-samples';
import { describeSends, setUpTestServer } from '@/__tests__/support/set-up-test-server';
import type { SampleMember } from '@/dev/server/create-sample-team';
import {
  acknowledgeAlertEndpoint,
  assignAlertEndpoint,
  closeAlertEndpoint,
  createAlertEndpoint,
} from '@/domain/api/alert-endpoints';
import { createCalendarFeedEndpoint } from '@/domain/api/calendar-feed-endpoints';
import { setDutyEndpoint } from '@/domain/api/duty-endpoints';
import { attachPhotoEndpoint } from '@/domain/api/media-endpoints';
import { getPolicyEndpoint, updatePolicyEndpoint } from '@/domain/api/policy-endpoints';
import { requestSignInCodeEndpoint } from '@/domain/api/sign-in-endpoints';
import {
  deleteAccountEndpoint,
  getMemberEndpoint,
  getTeamEndpoint,
  removeMemberEndpoint,
} from '@/domain/api/team-endpoints';
import { membersCollection } from '@/domain/collections';
import { getDutySessionsCollection } from '@/domain/duty-session';
import { MINUTE_MS } from '@/domain/primitives';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { getMediaObjectKey } from '@/functions/src/services/media/media-collection';
import { storeMedia } from '@/functions/src/services/media/store-media';

const server = setUpTestServer();
let team: ScheduleTeam;

beforeEach(async () => {
  team = await createScheduleTeam(server);
});

const requestBensRemoval = (caller: SampleMember) =>
  server.request(caller, removeMemberEndpoint, { params: { userId: team.ben.userId } });
const removeBen = () => server.call(team.ana, removeMemberEndpoint, { params: { userId: team.ben.userId } });
const deleteBensAccount = async () => server.call(await server.signIn(team.ben), deleteAccountEndpoint);
const getBen = () => server.call(team.ana, getMemberEndpoint, { params: { userId: team.ben.userId } });

async function createAlertHeldByBen(title: string) {
  const params = { alertId: (await server.call(team.ana, createAlertEndpoint, { body: { title } })).id };
  await server.call(team.ben, acknowledgeAlertEndpoint, { params });
  server.takeSends();
  return params;
}

async function setPolicyMembers(...userIdsByLevel: string[][]) {
  const levels = userIdsByLevel.map((userIds, index) => ({
    level: index + 1,
    targetMinutes: 5,
    channels: ['push' as const],
    recipientSelector: { type: 'members' as const, userIds },
  }));
  await server.call(team.ana, updatePolicyEndpoint, { body: { levels } });
}

async function takeRemovalMessages() {
  await server.runDueTasks();
  const sends = server.takeSends();
  const pushes = sends.flatMap((send) =>
    send.channel === 'push' && /removed|left/.test(send.payload.title) ? send : [],
  );
  const mails = sends.flatMap((send) => (send.channel === 'mail' ? send : []));
  return {
    recipients: describeSends([...pushes, ...mails], team),
    push: pushes[0]?.payload,
    mailText: mails[0]?.payload.text,
  };
}

describe.each([
  ['removal', removeBen],
  ['account deletion', deleteBensAccount],
])('%s', (_name, endMembership) => {
  test('refuses the API key and an ID token that is still valid', async () => {
    const credentials = [team.ben, await server.signIn(team.ben)];

    await endMembership();

    const responses = await Promise.all(credentials.map((credential) => server.request(credential, getTeamEndpoint)));
    expect(responses.map(describeResponse)).toEqual(['401 unauthenticated', '401 unauthenticated']);
  });

  test.each(['apiKeys', 'devices', 'emailClaims'])("deletes the member's %s and nobody else's", async (path) => {
    await endMembership();

    const { docs } = await server.context.db.firestore.collection(path).get();
    expect(docs.map((document) => document.get('userId')).sort()).toEqual([team.ana.userId, team.mara.userId].sort());
  });

  test('deletes a sign-in code that was already sent', async () => {
    await server.call(null, requestSignInCodeEndpoint, { body: { method: 'email', address: team.ben.email } });
    await server.runDueTasks();
    expect(describeSends(server.takeSends(), team)).toEqual(['mail Ben']);

    await endMembership();

    expect((await server.context.db.firestore.collection('oneTimeCodes').get()).size).toBe(0);
  });

  test('ends the calendar feed', async () => {
    const { url } = await server.call(await server.signIn(team.ben), createCalendarFeedEndpoint);

    await endMembership();

    expect((await fetch(url)).status).toBe(404);
  });

  test('closes the duty session and keeps its minutes', async () => {
    await server.call(team.ben, setDutyEndpoint, { body: { onDuty: true } });
    team.setClock('03-22 02:30');

    await endMembership();

    expect(await server.context.db.query(getDutySessionsCollection(team.teamId))).toMatchObject([
      { userId: team.ben.userId, minutes: 150 },
    ]);
  });

  test('keeps past shifts and drops future ones', async () => {
    await team.addShift(team.ben, '03-21 08:00', '03-21 16:00');
    await team.addShift(team.ben, '03-23 08:00', '03-23 16:00');

    await endMembership();

    expect(await team.describeShifts('03-20 00:00', '03-25 00:00')).toEqual(['Ben 03-21 08:00 – 03-21 16:00']);
  });
});

describe('removal', () => {
  test('keeps the name for the history', async () => {
    await removeBen();

    expect(await getBen()).toMatchObject({ displayName: 'Ben Okafor', isActive: false });
  });

  test('leaves the member out of the next alert', async () => {
    await removeBen();

    await server.postWebhook(team, { title: 'Pump 4 stopped' });

    expect(describeSends(server.takeSends(), team)).toEqual(['push Ana', 'push Mara']);
  });

  test('takes the member out of the policy, and gives a level that named nobody else to the managers', async () => {
    await setPolicyMembers([team.ben.userId, team.mara.userId], [team.ben.userId]);

    await removeBen();

    const { levels } = await server.call(team.ana, getPolicyEndpoint);
    expect(levels.map(({ recipientSelector }) => recipientSelector)).toEqual([
      { type: 'members', userIds: [team.mara.userId] },
      { type: 'managers' },
    ]);
  });

  test('succeeds again when it is repeated', async () => {
    await removeBen();

    expect(describeResponse(await requestBensRemoval(team.ana))).toBe('204');
  });

  test('is refused to a responder', async () => {
    expect(describeResponse(await requestBensRemoval(team.mara))).toBe('403 manager_required');
  });

  test("is refused to another team's manager", async () => {
    const [stranger] = (await server.createTeam()).members;

    expect(describeResponse(await requestBensRemoval(stranger))).toBe('404 not_found');
  });
});

describe('the notice to managers', () => {
  test('lists the alerts, gaps and levels that the member leaves', async () => {
    await createAlertHeldByBen('Pump 4 stopped');
    await team.addShift(team.ben, '03-23 08:00', '03-23 16:00');
    await setPolicyMembers([team.ben.userId]);

    await removeBen();

    expect(await takeRemovalMessages()).toMatchObject({
      recipients: ['mail Ana', 'push Ana'],
      push: { kind: 'notice', body: '1 alert to reassign, 1 gap in the schedule, 1 escalation level to review' },
      mailText: expect.stringMatching(/- Pump 4 stopped[^]+- Tue 23 Mar 08:00 – 16:00[^]+- Level 1/),
    });
  });

  test('includes an open alert that is assigned to the member', async () => {
    const { id: alertId } = await server.call(team.ana, createAlertEndpoint, { body: { title: 'Gate stuck' } });
    await server.call(team.ana, assignAlertEndpoint, { params: { alertId }, body: { userId: team.ben.userId } });

    await removeBen();

    expect((await takeRemovalMessages()).mailText).toContain('- Gate stuck');
  });

  test('is not sent for alerts that are closed or handed on', async () => {
    await server.call(team.ben, closeAlertEndpoint, { params: await createAlertHeldByBen('Closed') });
    const params = await createAlertHeldByBen('Handed on');
    await server.call(team.ben, assignAlertEndpoint, { params, body: { userId: team.mara.userId } });

    await removeBen();

    expect((await takeRemovalMessages()).recipients).toEqual([]);
  });

  test('asks to renew the connections after a manager is removed', async () => {
    await runTransaction(server.context, (transaction) =>
      transaction.update(membersCollection, team.ben.userId, { role: 'manager' }),
    );

    await removeBen();

    expect(await takeRemovalMessages()).toMatchObject({
      recipients: ['mail Ana', 'push Ana'],
      mailText: expect.stringContaining('Regenerate the addresses of your sources'),
    });
  });

  test('is always sent when a member leaves by themselves', async () => {
    await deleteBensAccount();

    expect(await takeRemovalMessages()).toMatchObject({
      recipients: ['push Ana'],
      push: { title: 'Ben Okafor left Sample team' },
    });
  });
});

describe('account deletion', () => {
  async function givePhotoTo(...members: SampleMember[]) {
    const media = await storeMedia(server.context, { teamId: team.teamId, bytes: createJpegBytes() });
    await runTransaction(server.context, (transaction) =>
      members.forEach(({ userId }) => transaction.update(membersCollection, userId, { photoUrl: media.url })),
    );
    return getMediaObjectKey(team.teamId, media.id);
  }

  async function completeDeletion() {
    await deleteBensAccount();
    await takeRemovalMessages();
  }

  test('erases name, address, number and photo from the profile', async () => {
    await givePhotoTo(team.ben);

    await deleteBensAccount();

    expect(await getBen()).toMatchObject({ displayName: 'Former member', email: '', phone: null, photoUrl: null });
  });

  test('deletes the Firebase Auth user', async () => {
    await completeDeletion();

    await expect(server.context.auth.getUser(team.ben.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test("deletes the photo's file once the object store is back", async () => {
    const photoKey = await givePhotoTo(team.ben);
    const { objectStore } = server.context;
    server.context.objectStore = { ...objectStore, delete: () => Promise.reject(new Error('store unavailable')) };
    await completeDeletion();

    server.context.objectStore = objectStore;
    await server.advanceTime(MINUTE_MS);

    expect(await objectStore.get(photoKey)).toBeNull();
  });

  test('keeps a photo that another member also uses', async () => {
    const photoKey = await givePhotoTo(team.ben, team.mara);

    await completeDeletion();

    expect(await server.context.objectStore.get(photoKey)).not.toBeNull();
  });

  test('keeps a photo that is attached to an alert', async () => {
    const photoKey = await givePhotoTo(team.ben);
    const { id: mediaId } = await storeMedia(server.context, { teamId: team.teamId, bytes: createJpegBytes() });
    const { id: alertId } = await server.call(team.mara, createAlertEndpoint, { body: { title: 'Leak' } });
    await server.call(team.mara, attachPhotoEndpoint, { params: { alertId }, body: { mediaId } });

    await completeDeletion();

    expect(await server.context.objectStore.get(photoKey)).not.toBeNull();
  });

  test('is refused to an API key', async () => {
    expect(describeResponse(await server.request(team.ben, deleteAccountEndpoint))).toBe('403 sign_in_required');
  });
});
