import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useContentColor, type ContentColor } from '@/lib/theme/content-color';
import { typography } from '@/lib/theme/tokens';

interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: keyof typeof typography;
  color?: ContentColor;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, so that a timer does not jitter. */
  isTabular?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, isTabular, style, ...textProps }: TextProps) {
  const colorStyle = { color: useContentColor(color) };
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        colorStyle,
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
