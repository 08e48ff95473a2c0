const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const ENV_FILE_PATH = path.resolve(__dirname, '../.env');
const REQUIRED_SETTING_NAMES = ['API_URL', 'STORE_URL'];
const SETTING_NAMES = [...REQUIRED_SETTING_NAMES, 'MAP_STYLE_URL', 'MAP_STYLE_DARK_URL'];
const DEVELOPMENT_HOSTNAME = /(^|\.)localhost$|\.local$|^[\d.]+$|^\[/;

/** Reads the values that react-native-dotenv inlines in `mode`, with the same precedence. */
function readSettings(mode) {
  const envFiles = [`.${mode}.local`, '.local', `.${mode}`, '']
    .map(suffix => ENV_FILE_PATH + suffix)
    .filter(filePath => existsSync(filePath))
    .map(filePath => parseEnv(readFileSync(filePath, 'utf8')));
  const sources = [process.env, ...envFiles];
  return Object.fromEntries(
    SETTING_NAMES.map(name => [name, sources.find(source => source[name])?.[name]]),
  );
}

function assertReleaseSettings(settings) {
  for (const name of REQUIRED_SETTING_NAMES) {
    if (!settings[name]) {
      throw new Error(`A release build requires ${name}. Set it in .env or the environment.`);
    }
  }
  for (const [name, value] of Object.entries(settings)) {
    if (value && !isPublicHttpsUrl(value)) {
      throw new Error(
        `${name} must be an https URL with a public hostname in a release build, got ${value}`,
      );
    }
  }
}

function isPublicHttpsUrl(value) {
  if (!URL.canParse(value)) {
    return false;
  }
  const { protocol, hostname } = new URL(value);
  return protocol === 'https:' && !DEVELOPMENT_HOSTNAME.test(hostname);
}

/** A Babel preset that inlines the settings imported from `@env`. */
function createSettingsPreset(api) {
  if (!api.env('development')) {
    assertReleaseSettings(readSettings(api.env()));
  }
  const options = {
    path: ENV_FILE_PATH,
    allowlist: SETTING_NAMES,
    envName: 'BABEL_ENV',
    quiet: true,
  };
  return { plugins: [['module:react-native-dotenv', options]] };
}

module.exports = { assertReleaseSettings, createSettingsPreset, readSettings };
