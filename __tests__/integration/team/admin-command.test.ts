import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { getTeamEndpoint } from '@/domain/api/team-endpoints';
import { getSourcesCollection, teamsCollection } from '@/domain/collections';
import { parseAdminCommand } from '@/functions/src/admin/admin-commands';
import { findActiveMemberByEmail } from '@/functions/src/services/teams/add-member';

const server = setUpTestServer();
const CREATE_TEAM_ARGS = [
  'create-team',
  '--name=Water works',
  '--time-zone=europe/berlin',
  '--manager-name=Lena Vogt',
  '--manager-email=Lena@water.example',
];

const runCommand = (...args: string[]) => parseAdminCommand(args)(server.context);

function runScript(args: string[], variables: Record<string, string>) {
  const env = {
    ...process.env,
    API_URL: 'https://api.example/v1',
    INBOUND_MAIL_DOMAIN: 'alerts.example',
    ...variables,
  };
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'functions/scripts/admin.ts', ...args], { env });
}

test('create-team creates a free team with its manager and two sources', async () => {
  await runCommand(...CREATE_TEAM_ARGS);

  const { db } = server.context;
  const manager = await findActiveMemberByEmail(db, 'lena@water.example');
  expect(manager).toMatchObject({ role: 'manager', displayName: 'Lena Vogt' });
  expect(await db.query(teamsCollection)).toMatchObject([
    { id: manager?.teamId, name: 'Water works', plan: 'free', timeZone: 'Europe/Berlin' },
  ]);
  expect(await db.count(getSourcesCollection(manager?.teamId ?? ''))).toBe(2);
});

test('create-team invites the manager', async () => {
  await runCommand(...CREATE_TEAM_ARGS);
  await server.runDueTasks();

  expect(server.takeSends()).toMatchObject([{ channel: 'mail', to: 'lena@water.example' }]);
});

test('create-team creates no second team when it is repeated', async () => {
  await runCommand(...CREATE_TEAM_ARGS);

  await expect(runCommand(...CREATE_TEAM_ARGS)).rejects.toThrow('already has an account');
  expect(await server.context.db.count(teamsCollection)).toBe(1);
});

test('set-plan changes the plan', async () => {
  const { teamId, members } = await server.createTeam({ plan: 'free' });

  await runCommand('set-plan', '--team', teamId, '--plan', 'enterprise');

  expect((await server.call(members[0], getTeamEndpoint)).plan).toBe('enterprise');
});

test('set-plan fails for an unknown team', async () => {
  await expect(runCommand('set-plan', '--team=unknown', '--plan=free')).rejects.toThrow('team does not exist');
});

test.each([
  [['set-plan', '--plan=free'], '--team is required'],
  [['set-plan', '--team=abc', '--plan=gold'], '--plan=gold: '],
  [[...CREATE_TEAM_ARGS, '--time-zone=Berlin'], '--time-zone=Berlin: Use a time zone such as Europe/Berlin'],
  [['list-teams', '--all'], "Unknown option '--all'"],
  [['delete-team'], 'unknown command: delete-team'],
])('refuses %j', (args, expectedMessage) => {
  expect(() => parseAdminCommand(args)).toThrow(expectedMessage);
});

test('the script lists the teams of GOOGLE_CLOUD_PROJECT and exits', async () => {
  const { teamId } = await server.createTeam();

  const { stdout } = await runScript(['list-teams'], { GOOGLE_CLOUD_PROJECT: server.projectId });

  expect(stdout).toBe(`${teamId}\tstandard\tUTC\tSample team\n`);
});

test('the script exits with status 1 when no project is named', async () => {
  await expect(runScript(['list-teams'], { GOOGLE_CLOUD_PROJECT: '' })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('set GOOGLE_CLOUD_PROJECT'),
  });
});
