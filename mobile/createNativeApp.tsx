import type { ComponentType, ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import type { AppConfig } from './src/config';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';

export function createNativeApp(config: AppConfig): ComponentType {
  const platform = createNativeAdapters();

  return function NativeApp(): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App platform={platform} config={config} />
      </SafeAreaProvider>
    );
  };
}
