import { z } from 'zod';
import { defineCollection } from './collections';
import { dateTimeSchema } from './primitives';
import { shiftTierSchema } from './shift';

/** Names a period and not a shift, so that it stays valid when its rotation is edited or its shift is split. */
export const swapRequestSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  /** The member who asks for cover. */
  userId: z.string(),
  tier: shiftTierSchema,
  start: dateTimeSchema,
  end: dateTimeSchema,
  note: z.string(),
  /** `cancelled` also means that the period has passed, or that the member no longer has a shift in it. */
  status: z.enum(['open', 'accepted', 'cancelled']),
  acceptedBy: z.string().nullable(),
  createdAt: dateTimeSchema,
});
export type SwapRequest = z.infer<typeof swapRequestSchema>;

export const getSwapRequestsCollection = (teamId: string) =>
  defineCollection(`teams/${teamId}/swapRequests`, swapRequestSchema);
