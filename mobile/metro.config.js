const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { readSettings } = require('./buildSettings');

const HOISTED_IMAGE_URL = /^(?:\/assets\/\.\.)?(\/node_modules\/[^?]+\.png)/;

/**
 * A hoisted package lies at `../node_modules`, and URL normalization drops the `..`. So its images
 * are addressed by a query parameter, and dynamic imports stay in the main bundle, as in a release.
 */
function rewriteRequestUrl(url) {
  return url
    .replace(HOISTED_IMAGE_URL, '/assets/?unstable_path=..$1')
    .replace('lazy=true', 'lazy=false');
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key omits inlined settings, so a bundle would keep an earlier build's API_URL.
  cacheVersion: JSON.stringify([readSettings('development'), readSettings('production')]),
  // npm hoists the app's packages to the workspace root.
  watchFolders: [path.resolve(__dirname, '../node_modules')],
  server: { rewriteRequestUrl },
});
