import { addDays } from 'date-fns/addDays';
import { describeResponse } from '@/__tests__/support/accounts/responses';
import { createScheduleTeam, type ScheduleTeam } from '@/__tests__/support/duty/schedule-driver';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import type { SampleMember } from '@/dev/server/create-sample-team';
import {
  addMemberEndpoint,
  deleteAccountEndpoint,
  getMemberEndpoint,
  listMembersEndpoint,
  removeMemberEndpoint,
  setMemberRoleEndpoint,
} from '@/domain/api/team-endpoints';
import { membersCollection } from '@/domain/collections';
import type { Role } from '@/domain/member';
import { runTransaction } from '@/functions/src/db/run-transaction';
import type { Transaction } from '@/functions/src/db/transaction';
import { findActiveMemberByEmail } from '@/functions/src/services/teams/add-member';
import { inviteMember } from '@/functions/src/services/teams/invitations';
import { setMemberRole } from '@/functions/src/services/teams/manage-members';
import { listManagers } from '@/functions/src/services/teams/members';
import { removeMember } from '@/functions/src/services/teams/remove-member';

const server = setUpTestServer();
const LENA = { displayName: 'Lena Vogt', email: 'lena@plant.example' };
let team: ScheduleTeam;

beforeEach(async () => {
  team = await createScheduleTeam(server);
});

const requestAddition = async (caller: SampleMember, body: object) =>
  server.request(await server.signIn(caller), addMemberEndpoint, { body });
const requestRole = async (caller: SampleMember, { userId }: SampleMember, role: Role) =>
  server.request(await server.signIn(caller), setMemberRoleEndpoint, { params: { userId }, body: { role } });
const listManagerNames = async () =>
  (await listManagers(server.context.db, team.teamId)).map(({ displayName }) => displayName);

describe('reading', () => {
  test("pages through the active members of the caller's team", async () => {
    await server.createTeam();
    await server.call(team.ana, removeMemberEndpoint, { params: { userId: team.mara.userId } });

    const first = await server.call(team.ben, listMembersEndpoint, { query: { limit: 1 } });
    const second = await server.call(team.ben, listMembersEndpoint, { query: { cursor: first.nextCursor ?? '' } });

    expect([...first.items, ...second.items].map(({ displayName }) => displayName).sort()).toEqual([
      'Ana Keller',
      'Ben Okafor',
    ]);
  });

  test("answers 404 for another team's member", async () => {
    const [stranger] = (await server.createTeam()).members;

    const response = await server.request(stranger, getMemberEndpoint, { params: { userId: team.ben.userId } });

    expect(describeResponse(response)).toBe('404 not_found');
  });
});

describe('adding', () => {
  test('creates a responder who can sign in with the normalised address', async () => {
    await requestAddition(team.ana, { displayName: ' Lena Vogt ', email: ' Lena@Plant.example ' });

    expect(await findActiveMemberByEmail(server.context.db, LENA.email)).toMatchObject({
      ...LENA,
      teamId: team.teamId,
      role: 'responder',
    });
  });

  test('mails an invitation that names the inviter and the team', async () => {
    await requestAddition(team.ana, { ...LENA, role: 'manager' });
    await server.runDueTasks();

    expect(server.takeSends()).toMatchObject([
      {
        channel: 'mail',
        to: LENA.email,
        payload: { text: expect.stringContaining('Ana Keller added you to Sample team as a manager') },
      },
    ]);
  });

  test('refuses an address that has an account, on the email field', async () => {
    expect(await requestAddition(team.ana, { ...LENA, email: team.ben.email })).toMatchObject({
      status: 400,
      body: { error: { fields: { email: 'This address already has an account' } } },
    });
  });

  test('accepts the address of a removed member', async () => {
    await server.call(team.ana, removeMemberEndpoint, { params: { userId: team.ben.userId } });

    expect(describeResponse(await requestAddition(team.ana, { ...LENA, email: team.ben.email }))).toBe('201');
  });

  test('refuses a responder', async () => {
    expect(describeResponse(await requestAddition(team.ben, LENA))).toBe('403 manager_required');
  });

  test('refuses an API key, which could otherwise create a login', async () => {
    expect(describeResponse(await server.request(team.ana, addMemberEndpoint, { body: LENA }))).toBe(
      '403 sign_in_required',
    );
  });
});

