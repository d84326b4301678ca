import { z } from 'zod';
import { periodSchema } from '@/domain/period';
import { rotationInputSchema, rotationSchema } from '@/domain/rotation';
import { defineEndpoint } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';

export const listRotationsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/rotations',
  summary: 'List rotations, by name',
  access: 'member',
  query: pageQuerySchema,
  status: 200,
  response: createPageSchema(rotationSchema),
});

export const createRotationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/rotations',
  summary: 'Add a rotation, with its shifts for the next 12 months',
  access: 'manager',
  body: rotationInputSchema,
  status: 201,
  response: rotationSchema,
});

export const previewRotationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/rotations/preview',
  summary: 'List the first shifts that a rotation would have, without storing anything',
  access: 'manager',
  body: rotationInputSchema,
  status: 200,
  response: z.object({ items: z.array(periodSchema.extend({ userId: z.string() })) }),
});

export const updateRotationEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/rotations/{rotationId}',
  summary: 'Replace a rotation from now on; past shifts and swaps stay',
  access: 'manager',
  body: rotationInputSchema,
  status: 200,
  response: rotationSchema,
});

export const deleteRotationEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/rotations/{rotationId}',
  summary: 'End a rotation now; past shifts and swaps stay',
  access: 'manager',
  status: 204,
});
