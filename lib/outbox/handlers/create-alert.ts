import type { z } from 'zod';
import { createAlertEndpoint, type newAlertFieldsSchema } from '@/domain/api/alert-endpoints';
import type { Position } from '@/lib/compose/device-location';
import type { ActionHandler } from '@/lib/outbox/action-handler';

export type NewAlertFields = z.output<typeof newAlertFieldsSchema>;

interface CreateAlertPayload {
  alertId: string;
  fields: NewAlertFields;
  location: Position | null;
}

export const createAlertHandler: ActionHandler<CreateAlertPayload> = {
  send: ({ alertId, fields, location }, { services, idempotencyKey }) =>
    services.api.call(createAlertEndpoint, { body: { id: alertId, ...fields, ...location }, idempotencyKey }),
};
