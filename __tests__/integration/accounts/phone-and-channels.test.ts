import { getIncorrectCode, getLatestCode } from '@/__tests__/support/accounts/codes';
import { describeResponse } from '@/__tests__/support/accounts/responses';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import type { SampleTeamOptions } from '@/dev/server/create-sample-team';
import {
  confirmPhoneEndpoint,
  removePhoneEndpoint,
  requestPhoneCodeEndpoint,
  updateChannelsEndpoint,
} from '@/domain/api/account-endpoints';
import { membersCollection } from '@/domain/collections';
import { MINUTE_MS } from '@/domain/primitives';

const NEW_PHONE = '+491713920050';

const server = setUpTestServer();

async function createUser(options?: SampleTeamOptions) {
  const [member] = (await server.createTeam({ memberCount: 1, ...options })).members;
  return { userId: member.userId, phone: member.phone, ...(await server.signIn(member)) };
}
type User = Awaited<ReturnType<typeof createUser>>;

const getMember = ({ userId }: User) => server.context.db.getRequired(membersCollection, userId);

async function requestCode(user: User, phone: string): Promise<string> {
  return describeResponse(await server.request(user, requestPhoneCodeEndpoint, { body: { phone } }));
}

async function receiveCode(user: User, phone: string): Promise<string> {
  await requestCode(user, phone);
  return getLatestCode(server.takeSends());
}

async function confirmCode(user: User, code: string): Promise<string> {
  return describeResponse(await server.request(user, confirmPhoneEndpoint, { body: { code } }));
}

async function updateChannels(user: User, body: unknown): Promise<string> {
  return describeResponse(await server.request(user, updateChannelsEndpoint, { body }));
}

describe('phone number', () => {
  test('is texted a code on every plan, in E.164', async () => {
    const user = await createUser({ plan: 'free' });

    const result = await server.call(user, requestPhoneCodeEndpoint, {
      body: { phone: '0171 / 392 00 50', region: 'DE' },
    });

    expect(result.address).toBe(NEW_PHONE);
    expect(server.takeSends()).toMatchObject([{ channel: 'sms', to: NEW_PHONE }]);
  });

  test('is stored once its code is confirmed', async () => {
    const user = await createUser();

    await confirmCode(user, await receiveCode(user, NEW_PHONE));

    expect((await getMember(user)).phone).toBe(NEW_PHONE);
  });

  test('stays unchanged after a wrong code', async () => {
    const user = await createUser();
    const code = await receiveCode(user, NEW_PHONE);

    expect(await confirmCode(user, getIncorrectCode(code))).toBe('400 incorrect_code');
    expect((await getMember(user)).phone).toBe(user.phone);
  });

  test("is not confirmed by another member's code", async () => {
    const [user, otherUser] = await Promise.all([createUser(), createUser()]);

    expect(await confirmCode(otherUser, await receiveCode(user, NEW_PHONE))).toBe('400 expired_code');
  });

  test('goes to one of two members who confirm it concurrently', async () => {
    const [user, otherUser] = await Promise.all([createUser(), createUser()]);
    const code = await receiveCode(user, NEW_PHONE);
    const otherCode = await receiveCode(otherUser, NEW_PHONE);

    const responses = await Promise.all([confirmCode(user, code), confirmCode(otherUser, otherCode)]);

    expect(responses.sort()).toEqual(['204', '409 phone_in_use']);
  });

  test('is free for another member after its removal', async () => {
    const [user, otherUser] = await Promise.all([createUser(), createUser()]);
    await confirmCode(user, await receiveCode(user, NEW_PHONE));
    await server.call(user, removePhoneEndpoint);

    expect(await confirmCode(otherUser, await receiveCode(otherUser, NEW_PHONE))).toBe('204');
  });

  test('shares one limit with every other number that the member tries', async () => {
    const user = await createUser();
    for (let index = 0; index < 5; index += 1) {
      await receiveCode(user, `+49171392006${index}`);
      await server.advanceTime(MINUTE_MS);
    }

    expect(await requestCode(user, NEW_PHONE)).toBe('429 too_many_codes');
  });

  test('is reported when the gateway fails to text it', async () => {
    const user = await createUser();
    server.respondToSend = () => ({ status: 'failed', failure: 'gateway_error' });

    expect(await requestCode(user, NEW_PHONE)).toBe('502 text_not_sent');
    expect(server.takeSends()).toHaveLength(1);
  });

  test("is not texted when it is already the member's", async () => {
    const user = await createUser();

    expect(await requestCode(user, user.phone)).toBe('400 invalid_input');
  });

  test('turns texts and calls off when it is removed', async () => {
    const user = await createUser();

    await server.call(user, removePhoneEndpoint);

    expect(await getMember(user)).toMatchObject({ phone: null, smsEnabled: false, voiceEnabled: false });
  });

  test.each([requestPhoneCodeEndpoint, confirmPhoneEndpoint, removePhoneEndpoint])(
    'cannot be changed with an API key: $method $path',
    async (endpoint) => {
      const [member] = (await server.createTeam({ memberCount: 1 })).members;

      expect(describeResponse(await server.request(member, endpoint))).toBe('403 sign_in_required');
    },
  );
});

describe('channels', () => {
  test('one changes without the other', async () => {
    const user = await createUser();

    await updateChannels(user, { voiceEnabled: false });

    expect(await getMember(user)).toMatchObject({ smsEnabled: true, voiceEnabled: false });
  });

  test.each(['smsEnabled', 'voiceEnabled'])('%s is refused on the free plan', async (settingName) => {
    expect(await updateChannels(await createUser({ plan: 'free' }), { [settingName]: true })).toBe('403 not_in_plan');
  });

  test('can be turned off on the free plan', async () => {
    expect(await updateChannels(await createUser({ plan: 'free' }), { smsEnabled: false })).toBe('204');
  });

  test('need a verified number', async () => {
    const user = await createUser();
    await server.call(user, removePhoneEndpoint);

    expect(await updateChannels(user, { smsEnabled: true })).toBe('409 phone_required');
  });

  test.each([{}, { smsEnabled: 'yes' }, { smsEnabled: true, role: 'manager' }])('refuse the body %j', async (body) => {
    expect(await updateChannels(await createUser(), body)).toBe('400 invalid_input');
  });
});
