import { FakePasskeyClient } from '@/dev/app/FakePasskeyClient';
import {
  addPasskeyEndpoint,
  createPasskeyOptionsEndpoint,
  listPasskeysEndpoint,
  removePasskeyEndpoint,
} from '@/domain/api/account-endpoints';
import { createPasskeySignInOptionsEndpoint, signInWithPasskeyEndpoint } from '@/domain/api/sign-in-endpoints';
import type { PasskeyOptions, PasskeyProof } from '@/domain/passkey';
import type { PasskeyResult } from '@/lib/services/passkey-client';
import { defineSample, type SampleFixture } from './route-sample';

function toProof({ challenge }: PasskeyOptions, result: PasskeyResult): PasskeyProof {
  if (result.status !== 'completed') throw new Error(`the ceremony ended with status=${result.status}`);
  return { challenge, credential: result.credential };
}

async function arrangeRegistration({ server, caller }: SampleFixture, authenticator = new FakePasskeyClient()) {
  const options = await server.call(caller, createPasskeyOptionsEndpoint);
  return { body: { ...toProof(options, await authenticator.createCredential(options)), name: 'Pixel 9' } };
}

async function arrangePasskey(fixture: SampleFixture, authenticator?: FakePasskeyClient) {
  const request = await arrangeRegistration(fixture, authenticator);
  const { id } = await fixture.server.call(fixture.caller, addPasskeyEndpoint, request);
  return { params: { passkeyId: id } };
}

export const passkeySamples = [
  defineSample(createPasskeyOptionsEndpoint),
  defineSample(addPasskeyEndpoint, arrangeRegistration),
  defineSample(removePasskeyEndpoint, arrangePasskey),
  defineSample(listPasskeysEndpoint, async (fixture) => {
    await arrangePasskey(fixture);
    return {};
  }),

  defineSample(createPasskeySignInOptionsEndpoint),
  defineSample(signInWithPasskeyEndpoint, async (fixture) => {
    const authenticator = new FakePasskeyClient();
    await arrangePasskey(fixture, authenticator);
    const options = await fixture.server.call(null, createPasskeySignInOptionsEndpoint);
    const body = toProof(options, await authenticator.getCredential(options));
    return { body, withoutSecret: { body: { ...body, credential: { id: body.credential.id } } } };
  }),
];
