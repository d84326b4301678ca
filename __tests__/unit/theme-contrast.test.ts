import { darkPalette, lightPalette } from '@/lib/theme/palettes';
import { AVATAR_COLORS, DUTY_GRADIENT, FORMER_MEMBER_COLOR } from '@/lib/theme/tokens';
import { createTones } from '@/lib/theme/tones';

const MIN_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
] as const)('%s scheme', (scheme, palette) => {
  const { background, card, muted, header, text, textMuted, link, primary, onPrimary, onFill } = palette;
  const pairs: [description: string, foreground: string, background: string][] = [
    ['onPrimary on primary', onPrimary, primary],
  ];

  for (const [surfaceName, surface] of Object.entries({ background, card, muted, header })) {
    for (const [colorName, color] of Object.entries({ text, textMuted, link })) {
      pairs.push([`${colorName} on ${surfaceName}`, color, surface]);
    }
  }
  for (const [toneName, tone] of Object.entries(createTones(scheme, palette))) {
    for (const [surfaceName, surface] of Object.entries({
      background,
      card,
      muted,
      tint: tone.tint,
      pill: tone.pill,
    })) {
      pairs.push([`${toneName} text on ${surfaceName}`, tone.text, surface]);
    }
    pairs.push(
      [`onFill on ${toneName} fill`, onFill, tone.fill],
      [`textMuted on ${toneName} tint`, textMuted, tone.tint],
      [`textMuted on ${toneName} header`, textMuted, tone.header],
    );
  }
  for (const color of [...AVATAR_COLORS, FORMER_MEMBER_COLOR, ...DUTY_GRADIENT])
    pairs.push([`onFill on ${color}`, onFill, color]);

  test.each(pairs)('%s has a contrast of at least 4.5', (_description, foreground, surface) => {
    expect(getContrast(foreground, surface)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
