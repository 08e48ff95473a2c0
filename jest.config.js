const ESM_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  '@maplibre',
  '@dr.pogodin',
  'lucide-react-native',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
  'immer',
  'supercluster',
  'kdbush',
  'd3-[^/]*',
  'internmap',
  'uuid',
  '@rapideditor',
  '@exodus',
  '@noble',
  'fontkit',
  'linebreak',
  'png-js',
  'brotli',
  'dfa',
  'get-port',
  'unicode-[^/]*',
];

const sharedOptions = {
  roots: ['<rootDir>/mobile', '<rootDir>/dev'],
  transform: {
    // A dependency of pdfkit locates its data with import.meta.url.
    'unicode-properties/.+\\.js$': [
      'babel-jest',
      { configFile: './mobile/babel.config.js', plugins: ['babel-plugin-transform-import-meta'] },
    ],
    '\\.(mjs|js|ts|tsx)$': [
      'babel-jest',
      {
        configFile: './mobile/babel.config.js',
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts', '!**/platform/native/**'],
    },
    {
      ...sharedOptions,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx', '**/platform/native/**/*.test.ts'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.js'],
    },
  ],
};
