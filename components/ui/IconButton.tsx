import { ActivityIndicator } from 'react-native';
import { useContentColor, type ContentColor } from '@/lib/theme/content-color';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, radii } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'muted' | 'primary';
  shape?: 'circle' | 'square';
  color?: ContentColor;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  shape = 'circle',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  isLoading = false,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  const spinnerColor = useContentColor(color);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], styles[shape], isDisabled && styles.disabled]}
    >
      {isLoading ? (
        <ActivityIndicator color={spinnerColor} />
      ) : (
        <Icon name={icon} color={color} size={variant === 'plain' ? 24 : 22} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  plain: { backgroundColor: colors.transparent },
  muted: { backgroundColor: colors.muted },
  primary: { backgroundColor: colors.primary },
  circle: { borderRadius: radii.full },
  square: { borderRadius: radii.tile },
  disabled: { opacity: DISABLED_OPACITY },
}));
