import type { Alert } from '@/domain/alert';
import { getAlertsCollection } from '@/domain/collections';
import type { TriggerEvent } from '@/domain/inbound-event';
import type { Member } from '@/domain/member';
import type { Source } from '@/domain/source';
import type { Transaction } from '../../db/transaction';
import { ingestEvent } from '../alerts/ingest-events';

/** Takes the path of the source's own events, and leaves the heartbeat and `lastEventAt` unchanged. */
export async function raiseTestAlert(transaction: Transaction, source: Source, sender: Member): Promise<Alert> {
  const event: TriggerEvent = {
    action: 'trigger',
    title: `Test alert from ${source.name}`,
    text: `${sender.displayName} sent this to see who is notified. Nothing is wrong.`,
  };
  const alertId = await ingestEvent(transaction, { source, origin: source.kind }, event);
  if (alertId === null) throw new Error(`a trigger opened no alert: sourceId=${source.id}`);
  return transaction.getRequired(getAlertsCollection(source.teamId), alertId);
}
