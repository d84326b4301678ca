import { z } from 'zod';
import { idSchema, isoDateTimeSchema } from '@/domain/primitives';
import { swapRequestSchema } from '@/domain/swap-request';
import { defineEndpoint } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';
import { END_BEFORE_START_ISSUE, hasOrderedBounds, memberIdSchema } from './shift-endpoints';

const MAX_NOTE_LENGTH = 200;

const shiftPartSchema = z.object({ start: isoDateTimeSchema.optional(), end: isoDateTimeSchema.optional() });
export type ShiftPart = z.infer<typeof shiftPartSchema>;

export const listSwapRequestsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/swap-requests',
  summary: 'List the open requests for cover',
  access: 'member',
  query: pageQuerySchema,
  status: 200,
  response: createPageSchema(swapRequestSchema),
});

export const requestSwapEndpoint = defineEndpoint({
  method: 'POST',
  path: '/swap-requests',
  summary: "Ask the team to cover all or part of one of the caller's shifts",
  access: 'member',
  body: shiftPartSchema
    .extend({
      shiftId: idSchema,
      note: z.string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`).default(''),
    })
    .refine(hasOrderedBounds, END_BEFORE_START_ISSUE),
  status: 201,
  response: swapRequestSchema,
});

export const acceptSwapEndpoint = defineEndpoint({
  method: 'POST',
  path: '/swap-requests/{requestId}/accept',
  summary: 'Take over the requested period; the first to accept wins',
  access: 'member',
  status: 200,
  response: swapRequestSchema,
});

export const cancelSwapEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/swap-requests/{requestId}',
  summary: 'Withdraw a request for cover, as its author or a manager',
  access: 'member',
  status: 204,
});

export const overrideShiftEndpoint = defineEndpoint({
  method: 'POST',
  path: '/shifts/{shiftId}/override',
  summary: 'Give all or part of a shift to another member',
  access: 'manager',
  body: shiftPartSchema.extend({ userId: memberIdSchema }).refine(hasOrderedBounds, END_BEFORE_START_ISSUE),
  status: 204,
});
