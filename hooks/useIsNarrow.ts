import { useWindowDimensions } from 'react-native';

/** True if the window, measured in points of unscaled text, is narrower than `minWidth`. */
export function useIsNarrow(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
