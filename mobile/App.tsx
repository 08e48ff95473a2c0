import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { AppConfig } from './src/config';
import { AppConfigContext } from './src/hooks/useAppConfig';
import { PlatformContext } from './src/hooks/usePlatform';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { PlatformAdapters } from './src/platform/adapters';
import { CrashScreen } from './src/screens/errors/CrashScreen';
import { StoreProvider } from './src/store/StoreProvider';

interface AppProps {
  platform: PlatformAdapters;
  config: AppConfig;
}

/** The entry point wraps it in a safe area provider. */
export function App({ platform, config }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <PlatformContext value={platform}>
          <AppConfigContext value={config}>
            <StoreProvider device={platform} config={config}>
              <AppNavigation />
            </StoreProvider>
          </AppConfigContext>
        </PlatformContext>
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}
