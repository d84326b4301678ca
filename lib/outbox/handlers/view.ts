import { viewAlertEndpoint } from '@/domain/api/alert-endpoints';
import type { ActionHandler } from '@/lib/outbox/action-handler';

export const viewHandler: ActionHandler<{ alertId: string }> = {
  send: (params, { services, idempotencyKey, createdAt }) =>
    services.api.call(viewAlertEndpoint, { params, body: { viewedAt: createdAt.toISOString() }, idempotencyKey }),
};
