import { kebabCase, mapKeys } from 'es-toolkit';
import { type CSSProperties, useSyncExternalStore } from 'react';

import { type ColorScheme, themes } from '../../../mobile/src/theme/ThemeProvider';

const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');

function subscribeToScheme(listener: () => void): () => void {
  darkSchemeQuery.addEventListener('change', listener);
  return () => darkSchemeQuery.removeEventListener('change', listener);
}

/** The app's colours as CSS variables such as `--text-primary`. `scheme` defaults to the system's. */
export function useColorVariables(scheme?: ColorScheme): CSSProperties {
  const isSystemDark = useSyncExternalStore(subscribeToScheme, () => darkSchemeQuery.matches);
  const colorScheme = scheme ?? (isSystemDark ? 'dark' : 'light');
  const variables = mapKeys(themes[colorScheme].colors, (_color, name) => `--${kebabCase(name)}`);
  return { ...variables, colorScheme };
}
