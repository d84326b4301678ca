import { toIsoTime } from '@/__tests__/support/duty/schedule-driver';
import { countQueriedDocuments, createRange, createReportTeam } from '@/__tests__/support/reports/report-driver';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { exportHoursEndpoint, getMemberHoursEndpoint, getTeamHoursEndpoint } from '@/domain/api/report-endpoints';
import { HOUR_MS } from '@/domain/primitives';
import { MAX_SESSION_COUNT } from '@/functions/src/services/reports/member-sessions';

const server = setUpTestServer();
const query = createRange('03-22');

describe("a member's hours", () => {
  test('split a session from 2027-03-31 22:00 to 06:00 in Berlin into March 120 and April 360', async () => {
    const team = await createReportTeam(server, { timeZone: 'Europe/Berlin' });
    await team.recordSession(team.ben, '03-31 20:00', '04-01 04:00');

    const { months } = await team.getHours(team.ben, '03-01', '04-30');

    expect(months).toMatchObject([
      { from: '2027-03-01', sessionMinutes: 120 },
      { from: '2027-04-01', sessionMinutes: 360 },
    ]);
  });

  test('clip a session that starts months before the range and ends after it', async () => {
    const team = await createReportTeam(server);
    await team.recordSession(team.ben, '03-22 08:00', '09-01 08:00');

    expect((await team.getHours(team.ben, '08-01', '08-02')).total.sessionMinutes).toBe(2 * 24 * 60);
  });

  test('leave out a session that ends as the range starts', async () => {
    const team = await createReportTeam(server);
    await team.recordSession(team.ben, '03-22 20:00', '03-23 00:00');

    expect(await team.getHours(team.ben, '03-23')).toMatchObject({ total: { sessionMinutes: 0 }, sessions: [] });
  });

  test('count a running session up to now', async () => {
    const team = await createReportTeam(server);
    await team.setDutyAt(team.ben, '03-22 23:00', true);
    team.setClock('03-23 00:45');

    expect(await team.getHours(team.ben, '03-23')).toMatchObject({
      total: { sessionMinutes: 45 },
      sessions: [{ end: null }],
    });
  });

  test('count a member who is on duty without a stored session', async () => {
    const team = await createReportTeam(server, { onDutyCount: 1 });
    team.setClock('03-22 01:00');

    expect((await team.getHours(team.ana, '03-22')).total.sessionMinutes).toBe(60);
  });

  test('show elapsed primary shifts and the union beside the sessions', async () => {
    const team = await createReportTeam(server);
    await team.addShift(team.ben, '03-22 08:00', '03-22 16:00');
    await team.addShift(team.ben, '03-22 01:00', '03-22 02:00', 'backup');
    await team.addShift(team.mara, '03-22 03:00', '03-22 04:00');
    await team.recordSession(team.ben, '03-22 07:00', '03-22 09:00');
    team.setClock('03-22 12:00');

    const { total } = await team.getHours(team.ben, '03-22');

    expect(total).toEqual({ sessionMinutes: 120, scheduledMinutes: 240, unionMinutes: 300 });
  });

  test('read the same number of documents with a week or a year of earlier sessions', async () => {
    const team = await createReportTeam(server);
    const countReads = () => countQueriedDocuments(server, () => team.getHours(team.ben, '03-20', '03-21'));
    await team.storeSessions(team.ben, toIsoTime('03-21 08:00'), 7);
    const weekReadCount = await countReads();

    await team.storeSessions(team.ben, toIsoTime('03-01 08:00'), 365);

    expect([weekReadCount, await countReads()]).toEqual([3, 3]);
  });

  test('are refused, not truncated, above the session limit', async () => {
    const team = await createReportTeam(server);
    await team.storeSessions(team.ben, toIsoTime('12-01 08:00'), MAX_SESSION_COUNT + 1, HOUR_MS);

    const response = await server.request(team.ben, getMemberHoursEndpoint, {
      params: { userId: team.ben.userId },
      query: createRange('01-01', '12-31'),
    });

    expect(response).toMatchObject({ status: 422, body: { error: { code: 'range_too_large' } } });
  });

  test('refuse a reversed range with a message at its field', async () => {
    const { ben } = await createReportTeam(server);

    const response = await server.request(ben, getMemberHoursEndpoint, {
      params: { userId: ben.userId },
      query: createRange('03-22', '03-21'),
    });

    expect(response).toMatchObject({ status: 400, body: { error: { fields: { to: expect.any(String) } } } });
  });

  test.each([
    ['ben', 200],
    ['mara', 403],
  ] as const)('of %s answer the responder Ben with %i', async (name, expectedStatus) => {
    const team = await createReportTeam(server);
    const params = { userId: team[name].userId };

    expect((await server.request(team.ben, getMemberHoursEndpoint, { params, query })).status).toBe(expectedStatus);
  });

  test("do not exist for another team's manager", async () => {
    const [team, otherTeam] = await Promise.all([createReportTeam(server), createReportTeam(server)]);
    const params = { userId: team.ben.userId };

    expect((await server.request(otherTeam.ana, getMemberHoursEndpoint, { params, query })).status).toBe(404);
  });
});

