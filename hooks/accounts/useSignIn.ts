import { useMutation } from '@tanstack/react-query';
import { type Auth, signInWithCustomToken } from 'firebase/auth';
import { useRef } from 'react';
import {
  createPasskeySignInOptionsEndpoint,
  requestSignInCodeEndpoint,
  type SignInAddress,
  signInWithCodeEndpoint,
  signInWithPasskeyEndpoint,
} from '@/domain/api/sign-in-endpoints';
import { createNetworkError, getErrorMessage } from '@/lib/api/api-error';
import { withTimeout } from '@/lib/api/with-timeout';
import { useServices } from '@/lib/services/app-services';
import { useCodeRequest } from './useCodeRequest';

const NO_PASSKEY_MESSAGE = 'No passkey was found on this phone. Sign in with a code, then add one in Settings.';

async function startSession(auth: Auth, customToken: string): Promise<void> {
  await signInWithCustomToken(auth, customToken).catch((error: { code?: string }) => {
    throw error.code === 'auth/network-request-failed' ? createNetworkError() : error;
  });
}

export function useCodeSignIn() {
  const { api, auth } = useServices();
  const codeRequest = useCodeRequest((body: SignInAddress) => api.call(requestSignInCodeEndpoint, { body }));
  // A code works once, so a retry after a failure of Firebase Authentication reuses the code's token.
  const redemption = useRef<{ requestKey: string; customToken: string } | null>(null);

  function signIn(address: SignInAddress, code: string) {
    const body = { ...address, code };
    const requestKey = JSON.stringify(body);
    return withTimeout(async () => {
      if (redemption.current?.requestKey !== requestKey) {
        redemption.current = { requestKey, ...(await api.call(signInWithCodeEndpoint, { body })) };
      }
      await startSession(auth, redemption.current.customToken);
    });
  }

  return { ...codeRequest, signIn };
}

export function usePasskeySignIn() {
  const { api, auth, passkeys } = useServices();

  const { mutate, isPending, data, error } = useMutation({
    async mutationFn() {
      const options = await api.call(createPasskeySignInOptionsEndpoint, {});
      const result = await passkeys.getCredential(options);
      if (result.status !== 'completed') return result.status;
      const body = { challenge: options.challenge, credential: result.credential };
      await withTimeout(async () =>
        startSession(auth, (await api.call(signInWithPasskeyEndpoint, { body })).customToken),
      );
      return result.status;
    },
  });

  const unavailableMessage = data === 'unavailable' ? NO_PASSKEY_MESSAGE : undefined;
  return {
    isSupported: passkeys.isSupported(),
    signIn: () => mutate(),
    isPending,
    errorMessage: error ? getErrorMessage(error) : unavailableMessage,
  };
}
