import { z } from 'zod';
import { DAY_MS, idSchema, isoDateTimeSchema } from '@/domain/primitives';
import { MAX_SHIFT_DAYS, shiftSchema, shiftTierSchema } from '@/domain/shift';
import { defineEndpoint } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';

export const END_BEFORE_START_ISSUE = { path: ['end'], error: 'The end must be after the start' };

export const memberIdSchema = z.string('Choose a member').min(1, 'Choose a member').pipe(idSchema);

/** True if a bound is absent, or failed to parse and so has its own message. */
export function hasOrderedBounds({ start, end }: { start?: Date; end?: Date }): boolean {
  return start instanceof Date && end instanceof Date ? start < end : true;
}

export const shiftInputSchema = z
  .object({
    userId: memberIdSchema,
    start: isoDateTimeSchema,
    end: isoDateTimeSchema,
    tier: shiftTierSchema.default('primary'),
  })
  .refine(hasOrderedBounds, END_BEFORE_START_ISSUE)
  .refine(({ start, end }) => Number(end) - Number(start) <= MAX_SHIFT_DAYS * DAY_MS, {
    path: ['end'],
    error: `A shift lasts at most ${MAX_SHIFT_DAYS} days`,
    when: ({ issues }) => issues.length === 0,
  });
export type ShiftInput = z.infer<typeof shiftInputSchema>;

export const listShiftsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/shifts',
  summary: 'List the shifts that overlap a range, by start',
  access: 'member',
  query: pageQuerySchema
    .extend({ from: isoDateTimeSchema, to: isoDateTimeSchema })
    .refine(({ from, to }) => hasOrderedBounds({ start: from, end: to }), { ...END_BEFORE_START_ISSUE, path: ['to'] }),
  status: 200,
  response: createPageSchema(shiftSchema),
});

export const createShiftEndpoint = defineEndpoint({
  method: 'POST',
  path: '/shifts',
  summary: 'Add a shift',
  access: 'manager',
  body: shiftInputSchema,
  status: 201,
  response: shiftSchema,
});

export const updateShiftEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/shifts/{shiftId}',
  summary: 'Replace a shift, which takes it out of its rotation',
  access: 'manager',
  body: shiftInputSchema,
  status: 200,
  response: shiftSchema,
});

export const deleteShiftEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/shifts/{shiftId}',
  summary: 'Delete a shift; a running shift ends now',
  access: 'manager',
  status: 204,
});
