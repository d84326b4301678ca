import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { darkPalette, lightPalette, type Palette } from './palettes';
import { createTones } from './tones';

function createTheme(baseTheme: MD3Theme, palette: Palette) {
  const tones = createTones(baseTheme.dark ? 'dark' : 'light', palette);
  const { background, card, text, textMuted, primary, onPrimary, muted, border, backdrop, shadow } = palette;
  const materialColors: MD3Theme['colors'] = {
    primary,
    onPrimary,
    primaryContainer: muted,
    onPrimaryContainer: text,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: muted,
    onSecondaryContainer: text,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: muted,
    onTertiaryContainer: text,
    error: tones.critical.text,
    onError: onPrimary,
    errorContainer: tones.critical.tint,
    onErrorContainer: tones.critical.text,
    background,
    onBackground: text,
    surface: card,
    onSurface: text,
    surfaceVariant: muted,
    onSurfaceVariant: textMuted,
    surfaceDisabled: muted,
    onSurfaceDisabled: textMuted,
    outline: palette.controlTrack,
    outlineVariant: border,
    // The Snackbar's colours. With `primary`, a toast would look like the footer button below it.
    inverseSurface: tones.neutral.fill,
    inverseOnSurface: palette.onFill,
    inversePrimary: palette.onFill,
    shadow,
    scrim: backdrop,
    backdrop,
    elevation: { level0: palette.transparent, level1: card, level2: card, level3: card, level4: card, level5: card },
  };
  return {
    ...baseTheme,
    roundness: 4,
    fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    colors: { ...materialColors, ...palette },
    tones,
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

export type AppTheme = typeof lightTheme;

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
