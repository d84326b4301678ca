import { ActivityIndicator } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon, Touchable } from '@/components/ui';
import type { DutyToggle } from '@/hooks/duty/useDutyToggle';
import { playHaptic } from '@/lib/haptics';
import { lightTheme } from '@/lib/theme/theme';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { MIN_TOUCH_TARGET, motion, radii, spacing } from '@/lib/theme/tokens';

const TRACK_WIDTH = 76;
const THUMB_SIZE = MIN_TOUCH_TARGET - 2 * spacing.xs;
const THUMB_TRAVEL = TRACK_WIDTH - MIN_TOUCH_TARGET;

/** The large switch of the duty card. */
export function DutySwitch({ duty }: { duty: DutyToggle }) {
  const styles = useStyles();
  const { isToggledOn, isOnDuty, isPending } = duty;
  const tone = isToggledOn ? 'success' : 'neutral';
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isToggledOn ? THUMB_TRAVEL : 0, { duration: motion.fastMs }) }],
  }));

  function toggleDuty() {
    playHaptic('light');
    duty.toggle();
  }

  return (
    <Touchable
      role="switch"
      aria-label="Duty"
      aria-checked={isToggledOn}
      aria-busy={isPending}
      onPress={toggleDuty}
      style={[styles.track, isOnDuty && styles.trackOnFill]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]}>
        {/* The thumb is white in both colour schemes. */}
        <ThemeProvider theme={lightTheme}>
          {isPending ? <ActivityIndicator color={lightTheme.tones[tone].text} /> : <Icon name="power" color={tone} />}
        </ThemeProvider>
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: TRACK_WIDTH, padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.controlTrack },
  trackOnFill: { backgroundColor: colors.onFillTrack },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onFill,
  },
}));
