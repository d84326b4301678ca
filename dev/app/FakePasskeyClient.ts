import type { PasskeyClient } from '@/lib/services/passkey-client';

/** A phone without passkeys. */
export class FakePasskeyClient implements PasskeyClient {
  isSupported() {
    return false;
  }

  async createCredential() {
    return null;
  }

  async getCredential() {
    return null;
  }
}
