import { z } from 'zod';
import { getSourcesCollection } from '@/domain/collections';
import type { InboundEvent } from '@/domain/inbound-event';
import { MINUTE_MS } from '@/domain/primitives';
import { ACTIVITY_INTERVAL_MS, type Heartbeat, isRecentActivity, type Source } from '@/domain/source';
import { formatCount } from '@/domain/text';
import type { Transaction } from '../../db/transaction';
import { cancelTask, defineTaskType, implementTask, scheduleTask } from '../../tasks/task';
import { ingestEvent } from '../alerts/ingest-events';
import { updateSource } from './source-documents';

const HEARTBEAT_DEDUP_KEY = 'rousewell:heartbeat';
const RECOVERY_EVENT: InboundEvent = { action: 'resolve', dedupKey: HEARTBEAT_DEDUP_KEY };

const heartbeatTaskType = defineTaskType('heartbeat', z.object({ teamId: z.string(), sourceId: z.string() }));

/**
 * Silence counts from the last event, the last ping, the heartbeat's start or the end of maintenance, whichever is
 * latest. The activity times are throttled, so the true last one can be up to ACTIVITY_INTERVAL_MS later.
 */
function getDeadline({ lastEventAt, maintenanceUntil }: Source, heartbeat: Heartbeat): Date {
  const times = [lastEventAt, heartbeat.lastPingAt, heartbeat.startedAt, maintenanceUntil];
  const silenceStartMs = Math.max(...times.map((time) => time?.getTime() ?? 0));
  return new Date(silenceStartMs + ACTIVITY_INTERVAL_MS + heartbeat.timeoutMinutes * MINUTE_MS);
}

/** Call this when the deadline may have moved earlier. A later deadline needs no write: the check reschedules itself. */
export function scheduleHeartbeatCheck(transaction: Transaction, source: Source): void {
  const { id, teamId, heartbeat } = source;
  if (!heartbeat || heartbeat.missedAt) return;
  const dueAt = getDeadline(source, heartbeat);
  scheduleTask(transaction, heartbeatTaskType, { key: id, dueAt, payload: { teamId, sourceId: id } });
}

/** Call this with the source as updated by an event or a ping. It closes the alert of a missed heartbeat. */
export async function recoverHeartbeat(transaction: Transaction, source: Source): Promise<void> {
  if (!source.heartbeat?.missedAt) return;
  await ingestEvent(transaction, { source, origin: source.kind }, RECOVERY_EVENT);
  const heartbeat = { ...source.heartbeat, missedAt: null };
  scheduleHeartbeatCheck(transaction, updateSource(transaction, source, { heartbeat }));
}

export async function recordPing(transaction: Transaction, source: Source): Promise<void> {
  if (!source.heartbeat || isRecentActivity(source.heartbeat.lastPingAt, transaction.now)) return;
  const heartbeat = { ...source.heartbeat, lastPingAt: transaction.now };
  await recoverHeartbeat(transaction, updateSource(transaction, source, { heartbeat }));
}

/** The new timeout counts from now. A missed heartbeat stays missed until the next event or ping. */
export function startHeartbeat(transaction: Transaction, source: Source, timeoutMinutes: number): Source {
  const heartbeat = {
    lastPingAt: null,
    missedAt: null,
    ...source.heartbeat,
    timeoutMinutes,
    startedAt: transaction.now,
  };
  const updatedSource = updateSource(transaction, source, { heartbeat });
  scheduleHeartbeatCheck(transaction, updatedSource);
  return updatedSource;
}

/** Also closes the alert of a missed heartbeat, which no event would close afterwards. */
export async function stopHeartbeat(transaction: Transaction, source: Source): Promise<Source> {
  if (source.heartbeat?.missedAt) await ingestEvent(transaction, { source, origin: source.kind }, RECOVERY_EVENT);
  cancelTask(transaction, heartbeatTaskType, source.id);
  return updateSource(transaction, source, { heartbeat: null });
}

export const heartbeatTaskHandler = implementTask(heartbeatTaskType, async ({ transaction, payload }) => {
  const source = await transaction.get(getSourcesCollection(payload.teamId), payload.sourceId);
  if (!source?.heartbeat || source.heartbeat.missedAt) return;
  const { heartbeat, name, kind } = source;
  if (getDeadline(source, heartbeat) > transaction.now) return scheduleHeartbeatCheck(transaction, source);

  // This write conflicts with that of a simultaneous event, so the event either prevents the alert or closes it.
  updateSource(transaction, source, { heartbeat: { ...heartbeat, missedAt: transaction.now } });
  const event: InboundEvent = {
    action: 'trigger',
    title: `${name} has gone silent`,
    text: `Nothing has arrived for ${formatCount(heartbeat.timeoutMinutes, 'minute')}, so alerts from ${name} may not be reaching you. This alert closes with its next event or ping.`,
    dedupKey: HEARTBEAT_DEDUP_KEY,
  };
  await ingestEvent(transaction, { source, origin: kind }, event);
});
