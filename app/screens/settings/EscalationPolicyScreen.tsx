import { PolicyEditor } from '@/components/policy/PolicyEditor';
import { PolicyPreview } from '@/components/policy/PolicyPreview';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Banner, ListGroup, ListRow, Section, StackScreen } from '@/components/ui';
import { useSession } from '@/hooks/session/useSession';
import { describeReminder, describeSeverities } from '@/lib/policy/policy-timeline';

const TITLE = 'Escalation policy';

export function EscalationPolicyScreen() {
  const { team, isManager } = useSession();
  if (isManager) return <PolicyEditor title={TITLE} />;

  const policy = team.escalationPolicy;
  return (
    <StackScreen title={TITLE} banner={<OfflineBanner />}>
      <Banner tone="neutral" icon="lock-outline" title="Only managers can change this" />
      <PolicyPreview policy={policy} />
      <Section title="Rules">
        <ListGroup>
          <ListRow icon="trending-up" title="Alerts that escalate" subtitle={describeSeverities(policy)} />
          <ListRow icon="bell-ring-outline" title="After acknowledging" subtitle={describeReminder(policy)} />
        </ListGroup>
      </Section>
    </StackScreen>
  );
}
