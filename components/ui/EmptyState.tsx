import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppTheme } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';
import type { Tone } from '@/lib/theme/tones';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

// Narrow enough to clear a Fab on a 390-point screen.
const MESSAGE_WIDTH = 240;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone = 'neutral', action }: EmptyStateProps) {
  const { tint, pill, border } = useAppTheme().tones[tone];
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="sm" align="center" justify="center" style={styles.container}>
      <View style={[styles.outerRing, { backgroundColor: tint }]}>
        <View style={[styles.innerRing, { backgroundColor: pill, borderColor: border }]}>
          <Icon name={icon} size={32} color={tone} />
        </View>
      </View>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text variant="bodySmall" color="textMuted" align="center" style={{ maxWidth: MESSAGE_WIDTH * fontScale }}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  outerRing: { padding: spacing.md, marginBottom: spacing.sm, borderRadius: radii.full },
  innerRing: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
