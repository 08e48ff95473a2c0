import { isDevelopmentSource } from './developmentSources';

it.each(['dev/preview/main.tsx', 'e2e/fixtures.ts', 'node_modules/react-native-web/dist/index.js'])(
  'classifies %s as development code',
  sourcePath => {
    expect(isDevelopmentSource(sourcePath)).toBe(true);
  },
);

it.each(['mobile/App.tsx', 'node_modules/library/dev/index.js'])(
  'classifies %s as release code',
  sourcePath => {
    expect(isDevelopmentSource(sourcePath)).toBe(false);
  },
);
