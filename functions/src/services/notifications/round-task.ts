import { addMilliseconds } from 'date-fns/addMilliseconds';
import { getAlertsCollection, getDeliveriesCollection, teamsCollection } from '@/domain/collections';
import type { Delivery } from '@/domain/delivery';
import { type Device, getDeviceTag } from '@/domain/device';
import type { Member } from '@/domain/member';
import type { Team } from '@/domain/team';
import { LEASE_MS } from '../../tasks/retried-task';
import { implementTask, scheduleTask } from '../../tasks/task';
import { listDevices } from '../devices/devices';
import { getActiveMembers } from '../teams/members';
import { getRoundTaskKey, isNotificationRelevant, roundTaskType } from './round';
import { type PlannedDelivery, sendRound } from './send-round';
import { resolveTarget } from './targets';

/** Resolves the destination again: since the first attempt, the member or the phone may have gone. */
function planRetry(delivery: Delivery, team: Team, members: Member[], devices: Device[]): PlannedDelivery {
  const member = members.find(({ id }) => id === delivery.userId);
  if (!member) return { delivery: { ...delivery, status: 'cancelled' } };

  const resolution = resolveTarget(team, { member, channel: delivery.channel }, devices);
  if (resolution.status === 'unreachable') {
    return { delivery: { ...delivery, status: 'failed', failure: resolution.failure } };
  }
  const destination = resolution.destinations.find(({ device }) => getDeviceTag(device) === delivery.deviceTag);
  return destination
    ? { delivery, destination }
    : { delivery: { ...delivery, status: 'failed', failure: 'no_device' } };
}

/** Sends the deliveries that a temporary failure or a crash left pending. */
export const roundTaskHandler = implementTask(roundTaskType, async ({ transaction, payload: round }) => {
  const deliveriesCollection = getDeliveriesCollection(round.teamId, round.alertId);
  const [team, alert, deliveries] = await Promise.all([
    transaction.getRequired(teamsCollection, round.teamId),
    transaction.getRequired(getAlertsCollection(round.teamId), round.alertId),
    transaction.getMany(deliveriesCollection, round.pendingDeliveryIds),
  ]);
  if (!isNotificationRelevant(alert, round.reason)) {
    for (const { id } of deliveries) transaction.update(deliveriesCollection, id, { status: 'cancelled' });
    return;
  }

  const userIds = [...new Set(deliveries.map(({ userId }) => userId))];
  const [members, devices] = await Promise.all([
    getActiveMembers(transaction, team.id, userIds),
    listDevices(transaction, userIds),
  ]);
  const plans = deliveries.map((delivery) => planRetry(delivery, team, members, devices));
  const dueAt = addMilliseconds(transaction.now, LEASE_MS);
  scheduleTask(transaction, roundTaskType, { key: getRoundTaskKey(round), dueAt, payload: round });
  transaction.afterCommit((context) => sendRound(context, alert, round, plans));
});
