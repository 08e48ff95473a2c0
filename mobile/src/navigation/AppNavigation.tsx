import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StatusBar } from 'react-native';

import { SnackbarProvider } from '../components/Snackbar';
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
  const { appearance } = useSettings();
  const systemScheme = useSystemColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const navigationTheme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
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
