import { createDatabase, dropDatabase, replaceDatabaseName } from './database';
import { getBackendEnvironment, loadOptionalEnvFile } from './environment';
import { exitWithError } from './prerequisiteError';
import { findPythonBinDirectory } from './python';

/** Runs before `npm test`, where a missing prerequisite would fail many tests, minutes later. */
async function checkPrerequisites(): Promise<void> {
  loadOptionalEnvFile();
  await findPythonBinDirectory();
  const { DATABASE_URL } = getBackendEnvironment();
  const databaseUrl = replaceDatabaseName(DATABASE_URL, `wayprint_check_${process.pid}`);
  await createDatabase(databaseUrl);
  await dropDatabase(databaseUrl);
}

checkPrerequisites().catch(exitWithError);
