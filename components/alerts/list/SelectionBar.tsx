import { Button, Column, IconButton, Row, Text } from '@/components/ui';
import type { useAlertSelection } from '@/hooks/alerts/useAlertSelection';
import { useAlertViews } from '@/hooks/alerts/useAlertViews';
import { useStatusChange } from '@/hooks/alerts/useStatusChange';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { spacing } from '@/lib/theme/tokens';

interface SelectionBarProps {
  selection: ReturnType<typeof useAlertSelection>;
  onRequestClose: (alertIds: string[]) => void;
}

export function SelectionBar({
  selection: { selectedAlerts, selectAll, clearSelection },
  onRequestClose,
}: SelectionBarProps) {
  const styles = useStyles();
  const changeStatus = useStatusChange();
  const views = useAlertViews(selectedAlerts);
  const acknowledgeableIds = views.filter((view) => view.canAcknowledge).map(({ alert }) => alert.id);
  const closableIds = views.filter((view) => view.canClose).map(({ alert }) => alert.id);

  function acknowledgeSelection() {
    changeStatus('acknowledge', acknowledgeableIds);
    clearSelection();
  }

  return (
    <Column gap="xs" style={styles.bar}>
      <Row gap="xs" style={styles.heading}>
        <IconButton icon="close" label="Cancel selection" onPress={clearSelection} />
        <Column isFlexible>
          <Text variant="bodyStrong" aria-live="polite">{`${selectedAlerts.length} selected`}</Text>
        </Column>
        <Button label="Select all" variant="text" onPress={selectAll} />
      </Row>
      <Row isWrapping>
        {acknowledgeableIds.length > 0 && (
          <Button
            label={`Acknowledge ${acknowledgeableIds.length}`}
            icon="check-bold"
            variant="critical"
            size="large"
            onPress={acknowledgeSelection}
            style={styles.button}
          />
        )}
        <Button
          label={`Close ${closableIds.length}`}
          variant="secondary"
          size="large"
          isDisabled={closableIds.length === 0}
          onPress={() => onRequestClose(closableIds)}
          style={styles.button}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  heading: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  button: { flexGrow: 1 },
}));
