import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

export type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Tracks whether a scroll view's vertical offset exceeds `threshold`, and re-renders only when that changes. */
export function useIsScrolled(threshold: number): [boolean, ScrollHandler] {
  const [isScrolled, setIsScrolled] = useState(false);
  return [isScrolled, ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > threshold)];
}
