import type { z } from 'zod';
import { attachmentSchema } from './alert';

export const MAX_MEDIA_BYTES = 10 * 1024 * 1024;

/** A stored file. `url` is readable by the team's members, with the API's `Authorization` header. */
export const mediaSchema = attachmentSchema.omit({ alertId: true });
export type Media = z.infer<typeof mediaSchema>;
