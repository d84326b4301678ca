import { useEffect } from 'react';
import {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '@/lib/theme/tokens';

/** Returns a style whose opacity oscillates between 1 and `minOpacity`. With Reduce Motion it stays at 1. */
export function usePulse(minOpacity: number) {
  const opacity = useSharedValue(1);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(minOpacity, { duration: motion.pulseMs / 2 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, minOpacity, opacity]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
