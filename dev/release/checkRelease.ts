import { mkdirSync, rmSync } from 'node:fs';

import { checkAutolinking, checkCodegen } from './checkNativeModules';
import { checkBundle } from './checkBundle';
import { OUTPUT_DIRECTORY } from './paths';
import { PLATFORMS } from './reactNativeCli';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

checkAutolinking();
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  checkBundle(platform);
}
