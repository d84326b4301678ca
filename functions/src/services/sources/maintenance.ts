import { addMilliseconds } from 'date-fns/addMilliseconds';
import { DAY_MS, MINUTE_MS } from '@/domain/primitives';
import { getMaintenanceEnd, MAX_MAINTENANCE_DAYS, type Source, sourceSchema } from '@/domain/source';
import type { Transaction } from '../../db/transaction';
import { createFieldError } from '../../http/api-error';
import { defineTaskType, implementTask, scheduleTask } from '../../tasks/task';
import { recheckSuppressedAlerts } from '../alerts/suppression';
import { scheduleHeartbeatCheck } from './heartbeats';
import { updateSource } from './source-documents';

/** The timeout of the functions that receive events. */
const MAX_REQUEST_DURATION_MS = 2 * MINUTE_MS;

/**
 * A request that read the source before its window was shortened can still store an alert that is suppressed until
 * the previous end. This task finds such alerts. It holds the source, which may have been deleted by then.
 */
const maintenanceRecheckTaskType = defineTaskType('maintenance_recheck', sourceSchema);

export const maintenanceRecheckTaskHandler = implementTask(maintenanceRecheckTaskType, ({ transaction, payload }) =>
  recheckSuppressedAlerts(transaction, payload),
);

async function moveMaintenanceEnd(transaction: Transaction, source: Source, maintenanceUntil: Date): Promise<Source> {
  const updatedSource = updateSource(transaction, source, { maintenanceUntil });
  await recheckSuppressedAlerts(transaction, updatedSource);
  const dueAt = addMilliseconds(maintenanceUntil, MAX_REQUEST_DURATION_MS);
  scheduleTask(transaction, maintenanceRecheckTaskType, { key: source.id, dueAt, payload: updatedSource });
  scheduleHeartbeatCheck(transaction, updatedSource);
  return updatedSource;
}

/** Starts a window, or moves the end of the current one. */
export function startMaintenance(transaction: Transaction, source: Source, until: Date): Promise<Source> {
  const durationMs = until.getTime() - transaction.now.getTime();
  if (durationMs <= 0 || durationMs > MAX_MAINTENANCE_DAYS * DAY_MS) {
    throw createFieldError('until', `Choose a time within the next ${MAX_MAINTENANCE_DAYS} days`);
  }
  return moveMaintenanceEnd(transaction, source, until);
}

/** The end time is kept, since a heartbeat's silence counts from it. */
export async function endMaintenance(transaction: Transaction, source: Source): Promise<Source> {
  if (!getMaintenanceEnd(source, transaction.now)) return source;
  return moveMaintenanceEnd(transaction, source, transaction.now);
}
