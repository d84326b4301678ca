import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '@/lib/theme/theme';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/lib/theme/tokens';
import type { Tone } from '@/lib/theme/tones';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function Banner({ tone, icon, title, message, action }: BannerProps) {
  const { tint, border, text } = useAppTheme().tones[tone];
  return (
    <Row aria-live="polite" style={[styles.banner, { backgroundColor: tint, borderColor: border }]}>
      <Icon name={icon} size={20} color={tone} />
      <Column isFlexible accessible role="alert" style={styles.texts}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        )}
      </Column>
      {action && (
        <Touchable
          aria-label={action.label}
          aria-busy={action.isLoading}
          disabled={action.isLoading}
          onPress={action.onPress}
          style={styles.action}
        >
          {action.isLoading ? (
            <ActivityIndicator color={text} />
          ) : (
            <Text variant="label" color={tone} align="center">
              {action.label}
            </Text>
          )}
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md, borderRadius: radii.tile, borderWidth: 1 },
  texts: { paddingVertical: spacing.sm },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '40%',
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    marginRight: -spacing.sm,
    borderRadius: radii.chip,
  },
});
