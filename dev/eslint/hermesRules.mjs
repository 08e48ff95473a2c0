const message = 'Node and Chromium have this API, and Hermes does not.';

const MISSING_GLOBALS = ['structuredClone', 'TextDecoder', 'WebAssembly', 'Buffer', 'document'];
const MISSING_METHODS = ['toSorted', 'throwIfAborted'];
const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

export const hermesRules = {
  files: ['mobile/App.tsx', 'mobile/src/**/*.{ts,tsx}'],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-globals': ['error', ...MISSING_GLOBALS.map(name => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...MISSING_METHODS.map(property => ({ property, message })),
      ...MISSING_INTL_CLASSES.map(property => ({ object: 'Intl', property, message })),
      ...['Object', 'Map'].map(object => ({ object, property: 'groupBy', message })),
    ],
  },
};
