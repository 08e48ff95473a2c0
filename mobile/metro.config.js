const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { readSettings } = require('./buildSettings');

// URL normalization turns a hoisted image's "/assets/../node_modules/…" into "/node_modules/…".
const HOISTED_IMAGE_URL = /^(?:\/assets\/\.\.)?(\/node_modules\/[^?]+\.png)/;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key omits inlined settings, so a bundle would keep an earlier build's API_URL.
  cacheVersion: JSON.stringify([readSettings('development'), readSettings('production')]),
  // npm hoists the app's packages to the workspace root.
  watchFolders: [path.resolve(__dirname, '../node_modules')],
  server: {
    rewriteRequestUrl: url => url.replace(HOISTED_IMAGE_URL, '/assets/?unstable_path=..$1'),
  },
});
