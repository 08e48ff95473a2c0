import './polyfills';

import { API_URL, MAP_STYLE_DARK_URL, MAP_STYLE_URL, STORE_URL } from '@env';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createNativeApp } from './createNativeApp';

const NativeApp = createNativeApp({
  apiUrl: API_URL,
  storeUrl: STORE_URL,
  mapStyleUrl: MAP_STYLE_URL,
  mapStyleDarkUrl: MAP_STYLE_DARK_URL,
});

AppRegistry.registerComponent(appName, () => NativeApp);
