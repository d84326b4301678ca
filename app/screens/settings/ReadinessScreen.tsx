import { ManualChecks } from '@/components/readiness/ManualChecks';
import { ReadinessCheckRow } from '@/components/readiness/ReadinessCheckRow';
import { ReadinessHeader } from '@/components/readiness/ReadinessHeader';
import { TestAlertPanel } from '@/components/readiness/TestAlertPanel';
import { ErrorState, ListGroup, Section, SkeletonList, StackScreen } from '@/components/ui';
import { usePushReadiness } from '@/hooks/phone/phone-queries';
import { useReadiness } from '@/hooks/readiness/useReadiness';
import { useReadinessFix } from '@/hooks/readiness/useReadinessFix';
import { createSettingsFix } from '@/lib/readiness/readiness-checks';

const TITLE = 'Phone readiness';

export function ReadinessScreen() {
  const readiness = useReadiness();
  const { isError, refetch } = usePushReadiness();
  const applyFix = useReadinessFix();

  if (readiness.checks.length === 0) {
    return (
      <StackScreen title={TITLE}>
        {isError ? (
          <ErrorState
            title="Couldn't check this phone"
            message="Your phone's notification settings could not be read."
            onRetry={() => void refetch()}
          />
        ) : (
          <SkeletonList rowCount={5} />
        )}
      </StackScreen>
    );
  }
  return (
    <StackScreen title={TITLE} footer={<TestAlertPanel />}>
      <ReadinessHeader readiness={readiness} />
      <Section title="Checks">
        <ListGroup>
          {readiness.checks.map((check) => (
            <ReadinessCheckRow key={check.id} check={check} onFix={applyFix} />
          ))}
        </ListGroup>
      </Section>
      <ManualChecks onOpenSettings={(setting) => applyFix(createSettingsFix(setting))} />
    </StackScreen>
  );
}
