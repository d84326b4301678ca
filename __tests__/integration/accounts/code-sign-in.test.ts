import { getIncorrectCode, getLatestCode } from '@/__tests__/support/accounts/codes';
import { describeResponse, getTokenUserId } from '@/__tests__/support/accounts/responses';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import type { SampleMember } from '@/dev/server/create-sample-team';
import { requestSignInCodeEndpoint, signInWithCodeEndpoint } from '@/domain/api/sign-in-endpoints';
import { membersCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import { unconfiguredSender } from '@/functions/src/adapters/unconfigured';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { codeRecordsCollection } from '@/functions/src/services/accounts/code-records';

const UNKNOWN_EMAIL = 'nobody@example.com';

const server = setUpTestServer();
let member: SampleMember;

beforeEach(async () => {
  [member] = (await server.createTeam({ memberCount: 1, plan: 'free' })).members;
});

const getMethod = (address: string) => (address.includes('@') ? 'email' : 'phone');

function requestCode(address: string, region?: string) {
  return server.request(null, requestSignInCodeEndpoint, { body: { method: getMethod(address), address, region } });
}

async function receiveCode(address: string): Promise<string> {
  await requestCode(address);
  await server.runDueTasks();
  return getLatestCode(server.takeSends());
}

async function submitCode(address: string, code: string): Promise<string> {
  const body = { method: getMethod(address), address, code };
  return describeResponse(await server.request(null, signInWithCodeEndpoint, { body }));
}

async function signIn(address: string, code: string): Promise<string> {
  const body = { method: getMethod(address), address, code } as const;
  return getTokenUserId(await server.call(null, signInWithCodeEndpoint, { body }));
}

function updateMember(fields: Partial<Member>) {
  return runTransaction(server.context, (transaction) => transaction.update(membersCollection, member.userId, fields));
}

function repeatConcurrently<Result>(count: number, operation: () => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, operation));
}

