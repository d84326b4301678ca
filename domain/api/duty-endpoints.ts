import { z } from 'zod';
import { handoverNoteSchema } from '@/domain/handover';
import { memberSchema } from '@/domain/member';
import { zoneSchema } from '@/domain/zone';
import { defineEndpoint } from './endpoint';

export const setDutyEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/duty',
  summary: 'Go on or off duty; going off can leave a handover note',
  access: 'member',
  body: z
    .object({ onDuty: z.boolean('Send true or false'), handoverNote: handoverNoteSchema.default('') })
    .refine(({ onDuty, handoverNote }) => !onDuty || handoverNote === '', {
      path: ['handoverNote'],
      error: 'Leave a handover note when you go off duty',
    }),
  status: 200,
  response: memberSchema.pick({ onDuty: true, onDutySince: true }),
});

export const getZoneEndpoint = defineEndpoint({
  method: 'GET',
  path: '/schedule/time-zone',
  summary: "Get the UTC offsets of the team's time zone",
  access: 'member',
  status: 200,
  response: zoneSchema,
});
