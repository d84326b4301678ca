/** WebAuthn options and responses in their JSON form. The server produces the former and verifies the latter. */
export type WebAuthnJson = Record<string, unknown>;

/** The phone's passkey API. Both ceremonies resolve to null when the user cancels. */
export interface PasskeyClient {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}
