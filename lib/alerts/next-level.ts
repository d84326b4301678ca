import type { Alert } from '@/domain/alert';
import { CHANNEL_LABELS } from '@/domain/channel';
import { getEscalationLevel, hasNextLevel } from '@/domain/escalation-policy';
import { isChannelInPlan, type Plan } from '@/domain/plan';
import { previewRecipientIds, type Roster } from '@/domain/recipient-preview';
import { formatList } from '@/domain/text';
import type { MemberNames } from './member-names';

/** Predicts what happens at `escalationTime`. */
export function describeNextLevel(
  alert: Alert,
  escalationTime: Date,
  roster: Roster & { plan: Plan },
  names: MemberNames,
): string {
  if (!hasNextLevel(alert.escalationLevels, alert.escalationLevel))
    return 'Next: managers are told that nobody answered';
  const { recipientSelector, channels } = getEscalationLevel(alert.escalationLevels, alert.escalationLevel + 1);
  const userIds = previewRecipientIds(recipientSelector, alert.audience, roster, escalationTime);
  if (userIds.length === 0) return 'Next: other teammates, since that level has nobody';

  const isWholeTeam = userIds.length === roster.members.length && userIds.length > 2;
  const channelLabels = channels
    .filter((channel) => isChannelInPlan(roster.plan, channel))
    .map((channel) => CHANNEL_LABELS[channel]);
  return `Next: ${isWholeTeam ? 'the whole team' : names.listNames(userIds)}, by ${formatList(channelLabels) || CHANNEL_LABELS.push}`;
}
