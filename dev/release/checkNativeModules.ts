import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../mobile/package.json';
import { MOBILE_DIRECTORY, OUTPUT_DIRECTORY, PACKAGES_DIRECTORY } from './paths';
import { type Platform, PLATFORMS, runReactNativeCli } from './reactNativeCli';

type ConfigByPlatform = Record<Platform, object | null>;

interface AutolinkingConfig {
  project: ConfigByPlatform;
  dependencies: Record<string, { platforms: ConfigByPlatform } | undefined>;
}

function hasNativeCode(packageName: string): boolean {
  return [PACKAGES_DIRECTORY, path.join(MOBILE_DIRECTORY, 'node_modules')].some(directory =>
    PLATFORMS.some(platform => existsSync(path.join(directory, packageName, platform))),
  );
}

export function checkAutolinking(): void {
  const config = JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig;
  const packageNames = Object.keys(dependencies).filter(hasNativeCode);

  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      throw new Error(`Autolinking found no ${platform} project`);
    }
    const unlinkedNames = packageNames.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(`Autolinking for ${platform} omits ${unlinkedNames.join(', ')}`);
    }
    console.log(`${platform}: autolinking found all ${packageNames.length} native packages`);
  }
}

export function checkCodegen(platform: Platform): void {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, `${platform}-codegen`);
  runReactNativeCli(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]);

  const entries = readdirSync(outputDirectory, { recursive: true, withFileTypes: true });
  const fileCount = entries.filter(entry => entry.isFile()).length;
  if (fileCount === 0) {
    throw new Error(`Codegen for ${platform} wrote no files to ${outputDirectory}`);
  }
  console.log(`${platform}: codegen wrote ${fileCount} files`);
}
