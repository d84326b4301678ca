import { create, get, isSupported } from 'react-native-passkeys';
import type { PasskeyClient, PasskeyResult } from './passkey-client';

/** The library rejects on cancellation: iOS names it in the error's code, and Android in its message. */
function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return /user_?cancelled/i.test(`${'code' in error ? String(error.code) : ''} ${error.message}`);
}

async function runCeremony(ceremony: Promise<object | null>): Promise<PasskeyResult> {
  try {
    const credential = await ceremony;
    return credential ? { status: 'completed', credential: { ...credential } } : { status: 'cancelled' };
  } catch (error) {
    return { status: isCancellation(error) ? 'cancelled' : 'unavailable' };
  }
}

export function createNativePasskeyClient(): PasskeyClient {
  return {
    isSupported,
    // The server produced `options` with a WebAuthn library, and the app treats them as opaque.
    createCredential: (options) => runCeremony(create(options as unknown as Parameters<typeof create>[0])),
    getCredential: (options) => runCeremony(get(options)),
  };
}
