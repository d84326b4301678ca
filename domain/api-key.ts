import { z } from 'zod';
import { createNameSchema, dateTimeSchema } from './primitives';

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
  name: createNameSchema(MAX_API_KEY_NAME_LENGTH),
});