describe("the team's hours", () => {
  test('list every member by name, and add up', async () => {
    const team = await createReportTeam(server);
    await team.recordSession(team.mara, '03-22 08:00', '03-22 09:00');
    await team.recordSession(team.ben, '03-22 10:00', '03-22 10:30');

    expect(await server.call(team.ana, getTeamHoursEndpoint, { query })).toMatchObject({
      total: { sessionMinutes: 90 },
      members: [
        { userId: team.ana.userId, sessionMinutes: 0 },
        { userId: team.ben.userId, sessionMinutes: 30 },
        { userId: team.mara.userId, sessionMinutes: 60 },
      ],
    });
  });

  test("equal each member's own total, with sessions across both bounds, a running one and a shift", async () => {
    const team = await createReportTeam(server);
    await team.addShift(team.ana, '03-23 08:00', '03-23 16:00');
    await team.recordSession(team.ben, '03-22 08:00', '03-25 08:00');
    await team.setDutyAt(team.mara, '03-23 22:00', true);
    team.setClock('03-26 00:00');

    const { members } = await server.call(team.ana, getTeamHoursEndpoint, { query: createRange('03-23') });

    const ownHours = await Promise.all(team.members.map((member) => team.getHours(member, '03-23')));
    expect(members).toMatchObject(ownHours.map(({ total }) => total));
    expect(members.map(({ unionMinutes }) => unionMinutes)).toEqual([480, 1440, 120]);
  });

  test('count a session that ends while the members are being read', async () => {
    const team = await createReportTeam(server);
    await team.setDutyAt(team.ben, '03-22 08:00', true);
    team.setClock('03-22 16:00');
    const { db } = server.context;
    const querySnapshots = db.querySnapshots.bind(db);
    jest.spyOn(db, 'querySnapshots').mockImplementationOnce(async (...input) => {
      await team.setDutyAt(team.ben, '03-22 16:00', false);
      return querySnapshots(...input);
    });

    const { total } = await server.call(team.ana, getTeamHoursEndpoint, { query });

    expect(total.sessionMinutes).toBe(480);
  });

  test('list a removed member only with time in the range', async () => {
    const team = await createReportTeam(server);
    await team.recordSession(team.ben, '03-22 10:00', '03-22 10:30');
    await Promise.all([team.ben, team.mara].map((member) => team.updateMember(member, { isActive: false })));

    const { members } = await server.call(team.ana, getTeamHoursEndpoint, { query });

    expect(members.map(({ userId }) => userId)).toEqual([team.ana.userId, team.ben.userId]);
  });

  test.each([getTeamHoursEndpoint, exportHoursEndpoint])('at $path are refused to a responder', async (endpoint) => {
    const { ben } = await createReportTeam(server);

    expect((await server.request(ben, endpoint, { query })).status).toBe(403);
  });
});

describe('the CSV export', () => {
  test('has one row per member and day with time', async () => {
    const team = await createReportTeam(server, { timeZone: 'Europe/Berlin' });
    await team.recordSession(team.ben, '03-31 20:00', '04-01 04:00');

    const { body } = await server.request(team.ana, exportHoursEndpoint, { query: createRange('03-01', '04-30') });

    expect(String(body).split('\r\n')).toEqual([
      'Member,Email,Date,Time zone,Duty minutes,Scheduled minutes,Combined minutes,Member ID',
      `Ben Okafor,${team.ben.email},2027-03-31,Europe/Berlin,120,0,120,${team.ben.userId}`,
      `Ben Okafor,${team.ben.email},2027-04-01,Europe/Berlin,360,0,360,${team.ben.userId}`,
      '',
    ]);
  });

  test.each([
    ['=SUM(1,2)', `"'=SUM(1,2)"`],
    ['Ben "B" Okafor', '"Ben ""B"" Okafor"'],
    ['Ben\n=1', '"Ben\n=1"'],
  ])('keeps the name %j as text in one cell', async (displayName, expectedCell) => {
    const team = await createReportTeam(server);
    await team.recordSession(team.ben, '03-22 08:00', '03-22 09:00');
    await team.updateMember(team.ben, { displayName });

    const { body } = await server.request(team.ana, exportHoursEndpoint, { query });

    expect(body).toContain(`\r\n${expectedCell},`);
  });
});
