import type { OutboxAction } from '@/lib/outbox/outbox-action';

/** The Outbox entry of a critical alert, "Need help", that was raised offline. */
export function createQueuedAlertAction(): OutboxAction<'createAlert'> {
  return {
    id: 'queued-action',
    type: 'createAlert',
    payload: {
      alertId: 'queued-alert',
      fields: { title: 'Need help', text: '', severity: 'critical', category: 'Safety', audience: 'on_duty' },
      location: null,
    },
    createdAt: new Date(),
    attempts: 0,
    status: 'waiting',
  };
}
