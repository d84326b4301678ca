import { z } from 'zod';
import { dateTimeSchema } from './primitives';

export const MAX_API_KEY_COUNT = 20;
const MAX_API_KEY_NAME_LENGTH = 60;

export const apiKeySchema = z.object({
  /** The hash of the key. */
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  /** The key's last four characters, by which its owner recognises it. */
  suffix: z.string(),
  createdAt: dateTimeSchema,
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const newApiKeySchema = z.object({
  name: z
    .string('Enter a name')
    .trim()
    .min(1, 'Enter a name')
    .max(MAX_API_KEY_NAME_LENGTH, `Use at most ${MAX_API_KEY_NAME_LENGTH} characters`),
});
