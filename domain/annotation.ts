import { z } from 'zod';
import { dateTimeSchema } from './primitives';

export const MAX_ANNOTATION_LENGTH = 1000;

export const annotationSchema = z.object({
  id: z.string(),
  alertId: z.string(),
  /** Null for a note from the alert's source. */
  userId: z.string().nullable(),
  text: z.string(),
  createdAt: dateTimeSchema,
});
export type Annotation = z.infer<typeof annotationSchema>;
