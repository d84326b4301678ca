import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({ isVisible, title, onDismiss, footer, children }: BottomSheetProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <Overlay
      title={title}
      position="flex-end"
      onDismiss={onDismiss}
      panelStyle={[styles.sheet, { paddingBottom: Math.max(bottom, spacing.lg) }]}
    >
      <Row justify="space-between" style={styles.header}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <IconButton icon="close" label="Dismiss" color="textMuted" onPress={onDismiss} />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      ) : null}
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
