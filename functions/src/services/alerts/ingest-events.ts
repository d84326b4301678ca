import pLimit from 'p-limit';
import { z } from 'zod';
import type { Alert, Origin } from '@/domain/alert';
import { MAX_ANNOTATION_LENGTH } from '@/domain/annotation';
import { defineCollection, getAlertsCollection } from '@/domain/collections';
import type { InboundEvent, NoteEvent, StatusEvent, TriggerEvent } from '@/domain/inbound-event';
import { DAY_MS } from '@/domain/primitives';
import { getMaintenanceEnd, type Source } from '@/domain/source';
import { truncateText } from '@/domain/text';
import type { ServerContext } from '../../context';
import { findReceipt, storeReceipt } from '../../db/receipts';
import { runTransaction } from '../../db/run-transaction';
import type { Transaction } from '../../db/transaction';
import { hashParts } from '../../identifiers';
import { acknowledgeAlert, closeAlert } from './alert-status';
import { toSourceActor } from './audit';
import { createAlert } from './create-alert';
import { normalizeTrigger } from './normalize-trigger';
import { recordOccurrence } from './record-occurrence';
import { annotateAlert } from './work-items';

const DEFAULT_REDELIVERY_PERIOD_MS = DAY_MS;
const MAX_CONCURRENT_EVENT_COUNT = 8;

/** Points from a source's key to its latest alert. Simultaneous first events conflict on it, so one alert results. */
const dedupKeysCollection = defineCollection('dedupKeys', z.object({ id: z.string(), alertId: z.string() }));

export interface Ingestion {
  source: Source;
  origin: Origin;
  /** How long a `redeliveryKey` identifies its event. */
  redeliveryPeriodMs?: number;
}

async function findUnclosedAlert(transaction: Transaction, source: Source, dedupKey?: string): Promise<Alert | null> {
  const pointer = dedupKey ? await transaction.get(dedupKeysCollection, hashParts(source.id, dedupKey)) : null;
  const alert = pointer && (await transaction.get(getAlertsCollection(source.teamId), pointer.alertId));
  return alert?.status === 'closed' ? null : alert;
}

async function openAlert(transaction: Transaction, { source, origin }: Ingestion, event: TriggerEvent): Promise<Alert> {
  const alert = await createAlert(
    transaction,
    {
      ...normalizeTrigger(event, source),
      teamId: source.teamId,
      sourceId: source.id,
      origin,
      suppressedUntil: getMaintenanceEnd(source, transaction.now),
    },
    toSourceActor(source),
  );
  if (event.dedupKey)
    transaction.set(dedupKeysCollection, { id: hashParts(source.id, event.dedupKey), alertId: alert.id });
  return alert;
}

async function applyToAlert(
  transaction: Transaction,
  source: Source,
  alert: Alert,
  event: TriggerEvent | StatusEvent | NoteEvent,
): Promise<unknown> {
  const actor = toSourceActor(source);
  switch (event.action) {
    case 'trigger':
      return recordOccurrence(transaction, alert, normalizeTrigger(event, source), actor);
    case 'acknowledge':
      return alert.status === 'open' ? acknowledgeAlert(transaction, alert, actor) : alert;
    case 'resolve':
      return closeAlert(transaction, alert, actor);
    case 'annotate':
      return annotateAlert(transaction, alert, { text: truncateText(event.text, MAX_ANNOTATION_LENGTH) }, actor);
  }
}

/** Resolves with the id of the alert that `event` opened or changed, or null if it matched none. */
export async function ingestEvent(
  transaction: Transaction,
  ingestion: Ingestion,
  event: InboundEvent,
): Promise<string | null> {
  const { source, redeliveryPeriodMs = DEFAULT_REDELIVERY_PERIOD_MS } = ingestion;
  const receiptKey = event.redeliveryKey ? ['event', source.id, event.redeliveryKey] : null;
  const [receipt, matchedAlert] = await Promise.all([
    receiptKey && findReceipt(transaction, receiptKey),
    findUnclosedAlert(transaction, source, event.dedupKey),
  ]);
  if (receipt !== null) return receipt || null;

  if (matchedAlert) await applyToAlert(transaction, source, matchedAlert, event);
  const alert = matchedAlert ?? (event.action === 'trigger' ? await openAlert(transaction, ingestion, event) : null);
  if (receiptKey) storeReceipt(transaction, receiptKey, alert?.id ?? '', redeliveryPeriodMs);
  return alert?.id ?? null;
}

/** Commits and notifies each event on its own. Events with one `dedupKey` apply in order, and others concurrently. */
export async function ingestEvents(
  context: ServerContext,
  { events, ...ingestion }: Ingestion & { events: readonly InboundEvent[] },
): Promise<{ alertIds: string[] }> {
  const limitConcurrency = pLimit(MAX_CONCURRENT_EVENT_COUNT);
  const latestRunByKey = new Map<string | undefined, Promise<unknown>>();

  const runs = events.map((event) => {
    const run = Promise.resolve(latestRunByKey.get(event.dedupKey)).then(() =>
      limitConcurrency(() => runTransaction(context, (transaction) => ingestEvent(transaction, ingestion, event))),
    );
    if (event.dedupKey) latestRunByKey.set(event.dedupKey, run);
    return run;
  });
  // A function has no CPU after its response, so a failure waits for the other events' notifications.
  await Promise.allSettled(runs);
  const alertIds = (await Promise.all(runs)).filter((alertId) => alertId !== null);
  return { alertIds: [...new Set(alertIds)] };
}
