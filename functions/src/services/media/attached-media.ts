import { z } from 'zod';
import { defineCollection } from '@/domain/collections';

/** The ids of the photos that are part of an alert's record, which no account deletion may erase. Server only. */
export const getAttachedMediaCollection = (teamId: string) =>
  defineCollection(`teams/${teamId}/attachedMedia`, z.object({ id: z.string() }));
