import { ScrollView } from 'react-native';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';
import { Button } from './Button';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  onConfirm,
  onDismiss,
}: ConfirmDialogProps) {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Overlay title={title} position="center" onDismiss={onDismiss} panelStyle={styles.dialog}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </ScrollView>
      <Row isWrapping>
        <Button label={cancelLabel} variant="secondary" onPress={onDismiss} style={styles.button} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'critical' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
          style={styles.button}
        />
      </Row>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    gap: 20,
    margin: spacing.xl,
    padding: 20,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
