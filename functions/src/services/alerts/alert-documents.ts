import type { Alert } from '@/domain/alert';
import { getAlertsCollection } from '@/domain/collections';
import type { Reader } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import { createNotFoundError } from '../../http/api-error';

/** Throws a 404 for an unknown alert, and so for another team's. */
export async function getTeamAlert(reader: Reader, teamId: string, alertId: string): Promise<Alert> {
  const alert = await reader.get(getAlertsCollection(teamId), alertId);
  if (!alert) throw createNotFoundError('alert');
  return alert;
}

/** Buffers the change and returns the alert as it will be stored. */
export function updateAlert(transaction: Transaction, alert: Alert, fields: Partial<Alert>): Alert {
  transaction.update(getAlertsCollection(alert.teamId), alert.id, fields);
  return { ...alert, ...fields };
}

/** Alert ids can come from clients, so they are unique only within a team. */
export function getAlertTaskKey(alert: Pick<Alert, 'id' | 'teamId'>, ...suffixes: string[]): string {
  return [alert.teamId, alert.id, ...suffixes].join('.');
}
