import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { once } from 'es-toolkit';

import { BACKEND_DIRECTORY, type BackendEnvironment } from './environment';
import { PrerequisiteError } from './prerequisiteError';

const MISSING_PACKAGES_MESSAGE =
  "The server's packages are missing: install Poetry and run `poetry -C backend install`.";

const executeFile = promisify(execFile);

/** Asks Poetry once, because each `poetry run` would add a second to the start. */
export const findPythonBinDirectory = once(async (): Promise<string> => {
  const { stdout } = await executeFile('poetry', ['env', 'info', '--path'], {
    cwd: BACKEND_DIRECTORY,
  }).catch((cause: unknown) => {
    throw new PrerequisiteError(MISSING_PACKAGES_MESSAGE, { cause });
  });
  const binDirectory = path.join(stdout.trim(), 'bin');
  if (!existsSync(path.join(binDirectory, 'gunicorn'))) {
    throw new PrerequisiteError(MISSING_PACKAGES_MESSAGE);
  }
  return binDirectory;
});

/** Runs the server's `flask` command and returns its standard output. */
export async function runFlask(args: string[], env: BackendEnvironment): Promise<string> {
  const executablePath = path.join(await findPythonBinDirectory(), 'flask');
  const { stdout } = await executeFile(executablePath, args, { cwd: BACKEND_DIRECTORY, env });
  return stdout.trim();
}
