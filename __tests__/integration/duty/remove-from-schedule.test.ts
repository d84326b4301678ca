import { createScheduleTeam, formatTestTime, type ScheduleTeam } from '@/__tests__/support/duty/schedule-driver';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { setDutyEndpoint } from '@/domain/api/duty-endpoints';
import { listRotationsEndpoint } from '@/domain/api/rotation-endpoints';
import { listSwapRequestsEndpoint, overrideShiftEndpoint, requestSwapEndpoint } from '@/domain/api/swap-endpoints';
import { getDutySessionsCollection } from '@/domain/duty-session';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { removeMemberFromSchedule } from '@/functions/src/services/duty/remove-from-schedule';

const server = setUpTestServer();
let team: ScheduleTeam;

beforeEach(async () => {
  team = await createScheduleTeam(server);
});

/** Resolves with the gaps that the removal opens. */
async function removeBenAt(time: string): Promise<string[]> {
  team.setClock(time);
  const gaps = await runTransaction(server.context, (transaction) =>
    removeMemberFromSchedule(transaction, { id: team.teamId, timeZone: 'UTC' }, team.ben.userId),
  );
  return gaps.map(({ start, end }) => `${formatTestTime(start)} – ${formatTestTime(end)}`);
}

test('closes the running session', async () => {
  await server.call(team.ben, setDutyEndpoint, { body: { onDuty: true } });

  await removeBenAt('03-22 02:00');

  expect(await server.context.db.query(getDutySessionsCollection(team.teamId))).toMatchObject([{ minutes: 120 }]);
});

test('ends the current shift and deletes the future ones', async () => {
  await team.addShift(team.ben, '03-22 08:00', '03-22 16:00');
  await team.addShift(team.ben, '03-23 08:00', '03-23 16:00');

  await removeBenAt('03-22 10:00');

  expect(await team.describeShifts('03-22 00:00', '03-25 00:00')).toEqual(['Ben 03-22 08:00 – 03-22 10:00']);
});

test('returns only the time that nobody else covers', async () => {
  await team.addShift(team.ben, '03-23 08:00', '03-23 16:00');
  await team.addShift(team.mara, '03-23 12:00', '03-23 20:00');
  await team.addShift(team.ben, '03-24 08:00', '03-24 16:00', 'backup');

  expect(await removeBenAt('03-22 10:00')).toEqual(['03-23 08:00 – 03-23 12:00']);
});

test('lets a rotation continue without the member from its next handoff', async () => {
  await team.addRotation();

  expect(await removeBenAt('03-31 12:00')).toEqual(['03-31 12:00 – 04-05 08:00']);
  expect(await team.describeShifts('03-30 00:00', '04-13 00:00')).toEqual([
    'Ben 03-29 08:00 – 03-31 12:00',
    'Mara 04-05 08:00 – 04-12 08:00',
    'Ana 04-12 08:00 – 04-19 08:00',
  ]);
});

test("leaves a teammate's running rotation shift as it is", async () => {
  await team.addRotation();

  await removeBenAt('04-06 12:00');

  expect(await team.describeShifts('04-06 00:00', '04-12 00:00')).toEqual(['Mara 04-05 08:00 – 04-12 08:00']);
});

test('keeps the member who was next, so that nobody has two turns in a row', async () => {
  await team.addRotation();

  await removeBenAt('04-06 12:00');

  expect(await team.describeShifts('04-12 00:00', '04-20 00:00')).toEqual([
    'Mara 04-05 08:00 – 04-12 08:00',
    'Ana 04-12 08:00 – 04-19 08:00',
    'Mara 04-19 08:00 – 04-26 08:00',
  ]);
});

test('deletes a rotation that has no member left', async () => {
  await team.addRotation({ userIds: [team.ben.userId] });

  await removeBenAt('03-22 00:00');

  expect((await server.call(team.ana, listRotationsEndpoint)).items).toEqual([]);
});

test('returns a covered shift to its original member', async () => {
  const { id: shiftId } = await team.addShift(team.mara, '03-22 08:00', '03-22 16:00');
  await server.call(team.ana, overrideShiftEndpoint, { params: { shiftId }, body: { userId: team.ben.userId } });

  await removeBenAt('03-22 10:00');

  expect(await team.describeShifts('03-22 00:00', '03-23 00:00')).toEqual([
    'Ben for Mara 03-22 08:00 – 03-22 10:00',
    'Mara 03-22 10:00 – 03-22 16:00',
  ]);
});

test('returns a covered rotation shift to its original member, whoever now has that turn', async () => {
  await team.addRotation();
  const { id: shiftId } = await team.getShiftAt('04-06 00:00');
  await server.call(team.ana, overrideShiftEndpoint, { params: { shiftId }, body: { userId: team.ben.userId } });

  await removeBenAt('03-22 10:00');

  expect(await team.describeShifts('04-06 00:00', '04-07 00:00')).toEqual(['Mara 04-05 08:00 – 04-12 08:00']);
});

test("withdraws the member's requests for cover", async () => {
  const { id: shiftId } = await team.addShift(team.ben, '03-23 08:00', '03-23 16:00');
  await server.call(team.ben, requestSwapEndpoint, { body: { shiftId } });

  await removeBenAt('03-22 10:00');

  expect((await server.call(team.ana, listSwapRequestsEndpoint)).items).toEqual([]);
});
