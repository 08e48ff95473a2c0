import { resolve } from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv } from 'vite';

import { LOOPBACK_ADDRESS } from '../fakes/network';
import { BROWSER_DEPENDENCIES } from './bundler/browserDependencies';
import { reactNativePlugins } from './bundler/reactNativePlugins';
import { createDevicePlugin } from './server/devicePlugin';

const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '../..');
const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
// React Native libraries publish their browser code as `.web.*` files.
const extensions = [...SOURCE_EXTENSIONS.map(name => `.web${name}`), ...SOURCE_EXTENSIONS, '.json'];

export default defineConfig(({ mode }) => {
  const environment = loadEnv(mode, REPOSITORY_DIRECTORY, '');
  const port = Number(environment.PREVIEW_PORT || 5173);
  const address = { host: LOOPBACK_ADDRESS, port, strictPort: true };

  return {
    root: import.meta.dirname,
    // Instances that share a cache directory overwrite each other's bundled dependencies.
    cacheDir: resolve(REPOSITORY_DIRECTORY, `node_modules/.vite/${port}`),
    envDir: REPOSITORY_DIRECTORY,
    envPrefix: ['STORE_URL', 'MAP_STYLE_'],
    clearScreen: false,
    plugins: [
      ...reactNativePlugins,
      react(),
      createDevicePlugin({
        apiUrl: environment.API_URL || `http://${LOOPBACK_ADDRESS}:8000`,
        libraryDirectory: environment.PHOTO_LIBRARY_DIRECTORY,
        imageCacheDirectory: resolve(REPOSITORY_DIRECTORY, '.cache/preview-images'),
      }),
    ],
    define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      // Discovering a dependency late reloads the page.
      noDiscovery: true,
      include: BROWSER_DEPENDENCIES,
      rolldownOptions: { plugins: reactNativePlugins, resolve: { extensions } },
    },
    build: {
      outDir: resolve(REPOSITORY_DIRECTORY, `.cache/preview-build/${port}`),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
    },
    server: { ...address, hmr: environment.PREVIEW_HOT_RELOAD !== 'false' },
    preview: address,
  };
});
