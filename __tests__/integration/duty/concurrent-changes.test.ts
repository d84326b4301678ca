import { createScheduleTeam, type ScheduleTeam, toIsoTime } from '@/__tests__/support/duty/schedule-driver';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { acceptSwapEndpoint, requestSwapEndpoint } from '@/domain/api/swap-endpoints';
import { runTransaction } from '@/functions/src/db/run-transaction';
import type { Transaction } from '@/functions/src/db/transaction';
import { setDuty } from '@/functions/src/services/duty/duty-sessions';
import { addShift } from '@/functions/src/services/duty/shifts';
import { removeMember } from '@/functions/src/services/teams/remove-member';
import { updateTeam } from '@/functions/src/services/teams/update-team';

const server = setUpTestServer();
let team: ScheduleTeam;

beforeEach(async () => {
  team = await createScheduleTeam(server);
});

/** Runs `concurrentChange` once, between the reads and the commit of `change`. */
async function interleaveChanges(
  change: (transaction: Transaction) => Promise<unknown>,
  concurrentChange: () => Promise<unknown>,
) {
  let concurrentResult: Promise<unknown> | undefined;
  await runTransaction(server.context, async (transaction) => {
    await change(transaction);
    await (concurrentResult ??= concurrentChange());
  });
}

const removeBen = (transaction: Transaction) =>
  removeMember(transaction, { teamId: team.teamId, userId: team.ben.userId });

test('a shift that is added during the removal of its member is deleted', async () => {
  await interleaveChanges(removeBen, () => team.addShift(team.ben, '03-23 08:00', '03-23 16:00'));

  expect(await team.describeShifts('03-23 00:00', '03-24 00:00')).toEqual([]);
});

test('a shift is refused if its member is removed before it is stored', async () => {
  const period = { start: new Date(toIsoTime('03-23 08:00')), end: new Date(toIsoTime('03-23 16:00')) };

  const change = interleaveChanges(
    (transaction) => addShift(transaction, team.teamId, { ...period, userId: team.ben.userId, tier: 'primary' }),
    () => runTransaction(server.context, removeBen),
  );

  await expect(change).rejects.toMatchObject({ status: 400 });
});

test('cover that a member accepts during their removal returns to the original member', async () => {
  const { id: shiftId } = await team.addShift(team.mara, '03-23 08:00', '03-23 16:00');
  const { id: requestId } = await server.call(team.mara, requestSwapEndpoint, { body: { shiftId } });

  await interleaveChanges(removeBen, () => server.call(team.ben, acceptSwapEndpoint, { params: { requestId } }));

  expect(await team.describeShifts('03-23 00:00', '03-24 00:00')).toEqual(['Mara 03-23 08:00 – 03-23 16:00']);
});

test('a member who is removed while going on duty gets no session', async () => {
  const change = interleaveChanges(
    (transaction) => setDuty(transaction, team.ben.userId, true),
    () => runTransaction(server.context, removeBen),
  );

  await expect(change).rejects.toMatchObject({ status: 404 });
});

test('a rotation that is added during a change of time zone follows the new zone', async () => {
  await interleaveChanges(
    (transaction) => updateTeam(transaction, team.teamId, { timeZone: 'Asia/Tokyo' }),
    () => team.addRotation(),
  );
  await server.runDueTasks();

  expect(await team.describeShifts('03-30 00:00', '03-31 00:00')).toEqual(['Ben 03-28 23:00 – 04-04 23:00']);
});

test('of two simultaneous requests for the same cover, one is stored', async () => {
  const { id: shiftId } = await team.addShift(team.ben, '03-23 08:00', '03-23 16:00');
  const requestCover = () => server.request(team.ben, requestSwapEndpoint, { body: { shiftId } });

  const responses = await Promise.all([requestCover(), requestCover()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('30 shifts that are added simultaneously are all stored', async () => {
  await Promise.all(Array.from({ length: 30 }, () => team.addShift(team.ben, '03-23 08:00', '03-23 16:00')));

  expect(await team.listShifts('03-23 00:00', '03-24 00:00')).toHaveLength(30);
});