describe('an emailed code', () => {
  test("goes to the member's address", async () => {
    await requestCode(member.email);
    await server.runDueTasks();

    expect(server.takeSends()).toMatchObject([{ channel: 'mail', to: member.email, userId: member.userId }]);
  });

  test("yields the member's token", async () => {
    expect(await signIn(member.email, await receiveCode(member.email))).toBe(member.userId);
  });

  test('is accepted with the address and the code as people paste them', async () => {
    const code = await receiveCode(` ${member.email.toUpperCase()} `);

    expect(await signIn(member.email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`)).toBe(member.userId);
  });

  test('is not stored', async () => {
    const code = await receiveCode(member.email);

    expect(JSON.stringify(await server.context.db.query(codeRecordsCollection))).not.toContain(`"${code}"`);
  });

  test('works once, even for concurrent requests', async () => {
    const code = await receiveCode(member.email);

    const responses = await repeatConcurrently(5, () => submitCode(member.email, code));

    expect(responses.sort()).toEqual(['200', ...Array(4).fill('400 expired_code')]);
  });

  test('expires after ten minutes', async () => {
    const code = await receiveCode(member.email);
    await server.advanceTime(10 * MINUTE_MS);

    expect(await submitCode(member.email, code)).toBe('400 expired_code');
  });

  test('stops working when a new one is requested', async () => {
    const code = await receiveCode(member.email);
    await server.advanceTime(30 * SECOND_MS);
    await requestCode(member.email);

    expect(await submitCode(member.email, code)).toBe('400 incorrect_code');
  });

  test('stops working when the member is removed', async () => {
    const code = await receiveCode(member.email);
    await updateMember({ isActive: false });

    expect(await submitCode(member.email, code)).toBe('400 expired_code');
  });

  test('is sent again after a temporary gateway failure', async () => {
    server.respondToSend = () =>
      server.sends.length === 1 ? { status: 'failed', failure: 'gateway_error' } : { status: 'sent' };
    await requestCode(member.email);
    await server.advanceTime(5 * SECOND_MS);
    const sends = server.takeSends();

    expect(sends).toHaveLength(2);
    expect(await signIn(member.email, getLatestCode(sends))).toBe(member.userId);
  });

  test('is refused with a reason while no mail server is configured', async () => {
    server.context.senders = { ...server.context.senders, mail: unconfiguredSender };

    expect(describeResponse(await requestCode(member.email))).toBe('409 channel_not_configured');
  });
});

describe('attempts', () => {
  test('the right code still works after four wrong ones', async () => {
    const code = await receiveCode(member.email);
    await repeatConcurrently(4, () => submitCode(member.email, getIncorrectCode(code)));

    expect(await submitCode(member.email, code)).toBe('200');
  });

  test('the right code is refused after five wrong ones', async () => {
    const code = await receiveCode(member.email);
    await repeatConcurrently(5, () => submitCode(member.email, getIncorrectCode(code)));

    expect(await submitCode(member.email, code)).toBe('400 expired_code');
  });

  test('only five of many concurrent attempts are compared with the code', async () => {
    const code = await receiveCode(member.email);

    const responses = await repeatConcurrently(15, () => submitCode(member.email, getIncorrectCode(code)));

    expect(responses.filter((response) => response !== '400 expired_code')).toHaveLength(5);
  });

  test('an incomplete code is reported as invalid input', async () => {
    expect(await submitCode(member.email, '123')).toBe('400 invalid_input');
  });
});

describe('resends', () => {
  test('concurrent requests send one code', async () => {
    await repeatConcurrently(10, () => requestCode(member.email));
    await server.runDueTasks();

    expect(server.takeSends()).toHaveLength(1);
  });

  test('an early request keeps the first code and reports the remaining time', async () => {
    const code = await receiveCode(member.email);
    await server.advanceTime(10 * SECOND_MS);

    expect((await requestCode(member.email)).body).toMatchObject({ resendAfterSeconds: 20 });
    expect(await submitCode(member.email, code)).toBe('200');
  });

  test('a member can sign in again right after a sign-in', async () => {
    await signIn(member.email, await receiveCode(member.email));

    expect(await signIn(member.email, await receiveCode(member.email))).toBe(member.userId);
  });

  test.each(['email', 'phone'] as const)('at most five codes an hour go to one %s', async (method) => {
    for (let minute = 0; minute < 8; minute += 1) {
      await requestCode(member[method]);
      await server.advanceTime(MINUTE_MS);
    }

    expect(server.takeSends()).toHaveLength(5);
  });
});

describe('an address without an account', () => {
  /** Returns every response of a sequence that reaches both the attempt limit and the request limit. */
  async function recordResponses(address: string) {
    const responses = [];
    for (let index = 0; index < 6; index += 1) {
      const { status, body } = await requestCode(address);
      responses.push(`${status} ${JSON.stringify(body).replace(address, '')}`);
      await server.runDueTasks();
      const sends = server.takeSends();
      const code = sends.length > 0 ? getIncorrectCode(getLatestCode(sends)) : '000000';
      responses.push(...(await repeatConcurrently(6, () => submitCode(address, code))).sort());
      await server.advanceTime(MINUTE_MS);
    }
    return responses;
  }

  test('gets the same responses and limits as a member', async () => {
    const memberResponses = await recordResponses(member.email);
    await server.advanceTime(HOUR_MS);

    expect(await recordResponses(UNKNOWN_EMAIL)).toEqual(memberResponses);
    expect(memberResponses).toContainEqual(expect.stringMatching(/^429 .*Try again in 55 minutes/));
  });

  test.each([UNKNOWN_EMAIL, '+491713920099'])('is sent nothing: %s', async (address) => {
    const response = await requestCode(address);
    await server.runDueTasks();

    expect(response).toEqual({ status: 202, body: { address, resendAfterSeconds: 30 } });
    expect(server.takeSends()).toEqual([]);
  });
});

describe('a texted code', () => {
  test('signs in on the free plan, with alert texts turned off', async () => {
    expect(await signIn(member.phone, await receiveCode(member.phone))).toBe(member.userId);
  });

  test("goes to a national number of the phone's region", async () => {
    await requestCode(member.phone.replace('+49', '0'), 'DE');
    await server.runDueTasks();

    expect(server.takeSends()).toMatchObject([{ channel: 'sms', to: member.phone }]);
  });

  test('needs a country code when the region is unknown', async () => {
    expect((await requestCode('0171 3920001')).body).toMatchObject({
      error: { fields: { address: 'Start with your country code, such as +44 or +1' } },
    });
  });

  test('counts towards the limits even when it was used', async () => {
    await signIn(member.phone, await receiveCode(member.phone));

    expect(describeResponse(await requestCode(member.phone))).toBe('429 too_many_codes');
  });

  test('stops working when the member removes the number', async () => {
    const code = await receiveCode(member.phone);
    await updateMember({ phone: null });

    expect(await submitCode(member.phone, code)).toBe('400 expired_code');
  });
});
