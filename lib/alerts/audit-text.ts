import type { Alert } from '@/domain/alert';
import { type AuditEntry, SYSTEM_ACTOR_ID } from '@/domain/audit-entry';
import { CHANNEL_LABELS } from '@/domain/channel';
import type { DeliveryFailure, DeliveryReason } from '@/domain/delivery';
import { formatDateTime } from '@/lib/format/time';
import { capitalize } from '@/lib/format/words';
import type { MemberNames } from './member-names';

export const FAILURE_LABELS: Record<DeliveryFailure, string> = {
  gateway_timeout: 'The provider did not answer',
  gateway_error: 'The provider had a fault',
  rejected: 'The provider refused it',
  invalid_recipient: 'That phone or number no longer works',
  not_configured: 'This channel is not set up',
  no_device: 'Not signed in on a phone',
  notifications_denied: 'Notifications are off',
  no_phone_number: 'No phone number',
  channel_disabled: 'Turned off in Settings',
  not_in_plan: 'Not in your plan',
};

const REASON_LABELS: Partial<Record<DeliveryReason, string>> = {
  assignment: 'About the assignment',
  reminder: 'As a reminder',
};

export interface AuditContext {
  alert: Alert;
  names: MemberNames;
  /** The ids of all members, removed ones included. Any other actor is a source or the system. */
  memberIds: readonly string[];
  now: Date;
}

export interface AuditText {
  title: string;
  detail?: string;
}

/** Formats an audit entry for display to the signed-in member. */
export function describeAuditEntry(entry: AuditEntry, context: AuditContext): AuditText {
  const { alert, names, memberIds, now } = context;
  const actor = memberIds.includes(entry.actor) ? names.getName(entry.actor) : entry.actorName;
  const recipients = names.listNames(entry.userIds);
  const channel = capitalize(entry.channel === 'none' ? 'notification' : CHANNEL_LABELS[entry.channel]);
  const until = entry.until && formatDateTime(entry.until.getTime(), now.getTime());

  switch (entry.action) {
    case 'created':
      return { title: `Created by ${actor}` };
    case 'notified':
      return {
        title: `${channel} ${entry.channel === 'voice' ? 'placed' : 'sent'} to ${recipients}`,
        detail: describeNotification(entry, context),
      };
    case 'delivery_failed':
      return {
        title: `${channel} did not reach ${recipients}`,
        detail: entry.failure && FAILURE_LABELS[entry.failure],
      };
    case 'summarized':
      return { title: `${channel} to ${recipients} went into a summary`, detail: 'Many alerts arrived at once' };
    case 'fallback':
      return { title: 'Nobody was on duty, so it went to the whole team' };
    case 'widened':
      return { title: `Nobody was reached, so it tried ${recipients} in other ways` };
    case 'undeliverable':
      return { title: 'Nobody on the team could be reached' };
    case 'escalated': {
      const isRepeat = (entry.level ?? 0) > alert.escalationLevels.length;
      return {
        title: isRepeat ? 'Repeated the last level' : `Escalated to level ${entry.level}`,
        detail: entry.actor === SYSTEM_ACTOR_ID ? 'Nobody answered in time' : `By ${actor}`,
      };
    }
    case 'escalation_exhausted':
      return { title: 'Escalation ended without an answer' };
    case 'viewed':
      return { title: `Opened by ${actor}` };
    case 'acknowledged':
      return { title: `Acknowledged by ${actor}` };
    case 'assigned':
      return {
        title: entry.userIds.includes(entry.actor) ? `Taken over by ${actor}` : `Assigned to ${recipients} by ${actor}`,
      };
    case 'annotated':
      return { title: `Note added by ${actor}` };
    case 'reminder_set':
      return { title: `Reminder set by ${actor}`, detail: until && `For ${until}` };
    case 'severity_raised':
      return { title: `Raised to ${entry.severity} by ${actor}` };
    case 'suppressed':
      return { title: 'Held back for maintenance', detail: until && `Until ${until}` };
    case 'suppression_ended':
      return { title: 'Maintenance ended' };
    case 'closed':
      return { title: `Closed by ${actor}` };
  }
}

function describeNotification(
  { reason, channel, userIds }: AuditEntry,
  { alert, names }: AuditContext,
): string | undefined {
  const reasonLabel = reason && REASON_LABELS[reason];
  if (reasonLabel) return reasonLabel;
  const unviewedUserIds = userIds.filter((id) => !alert.viewedUserIds.includes(id));
  if (channel !== 'push' || alert.status !== 'open' || unviewedUserIds.length === 0) return undefined;
  return `Not opened by ${names.listNames(unviewedUserIds)}`;
}
