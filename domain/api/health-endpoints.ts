import { z } from 'zod';
import { dateTimeSchema } from '../primitives';
import { defineEndpoint } from './endpoint';

export const healthSchema = z.object({
  /** `failing`, with HTTP status 503: the scheduler is stalled or work is not done. `degraded`: a channel is missing. */
  status: z.enum(['ok', 'degraded', 'failing']),
  scheduler: z.object({ isStalled: z.boolean(), lastRunAt: dateTimeSchema.nullable() }),
  overdueDeliveryCount: z.int(),
  overdueTaskCount: z.int(),
  failingTaskCount: z.int(),
  unconfiguredChannels: z.array(z.string()),
});
export type Health = z.infer<typeof healthSchema>;

export const getHealthEndpoint = defineEndpoint({
  method: 'GET',
  path: '/health',
  summary: 'Report a stalled scheduler, overdue deliveries and unconfigured channels',
  access: 'public',
  status: 200,
  response: healthSchema,
});

export const getTimeEndpoint = defineEndpoint({
  method: 'GET',
  path: '/time',
  summary: "Get the server's time; the app uses it to correct its clock and to check connectivity",
  access: 'public',
  status: 200,
  response: z.object({ now: dateTimeSchema }),
});
