import { createReportTeam } from '@/__tests__/support/reports/report-driver';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import {
  createCalendarFeedEndpoint,
  getCalendarFeedEndpoint,
  revokeCalendarFeedEndpoint,
} from '@/domain/api/calendar-feed-endpoints';
import { teamsCollection } from '@/domain/collections';
import { runTransaction } from '@/functions/src/db/run-transaction';

const server = setUpTestServer();

/** Creates Ben's feed. */
async function createFeed() {
  const team = await createReportTeam(server);
  const credential = await server.signIn(team.ben);
  const { url } = await server.call(credential, createCalendarFeedEndpoint);
  return { team, credential, url };
}

async function fetchLines(url: string, pattern: RegExp): Promise<string[]> {
  const text = await (await fetch(url)).text();
  return text.split('\r\n').filter((line) => pattern.test(line));
}

const fetchStatus = async (url: string) => (await fetch(url)).status;

test('is served as text/calendar without sign-in', async () => {
  const { url } = await createFeed();

  expect((await fetch(url)).headers.get('content-type')).toBe('text/calendar; charset=utf-8');
});

test("holds the member's own shifts of both tiers, in UTC, under stable ids", async () => {
  const { team, url } = await createFeed();
  const primary = await team.addShift(team.ben, '03-22 22:00', '03-23 06:00');
  const backup = await team.addShift(team.ben, '03-24 08:00', '03-24 16:00', 'backup');
  await team.addShift(team.mara, '03-23 06:00', '03-23 14:00');

  expect(await fetchLines(url, /^(UID|DTSTART|DTEND|SUMMARY)/)).toEqual([
    `UID:${primary.id}@rousewell`,
    'DTSTART:20270322T220000Z',
    'DTEND:20270323T060000Z',
    expect.stringMatching(/^SUMMARY:On duty: /),
    `UID:${backup.id}@rousewell`,
    'DTSTART:20270324T080000Z',
    'DTEND:20270324T160000Z',
    expect.stringMatching(/^SUMMARY:Backup: /),
  ]);
});

test('leaves out shifts that ended more than 31 days ago', async () => {
  const { team, url } = await createFeed();
  await team.addShift(team.ben, '02-18 08:00', '02-18 16:00');
  await team.addShift(team.ben, '02-20 08:00', '02-20 16:00');

  expect(await fetchLines(url, /^DTSTART/)).toEqual(['DTSTART:20270220T080000Z']);
});

test('keeps a line break in the team name as text', async () => {
  const { team, url } = await createFeed();
  await team.addShift(team.ben, '03-22 22:00', '03-23 06:00');
  await runTransaction(server.context, (transaction) =>
    transaction.update(teamsCollection, team.teamId, { name: 'Plant\r\nBEGIN:VALARM' }),
  );

  expect(await fetchLines(url, /^BEGIN/)).toEqual(['BEGIN:VCALENDAR', 'BEGIN:VEVENT']);
});

test('shows its URL to its own member only', async () => {
  const { team, credential, url } = await createFeed();

  expect(await server.call(credential, getCalendarFeedEndpoint)).toEqual({ url });
  expect(await server.call(await server.signIn(team.ana), getCalendarFeedEndpoint)).toEqual({ url: null });
});

test('answers only at the new URL after a replacement', async () => {
  const { credential, url } = await createFeed();

  const replacement = await server.call(credential, createCalendarFeedEndpoint);

  expect([await fetchStatus(url), await fetchStatus(replacement.url)]).toEqual([404, 200]);
});

test('answers 404 once revoked', async () => {
  const { credential, url } = await createFeed();

  await server.call(credential, revokeCalendarFeedEndpoint);

  expect(await fetchStatus(url)).toBe(404);
});

test('answers 404 once its member is inactive', async () => {
  const { team, url } = await createFeed();

  await team.updateMember(team.ben, { isActive: false });

  expect(await fetchStatus(url)).toBe(404);
});

test.each([getCalendarFeedEndpoint, createCalendarFeedEndpoint])('refuses $method to an API key', async (endpoint) => {
  const { ben } = await createReportTeam(server);

  expect((await server.request(ben, endpoint)).status).toBe(403);
});