describe('the limits on adding', () => {
  async function invite(email: string, limits: Partial<Parameters<typeof inviteMember>[3]>) {
    const inviter = await server.context.db.getRequired(membersCollection, team.ana.userId);
    const invitee = { ...LENA, email, role: 'responder' as const };
    return runTransaction(server.context, (transaction) =>
      inviteMember(transaction, inviter, invitee, { maxMemberCount: 10, maxDailyInvitationCount: 10, ...limits }),
    );
  }

  test('of two simultaneous invitations for the last free membership, one is refused', async () => {
    const results = await Promise.allSettled(
      ['a@plant.example', 'b@plant.example'].map((email) => invite(email, { maxMemberCount: 4 })),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'limit_reached', message: 'A team can have 4 members. Remove one first' } },
    ]);
  });

  test("a removal does not reset the day's invitations", async () => {
    const { id } = await invite(LENA.email, { maxDailyInvitationCount: 1 });
    await server.call(team.ana, removeMemberEndpoint, { params: { userId: id } });

    await expect(invite(LENA.email, { maxDailyInvitationCount: 1 })).rejects.toMatchObject({
      code: 'too_many_invitations',
    });
  });

  test('the next day allows further invitations', async () => {
    await invite('a@plant.example', { maxDailyInvitationCount: 1 });
    server.clock.set(addDays(server.clock.now(), 1));

    await expect(invite(LENA.email, { maxDailyInvitationCount: 1 })).resolves.toMatchObject(LENA);
  });
});

describe('roles', () => {
  test('a promotion applies to the next request', async () => {
    await requestRole(team.ana, team.ben, 'manager');

    expect(describeResponse(await requestRole(team.ben, team.ana, 'responder'))).toBe('200');
    expect(await listManagerNames()).toEqual(['Ben Okafor']);
  });

  test('a responder cannot promote themselves', async () => {
    expect(describeResponse(await requestRole(team.ben, team.ben, 'manager'))).toBe('403 manager_required');
  });

  test("a manager cannot change another team's member", async () => {
    const [stranger] = (await server.createTeam()).members;

    expect(describeResponse(await requestRole(stranger, team.ben, 'manager'))).toBe('404 not_found');
  });

  test('a removed member cannot be promoted', async () => {
    await server.call(team.ana, removeMemberEndpoint, { params: { userId: team.ben.userId } });

    expect(describeResponse(await requestRole(team.ana, team.ben, 'manager'))).toBe('404 not_found');
  });
});

describe('the last manager', () => {
  test('cannot be demoted', async () => {
    expect(describeResponse(await requestRole(team.ana, team.ana, 'responder'))).toBe('409 last_manager');
  });

  test('cannot be removed', async () => {
    const response = await server.request(team.ana, removeMemberEndpoint, { params: { userId: team.ana.userId } });

    expect(describeResponse(response)).toBe('409 last_manager');
  });

  test('cannot delete their account', async () => {
    const response = await server.request(await server.signIn(team.ana), deleteAccountEndpoint);

    expect(describeResponse(response)).toBe('409 last_manager');
  });

  const changes = {
    demotion: (transaction: Transaction, { teamId, userId }: SampleMember) =>
      setMemberRole(transaction, teamId, userId, 'responder'),
    removal: (transaction: Transaction, { teamId, userId }: SampleMember) =>
      removeMember(transaction, { teamId, userId }),
  };

  test.each([
    ['demotion', 'demotion'],
    ['demotion', 'removal'],
    ['removal', 'demotion'],
    ['removal', 'removal'],
  ] as const)("stays when the other manager's %s commits during their own %s", async (otherChange, ownChange) => {
    await requestRole(team.ana, team.ben, 'manager');

    const outcome = runTransaction(server.context, async (transaction) => {
      await changes[ownChange](transaction, team.ana);
      await runTransaction<unknown>(server.context, (concurrent) => changes[otherChange](concurrent, team.ben));
    });

    await expect(outcome).rejects.toMatchObject({ code: 'last_manager' });
    expect(await listManagerNames()).toEqual(['Ana Keller']);
  });
});
