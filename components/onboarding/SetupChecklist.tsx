import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, IconButton, ListGroup, ListRow, ProgressBar, Row, Text } from '@/components/ui';
import { useSetupDismissal } from '@/hooks/onboarding/useSetupDismissal';
import { useSetupProgress } from '@/hooks/onboarding/useSetupProgress';
import { useSession } from '@/hooks/session/useSession';
import { spacing } from '@/lib/theme/tokens';

const STEPS = [
  { id: 'member', title: 'Add a member', subtitle: 'Someone to share the duty', route: 'AddMember' },
  { id: 'source', title: 'Connect a source', subtitle: 'Let a tool send its first event', route: 'Sources' },
  { id: 'alert', title: 'Receive a test alert', subtitle: 'Check that this phone rings', route: 'Readiness' },
] as const;

function ChecklistCard({ onDismiss }: { onDismiss: () => void }) {
  const navigation = useNavigation();
  const progress = useSetupProgress();
  const doneCount = STEPS.filter(({ id }) => progress?.[id]).length;
  const isComplete = doneCount === STEPS.length;

  // A completed checklist counts as dismissed, which also ends its listeners.
  useEffect(() => {
    if (isComplete) onDismiss();
  }, [isComplete, onDismiss]);

  if (!progress || isComplete) return null;
  return (
    <ListGroup hasDividers={false}>
      <Column gap="sm" style={styles.header}>
        <Row>
          <Column isFlexible>
            <Text variant="bodyStrong" role="heading">
              Set up your team
            </Text>
            <Text variant="bodySmall" color="textMuted">{`${doneCount} of ${STEPS.length} done`}</Text>
          </Column>
          <IconButton icon="close" label="Hide the set-up checklist" color="textMuted" onPress={onDismiss} />
        </Row>
        <ProgressBar progress={doneCount / STEPS.length} label="Set-up progress" tone="success" />
      </Column>
      {STEPS.map(({ id, title, subtitle, route }) =>
        progress[id] ? (
          <ListRow key={id} title={title} value="Done" leading={<Icon name="check-circle" color="success" />} />
        ) : (
          <ListRow
            key={id}
            title={title}
            subtitle={subtitle}
            icon="circle-outline"
            onPress={() => navigation.navigate(route)}
          />
        ),
      )}
    </ListGroup>
  );
}

/** Leads a manager through the team's first steps. It renders nothing for anyone else, or once it is done. */
export function SetupChecklist() {
  const { isManager } = useSession();
  const { isDismissed, dismissSetup } = useSetupDismissal();
  return isManager && !isDismissed ? <ChecklistCard onDismiss={dismissSetup} /> : null;
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm } });
