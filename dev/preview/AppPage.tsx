import type { ReactElement, ReactNode } from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { App } from '../../mobile/App';
import type { AppConfig } from '../../mobile/src/config';
import { fonts } from '../../mobile/src/theme/fonts';
import { createBrowserPlatform } from './adapters/platform';
import { emulateFontScale } from './emulation/fontScale';
import { emulateKeyboard } from './emulation/keyboard';
import { usePhoneSettings } from './phoneSettings';
import { API_PATH } from './routes';
import { SCREEN_SIZES } from './screenSizes';

const config: AppConfig = {
  apiUrl: window.location.origin + API_PATH,
  storeUrl: (import.meta.env.STORE_URL as string) || 'https://wayprint.example/get',
  mapStyleUrl: (import.meta.env.MAP_STYLE_URL as string) || undefined,
  mapStyleDarkUrl: (import.meta.env.MAP_STYLE_DARK_URL as string) || undefined,
};

export async function loadPage(): Promise<ReactElement> {
  emulateFontScale();
  emulateKeyboard();
  const [platform] = await Promise.all([
    createBrowserPlatform(),
    ...Object.values(fonts).map(family => document.fonts.load(`1em ${family}`)),
  ]);
  const InsetsProvider = window.frameElement === null ? SafeAreaProvider : FrameInsetsProvider;
  return (
    <InsetsProvider>
      <App platform={platform} config={config} />
    </InsetsProvider>
  );
}

/** `SafeAreaProvider` reads CSS `env()` insets, which are always zero in an iframe. */
function FrameInsetsProvider({ children }: { children: ReactNode }): ReactElement {
  const { width, height, insets } = SCREEN_SIZES[usePhoneSettings().screenSize];
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
