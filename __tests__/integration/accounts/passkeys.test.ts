import { describeResponse, getTokenUserId } from '@/__tests__/support/accounts/responses';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { FakePasskeyClient } from '@/dev/app/FakePasskeyClient';
import type { SampleMember } from '@/dev/server/create-sample-team';
import {
  addPasskeyEndpoint,
  createPasskeyOptionsEndpoint,
  listPasskeysEndpoint,
  removePasskeyEndpoint,
} from '@/domain/api/account-endpoints';
import {
  createPasskeySignInOptionsEndpoint,
  requestSignInCodeEndpoint,
  signInWithPasskeyEndpoint,
} from '@/domain/api/sign-in-endpoints';
import { membersCollection } from '@/domain/collections';
import { MAX_PASSKEY_COUNT, type PasskeyOptions, type PasskeyProof } from '@/domain/passkey';
import { MINUTE_MS } from '@/domain/primitives';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { codeRecordsCollection } from '@/functions/src/services/accounts/code-records';
import { deleteSignInCredentials } from '@/functions/src/services/accounts/delete-credentials';
import type { PasskeyResult } from '@/lib/services/passkey-client';

const server = setUpTestServer();
let member: SampleMember;
let session: { idToken: string };
let authenticator: FakePasskeyClient;

beforeEach(async () => {
  [member] = (await server.createTeam({ memberCount: 1 })).members;
  session = await server.signIn(member);
  authenticator = new FakePasskeyClient();
});

function toProof({ challenge }: PasskeyOptions, result: PasskeyResult): PasskeyProof {
  if (result.status !== 'completed') throw new Error(`the ceremony ended with status=${result.status}`);
  return { challenge, credential: result.credential };
}

async function createRegistration() {
  const options = await server.call(session, createPasskeyOptionsEndpoint);
  return { ...toProof(options, await authenticator.createCredential(options)), name: 'Pixel 9' };
}

const addPasskey = async () => server.call(session, addPasskeyEndpoint, { body: await createRegistration() });
const listPasskeys = async (credential = session) => (await server.call(credential, listPasskeysEndpoint)).items;

async function submitRegistration(body: unknown, credential = session) {
  return describeResponse(await server.request(credential, addPasskeyEndpoint, { body }));
}

async function createAssertion() {
  const options = await server.call(null, createPasskeySignInOptionsEndpoint);
  return toProof(options, await authenticator.getCredential(options));
}

async function submitAssertion(body: PasskeyProof) {
  return describeResponse(await server.request(null, signInWithPasskeyEndpoint, { body }));
}

async function signInAsOtherMember() {
  return server.signIn((await server.createTeam({ memberCount: 1 })).members[0]);
}

describe('adding a passkey', () => {
  test('lists it without its key', async () => {
    await addPasskey();

    expect((await server.request(session, listPasskeysEndpoint)).body).toEqual({
      items: [
        { id: expect.any(String), name: 'Pixel 9', createdAt: server.clock.now().toISOString(), lastUsedAt: null },
      ],
      nextCursor: null,
    });
  });

  test('hides it from other members', async () => {
    await addPasskey();

    expect(await listPasskeys(await signInAsOtherMember())).toEqual([]);
  });

  test("refuses another member's challenge", async () => {
    expect(await submitRegistration(await createRegistration(), await signInAsOtherMember())).toBe(
      '400 expired_challenge',
    );
  });

  test('refuses another origin', async () => {
    authenticator.origin = 'https://other.example';

    expect(await submitRegistration(await createRegistration())).toBe('400 invalid_passkey');
  });

  test('refuses an attestation format with certificates before verifying it', async () => {
    authenticator.attestationFormat = 'android-key';

    expect(await submitRegistration(await createRegistration())).toBe('400 invalid_passkey');
    expect(server.logEntries.at(-1)?.fields?.error).toContain('attestation with a certificate');
  });

  test('refuses a malformed credential', async () => {
    expect(await submitRegistration({ ...(await createRegistration()), credential: { id: 1 } })).toBe(
      '400 invalid_passkey',
    );
  });

  test('is refused past the limit', async () => {
    for (let index = 0; index < MAX_PASSKEY_COUNT; index += 1) await addPasskey();

    expect(describeResponse(await server.request(session, createPasskeyOptionsEndpoint))).toBe('409 too_many_passkeys');
  });

  test.each([listPasskeysEndpoint, createPasskeyOptionsEndpoint, addPasskeyEndpoint, removePasskeyEndpoint])(
    'an API key cannot call $method $path',
    async (endpoint) => {
      const response = await server.request(member, endpoint, { params: { passkeyId: 'any' } });

      expect(describeResponse(response)).toBe('403 sign_in_required');
    },
  );
});

