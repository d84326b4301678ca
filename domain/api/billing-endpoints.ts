import { z } from 'zod';
import { planSchema } from '../plan';
import { idSchema, isoDateTimeSchema } from '../primitives';
import { defineEndpoint } from './endpoint';

export const getPlanEndpoint = defineEndpoint({
  method: 'GET',
  path: '/billing/plan',
  summary: "Get the plan of the caller's team",
  access: 'member',
  status: 200,
  response: z.object({ teamId: z.string(), plan: planSchema }),
});

const billingEventSchema = z.object({
  id: z.string().min(1).max(200),
  teamId: idSchema,
  plan: planSchema,
  occurredAt: isoDateTimeSchema,
});
export type BillingEvent = z.infer<typeof billingEventSchema>;

const billingOutcomeSchema = z.enum(['applied', 'duplicate', 'superseded']);
export type BillingOutcome = z.infer<typeof billingOutcomeSchema>;

export const receiveBillingEventEndpoint = defineEndpoint({
  method: 'POST',
  path: '/billing/events',
  summary: "Set a team's plan; the Billing-Timestamp and Billing-Signature headers authenticate the request",
  access: 'public',
  body: billingEventSchema,
  status: 200,
  response: z.object({ outcome: billingOutcomeSchema }),
});
