import { createScheduleTeam, type ScheduleTeam, toIsoTime } from '@/__tests__/support/duty/schedule-driver';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import {
  createRotationEndpoint,
  deleteRotationEndpoint,
  previewRotationEndpoint,
  updateRotationEndpoint,
} from '@/domain/api/rotation-endpoints';
import {
  createShiftEndpoint,
  deleteShiftEndpoint,
  listShiftsEndpoint,
  updateShiftEndpoint,
} from '@/domain/api/shift-endpoints';
import { overrideShiftEndpoint } from '@/domain/api/swap-endpoints';
import { getShiftsCollection } from '@/domain/collections';
import { DAY_MS } from '@/domain/primitives';
import { createShift } from '@/domain/shift';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { listOnDutyMembers } from '@/functions/src/services/alerts/recipients';

const server = setUpTestServer();
let team: ScheduleTeam;

beforeEach(async () => {
  team = await createScheduleTeam(server);
});

afterEach(() => jest.restoreAllMocks());

test('the list holds the shifts that overlap the range, by start', async () => {
  await team.addShift(team.ben, '03-23 20:00', '03-24 04:00');
  await team.addShift(team.ana, '03-01 08:00', '03-30 08:00');
  await team.addShift(team.mara, '03-22 16:00', '03-23 00:00');
  await team.addShift(team.mara, '03-24 00:00', '03-24 08:00');

  expect(await team.describeShifts('03-23 00:00', '03-24 00:00')).toEqual([
    'Ana 03-01 08:00 – 03-30 08:00',
    'Ben 03-23 20:00 – 03-24 04:00',
  ]);
});

test('the cursor continues among shifts with the same times', async () => {
  const shifts = await Promise.all(team.members.map((member) => team.addShift(member, '03-23 08:00', '03-23 16:00')));
  const query = { from: toIsoTime('03-23 00:00'), to: toIsoTime('03-24 00:00'), limit: 2 };

  const firstPage = await server.call(team.ben, listShiftsEndpoint, { query });
  const lastPage = await server.call(team.ben, listShiftsEndpoint, {
    query: { ...query, cursor: firstPage.nextCursor ?? '' },
  });

  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id).sort()).toEqual(shifts.map(({ id }) => id).sort());
});

test('an edited shift puts its member on duty at its new time', async () => {
  const { id: shiftId } = await team.addShift(team.ana, '03-23 08:00', '03-23 16:00');
  const body = { userId: team.ben.userId, start: toIsoTime('03-25 08:00'), end: toIsoTime('03-25 16:00') };

  await server.call(team.ana, updateShiftEndpoint, { params: { shiftId }, body });
  team.setClock('03-25 09:00');

  const members = await runTransaction(server.context, (transaction) => listOnDutyMembers(transaction, team.teamId));
  expect(members.map(({ id }) => id)).toEqual([team.ben.userId]);
});

test.each([
  ['a future shift removes it', '03-22 00:00', []],
  ['a running shift ends it now', '03-23 10:00', ['Ben 03-23 08:00 – 03-23 10:00']],
])('deleting %s', async (_, time, expectedShifts) => {
  const { id: shiftId } = await team.addShift(team.ben, '03-23 08:00', '03-23 16:00');
  team.setClock(time);

  await server.call(team.ana, deleteShiftEndpoint, { params: { shiftId } });

  expect(await team.describeShifts('03-22 00:00', '03-25 00:00')).toEqual(expectedShifts);
});

test.each([
  [{ end: toIsoTime('03-23 07:00') }, { end: 'The end must be after the start' }],
  [{ end: toIsoTime('06-01 00:00') }, { end: 'A shift lasts at most 31 days' }],
  [{ start: 'Tuesday' }, { start: 'Use a time such as 2027-03-22T08:00:00Z' }],
  [{ userId: 'unknown' }, { userId: 'Choose only members of your team' }],
])('a shift with %j gets a message at that field', async (invalidFields, expectedFields) => {
  const body = {
    userId: team.ben.userId,
    start: toIsoTime('03-23 08:00'),
    end: toIsoTime('03-23 16:00'),
    ...invalidFields,
  };

  const response = await server.request(team.ana, createShiftEndpoint, { body });

  expect(response).toEqual({ status: 400, body: { error: expect.objectContaining({ fields: expectedFields }) } });
});

test.each([
  createShiftEndpoint,
  updateShiftEndpoint,
  deleteShiftEndpoint,
  overrideShiftEndpoint,
  createRotationEndpoint,
  previewRotationEndpoint,
  updateRotationEndpoint,
  deleteRotationEndpoint,
])('$method $path refuses a responder', async (endpoint) => {
  const response = await server.request(team.ben, endpoint, { params: { shiftId: 'any', rotationId: 'any' } });

  expect(response.status).toBe(403);
});

test("a manager cannot delete another team's shift", async () => {
  const { id: shiftId } = await team.addShift(team.ben, '03-23 08:00', '03-23 16:00');
  const otherTeam = await createScheduleTeam(server);

  expect((await server.request(otherTeam.ana, deleteShiftEndpoint, { params: { shiftId } })).status).toBe(404);
});

test('finding who is on duty reads as many documents with five years of shifts as with a week', async () => {
  async function countReads(dayCount: number): Promise<number> {
    const { teamId, ben } = await createScheduleTeam(server);
    await runTransaction(server.context, (transaction) => {
      for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
        const start = new Date(transaction.now.getTime() + (dayIndex - Math.floor(dayCount / 2)) * DAY_MS);
        const end = new Date(start.getTime() + DAY_MS);
        transaction.create(
          getShiftsCollection(teamId),
          createShift({ id: `day${dayIndex}`, teamId, userId: ben.userId, start, end }),
        );
      }
    });
    const spies = [jest.spyOn(server.context.db, 'getSnapshots'), jest.spyOn(server.context.db, 'querySnapshots')];
    await runTransaction(server.context, (transaction) => listOnDutyMembers(transaction, teamId));
    const snapshots = await Promise.all(spies.flatMap(({ mock }) => mock.results.map(({ value }) => value)));
    jest.restoreAllMocks();
    return snapshots.flat().length;
  }

  expect([await countReads(7), await countReads(5 * 365)]).toEqual([2, 2]);
});
