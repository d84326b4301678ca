import type { Alert } from '@/domain/alert';
import type { AuditAction } from '@/domain/audit-entry';
import type { Delivery } from '@/domain/delivery';
import type { Transaction } from '../../db/transaction';
import { addAuditEntry } from '../alerts/audit';

const ACTION_BY_STATUS: Partial<Record<Delivery['status'], AuditAction>> = {
  sent: 'notified',
  summarized: 'summarized',
  failed: 'delivery_failed',
};

/** Adds one entry per result and channel. A repeat that works shows in the deliveries only, to keep the trail short. */
export function auditDeliveries(transaction: Transaction, alert: Alert, deliveries: readonly Delivery[]): void {
  const groups = new Map<string, { first: Delivery; userIds: Set<string> }>();
  for (const delivery of deliveries) {
    const key = [delivery.status, delivery.channel, delivery.failure].join();
    const group = groups.get(key) ?? { first: delivery, userIds: new Set() };
    groups.set(key, group);
    group.userIds.add(delivery.userId);
  }
  for (const { first, userIds } of groups.values()) {
    const { status, channel, reason, failure } = first;
    const action = ACTION_BY_STATUS[status];
    if (!action || (reason === 'repeat' && status !== 'failed')) continue;
    addAuditEntry(transaction, alert, {
      action,
      channel,
      reason,
      failure: failure ?? undefined,
      userIds: [...userIds],
    });
  }
}
