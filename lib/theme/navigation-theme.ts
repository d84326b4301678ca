import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { AppTheme } from './theme';

export function getNavigationTheme({ dark, colors, tones }: AppTheme): Theme {
  const { primary, background, card, text, border } = colors;
  return {
    ...DefaultTheme,
    dark,
    colors: { primary, background, card, text, border, notification: tones.critical.fill },
  };
}
