import { Card, type IconName, Section, Timeline, type TimelineItem } from '@/components/ui';
import type { EscalationPolicy } from '@/domain/escalation-policy';
import { useMembers } from '@/hooks/session/useMembers';
import { useSession } from '@/hooks/session/useSession';
import { getPolicyTimeline, type PolicyStep } from '@/lib/policy/policy-timeline';

const LEVEL_ICONS: IconName[] = [
  'numeric-1-circle',
  'numeric-2-circle',
  'numeric-3-circle',
  'numeric-4-circle',
  'numeric-5-circle',
];

function getAppearance({ kind }: PolicyStep, index: number): Pick<TimelineItem, 'icon' | 'tone'> {
  if (kind === 'repeat') return { icon: 'repeat', tone: 'neutral' };
  if (kind === 'exhausted') return { icon: 'account-alert', tone: 'critical' };
  return { icon: LEVEL_ICONS[index] ?? 'arrow-up', tone: index === 0 ? 'info' : 'major' };
}

export function PolicyPreview({ policy }: { policy: EscalationPolicy }) {
  const { plan } = useSession().team;
  const { members } = useMembers();
  const items = getPolicyTimeline(policy, { plan, members }).map((step, index) => ({
    id: String(index),
    title: step.title,
    detail: step.detail,
    ...getAppearance(step, index),
  }));
  return (
    <Section
      title="If nobody acknowledges"
      footer="When a level can reach nobody, Rousewell tries other people at once."
    >
      <Card style={{ paddingBottom: 0 }}>
        <Timeline items={items} />
      </Card>
    </Section>
  );
}
