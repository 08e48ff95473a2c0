import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { MOBILE_DIRECTORY, PACKAGES_DIRECTORY } from './paths';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Returns the command's standard output, and throws when it fails. */
export function runReactNativeCli(
  args: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(path.join(PACKAGES_DIRECTORY, '.bin/react-native'), args, {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
  });
}
