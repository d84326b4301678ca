import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/lib/navigation/useBackButton';
import { useIsScreenFocused } from '@/lib/navigation/useIsScreenFocused';
import { useAppTheme } from '@/lib/theme/theme';
import { motion, spacing } from '@/lib/theme/tokens';

const SLIDE_DISTANCE = 48;

interface OverlayProps {
  title: string;
  position: 'center' | 'flex-end';
  onDismiss: () => void;
  panelStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A modal panel over a backdrop. It is a portal and not a native modal, because iOS cannot present a system picker or
 * a second modal while a native modal is closing.
 */
export function Overlay({ title, position, onDismiss, panelStyle, children }: OverlayProps) {
  const { backdrop } = useAppTheme().colors;
  const { top } = useSafeAreaInsets();
  // A notification can open another alert, and a dialog about this one must not appear to be about that one.
  const isFocused = useIsScreenFocused();
  const progress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }] }));

  useEffect(() => progress.set(withTiming(1, { duration: motion.fastMs })), [progress]);

  // A keyboard that is already open would cover the panel. This runs before a field in the panel takes the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useBackButton(onDismiss);

  return (
    <Portal>
      <View aria-modal onAccessibilityEscape={onDismiss} style={[StyleSheet.absoluteFill, !isFocused && styles.hidden]}>
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }, backdropStyle]} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { justifyContent: position, paddingTop: top + spacing.xl }]}
        >
          <Pressable aria-hidden onPress={onDismiss} style={StyleSheet.absoluteFill} />
          <Animated.View role="dialog" aria-label={`${title} dialog`} style={[styles.panel, panelStyle, slideStyle]}>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  container: { flex: 1 },
  panel: { flexShrink: 1 },
});
