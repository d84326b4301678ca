import { z } from 'zod';
import { MAX_PARAM_COUNT } from '@/domain/alert';
import { defineCollection, getSourcesCollection } from '@/domain/collections';
import { listJsonFields } from '@/domain/json-fields';
import { dateTimeSchema } from '@/domain/primitives';
import { isRecentActivity, type Source, sourceErrorSchema } from '@/domain/source';
import { truncateText } from '@/domain/text';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/run-transaction';
import type { Transaction } from '../../db/transaction';
import { describeError } from '../../describe-error';
import { recoverHeartbeat } from './heartbeats';
import { updateSource } from './source-documents';

const MAX_PAYLOAD_BYTES = 64 * 1024;
const MAX_SHORTENED_TEXT_LENGTH = 200;

const sourceActivitySchema = z.object({
  /** The source's id. */
  id: z.string(),
  teamId: z.string(),
  /** Stored as JSON text, since Firestore refuses some keys and nested arrays. */
  lastPayload: z.object({ json: z.string(), receivedAt: dateTimeSchema }).nullable(),
  lastError: sourceErrorSchema.nullable(),
});
export type SourceActivity = z.infer<typeof sourceActivitySchema>;

/** No client reads it: a payload can hold the sender's secrets. */
export const sourceActivityCollection = defineCollection('sourceActivity', sourceActivitySchema);

/** A large payload is reduced to its first fields. A field mapping finds them under the same paths. */
function serializePayload(payload: unknown): string {
  const json = JSON.stringify(payload);
  if (Buffer.byteLength(json) <= MAX_PAYLOAD_BYTES) return json;
  const entries = listJsonFields(payload)
    .slice(0, MAX_PARAM_COUNT)
    .map(({ key, value }) => [key, value].map((text) => truncateText(text, MAX_SHORTENED_TEXT_LENGTH)));
  return JSON.stringify(Object.fromEntries(entries));
}

/**
 * Calls `update` with the current documents, unless the source has been deleted. A failure is only logged: the
 * request's outcome is already decided, and a 503 would make the sender repeat it.
 */
async function updateActivity(
  context: ServerContext,
  { id, teamId }: Source,
  update: (transaction: Transaction, source: Source, activity: SourceActivity) => void | Promise<void>,
): Promise<void> {
  await runTransaction(context, async (transaction) => {
    const [source, activity] = await Promise.all([
      transaction.get(getSourcesCollection(teamId), id),
      transaction.get(sourceActivityCollection, id),
    ]);
    if (source) await update(transaction, source, activity ?? { id, teamId, lastPayload: null, lastError: null });
  }).catch((error) => context.logger.error('source activity not recorded', { sourceId: id, ...describeError(error) }));
}

/** Call this after the events are committed. `payload` is the decoded body, where a field mapping could apply to it. */
export async function recordSourceEvent(context: ServerContext, source: Source, payload?: unknown): Promise<void> {
  if (isRecentActivity(source.lastEventAt, context.clock.now())) return;
  await updateActivity(context, source, async (transaction, currentSource, activity) => {
    // Of simultaneous requests one commits. The others conflict, run again and stop here.
    if (isRecentActivity(currentSource.lastEventAt, transaction.now)) return;
    await recoverHeartbeat(transaction, updateSource(transaction, currentSource, { lastEventAt: transaction.now }));
    if (payload === undefined) return;
    const lastPayload = { json: serializePayload(payload), receivedAt: transaction.now };
    transaction.set(sourceActivityCollection, { ...activity, lastPayload });
  });
}

export async function recordSourceError(
  context: ServerContext,
  source: Source,
  { code, message }: { code: string; message: string },
): Promise<void> {
  await updateActivity(context, source, (transaction, _source, activity) => {
    if (activity.lastError?.code === code && isRecentActivity(activity.lastError.at, transaction.now)) return;
    transaction.set(sourceActivityCollection, { ...activity, lastError: { code, message, at: transaction.now } });
  });
}
