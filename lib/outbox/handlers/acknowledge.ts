import { acknowledgeAlertEndpoint } from '@/domain/api/alert-endpoints';
import type { ActionHandler } from '@/lib/outbox/action-handler';

export const acknowledgeHandler: ActionHandler<{ alertId: string }> = {
  send: (params, { services, idempotencyKey }) =>
    services.api.call(acknowledgeAlertEndpoint, { params, idempotencyKey }),
};
