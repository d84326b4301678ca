import { z } from 'zod';
import type { PasskeyOptions } from '@/domain/passkey';
import type { PasskeyClient, PasskeyResult } from '@/lib/services/passkey-client';
import {
  concatBytes,
  encodeAttestationObject,
  encodeBase64Url,
  encodeCoseKey,
  encodeDerSignature,
  encodeText,
  hashBytes,
} from './webauthn-encoding';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredentialData: 0x40 };
const CREDENTIAL_ID_BYTES = 16;
/** The platforms' synced passkeys also report a signature counter and an authenticator model of zero. */
const ZERO_COUNTER = new Uint8Array(4);
const ZERO_AAGUID = new Uint8Array(16);
/** The origin that the dev server expects for its relying party, `localhost`. */
const DEV_ORIGIN = 'http://localhost:8081';

/** A software authenticator that holds its latest passkey in memory. It needs Web Crypto, which Hermes lacks. */
export class FakePasskeyClient implements PasskeyClient {
  isCancelling = false;
  isUserVerified = true;
  attestationFormat = 'none';
  /** Replaces the relying party's own origin. */
  origin: string | null = null;

  private passkey: { id: string; privateKey: CryptoKey } | null = null;

  isSupported() {
    return globalThis.crypto?.subtle !== undefined;
  }

  async createCredential({ challenge, rp }: PasskeyOptions): Promise<PasskeyResult> {
    if (this.isCancelling) return { status: 'cancelled' };
    const rpId = z.object({ id: z.string() }).parse(rp).id;
    const keyPair = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve: 'P-256' }, false, ['sign', 'verify']);
    const credentialId = crypto.getRandomValues(new Uint8Array(CREDENTIAL_ID_BYTES));
    this.passkey = { id: encodeBase64Url(credentialId), privateKey: keyPair.privateKey };

    const authenticatorData = concatBytes(
      await this.encodeAuthenticatorData(rpId, FLAGS.hasCredentialData),
      ZERO_AAGUID,
      [0, CREDENTIAL_ID_BYTES],
      credentialId,
      encodeCoseKey(new Uint8Array(await crypto.subtle.exportKey('raw', keyPair.publicKey))),
    );
    return completeCeremony(this.passkey.id, {
      clientDataJSON: encodeBase64Url(this.encodeClientData('webauthn.create', challenge, rpId)),
      attestationObject: encodeBase64Url(encodeAttestationObject(this.attestationFormat, authenticatorData)),
    });
  }

  async getCredential(options: PasskeyOptions): Promise<PasskeyResult> {
    if (this.isCancelling) return { status: 'cancelled' };
    if (!this.passkey) return { status: 'unavailable' };
    const rpId = z.string().parse(options.rpId);
    const clientData = this.encodeClientData('webauthn.get', options.challenge, rpId);
    const authenticatorData = await this.encodeAuthenticatorData(rpId);
    const signedData = concatBytes(authenticatorData, await hashBytes(clientData));
    const signature = await crypto.subtle.sign({ name: 'ECDSA', hash: 'SHA-256' }, this.passkey.privateKey, signedData);
    return completeCeremony(this.passkey.id, {
      clientDataJSON: encodeBase64Url(clientData),
      authenticatorData: encodeBase64Url(authenticatorData),
      signature: encodeBase64Url(encodeDerSignature(new Uint8Array(signature))),
    });
  }

  private encodeClientData(type: string, challenge: string, rpId: string) {
    const origin = this.origin ?? (rpId === 'localhost' ? DEV_ORIGIN : `https://${rpId}`);
    return encodeText(JSON.stringify({ type, challenge, origin }));
  }

  private async encodeAuthenticatorData(rpId: string, extraFlags = 0) {
    const flags = FLAGS.userPresent | (this.isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
    return concatBytes(await hashBytes(encodeText(rpId)), [flags], ZERO_COUNTER);
  }
}

function completeCeremony(id: string, response: Record<string, string>): PasskeyResult {
  return { status: 'completed', credential: { id, rawId: id, type: 'public-key', response } };
}
