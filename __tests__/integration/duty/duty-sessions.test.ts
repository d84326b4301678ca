import { createScheduleTeam, type ScheduleTeam } from '@/__tests__/support/duty/schedule-driver';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { closeAlertEndpoint, createAlertEndpoint } from '@/domain/api/alert-endpoints';
import { setDutyEndpoint } from '@/domain/api/duty-endpoints';
import { getDutySessionsCollection } from '@/domain/duty-session';
import { getHandoversCollection } from '@/domain/handover';
import { SECOND_MS } from '@/domain/primitives';

const server = setUpTestServer();
let team: ScheduleTeam;

beforeEach(async () => {
  team = await createScheduleTeam(server);
});

const setBenDuty = (onDuty: boolean, handoverNote?: string) =>
  server.call(team.ben, setDutyEndpoint, { body: { onDuty, handoverNote } });

async function listSessionMinutes() {
  const sessions = await server.context.db.query(getDutySessionsCollection(team.teamId), (query) =>
    query.orderBy('start'),
  );
  return sessions.map(({ minutes }) => minutes);
}

test('a session records whole minutes from on to off', async () => {
  team.setClock('03-22 09:00');
  await setBenDuty(true);
  await team.advanceTo('03-22 11:30');
  await server.advanceTime(59 * SECOND_MS);

  expect(await setBenDuty(false)).toEqual({ onDuty: false, onDutySince: null });
  expect(await listSessionMinutes()).toEqual([150]);
});

test('going on duty closes a session that was left open', async () => {
  await setBenDuty(true);
  team.setClock('03-22 01:00');

  await setBenDuty(true);

  expect(await listSessionMinutes()).toEqual([60, null]);
});

test('simultaneous toggles leave one session open', async () => {
  await Promise.all([setBenDuty(true), setBenDuty(true), setBenDuty(true)]);

  expect((await listSessionMinutes()).filter((minutes) => minutes === null)).toHaveLength(1);
});

test('going off duty twice stores one session', async () => {
  await setBenDuty(true);
  await setBenDuty(false);

  await setBenDuty(false);

  expect(await listSessionMinutes()).toEqual([0]);
});

test('a member who is on duty without a stored session keeps those hours', async () => {
  team = await createScheduleTeam(server, { onDutyCount: 2 });
  team.setClock('03-22 02:00');

  await setBenDuty(false);

  expect(await listSessionMinutes()).toEqual([120]);
});

test('a session of 16 hours reminds its member once', async () => {
  await setBenDuty(true);

  await team.advanceTo('03-25 00:00');

  expect(team.takeNotices()).toEqual([expect.stringMatching(/^Ben: Still on duty\?/)]);
});

test('a finished session reminds nobody', async () => {
  await setBenDuty(true);
  await setBenDuty(false);

  await team.advanceTo('03-25 00:00');

  expect(team.takeNotices()).toEqual([]);
});

test('a handover note is sent to the members who stay on duty', async () => {
  team = await createScheduleTeam(server, { onDutyCount: 2 });

  await setBenDuty(false, 'Watch pump 4');
  await server.runDueTasks();

  expect(team.takeNotices()).toEqual(['Ana: Handover from Ben Okafor: Watch pump 4']);
});

test('a handover lists the alerts that are not closed', async () => {
  await server.call(team.ana, createAlertEndpoint, { body: { title: 'Pump 4 stopped' } });
  const closedAlert = await server.call(team.ana, createAlertEndpoint, { body: { title: 'Gate stuck' } });
  await server.call(team.ana, closeAlertEndpoint, { params: { alertId: closedAlert.id } });
  server.takeSends();

  await setBenDuty(false, 'Watch pump 4');

  expect(await server.context.db.query(getHandoversCollection(team.teamId))).toMatchObject([
    { userId: team.ben.userId, note: 'Watch pump 4', alerts: [{ title: 'Pump 4 stopped' }] },
  ]);
});
