import { z } from 'zod';
import type { Member } from '@/domain/member';
import type { PasskeyOptions, PasskeyProof } from '@/domain/passkey';
import { MINUTE_MS } from '@/domain/primitives';
import type { ServerContext } from '../../context';
import { describeError } from '../../describe-error';
import { ApiError } from '../../http/api-error';

export const CEREMONY_TIMEOUT_MS = 5 * MINUTE_MS;

/** `credentialId` and `publicKey` are in base64url. */
export const publicKeyCredentialSchema = z.object({
  credentialId: z.string(),
  publicKey: z.string(),
  counter: z.int(),
});
type StoredCredential = z.infer<typeof publicKeyCredentialSchema>;

// The phones' native modules send null for absent fields, so only the fields that verification needs are kept.
const responseBaseSchema = z.object({ id: z.string().max(1400), rawId: z.string(), type: z.literal('public-key') });
const registrationResponseSchema = responseBaseSchema.extend({
  response: z.object({ clientDataJSON: z.string(), attestationObject: z.string() }),
});
const authenticationResponseSchema = responseBaseSchema.extend({
  response: z.object({ clientDataJSON: z.string(), authenticatorData: z.string(), signature: z.string() }),
});

/** Loaded on demand, to keep the library out of the webhook's cold start. */
const loadLibrary = () => import('@simplewebauthn/server');

const decodeBase64Url = (text: string) => new Uint8Array(Buffer.from(text, 'base64url'));

function getRelyingParty({ config }: ServerContext) {
  if (config.passkeys) return config.passkeys;
  throw new ApiError(409, 'passkeys_not_configured', "This Rousewell server doesn't offer passkeys. Use a code.");
}

function getExpectations(context: ServerContext, { challenge }: PasskeyProof) {
  const { relyingPartyId, origins } = getRelyingParty(context);
  return { expectedChallenge: challenge, expectedOrigin: origins, expectedRPID: relyingPartyId };
}

/** The library reports an invalid response by throwing. The log shows an operator a wrong origin or domain. */
function logRefusal(context: ServerContext, error: unknown): null {
  context.logger.warn('passkey refused', describeError(error));
  return null;
}

/** None is requested, and verifying one would download revocation lists from URLs that the caller chose. */
async function assertNoCertificate(attestationObject: string): Promise<void> {
  const { decodeAttestationObject } = await import('@simplewebauthn/server/helpers');
  const attestation = decodeAttestationObject(decodeBase64Url(attestationObject));
  const format = attestation.get('fmt');
  const isSelfAttested = format === 'packed' && !attestation.get('attStmt').get('x5c');
  if (format !== 'none' && !isSelfAttested) throw new Error(`attestation with a certificate: fmt=${format}`);
}

export async function generateCreationOptions(
  context: ServerContext,
  member: Member,
  existingCredentials: readonly StoredCredential[],
): Promise<PasskeyOptions> {
  const { relyingPartyId } = getRelyingParty(context);
  const { generateRegistrationOptions } = await loadLibrary();
  const options = await generateRegistrationOptions({
    rpName: 'Rousewell',
    rpID: relyingPartyId,
    userID: new Uint8Array(Buffer.from(member.id)),
    userName: member.email,
    userDisplayName: member.displayName,
    timeout: CEREMONY_TIMEOUT_MS,
    excludeCredentials: existingCredentials.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return { ...options };
}

/** Names no credential: the phone offers its own, and the options reveal nothing about any account. */
export async function generateRequestOptions(context: ServerContext): Promise<PasskeyOptions> {
  const { relyingPartyId } = getRelyingParty(context);
  const { generateAuthenticationOptions } = await loadLibrary();
  const options = await generateAuthenticationOptions({
    rpID: relyingPartyId,
    timeout: CEREMONY_TIMEOUT_MS,
    userVerification: 'required',
  });
  return { ...options };
}

/** Resolves with the new credential, or null if `proof` is invalid. */
export async function verifyCreation(context: ServerContext, proof: PasskeyProof): Promise<StoredCredential | null> {
  const expectations = getExpectations(context, proof);
  const { verifyRegistrationResponse } = await loadLibrary();
  try {
    const response = { ...registrationResponseSchema.parse(proof.credential), clientExtensionResults: {} };
    await assertNoCertificate(response.response.attestationObject);
    const { registrationInfo } = await verifyRegistrationResponse({ ...expectations, response });
    if (!registrationInfo) return null;
    const { id, publicKey, counter } = registrationInfo.credential;
    return { credentialId: id, publicKey: Buffer.from(publicKey).toString('base64url'), counter };
  } catch (error) {
    return logRefusal(context, error);
  }
}

/** Resolves with the credential's new signature counter, or null if `proof` is invalid. */
export async function verifyAssertion(
  context: ServerContext,
  proof: PasskeyProof,
  { credentialId, publicKey, counter }: StoredCredential,
): Promise<number | null> {
  const expectations = getExpectations(context, proof);
  const { verifyAuthenticationResponse } = await loadLibrary();
  try {
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      ...expectations,
      response: { ...authenticationResponseSchema.parse(proof.credential), clientExtensionResults: {} },
      credential: { id: credentialId, publicKey: decodeBase64Url(publicKey), counter },
    });
    return verified ? authenticationInfo.newCounter : null;
  } catch (error) {
    return logRefusal(context, error);
  }
}
