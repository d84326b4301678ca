export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { chip: 8, tile: 12, card: 16, sheet: 20, full: 999 } as const;

export const motion = { fastMs: 150, slowMs: 350, pulseMs: 1000, highlightMs: 5000 } as const;

export const MIN_TOUCH_TARGET = 44;
export const DISABLED_OPACITY = 0.5;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4 },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: -0.1 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400', letterSpacing: 0 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600', letterSpacing: 0 },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: '400', letterSpacing: 0 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400', letterSpacing: 0 },
  overline: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0.6, textTransform: 'uppercase' },
} as const;

export const DUTY_GRADIENT = ['#047857', '#064e3b'] as const;

export const AVATAR_COLORS = [
  '#4f46e5',
  '#0e7490',
  '#be185d',
  '#4d7c0f',
  '#b45309',
  '#86198f',
  '#0369a1',
  '#78350f',
] as const;
export const FORMER_MEMBER_COLOR = '#475569';
