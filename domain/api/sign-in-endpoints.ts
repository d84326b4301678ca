import { z } from 'zod';
import { codeFormSchema, codeRequestResultSchema } from '../one-time-code';
import { passkeyOptionsSchema, passkeyProofSchema } from '../passkey';
import { emailSchema } from '../primitives';
import { phoneInputSchema, regionSchema } from '../profile';
import { defineEndpoint } from './endpoint';

export const signInAddressSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('email'), address: emailSchema }),
  z.object({ method: z.literal('phone'), address: phoneInputSchema, region: regionSchema }),
]);
export type SignInAddress = z.infer<typeof signInAddressSchema>;

/** `customToken` is for Firebase Authentication's `signInWithCustomToken`. */
const signInResultSchema = z.object({ customToken: z.string() });

export const requestSignInCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/sign-in/codes',
  summary: 'Send a sign-in code by mail or text; the response is the same for an address without an account',
  access: 'public',
  body: signInAddressSchema,
  status: 202,
  response: codeRequestResultSchema,
});

export const signInWithCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/sign-in/with-code',
  summary: 'Exchange a sign-in code for a custom token',
  access: 'public',
  returnsSecret: true,
  body: signInAddressSchema.and(codeFormSchema),
  status: 200,
  response: signInResultSchema,
});

export const createPasskeySignInOptionsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/sign-in/passkey-options',
  summary: 'Start a sign-in with a passkey',
  access: 'public',
  returnsSecret: true,
  status: 200,
  response: passkeyOptionsSchema,
});

export const signInWithPasskeyEndpoint = defineEndpoint({
  method: 'POST',
  path: '/sign-in/with-passkey',
  summary: "Exchange a passkey's signature for a custom token",
  access: 'public',
  returnsSecret: true,
  body: passkeyProofSchema,
  status: 200,
  response: signInResultSchema,
});
