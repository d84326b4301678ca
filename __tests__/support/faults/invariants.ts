import type { Alert } from '@/domain/alert';
import type { AuditEntry } from '@/domain/audit-entry';
import { getAlertsCollection, getAuditCollection, getDeliveriesCollection } from '@/domain/collections';
import type { Delivery } from '@/domain/delivery';
import { getEscalationLevel } from '@/domain/escalation-policy';
import { MINUTE_MS } from '@/domain/primitives';
import type { Database } from '@/functions/src/db/database';

/** What callers and gateways observed. */
export interface Observations {
  /** The title of each event that was answered with success. Titles are unique. */
  acceptedTitles: string[];
  /** Alerts for which a gateway accepted a message. */
  deliveredAlertIds: Set<string>;
  /** Alerts for which a message was sent after a member had seen an acknowledgement succeed. */
  lateAlertIds: Set<string>;
}

export interface Violation {
  invariant:
    'stored_once' | 'delivered_or_visible' | 'one_acknowledgement' | 'silent_after_acknowledgement' | 'levels_in_order';
  title: string;
}

function isDeliveredOrVisible(
  alert: Alert,
  audit: AuditEntry[],
  deliveries: Delivery[],
  isDelivered: boolean,
): boolean {
  const hasAction = (expected: AuditEntry['action']) => audit.some(({ action }) => action === expected);
  if (deliveries.some(({ status }) => status === 'pending')) return false;
  if (isDelivered || alert.status !== 'open' || hasAction('summarized')) return true;
  return hasAction('delivery_failed') && hasAction('widened') && hasAction('undeliverable');
}

/** Each level follows the one before it, and no sooner than that level's target time. */
function hasLevelsInOrder(alert: Alert, audit: AuditEntry[]): boolean {
  const escalations = audit.filter(({ action }) => action === 'escalated');
  return (
    escalations.length === alert.escalationLevel - 1 &&
    escalations.every(({ level, at }, index) => {
      const previousAt = escalations[index - 1]?.at ?? alert.createdAt;
      const { targetMinutes } = getEscalationLevel(alert.escalationLevels, index + 1);
      return level === index + 2 && at.getTime() - previousAt.getTime() >= targetMinutes * MINUTE_MS;
    })
  );
}

async function checkAlert(db: Database, alert: Alert, observations: Observations): Promise<Violation[]> {
  const [audit, deliveries] = await Promise.all([
    db.query(getAuditCollection(alert.teamId, alert.id), (query) => query.orderBy('at')),
    db.query(getDeliveriesCollection(alert.teamId, alert.id)),
  ]);
  const checks: [Violation['invariant'], boolean][] = [
    [
      'delivered_or_visible',
      isDeliveredOrVisible(alert, audit, deliveries, observations.deliveredAlertIds.has(alert.id)),
    ],
    ['one_acknowledgement', audit.filter(({ action }) => action === 'acknowledged').length <= 1],
    ['silent_after_acknowledgement', !observations.lateAlertIds.has(alert.id)],
    ['levels_in_order', hasLevelsInOrder(alert, audit)],
  ];
  return checks.filter(([, isSatisfied]) => !isSatisfied).map(([invariant]) => ({ invariant, title: alert.title }));
}

/** Call this once the faults have stopped and the scheduler has had time to catch up. */
export async function findViolations(db: Database, teamId: string, observations: Observations): Promise<Violation[]> {
  const alerts = await db.query(getAlertsCollection(teamId));
  const violations: Violation[] = observations.acceptedTitles
    .filter((title) => alerts.filter((alert) => alert.title === title).length !== 1)
    .map((title) => ({ invariant: 'stored_once', title }));
  for (const alert of alerts) violations.push(...(await checkAlert(db, alert, observations)));
  return violations;
}
