import { z } from 'zod';
import { escalationPolicySchema } from '../escalation-policy';
import { defineEndpoint } from './endpoint';

const policyResourceSchema = escalationPolicySchema.extend({ id: z.string(), teamId: z.string() });

export const getPolicyEndpoint = defineEndpoint({
  method: 'GET',
  path: '/escalation-policy',
  summary: 'Get the escalation policy',
  access: 'member',
  status: 200,
  response: policyResourceSchema,
});

export const updatePolicyEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/escalation-policy',
  summary: 'Replace the escalation policy; running escalations keep their levels',
  access: 'manager',
  status: 200,
  body: escalationPolicySchema,
  response: policyResourceSchema,
});
