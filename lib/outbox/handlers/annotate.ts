import { annotateAlertEndpoint } from '@/domain/api/alert-endpoints';
import type { ActionHandler } from '@/lib/outbox/action-handler';

export const annotateHandler: ActionHandler<{ alertId: string; annotationId: string; text: string }> = {
  send: ({ alertId, annotationId, text }, { services, idempotencyKey }) =>
    services.api.call(annotateAlertEndpoint, { params: { alertId }, body: { id: annotationId, text }, idempotencyKey }),
};
