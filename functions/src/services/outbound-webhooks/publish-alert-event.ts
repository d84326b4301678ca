import { addMilliseconds } from 'date-fns/addMilliseconds';
import { z } from 'zod';
import type { Alert } from '@/domain/alert';
import { toAlertResource } from '@/domain/api/alert-endpoints';
import { type AlertEventName, alertEventNameSchema } from '@/domain/outbound-webhook';
import type { Team } from '@/domain/team';
import { runTransaction } from '../../db/run-transaction';
import type { Transaction } from '../../db/transaction';
import { generateId } from '../../identifiers';
import { LEASE_MS } from '../../tasks/retried-task';
import { defineTaskType, getTaskId, scheduleTask, tasksCollection } from '../../tasks/task';

/** `body` is the JSON that each of the team's outbound webhooks receives. */
export const alertEventTaskType = defineTaskType(
  'alert_event',
  z.object({ teamId: z.string(), eventId: z.string(), eventName: alertEventNameSchema, body: z.string() }),
);

/** Call this after starting the change's notifications: the event becomes due only once they have been sent. */
export function publishAlertEvent(transaction: Transaction, team: Team, alert: Alert, eventName: AlertEventName): void {
  if (!team.hasOutboundWebhooks) return;
  const eventId = generateId();
  const body = JSON.stringify({ type: `alert.${eventName}`, timestamp: transaction.now, data: toAlertResource(alert) });
  scheduleTask(transaction, alertEventTaskType, {
    key: eventId,
    dueAt: addMilliseconds(transaction.now, 2 * LEASE_MS),
    payload: { teamId: team.id, eventId, eventName, body },
  });

  transaction.afterCommit((context) =>
    runTransaction(context, async (nextTransaction) => {
      const task = await nextTransaction.get(tasksCollection, getTaskId(alertEventTaskType, eventId));
      if (task) nextTransaction.update(tasksCollection, task.id, { dueAt: nextTransaction.now });
    }),
  );
}
