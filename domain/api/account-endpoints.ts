import { z } from 'zod';
import { codeFormSchema, codeRequestResultSchema } from '../one-time-code';
import { passkeyOptionsSchema, passkeyProofSchema, passkeySchema } from '../passkey';
import { phoneInputSchema, regionSchema } from '../profile';
import { defineEndpoint } from './endpoint';

export const requestPhoneCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/me/phone/codes',
  summary: 'Text a verification code to the number that the caller wants to use',
  access: 'member',
  requiresSignIn: true,
  body: z.object({ phone: phoneInputSchema, region: regionSchema }),
  status: 200,
  response: codeRequestResultSchema,
});

export const confirmPhoneEndpoint = defineEndpoint({
  method: 'POST',
  path: '/me/phone',
  summary: "Make the number that received the code the caller's",
  access: 'member',
  requiresSignIn: true,
  body: codeFormSchema,
  status: 204,
});

export const removePhoneEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/me/phone',
  summary: "Remove the caller's number, which turns texts and calls off",
  access: 'member',
  requiresSignIn: true,
  status: 204,
});

const channelSettingsSchema = z.strictObject({ smsEnabled: z.boolean(), voiceEnabled: z.boolean() }).partial();
export type ChannelSettings = z.infer<typeof channelSettingsSchema>;

export const updateChannelsEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/me/channels',
  summary: 'Turn texts or calls on or off for the caller',
  access: 'member',
  body: channelSettingsSchema.refine((settings) => Object.keys(settings).length > 0, 'Set smsEnabled or voiceEnabled'),
  status: 204,
});

export const listPasskeysEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/passkeys',
  summary: "List the caller's passkeys, oldest first",
  access: 'member',
  requiresSignIn: true,
  status: 200,
  response: z.object({ items: z.array(passkeySchema), nextCursor: z.null() }),
});

export const createPasskeyOptionsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/me/passkey-options',
  summary: 'Start adding a passkey',
  access: 'member',
  requiresSignIn: true,
  returnsSecret: true,
  status: 200,
  response: passkeyOptionsSchema,
});

export const addPasskeyEndpoint = defineEndpoint({
  method: 'POST',
  path: '/me/passkeys',
  summary: 'Store the passkey that the phone created',
  access: 'member',
  requiresSignIn: true,
  body: passkeyProofSchema.extend({ name: z.string().trim().min(1).max(200) }),
  status: 201,
  response: passkeySchema,
});

export const removePasskeyEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/me/passkeys/{passkeyId}',
  summary: "Remove one of the caller's passkeys",
  access: 'member',
  requiresSignIn: true,
  status: 204,
});
