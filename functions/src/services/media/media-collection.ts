import { defineCollection } from '@/domain/collections';
import { mediaSchema } from '@/domain/media';

/** Server only. The bytes are in the object store. */
export const getMediaCollection = (teamId: string) => defineCollection(`teams/${teamId}/media`, mediaSchema);

export const getMediaObjectKey = (teamId: string, mediaId: string) => `teams/${teamId}/media/${mediaId}`;
