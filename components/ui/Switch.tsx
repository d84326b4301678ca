import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playHaptic } from '@/lib/haptics';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, motion, radii } from '@/lib/theme/tokens';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
  accessibilityHint?: string;
  /** Drawn before the track, inside the same touch target. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Switch({ label, value, onValueChange, isDisabled, accessibilityHint, children, style }: SwitchProps) {
  const styles = useStyles();

  function toggleValue() {
    playHaptic('light');
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled}
      onPress={toggleValue}
      style={[styles.target, style]}
    >
      {children}
      <View style={isDisabled && styles.disabled}>
        <SwitchTrack value={value} />
      </View>
    </Touchable>
  );
}

function SwitchTrack({ value }: { value: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.fastMs }) }],
  }));
  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  target: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET },
  disabled: { opacity: DISABLED_OPACITY },
  track: { width: 46, height: 28, padding: 3, borderRadius: radii.full, backgroundColor: colors.controlTrack },
  activeTrack: { backgroundColor: tones.success.fill },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.onFill },
}));
