import './polyfills';

import { API_URL, MAP_STYLE_DARK_URL, MAP_STYLE_URL, STORE_URL } from '@env';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';

const platform = createNativeAdapters();

const config = {
  apiUrl: API_URL,
  storeUrl: STORE_URL,
  mapStyleUrl: MAP_STYLE_URL,
  mapStyleDarkUrl: MAP_STYLE_DARK_URL,
};

function NativeApp() {
  return <App platform={platform} config={config} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
