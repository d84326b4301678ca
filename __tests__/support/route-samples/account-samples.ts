import {
  confirmPhoneEndpoint,
  removePhoneEndpoint,
  requestPhoneCodeEndpoint,
  updateChannelsEndpoint,
} from '@/domain/api/account-endpoints';
import { createApiKeyEndpoint, listApiKeysEndpoint, revokeApiKeyEndpoint } from '@/domain/api/api-key-endpoints';
import { registerDeviceEndpoint, removeDeviceEndpoint } from '@/domain/api/device-endpoints';
import { requestSignInCodeEndpoint, signInWithCodeEndpoint } from '@/domain/api/sign-in-endpoints';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { generateId } from '@/functions/src/identifiers';
import { getSignInRecordId } from '@/functions/src/services/accounts/code-records';
import { requestCode } from '@/functions/src/services/accounts/request-code';
import { sendCode } from '@/functions/src/services/accounts/send-code';
import { getIncorrectCode, getLatestCode } from '../accounts/codes';
import { defineSample, type SampleFixture } from './route-sample';
import { generatePhone } from './sample-caller';

function createDeviceRequest() {
  const body = { name: 'Pixel 9', platform: 'android' as const, pushToken: generateId() };
  return { params: { deviceId: generateId() }, body };
}

async function arrangeApiKey({ server, caller }: SampleFixture) {
  const { id } = await server.call(caller, createApiKeyEndpoint, { body: { name: 'Dashboard' } });
  return { params: { apiKeyId: id } };
}

/** Sends the code directly, since running due tasks would run those of earlier samples too. */
async function arrangeSignInCode({ server, caller: { id: userId, teamId, email } }: SampleFixture): Promise<string> {
  const target = { purpose: 'sign_in', channel: 'mail', address: email, owner: { teamId, userId } } as const;
  const { codeToSend } = await runTransaction(server.context, (transaction) =>
    requestCode(transaction, getSignInRecordId(email), target),
  );
  if (!codeToSend) throw new Error(`a sign-in code is already pending: userId=${userId}`);
  await sendCode(server.context, codeToSend);
  return getLatestCode(server.sends);
}

export const accountSamples = [
  defineSample(requestSignInCodeEndpoint, ({ caller }) => ({
    body: { method: 'email' as const, address: caller.email },
  })),
  defineSample(signInWithCodeEndpoint, async (fixture) => {
    const code = await arrangeSignInCode(fixture);
    const body = { method: 'email' as const, address: fixture.caller.email, code };
    return { body, withoutSecret: { body: { ...body, code: getIncorrectCode(code) } } };
  }),

  defineSample(requestPhoneCodeEndpoint, () => ({ body: { phone: generatePhone() } })),
  defineSample(confirmPhoneEndpoint, async ({ server, caller }) => {
    await server.call(caller, requestPhoneCodeEndpoint, { body: { phone: generatePhone() } });
    return { body: { code: getLatestCode(server.sends) } };
  }),
  defineSample(removePhoneEndpoint),
  defineSample(updateChannelsEndpoint, () => ({ body: { smsEnabled: true } })),

  defineSample(registerDeviceEndpoint, createDeviceRequest),
  defineSample(removeDeviceEndpoint, async ({ server, caller }) => {
    const request = createDeviceRequest();
    await server.call(caller, registerDeviceEndpoint, request);
    return { params: request.params };
  }),

  defineSample(listApiKeysEndpoint, async (fixture) => {
    await arrangeApiKey(fixture);
    return {};
  }),
  defineSample(createApiKeyEndpoint, () => ({ body: { name: 'Dashboard' } })),
  defineSample(revokeApiKeyEndpoint, arrangeApiKey),
];
