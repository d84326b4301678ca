import { toIsoTime } from '@/__tests__/support/duty/schedule-driver';
import { createReportTeam } from '@/__tests__/support/reports/report-driver';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { correctSessionEndpoint } from '@/domain/api/report-endpoints';
import { membersCollection } from '@/domain/collections';
import { getCorrectionLogCollection } from '@/functions/src/services/reports/correct-session';

const server = setUpTestServer();
const toTime = (timeOfDay: string) => toIsoTime(`03-22 ${timeOfDay}`);

/** Ben has sessions from 06:00 to 08:00, from 10:00 to 12:00 and since 14:00, and it is 15:00. */
async function createSessions() {
  const team = await createReportTeam(server);
  await team.recordSession(team.ben, '03-22 06:00', '03-22 08:00');
  await team.recordSession(team.ben, '03-22 10:00', '03-22 12:00');
  await team.setDutyAt(team.ben, '03-22 14:00', true);
  team.setClock('03-22 15:00');
  const [running, second, first] = (await team.getHours(team.ben, '03-22')).sessions;
  if (!first || !second || !running) throw new Error('expected sessionCount=3');

  const correctSession = ({ id }: { id: string }, start: string, end: string, reason = 'Gate log', caller = team.ana) =>
    server.request(caller, correctSessionEndpoint, {
      params: { sessionId: id },
      body: { start: toTime(start), end: toTime(end), reason },
    });
  return { team, first, second, running, correctSession };
}

test('changes the totals', async () => {
  const { team, second, correctSession } = await createSessions();

  await correctSession(second, '10:00', '10:30');

  expect((await team.getHours(team.ben, '03-22')).total.sessionMinutes).toBe(120 + 30 + 60);
});

test('records the manager, the reason and the first recorded times', async () => {
  const { team, second, correctSession } = await createSessions();
  await correctSession(second, '10:00', '10:30');

  const { body } = await correctSession(second, '09:00', '10:30', 'Came early');

  expect(body).toMatchObject({
    minutes: 90,
    correction: {
      correctedBy: team.ana.userId,
      reason: 'Came early',
      originalStart: second.start.toISOString(),
      originalEnd: second.end?.toISOString(),
    },
  });
});

test('keeps the reason of an earlier correction in the log', async () => {
  const { team, second, correctSession } = await createSessions();

  await correctSession(second, '10:00', '10:30', 'Left early');
  await correctSession(second, '09:00', '10:30', 'Came early');

  const entries = await server.context.db.query(getCorrectionLogCollection(team.teamId, team.ben.userId));
  expect(entries.map(({ session }) => session.correction?.reason)).toEqual(['Left early', 'Came early']);
});

test('accepts times that touch the neighbouring sessions', async () => {
  const { second, correctSession } = await createSessions();

  expect((await correctSession(second, '08:00', '14:00')).status).toBe(200);
});

test.each([
  ['12:00', '11:00', 'Gate log', { end: 'The end must be after the start' }],
  ['10:00', '15:01', 'Gate log', { end: 'The end must not be in the future' }],
  ['07:59', '12:00', 'Gate log', { start: 'This overlaps the session Mon 22 Mar 06:00 – 08:00' }],
  ['05:00', '12:00', 'Gate log', { start: 'This overlaps the session Mon 22 Mar 06:00 – 08:00' }],
  ['10:00', '14:01', 'Gate log', { end: 'This overlaps the session Mon 22 Mar 14:00 – 15:00' }],
  ['10:00', '11:00', '  ', { reason: 'Say why you are correcting this session' }],
])('refuses %s to %s with the reason "%s" at the field: %j', async (start, end, reason, fields) => {
  const { second, correctSession } = await createSessions();

  expect(await correctSession(second, start, end, reason)).toMatchObject({ status: 400, body: { error: { fields } } });
});

test('accepts only one of two simultaneous corrections that would overlap', async () => {
  const { first, second, correctSession } = await createSessions();

  const responses = await Promise.all([
    correctSession(first, '06:00', '09:30'),
    correctSession(second, '08:30', '12:00'),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('ends a running session and takes its member off duty', async () => {
  const { team, running, correctSession } = await createSessions();

  await correctSession(running, '14:00', '14:20');

  expect((await server.context.db.getRequired(membersCollection, team.ben.userId)).onDuty).toBe(false);
  expect((await team.getHours(team.ben, '03-22')).total.sessionMinutes).toBe(120 + 120 + 20);
});

test("refuses a responder, even for the responder's own session", async () => {
  const { team, second, correctSession } = await createSessions();

  expect((await correctSession(second, '09:00', '12:00', 'Gate log', team.ben)).status).toBe(403);
});

test("answers 404 to another team's manager", async () => {
  const otherTeam = await createReportTeam(server);
  const { second, correctSession } = await createSessions();

  expect((await correctSession(second, '09:00', '12:00', 'Gate log', otherTeam.ana)).status).toBe(404);
});
