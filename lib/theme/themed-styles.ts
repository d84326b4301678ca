import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, useAppTheme, type AppTheme } from './theme';

/** Builds a style sheet once per colour scheme, and returns the hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
