const NATIVE_MODULES = {
  group: [
    '@dr.pogodin/*',
    '@maplibre/maplibre-react-native',
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-camera-roll/*',
    '@react-native-clipboard/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/image-editor',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@sayem314/*',
    '@shopify/react-native-skia',
    'react-native-get-random-values',
    'react-native-google-cast',
    'react-native-keychain',
    'react-native-quick-base64',
    'react-native-share',
    'react-native-video',
    'react-native-view-shot',
  ],
  allowTypeImports: true,
  message: 'Only platform/native/ imports a native module. Use its adapter.',
};

const DEVELOPMENT_MODULES = {
  regex: '(^|/)(dev|e2e)/|^(react-native-web|@env)$|^node:',
  message: 'The entry point hands the app its adapters and settings.',
};

const REACT_MODULES = {
  regex: '^react(-native|-redux)?$',
  message: 'This layer runs without React, in Node too.',
};

const UI_LAYERS = ['screens', 'components', 'navigation', 'hooks'];

/** Calls go one way: screen, store, service, then domain, database, api and platform. */
const FORBIDDEN_LAYERS = {
  screens: ['services', 'database', 'api'],
  components: ['screens', 'services', 'database', 'api'],
  hooks: ['screens', 'services', 'database', 'api'],
  navigation: ['services', 'database', 'api'],
  theme: [...UI_LAYERS, 'store', 'services', 'database', 'api'],
  store: UI_LAYERS,
  services: [...UI_LAYERS, 'store'],
  database: [...UI_LAYERS, 'store', 'services', 'api'],
  api: [...UI_LAYERS, 'store', 'services', 'database'],
  domain: [...UI_LAYERS, 'store', 'services', 'database', 'api', 'platform'],
};

const LAYERS_WITHOUT_REACT = ['services', 'database', 'api', 'domain'];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export const importRules = [
  restrictImports(
    ['mobile/App.tsx', 'mobile/src/**/*.{ts,tsx}'],
    [NATIVE_MODULES, DEVELOPMENT_MODULES],
  ),
  restrictImports(['mobile/src/platform/native/**/*.{ts,tsx}'], [DEVELOPMENT_MODULES]),
  ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) =>
    restrictImports(
      [`mobile/src/${layer}/**/*.{ts,tsx}`],
      [
        NATIVE_MODULES,
        DEVELOPMENT_MODULES,
        ...(LAYERS_WITHOUT_REACT.includes(layer) ? [REACT_MODULES] : []),
        {
          regex: `^(\\.\\./)+(${[...forbiddenLayers, 'platform/native'].join('|')})(/|$)`,
          allowTypeImports: true,
          message: `${layer}/ must not call ${forbiddenLayers.join(', ')} or platform/native.`,
        },
      ],
    ),
  ),
];
