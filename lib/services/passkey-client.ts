import type { PasskeyOptions, PasskeyProof } from '@/domain/passkey';

/** `unavailable`: the phone holds no passkey for this server, or cannot create one. */
export type PasskeyResult =
  { status: 'completed'; credential: PasskeyProof['credential'] } | { status: 'cancelled' } | { status: 'unavailable' };

/** The phone's passkey API. The server produces the options and verifies the credential. */
export interface PasskeyClient {
  isSupported(): boolean;
  createCredential(options: PasskeyOptions): Promise<PasskeyResult>;
  getCredential(options: PasskeyOptions): Promise<PasskeyResult>;
}
