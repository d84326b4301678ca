import { useColorScheme } from 'react-native';
import { useAppearanceStore } from './appearance-store';
import { darkTheme, lightTheme, type AppTheme } from './theme';

/** Selects the theme for the root provider. Components read it with `useAppTheme`. */
export function useActiveTheme(): AppTheme {
  const systemScheme = useColorScheme();
  const appearance = useAppearanceStore((state) => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? darkTheme : lightTheme;
}
