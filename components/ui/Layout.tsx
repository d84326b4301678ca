import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type Spacing } from '@/lib/theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Fills the free space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...viewProps }: ColumnProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[layout, isFlexible && { flex: 1 }, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...columnProps
}: ColumnProps & { isWrapping?: boolean }) {
  const direction: ViewStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} {...columnProps} style={[direction, style]} />;
}
