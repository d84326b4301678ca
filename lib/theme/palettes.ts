const sharedColors = {
  onFill: '#ffffff',
  onFillTrack: '#ffffff40',
  transparent: 'transparent',
};

export const lightPalette = {
  ...sharedColors,
  background: '#f8fafc',
  card: '#ffffff',
  text: '#020817',
  textMuted: '#475569',
  primary: '#0f172a',
  onPrimary: '#f8fafc',
  muted: '#f1f5f9',
  border: '#e2e8f0',
  controlTrack: '#cbd5e1',
  link: '#1d4ed8',
  header: '#e2e5ea',
  pressed: '#64748b33',
  backdrop: '#02081780',
  shadow: '#02081740',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...sharedColors,
  background: '#020817',
  card: '#0f172a',
  text: '#f8fafc',
  textMuted: '#94a3b8',
  primary: '#f8fafc',
  onPrimary: '#0f172a',
  muted: '#1e293b',
  border: '#1e293b',
  controlTrack: '#475569',
  link: '#60a5fa',
  header: '#1b2130',
  pressed: '#94a3b833',
  backdrop: '#000000b3',
  shadow: '#00000080',
};
