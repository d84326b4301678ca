import { CHANNEL_LABELS, CHANNELS } from '@/domain/channel';
import {
  type EscalationLevel,
  type EscalationPolicy,
  getEscalationLevel,
  getRecipientSelectors,
  MAX_REPEAT_COUNT,
  type RecipientSelector,
} from '@/domain/escalation-policy';
import type { Member } from '@/domain/member';
import { isChannelInPlan, type Plan } from '@/domain/plan';
import { SEVERITIES, SEVERITY_LABELS } from '@/domain/severity';
import { formatCount, formatList } from '@/domain/text';
import { formatMinutes } from '@/lib/format/duration';
import { capitalize } from '@/lib/format/words';

const MAX_NAME_COUNT = 3;

type NamedMember = Pick<Member, 'id' | 'displayName'>;

interface PolicyContext {
  plan: Plan;
  /** The active members. */
  members: readonly NamedMember[];
}

export interface PolicyStep {
  kind: 'level' | 'repeat' | 'exhausted';
  title: string;
  detail: string;
}

export const RECIPIENT_LABELS: Record<RecipientSelector['type'], string> = {
  audience: 'whoever is on duty',
  backup: 'the backup shift',
  members: 'chosen members',
  managers: 'the managers',
  team: 'the whole team',
};

function listRecipients(selector: RecipientSelector, members: readonly NamedMember[]): string[] {
  if (selector.type !== 'members') return [RECIPIENT_LABELS[selector.type]];
  const names = members.filter(({ id }) => selector.userIds.includes(id)).map(({ displayName }) => displayName);
  if (names.length === 0) return ['members who have left'];
  return names.length > MAX_NAME_COUNT ? [formatCount(names.length, 'chosen member')] : names;
}

export function describeRecipients(selectors: RecipientSelector[], members: readonly NamedMember[]): string {
  const teamSelector = selectors.find(({ type }) => type === 'team');
  const distinctSelectors = teamSelector ? [teamSelector] : selectors;
  return capitalize(formatList(distinctSelectors.flatMap((selector) => listRecipients(selector, members))));
}

function describeChannels({ channels }: EscalationLevel, plan: Plan): string {
  const usedChannels = CHANNELS.filter((channel) => channels.includes(channel) && isChannelInPlan(plan, channel));
  if (usedChannels.length > 0) return `by ${formatList(usedChannels.map((channel) => CHANNEL_LABELS[channel]))}`;
  return channels.length > 0 ? 'by push, as the chosen channels are not in your plan' : 'with no channel chosen';
}

function sumMinutes(levels: readonly EscalationLevel[]): number {
  return levels.reduce((sum, { targetMinutes }) => sum + targetMinutes, 0);
}

/** What happens to an alert that nobody acknowledges, in order. */
export function getPolicyTimeline({ levels, severities }: EscalationPolicy, context: PolicyContext): PolicyStep[] {
  const levelSteps = levels.map((level, index): PolicyStep => {
    const recipients = describeRecipients(getRecipientSelectors(levels, level.level), context.members);
    return {
      kind: 'level',
      title: index === 0 ? 'At once' : `After ${formatMinutes(sumMinutes(levels.slice(0, index)))}`,
      detail: `${recipients}, ${describeChannels(level, context.plan)}`,
    };
  });
  if (severities.length === 0) return levelSteps.slice(0, 1);

  const { targetMinutes } = getEscalationLevel(levels, levels.length);
  return [
    ...levelSteps,
    {
      kind: 'repeat',
      title: `Then every ${formatMinutes(targetMinutes)}`,
      detail: `Level ${levels.length} again, up to ${MAX_REPEAT_COUNT} times`,
    },
    {
      kind: 'exhausted',
      title: `After ${formatMinutes(sumMinutes(levels) + MAX_REPEAT_COUNT * targetMinutes)}`,
      detail: 'The managers are told that nobody responded',
    },
  ];
}

export function describeSeverities({ severities }: EscalationPolicy): string {
  const labels = SEVERITIES.filter((severity) => !severities.includes(severity)).map((severity) =>
    SEVERITY_LABELS[severity].toLowerCase(),
  );
  if (labels.length === 0) return 'Every alert escalates.';
  return `${capitalize(formatList(labels))} alerts notify level 1 only, and do not escalate.`;
}

export function describeReminder({ acknowledgedReminderMinutes: minutes }: EscalationPolicy): string {
  return minutes === null
    ? 'Nobody is reminded of an alert that stays acknowledged.'
    : `Whoever has the alert is reminded if it is not closed within ${formatMinutes(minutes)}.`;
}
