import {
  createPasskeySignInOptionsEndpoint,
  requestSignInCodeEndpoint,
  signInWithCodeEndpoint,
  signInWithPasskeyEndpoint,
} from '@/domain/api/sign-in-endpoints';
import { implementRoute } from '../http/route';
import { requestSignInCode, signInWithCode } from '../services/accounts/code-sign-in';
import { signInWithPasskey, startPasskeySignIn } from '../services/accounts/passkeys';

export const signInRoutes = [
  implementRoute(requestSignInCodeEndpoint, ({ context, transaction, body }) =>
    requestSignInCode(context, transaction, body),
  ),

  implementRoute(signInWithCodeEndpoint, async ({ context, body }) => ({
    customToken: await signInWithCode(context, body, body.code),
  })),

  implementRoute(createPasskeySignInOptionsEndpoint, ({ context, transaction }) =>
    startPasskeySignIn(context, transaction),
  ),

  implementRoute(signInWithPasskeyEndpoint, async ({ context, transaction, body }) => ({
    customToken: await signInWithPasskey(context, transaction, body),
  })),
];
