import { z } from 'zod';
import { dateTimeSchema } from './primitives';

export const MAX_PASSKEY_COUNT = 10;

export const passkeySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: dateTimeSchema,
  lastUsedAt: dateTimeSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

/** WebAuthn options in their JSON form, which the app passes to the phone unchanged. */
export const passkeyOptionsSchema = z.looseObject({ challenge: z.string() });
export type PasskeyOptions = z.infer<typeof passkeyOptionsSchema>;

/** The challenge of the options, and the WebAuthn response that the phone produced for them. */
export const passkeyProofSchema = z.object({
  challenge: z.string().max(200),
  credential: z.record(z.string(), z.unknown()),
});
export type PasskeyProof = z.infer<typeof passkeyProofSchema>;
