import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { isDevelopmentSource } from './developmentSources';
import { OUTPUT_DIRECTORY, PACKAGES_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { type Platform, runReactNativeCli } from './reactNativeCli';

/** These bundles are never installed, so the check does not depend on the local .env. */
const EXAMPLE_SETTINGS = {
  API_URL: 'https://api.example.com',
  STORE_URL: 'https://store.example.com/wayprint',
  MAP_STYLE_URL: 'https://maps.example.com/light.json',
  MAP_STYLE_DARK_URL: 'https://maps.example.com/dark.json',
};

const HERMES_COMPILER_PATH = path.join(
  PACKAGES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

export function checkBundle(platform: Platform): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  // Gradle and Xcode also leave minification to the Hermes compiler.
  runReactNativeCli(
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--max-workers=2',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
    ],
    EXAMPLE_SETTINGS,
  );
  checkSources(platform, sourceMapPath);

  execFileSync(HERMES_COMPILER_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const sizeMegabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: hermesc wrote ${sizeMegabytes.toFixed(1)} MB of bytecode`);
}

function checkSources(platform: Platform, sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const sourcePaths = sources.map(source => path.relative(ROOT_DIRECTORY, source));
  if (!sourcePaths.includes('mobile/index.js')) {
    throw new Error(
      `${sourceMapPath} does not list mobile/index.js, so its paths cannot be checked`,
    );
  }

  const developmentPaths = sourcePaths.filter(isDevelopmentSource);
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code:\n${developmentPaths.join('\n')}`,
    );
  }
  console.log(`${platform}: none of the bundle's ${sources.length} modules is development code`);
}
