import type { z } from 'zod';
import { createAlertEndpoint, type newAlertFieldsSchema } from '@/domain/api/alert-endpoints';
import type { ActionHandler } from '@/lib/outbox/action-handler';

interface CreateAlertPayload {
  alertId: string;
  fields: z.output<typeof newAlertFieldsSchema>;
  location: { lat: number; lon: number } | null;
}

export const createAlertHandler: ActionHandler<CreateAlertPayload> = {
  send: ({ alertId, fields, location }, { services, idempotencyKey }) =>
    services.api.call(createAlertEndpoint, { body: { id: alertId, ...fields, ...location }, idempotencyKey }),
};
