import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useContentColor, type ContentColor } from '@/lib/theme/content-color';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, radii, spacing } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  critical: 'onFill',
  success: 'onFill',
  destructive: 'critical',
  text: 'link',
} satisfies Record<string, ContentColor>;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isLoading?: boolean;
}

interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS;
  size?: 'medium' | 'large';
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const variantStyles = useVariantStyles();
  const color = LABEL_COLORS[variant];
  const spinnerColor = useContentColor(color);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], variantStyles[variant], isDisabled && styles.disabled, style]}
    >
      {isLoading ? <ActivityIndicator color={spinnerColor} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="bodyStrong" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  medium: { minHeight: MIN_TOUCH_TARGET },
  large: { minHeight: 52 },
  disabled: { opacity: DISABLED_OPACITY },
});

const useVariantStyles = createThemedStyles(({ colors, tones }) => ({
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.muted, borderWidth: 1, borderColor: colors.border },
  critical: { backgroundColor: tones.critical.fill },
  success: { backgroundColor: tones.success.fill },
  destructive: { backgroundColor: tones.critical.pill },
  text: { paddingHorizontal: spacing.sm },
}));
