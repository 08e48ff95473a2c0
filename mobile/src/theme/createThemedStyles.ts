import { StyleSheet } from 'react-native';

import type { Colors } from './colors';
import { themes, useTheme } from './ThemeProvider';

/** Builds a style sheet once per color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(themes.light.colors)),
    dark: StyleSheet.create(buildStyles(themes.dark.colors)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