describe('signing in with a passkey', () => {
  beforeEach(addPasskey);

  test("yields its member's token", async () => {
    const result = await server.call(null, signInWithPasskeyEndpoint, { body: await createAssertion() });

    expect(getTokenUserId(result)).toBe(member.userId);
  });

  test('records when it was used', async () => {
    await submitAssertion(await createAssertion());

    expect(await listPasskeys()).toMatchObject([{ lastUsedAt: server.clock.now() }]);
  });

  test('accepts a signature once, even for concurrent requests', async () => {
    const proof = await createAssertion();

    const responses = await Promise.all([proof, proof, proof].map(submitAssertion));

    expect(responses.sort()).toEqual(['200', '400 expired_challenge', '400 expired_challenge']);
  });

  test('refuses a signature of another challenge', async () => {
    const [proof, otherProof] = await Promise.all([createAssertion(), createAssertion()]);

    expect(await submitAssertion({ ...proof, challenge: otherProof.challenge })).toBe('400 invalid_passkey');
  });

  test('refuses a signature of another key', async () => {
    const { id } = (await createAssertion()).credential;
    await createRegistration();
    const { challenge, credential } = await createAssertion();

    expect(await submitAssertion({ challenge, credential: { ...credential, id, rawId: id } })).toBe(
      '400 invalid_passkey',
    );
  });

  test('refuses a challenge after five minutes', async () => {
    const proof = await createAssertion();
    await server.advanceTime(5 * MINUTE_MS);

    expect(await submitAssertion(proof)).toBe('400 expired_challenge');
  });

  test('refuses a phone that did not verify its user', async () => {
    authenticator.isUserVerified = false;

    expect(await submitAssertion(await createAssertion())).toBe('400 invalid_passkey');
  });

  test('refuses a removed member', async () => {
    await runTransaction(server.context, (transaction) =>
      transaction.update(membersCollection, member.userId, { isActive: false }),
    );

    expect(await submitAssertion(await createAssertion())).toBe('400 unknown_passkey');
  });

  test('is refused with a reason while no relying party is configured', async () => {
    server.context.config = { ...server.context.config, passkeys: null };

    const response = await server.request(null, createPasskeySignInOptionsEndpoint);

    expect(describeResponse(response)).toBe('409 passkeys_not_configured');
  });
});

describe('removal', () => {
  test('a removed passkey no longer signs in', async () => {
    const { id } = await addPasskey();

    await server.call(session, removePasskeyEndpoint, { params: { passkeyId: id } });

    expect(await submitAssertion(await createAssertion())).toBe('400 unknown_passkey');
  });

  test('another member cannot remove a passkey', async () => {
    const { id } = await addPasskey();

    await server.call(await signInAsOtherMember(), removePasskeyEndpoint, { params: { passkeyId: id } });

    expect(await listPasskeys()).toHaveLength(1);
  });

  test("deleteSignInCredentials deletes the member's passkeys and codes", async () => {
    await addPasskey();
    await server.call(null, requestSignInCodeEndpoint, { body: { method: 'email', address: member.email } });
    await server.call(null, requestSignInCodeEndpoint, { body: { method: 'phone', address: member.phone } });

    await runTransaction(server.context, async (transaction) =>
      deleteSignInCredentials(transaction, await transaction.getRequired(membersCollection, member.userId)),
    );

    expect(await listPasskeys()).toEqual([]);
    expect(await server.context.db.query(codeRecordsCollection)).toEqual([]);
  });
});
