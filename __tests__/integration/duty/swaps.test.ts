import { createScheduleTeam, type ScheduleTeam, toIsoTime } from '@/__tests__/support/duty/schedule-driver';
import { describeSends, setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { updateRotationEndpoint } from '@/domain/api/rotation-endpoints';
import { deleteShiftEndpoint } from '@/domain/api/shift-endpoints';
import {
  acceptSwapEndpoint,
  cancelSwapEndpoint,
  listSwapRequestsEndpoint,
  overrideShiftEndpoint,
  requestSwapEndpoint,
} from '@/domain/api/swap-endpoints';

const server = setUpTestServer();
let team: ScheduleTeam;
let shiftId: string;

beforeEach(async () => {
  team = await createScheduleTeam(server);
  shiftId = (await team.addShift(team.ben, '03-23 08:00', '03-23 16:00')).id;
});

const LUNCH = { start: toIsoTime('03-23 12:00'), end: toIsoTime('03-23 14:00') };

async function requestCover(part: { start?: string; end?: string } = {}) {
  const { id } = await server.call(team.ben, requestSwapEndpoint, { body: { shiftId, ...part } });
  return { params: { requestId: id } };
}

const describeTuesday = () => team.describeShifts('03-23 00:00', '03-24 00:00');
const listOpenRequests = async () => (await server.call(team.mara, listSwapRequestsEndpoint)).items;

test('a request notifies the teammates', async () => {
  await requestCover(LUNCH);
  await server.runDueTasks();

  expect(team.takeNotices()).toEqual([
    'Ana: Ben Okafor needs cover: Tue 23 Mar 12:00 – 14:00',
    'Mara: Ben Okafor needs cover: Tue 23 Mar 12:00 – 14:00',
  ]);
});

test('accepting takes over the whole shift and tells its member', async () => {
  await server.call(team.mara, acceptSwapEndpoint, await requestCover());
  await server.runDueTasks();

  expect(await describeTuesday()).toEqual(['Mara for Ben 03-23 08:00 – 03-23 16:00']);
  expect(team.takeNotices(/covers you/)).toEqual(['Ben: Mara Lindqvist covers you: Tue 23 Mar 08:00 – 16:00']);
});

test.each([
  ['03-23 11:59', 'push Ben'],
  ['03-23 13:00', 'push Mara'],
  ['03-23 14:00', 'push Ben'],
])('with cover from 12:00 to 14:00, an alert at %s sends "%s"', async (time, expectedSend) => {
  await server.call(team.mara, acceptSwapEndpoint, await requestCover(LUNCH));
  team.setClock(time);

  await server.postWebhook(team, { title: 'Pump 4 stopped' });

  expect(describeSends(server.takeSends(), team)).toEqual([expectedSend]);
});

test('of two teammates who accept at once, one wins', async () => {
  const request = await requestCover(LUNCH);

  const responses = await Promise.all(
    [team.ana, team.mara].map((member) => server.request(member, acceptSwapEndpoint, request)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await describeTuesday()).toHaveLength(3);
});

test('a teammate who is too late learns who took the shift', async () => {
  const request = await requestCover();
  await server.call(team.mara, acceptSwapEndpoint, request);

  expect((await server.request(team.ana, acceptSwapEndpoint, request)).body).toEqual({
    error: { code: 'already_accepted', message: 'Mara Lindqvist has already taken this shift' },
  });
});

test('accepting during the shift leaves the time already worked', async () => {
  const request = await requestCover();
  team.setClock('03-23 10:00');

  await server.call(team.mara, acceptSwapEndpoint, request);

  expect(await describeTuesday()).toEqual(['Ben 03-23 08:00 – 03-23 10:00', 'Mara for Ben 03-23 10:00 – 03-23 16:00']);
});

test('an open request survives an edit that moves its rotation shift', async () => {
  const fields = { userIds: [team.ben.userId], startDate: '2027-04-05' };
  const { id: rotationId } = await team.addRotation(fields);
  shiftId = (await team.getShiftAt('04-13 00:00')).id;
  const request = await requestCover({ start: toIsoTime('04-13 12:00'), end: toIsoTime('04-13 14:00') });
  await server.call(team.ana, updateRotationEndpoint, {
    params: { rotationId },
    body: { ...team.rotationBody, ...fields, handoffTime: '09:00' },
  });

  await server.call(team.mara, acceptSwapEndpoint, request);

  expect(await team.describeShifts('04-13 12:00', '04-13 14:00')).toEqual(['Mara for Ben 04-13 12:00 – 04-13 14:00']);
});

test('a withdrawn request cannot be accepted', async () => {
  const request = await requestCover();
  await server.call(team.ben, cancelSwapEndpoint, request);

  expect((await server.request(team.mara, acceptSwapEndpoint, request)).body).toMatchObject({
    error: { code: 'request_cancelled' },
  });
});

test('a request ends when its shift is deleted', async () => {
  await requestCover();

  await server.call(team.ana, deleteShiftEndpoint, { params: { shiftId } });
  await server.runDueTasks();
  server.takeSends();

  expect(await listOpenRequests()).toEqual([]);
});

test('a request ends when its time has passed', async () => {
  await requestCover(LUNCH);

  await team.advanceTo('03-23 14:00');
  server.takeSends();

  expect(await listOpenRequests()).toEqual([]);
});

test("a member cannot ask for cover for another's shift", async () => {
  expect((await server.request(team.mara, requestSwapEndpoint, { body: { shiftId } })).status).toBe(403);
});

test("a responder cannot withdraw another's request", async () => {
  expect((await server.request(team.mara, cancelSwapEndpoint, await requestCover())).status).toBe(403);
});

test('a member cannot accept their own request', async () => {
  expect((await server.request(team.ben, acceptSwapEndpoint, await requestCover())).status).toBe(409);
});

test('a member cannot ask twice for the same time', async () => {
  await requestCover(LUNCH);

  expect((await server.request(team.ben, requestSwapEndpoint, { body: { shiftId } })).status).toBe(409);
});

test.each([
  [{ start: toIsoTime('03-23 07:00') }, { start: 'Choose a time within the shift' }],
  [{ end: toIsoTime('03-23 17:00') }, { end: 'Choose a time within the shift' }],
  [{ start: LUNCH.end, end: LUNCH.start }, { end: 'The end must be after the start' }],
])('a request with %j gets a message at that field', async (part, expectedFields) => {
  const response = await server.request(team.ben, requestSwapEndpoint, { body: { shiftId, ...part } });

  expect(response).toMatchObject({ status: 400, body: { error: { fields: expectedFields } } });
});

test("a manager's override applies at once and tells both members", async () => {
  await server.call(team.ana, overrideShiftEndpoint, {
    params: { shiftId },
    body: { userId: team.mara.userId, start: LUNCH.start },
  });
  await server.runDueTasks();

  expect(await describeTuesday()).toEqual(['Ben 03-23 08:00 – 03-23 12:00', 'Mara for Ben 03-23 12:00 – 03-23 16:00']);
  expect(team.takeNotices()).toEqual([
    'Ben: Ana Keller found cover for you: Tue 23 Mar 12:00 – 16:00',
    'Mara: Ana Keller gave you a shift: Tue 23 Mar 12:00 – 16:00',
  ]);
});
