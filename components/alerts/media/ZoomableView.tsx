import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. A pinch or a double tap zooms `children`, and a drag moves them. */
export function ZoomableView({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function limitOffset(distance: number, size: number): number {
    'worklet';
    const maxDistance = (size * (scale.get() - 1)) / 2;
    return clamp(distance, -maxDistance, maxDistance);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set({ x: limitOffset(x + changeX, width), y: limitOffset(y + changeY, height) });
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offset.get().x, width) },
      { translateY: limitOffset(offset.get().y, height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
