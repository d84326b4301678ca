import { closeAlertEndpoint } from '@/domain/api/alert-endpoints';
import type { ActionHandler } from '@/lib/outbox/action-handler';

export const closeHandler: ActionHandler<{ alertId: string }> = {
  send: (params, { services, idempotencyKey }) => services.api.call(closeAlertEndpoint, { params, idempotencyKey }),
};
