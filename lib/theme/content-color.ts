import { useAppTheme } from './theme';
import type { Tone } from './tones';

/** The colours that text and icons may have. */
export type ContentColor = 'text' | 'textMuted' | 'link' | 'onFill' | 'onPrimary' | Tone;

export function useContentColor(color: ContentColor): string {
  const { colors, tones } = useAppTheme();
  switch (color) {
    case 'text':
    case 'textMuted':
    case 'link':
    case 'onFill':
    case 'onPrimary':
      return colors[color];
    default:
      return tones[color].text;
  }
}
