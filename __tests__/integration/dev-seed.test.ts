import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { seedDemoTeam } from '@/dev/seed/seed-demo-team';
import { seedDevData } from '@/dev/seed/seed-dev-data';
import { getAlertsCollection, getShiftsCollection } from '@/domain/collections';
import { getCurrentShifts } from '@/domain/duty-roster';

const server = setUpTestServer();

test('leaves the demo alerts in every status', async () => {
  const { teamId, alertIds } = await seedDemoTeam(server.context);

  const alerts = await server.context.db.getMany(getAlertsCollection(teamId), Object.values(alertIds));

  expect(alerts).toMatchObject([
    { status: 'open', severity: 'critical', escalationLevel: 1, attachments: [{ kind: 'audio' }] },
    { status: 'open', escalationLevel: 2, occurrenceCount: 3 },
    { status: 'acknowledged', origin: 'webhook' },
    { status: 'acknowledged', origin: 'email' },
    { status: 'closed', origin: 'app' },
  ]);
});

test('sends nothing, and leaves no send for the scheduler', async () => {
  await seedDemoTeam(server.context);

  await server.runDueTasks();

  expect(server.takeSends()).toEqual([]);
});

test('gives Ana the night shift when it is seeded at 03:12 in Berlin', async () => {
  server.clock.set('2027-01-11T02:12:00Z');
  const { teamId, members } = await seedDemoTeam(server.context);

  const shifts = await server.context.db.query(getShiftsCollection(teamId));

  expect(getCurrentShifts(shifts, 'primary', server.clock.now())).toMatchObject([
    { userId: members.ana.id, start: new Date('2027-01-10T21:00:00Z'), end: new Date('2027-01-11T05:00:00Z') },
  ]);
});

test('finds its earlier data after a restart instead of seeding again', async () => {
  const firstData = await seedDevData(server.context);

  expect(await seedDevData(server.context)).toEqual(firstData);
});
