import { describeResponse } from '@/__tests__/support/accounts/responses';
import { createScheduleTeam, type ScheduleTeam } from '@/__tests__/support/duty/schedule-driver';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { getTeamEndpoint, listTimeZonesEndpoint, updateTeamEndpoint } from '@/domain/api/team-endpoints';
import { timeZoneSchema } from '@/functions/src/services/duty/time-zone';

const server = setUpTestServer();
let team: ScheduleTeam;

beforeEach(async () => {
  team = await createScheduleTeam(server);
});

test('renames the team and keeps its time zone', async () => {
  await server.call(team.ana, updateTeamEndpoint, { body: { name: ' Night crew ' } });

  expect(await server.call(team.ben, getTeamEndpoint)).toMatchObject({ name: 'Night crew', timeZone: 'UTC' });
});

test("keeps a rotation's local handoff time in a new time zone", async () => {
  await team.addRotation();

  await server.call(team.ana, updateTeamEndpoint, { body: { timeZone: 'asia/tokyo' } });
  await server.runDueTasks();

  expect(await team.describeShifts('03-30 00:00', '03-31 00:00')).toEqual(['Ben 03-28 23:00 – 04-04 23:00']);
});

test.each([
  ['timeZone', 'Mars/Olympus'],
  ['timeZone', '+02:00'],
  ['name', '  '],
])('refuses %s "%s" on its field', async (field, value) => {
  const response = await server.request(team.ana, updateTeamEndpoint, { body: { [field]: value } });

  expect(response).toMatchObject({ status: 400, body: { error: { fields: { [field]: expect.any(String) } } } });
});

test('refuses a responder', async () => {
  const response = await server.request(team.ben, updateTeamEndpoint, { body: { name: 'Mine' } });

  expect(describeResponse(response)).toBe('403 manager_required');
});

test('lists time zones under their current names, with their current offsets', async () => {
  const { items } = await server.call(team.ben, listTimeZonesEndpoint);

  expect(items).toContainEqual({ timeZone: 'Asia/Kolkata', label: 'India Standard Time', offset: 'UTC+05:30' });
});

test('lists only time zones that the team can be set to', async () => {
  const names = (await server.call(team.ben, listTimeZonesEndpoint)).items.map(({ timeZone }) => timeZone);

  expect(names.map((name) => timeZoneSchema.safeParse(name).data)).toEqual(names);
});
