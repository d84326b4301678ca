import { setAlertLocationEndpoint } from '@/domain/api/alert-endpoints';
import type { ActionHandler } from '@/lib/outbox/action-handler';

export const setAlertLocationHandler: ActionHandler<{ alertId: string; lat: number; lon: number }> = {
  send: ({ alertId, lat, lon }, { services }) =>
    services.api.call(setAlertLocationEndpoint, { params: { alertId }, body: { lat, lon } }),
};
