import { addDays } from 'date-fns/addDays';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Alert } from '@/domain/alert';
import { getDeliveriesCollection, teamsCollection } from '@/domain/collections';
import type { Delivery, DeliveryReason } from '@/domain/delivery';
import { type Device, getDeviceTag } from '@/domain/device';
import type { Team } from '@/domain/team';
import type { Transaction } from '../../db/transaction';
import { LEASE_MS } from '../../tasks/retried-task';
import { scheduleTask } from '../../tasks/task';
import { updateAlert } from '../alerts/alert-documents';
import { scheduleRepeat } from '../alerts/critical-repeat';
import { listDevices } from '../devices/devices';
import { getActiveMembers } from '../teams/members';
import { applyBurstLimit, preloadBurstStates } from './burst-limit';
import { auditDeliveries } from './delivery-audit';
import { getRoundTaskKey, isSeekingResponder, type Round, roundTaskType } from './round';
import { type PlannedDelivery, sendRound } from './send-round';
import { getTargetKey, getTargets, resolveTarget, type Target } from './targets';

const DELIVERY_RETENTION_DAYS = 90;

interface RoundRequest extends Pick<Round, 'reason' | 'sequence'> {
  targets: Target[];
  /** For a widened round: what the rounds before it tried. */
  earlierTargets?: Round['triedTargets'];
  /** For a critical repeat: its number, from 1. */
  repeatNumber?: number;
}

async function planDeliveries(
  transaction: Transaction,
  { team, alert, devices }: { team: Team; alert: Alert; devices: Device[] },
  { reason, sequence }: RoundRequest,
  target: Target,
): Promise<PlannedDelivery[]> {
  const createDelivery = (fields: Pick<Delivery, 'status'> & Partial<Delivery>): Delivery => ({
    id: [reason, sequence, getTargetKey(target), fields.deviceTag].filter(Boolean).join('_'),
    alertId: alert.id,
    userId: target.member.id,
    channel: target.channel,
    deviceTag: null,
    reason,
    failure: null,
    attemptCount: 0,
    createdAt: transaction.now,
    expiresAt: addDays(transaction.now, DELIVERY_RETENTION_DAYS),
    ...fields,
  });

  const resolution = resolveTarget(team, target, devices);
  if (resolution.status === 'unreachable') {
    return [{ delivery: createDelivery({ status: 'failed', failure: resolution.failure }) }];
  }
  // A summary only counts open alerts, so it cannot replace a notification that addresses one member.
  if (
    isSeekingResponder(alert, reason) &&
    (await applyBurstLimit(transaction, target, alert.severity)) === 'summarize'
  ) {
    return [{ delivery: createDelivery({ status: 'summarized' }) }];
  }
  return resolution.destinations.map((destination) => ({
    delivery: createDelivery({ status: 'pending', deviceTag: getDeviceTag(destination.device) }),
    destination,
  }));
}

function addNotifiedUserIds(transaction: Transaction, alert: Alert, deliveries: Delivery[]): Alert {
  const userIds = deliveries.filter(({ status }) => status !== 'failed').map(({ userId }) => userId);
  const notifiedUserIds = [...new Set([...alert.notifiedUserIds, ...userIds])];
  return notifiedUserIds.length > alert.notifiedUserIds.length
    ? updateAlert(transaction, alert, { notifiedUserIds })
    : alert;
}

/**
 * Stores a delivery per target and device, and sends the pending ones after the commit. The round's task is due after
 * a lease, so the scheduler sends them if this process crashes first. Resolves with the alert as it will be stored.
 */
export async function startRound(
  transaction: Transaction,
  team: Team,
  alert: Alert,
  request: RoundRequest,
): Promise<Alert> {
  const { reason, sequence, targets, earlierTargets = [], repeatNumber = 0 } = request;
  const pushUserIds = targets.filter(({ channel }) => channel === 'push').map(({ member }) => member.id);
  const [devices] = await Promise.all([
    listDevices(transaction, pushUserIds),
    preloadBurstStates(transaction, targets),
  ]);
  const plans = (
    await Promise.all(targets.map((target) => planDeliveries(transaction, { team, alert, devices }, request, target)))
  ).flat();

  const deliveries = plans.map(({ delivery }) => delivery);
  for (const delivery of deliveries) {
    transaction.set(getDeliveriesCollection(alert.teamId, alert.id), delivery);
    const isPushing = delivery.status === 'pending' && delivery.channel === 'push';
    if (isPushing) scheduleRepeat(transaction, alert, delivery.userId, repeatNumber + 1);
  }
  auditDeliveries(transaction, alert, deliveries);

  const pendingPlans = plans.filter(({ delivery }) => delivery.status === 'pending');
  const round: Round = {
    teamId: alert.teamId,
    alertId: alert.id,
    reason,
    sequence,
    pendingDeliveryIds: pendingPlans.map(({ delivery }) => delivery.id),
    hasReachedRecipient: deliveries.some(({ status }) => status === 'summarized'),
    triedTargets: [...earlierTargets, ...targets.map(({ member, channel }) => ({ userId: member.id, channel }))],
  };
  if (pendingPlans.length > 0 || !round.hasReachedRecipient) {
    const dueAt = addMilliseconds(transaction.now, LEASE_MS);
    scheduleTask(transaction, roundTaskType, { key: getRoundTaskKey(round), dueAt, payload: round });
    transaction.afterCommit((context) => sendRound(context, alert, round, pendingPlans));
  }
  return addNotifiedUserIds(transaction, alert, deliveries);
}

/** Starts a round that pushes to one member, unless that member has been removed. */
export async function pushToMember(
  transaction: Transaction,
  alert: Alert,
  userId: string,
  reason: DeliveryReason,
  repeatNumber?: number,
): Promise<Alert> {
  const [team, members] = await Promise.all([
    transaction.getRequired(teamsCollection, alert.teamId),
    getActiveMembers(transaction, alert.teamId, [userId]),
  ]);
  if (members.length === 0) return alert;
  const sequence = `${transaction.now.getTime()}-${userId}`;
  return startRound(transaction, team, alert, {
    reason,
    sequence,
    targets: getTargets(members, ['push']),
    repeatNumber,
  });
}
