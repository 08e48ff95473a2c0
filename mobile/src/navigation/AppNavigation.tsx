import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo } from 'react';

import { SnackbarProvider } from '../components/Snackbar';
import { usePlatform } from '../hooks/usePlatform';
import { useSettings } from '../hooks/useSettings';
import { useSystemColorScheme } from '../hooks/useSystemColorScheme';
import { type ColorScheme, ThemeProvider, themes } from '../theme';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

function createNavigationTheme(scheme: ColorScheme): Theme {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background, accent } = themes[scheme].colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, primary: accent } };
}

export function AppNavigation(): ReactElement {
  const { setAppearance } = usePlatform();
  const { appearance } = useSettings();
  const systemScheme = useSystemColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const navigationTheme = useMemo(() => createNavigationTheme(scheme), [scheme]);

  useEffect(() => setAppearance(appearance), [appearance, setAppearance]);

  return (
    <ThemeProvider scheme={scheme}>
      <SnackbarProvider>
        <NavigationContainer
          linking={linking}
          theme={navigationTheme}
          documentTitle={{ enabled: false }}>
          <RootNavigator />
        </NavigationContainer>
      </SnackbarProvider>
    </ThemeProvider>
  );
}
