import { type Channel, CHANNELS } from '@/domain/channel';
import type { DeliveryFailure } from '@/domain/delivery';
import type { Device } from '@/domain/device';
import type { Member } from '@/domain/member';
import { isChannelInPlan } from '@/domain/plan';
import type { Team } from '@/domain/team';

/** A member to reach on one channel. */
export interface Target {
  member: Member;
  channel: Channel;
}

/** Where a target's message goes: `to` is a push token or a phone number. */
export interface Destination extends Target {
  to: string;
  device: Device | null;
}

export function getTargetKey({ member, channel }: Target): string {
  return `${member.id}-${channel}`;
}

export function getTargets(members: readonly Member[], channels: readonly Channel[]): Target[] {
  return members.flatMap((member) => [...new Set(channels)].map((channel) => ({ member, channel })));
}

function findChannelFailure(team: Team, { member, channel }: Target): DeliveryFailure | null {
  if (channel === 'push') return null;
  if (!isChannelInPlan(team.plan, channel)) return 'not_in_plan';
  return (channel === 'sms' ? member.smsEnabled : member.voiceEnabled) ? null : 'channel_disabled';
}

/** Like `getTargets`, without the channels that the plan or the member excludes. */
export function getEnabledTargets(
  team: Team,
  members: readonly Member[],
  channels: readonly Channel[] = CHANNELS,
): Target[] {
  return getTargets(members, channels).filter((target) => findChannelFailure(team, target) === null);
}

export type TargetResolution =
  { status: 'reachable'; destinations: Destination[] } | { status: 'unreachable'; failure: DeliveryFailure };

/** `devices` may include those of other members. */
export function resolveTarget(team: Team, target: Target, devices: readonly Device[]): TargetResolution {
  const { member, channel } = target;
  const failure = findChannelFailure(team, target);
  if (failure) return { status: 'unreachable', failure };

  if (channel !== 'push') {
    return member.phone
      ? { status: 'reachable', destinations: [{ member, channel, to: member.phone, device: null }] }
      : { status: 'unreachable', failure: 'no_phone_number' };
  }
  const ownDevices = devices.filter(({ userId }) => userId === member.id);
  const destinations = ownDevices.flatMap((device) =>
    device.pushToken === null ? [] : [{ member, channel, to: device.pushToken, device }],
  );
  if (destinations.length > 0) return { status: 'reachable', destinations };
  return { status: 'unreachable', failure: ownDevices.length > 0 ? 'notifications_denied' : 'no_device' };
}
