const path = require('node:path');

const { createSettingsPreset } = require('./buildSettings');

const ENTRY_POINT_PATH = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // .env also holds the server's secrets, so no other file gets values from it.
  overrides: [{ test: filePath => filePath === ENTRY_POINT_PATH, presets: [createSettingsPreset] }],
};
