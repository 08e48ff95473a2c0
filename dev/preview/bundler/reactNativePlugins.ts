import { transformAsync } from '@babel/core';
import { type Plugin, transformWithOxc } from 'vite';

const WORKLET_DIRECTORIES = [
  'mobile/src',
  '@gorhom/bottom-sheet',
  'react-native-sortables',
  'react-native-zoom-toolkit',
];

/** The QR code package ships JSX under a `.js` extension. */
const untranspiledJsxPlugin: Plugin = {
  name: 'wayprint:untranspiled-jsx',
  enforce: 'pre',
  transform: {
    filter: { id: /react-native-qrcode-svg\/.*\.js$/ },
    handler: (code, path) => transformWithOxc(code, path, { lang: 'jsx' }),
  },
};

/** Reanimated finds the shared values of an animated style in the closure that this records. */
const workletsPlugin: Plugin = {
  name: 'wayprint:worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: new RegExp(`(${WORKLET_DIRECTORIES.join('|')})/.*\\.(tsx?|js)$`),
      code: /worklet|react-native-(reanimated|gesture-handler)/,
    },
    async handler(code, path) {
      const result = await transformAsync(code, {
        filename: path,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: path.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
};

export const reactNativePlugins = [untranspiledJsxPlugin, workletsPlugin];
