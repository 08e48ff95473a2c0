import { mkdirSync, rmSync } from 'node:fs';

import { checkBundle } from './checkBundle';
import { checkAutolinking, checkCodegen } from './checkNativeModules';
import { OUTPUT_DIRECTORY } from './paths';
import { PLATFORMS } from './reactNativeCli';

function checkRelease(): void {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  checkAutolinking();
  for (const platform of PLATFORMS) {
    checkCodegen(platform);
    checkBundle(platform);
  }
}

try {
  checkRelease();
} catch (error) {
  // The message of a failed command already holds its standard error.
  console.error(String(error));
  process.exitCode = 1;
}
