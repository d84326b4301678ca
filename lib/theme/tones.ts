import { mixColors } from './mix-colors';
import type { Palette } from './palettes';

const TONE_HUES = {
  critical: { light: '#b91c1c', dark: '#f87171', fill: '#dc2626', gradient: ['#ef4444', '#b91c1c'] },
  major: { light: '#b45309', dark: '#fbbf24', fill: '#b45309', gradient: ['#f59e0b', '#b45309'] },
  info: { light: '#1d4ed8', dark: '#60a5fa', fill: '#2563eb', gradient: ['#3b82f6', '#1d4ed8'] },
  success: { light: '#047857', dark: '#34d399', fill: '#047857', gradient: ['#10b981', '#047857'] },
  neutral: { light: '#475569', dark: '#94a3b8', fill: '#475569', gradient: ['#64748b', '#334155'] },
} as const;

/** Every severity is also a tone. */
export type Tone = keyof typeof TONE_HUES;

export function createTones(scheme: 'light' | 'dark', palette: Palette) {
  // Tints are opaque, so that the contrast of their text does not depend on what lies behind them.
  const tintBase = scheme === 'dark' ? palette.background : palette.card;

  function createTone(tone: Tone) {
    const { fill, gradient, [scheme]: text } = TONE_HUES[tone];
    const [accent] = gradient;
    return {
      text,
      fill,
      accent,
      gradient,
      tint: mixColors(accent, tintBase, 0.08),
      pill: mixColors(accent, palette.card, 0.12),
      border: mixColors(accent, palette.card, 0.19),
      header: mixColors(fill, palette.background, scheme === 'dark' ? 0.45 : 0.24),
      glow: `${accent}40`,
    };
  }

  return {
    critical: createTone('critical'),
    major: createTone('major'),
    info: createTone('info'),
    success: createTone('success'),
    neutral: createTone('neutral'),
  };
}
