import { createScheduleTeam, type ScheduleTeam, toIsoTime } from '@/__tests__/support/duty/schedule-driver';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import {
  createRotationEndpoint,
  deleteRotationEndpoint,
  listRotationsEndpoint,
  previewRotationEndpoint,
  updateRotationEndpoint,
} from '@/domain/api/rotation-endpoints';
import { deleteShiftEndpoint } from '@/domain/api/shift-endpoints';
import { overrideShiftEndpoint } from '@/domain/api/swap-endpoints';
import { updateTeamEndpoint } from '@/domain/api/team-endpoints';
import { getShiftsCollection } from '@/domain/collections';
import { getDurationMs, mergePeriods } from '@/domain/period';
import { DAY_MS } from '@/domain/primitives';
import type { RotationInput } from '@/domain/rotation';
import { tasksCollection } from '@/functions/src/tasks/task';

const server = setUpTestServer();
let team: ScheduleTeam;

beforeEach(async () => {
  team = await createScheduleTeam(server);
});

const listAllShifts = () => server.context.db.query(getShiftsCollection(team.teamId));

const updateRotation = (rotationId: string, fields: Partial<RotationInput>) =>
  server.call(team.ana, updateRotationEndpoint, { params: { rotationId }, body: { ...team.rotationBody, ...fields } });

async function giveMaraPartOfBensWeek() {
  const body = { userId: team.mara.userId, start: toIsoTime('03-30 12:00'), end: toIsoTime('03-30 14:00') };
  await server.call(team.ana, overrideShiftEndpoint, {
    params: { shiftId: (await team.getShiftAt('03-30 12:00')).id },
    body,
  });
}

test("a rotation hands off in the team's time zone", async () => {
  team = await createScheduleTeam(server, { timeZone: 'Europe/Berlin' });

  await team.addRotation();

  expect(await team.describeShifts('03-22 00:00', '04-01 00:00')).toEqual([
    'Ana 03-22 07:00 – 03-29 06:00',
    'Ben 03-29 06:00 – 04-05 06:00',
  ]);
});

test("one request plans a three-shift plant's year, with no task per shift", async () => {
  const dailyHours = [
    { start: '06:00', end: '14:00' },
    { start: '14:00', end: '22:00' },
    { start: '22:00', end: '06:00' },
  ];

  await team.addRotation({ handoffTime: '06:00', dailyHours });

  expect(await server.context.db.count(getShiftsCollection(team.teamId))).toBe(3 * 366);
  expect(await server.context.db.count(tasksCollection)).toBe(4);
});

test('a rotation that started earlier has no shift before its creation', async () => {
  await team.addRotation({ startDate: '2027-03-10' });

  expect(await team.describeShifts('03-01 00:00', '03-23 00:00')).toEqual(['Ben 03-22 00:00 – 03-24 08:00']);
});

test('a rotation is extended daily, without a gap or a duplicate', async () => {
  await team.addRotation({ intervalDays: 1 });

  await server.advanceTime(3 * DAY_MS);
  server.takeSends();

  const shifts = await listAllShifts();
  expect(shifts).toHaveLength(369);
  expect(mergePeriods(shifts).map(getDurationMs)).toEqual([369 * DAY_MS]);
});

test('an edit applies from now on and keeps the past', async () => {
  const { id } = await team.addRotation();
  team.setClock('03-31 12:00');

  await updateRotation(id, { userIds: [team.mara.userId] });

  expect(await team.describeShifts('03-22 00:00', '04-06 00:00')).toEqual([
    'Ana 03-22 08:00 – 03-29 08:00',
    'Ben 03-29 08:00 – 03-31 12:00',
    'Mara 03-31 12:00 – 04-05 08:00',
    'Mara 04-05 08:00 – 04-12 08:00',
  ]);
});

test('renaming a rotation changes no shift', async () => {
  const { id } = await team.addRotation();
  await giveMaraPartOfBensWeek();
  team.setClock('03-24 12:00');
  const shifts = await listAllShifts();

  await updateRotation(id, { name: 'Plant' });

  expect(await listAllShifts()).toEqual(shifts);
});

test('an edit plans around a swap', async () => {
  const { id } = await team.addRotation();
  await giveMaraPartOfBensWeek();

  await updateRotation(id, { userIds: [team.ana.userId] });

  expect(await team.describeShifts('03-30 00:00', '03-31 00:00')).toEqual([
    'Ana 03-29 08:00 – 03-30 12:00',
    'Mara for Ben 03-30 12:00 – 03-30 14:00',
    'Ana 03-30 14:00 – 04-05 08:00',
  ]);
});

test('a swap follows its rotation from backup to primary', async () => {
  const { id } = await team.addRotation({ tier: 'backup' });
  await giveMaraPartOfBensWeek();

  await updateRotation(id, { tier: 'primary' });

  expect(await team.listShifts('03-30 12:00', '03-30 14:00')).toMatchObject([
    { userId: team.mara.userId, tier: 'primary' },
  ]);
});

test('an edit does not restore a deleted shift', async () => {
  const { id } = await team.addRotation();
  await server.call(team.ana, deleteShiftEndpoint, { params: { shiftId: (await team.getShiftAt('03-30 00:00')).id } });

  await updateRotation(id, { userIds: [team.ana.userId] });

  expect(await team.describeShifts('03-29 08:00', '04-05 08:00')).toEqual([]);
});

test('deleting a rotation keeps the past and the swaps', async () => {
  const { id: rotationId } = await team.addRotation();
  await giveMaraPartOfBensWeek();
  team.setClock('03-24 12:00');

  await server.call(team.ana, deleteRotationEndpoint, { params: { rotationId } });

  expect(await team.describeShifts('03-01 00:00', '12-31 00:00')).toEqual([
    'Ana 03-22 08:00 – 03-24 12:00',
    'Mara for Ben 03-30 12:00 – 03-30 14:00',
  ]);
  expect((await server.call(team.ben, listRotationsEndpoint)).items).toEqual([]);
});

test('a new time zone keeps the wall time of the handoffs', async () => {
  await team.addRotation();
  team.setClock('03-24 12:00');

  await server.call(team.ana, updateTeamEndpoint, { body: { timeZone: 'America/New_York' } });
  await server.runDueTasks();

  expect(await team.describeShifts('03-22 00:00', '04-01 00:00')).toEqual([
    'Ana 03-22 08:00 – 03-29 12:00',
    'Ben 03-29 12:00 – 04-05 12:00',
  ]);
});

test('a preview lists the first shifts and stores none', async () => {
  const { items } = await server.call(team.ana, previewRotationEndpoint, { body: team.rotationBody });

  expect(items.map(({ userId }) => userId)).toEqual([...team.rotationBody.userIds, ...team.rotationBody.userIds]);
  expect(await listAllShifts()).toEqual([]);
});

test.each([
  [{ userIds: ['unknown'] }, { userIds: 'Choose only members of your team' }],
  [{ timeZone: 'Europe/Atlantis' }, { timeZone: 'Use a time zone such as Europe/Berlin' }],
  [{ timeZone: 'Asia/Tokyo' }, { timeZone: "Rotations use the team's time zone, UTC" }],
])('a rotation with %j gets a message at that field', async (invalidFields, expectedFields) => {
  const response = await server.request(team.ana, createRotationEndpoint, {
    body: { ...team.rotationBody, ...invalidFields },
  });

  expect(response).toMatchObject({ status: 400, body: { error: { fields: expectedFields } } });
});
