import { getBackendEnvironment } from './environment';
import { runFlask } from './python';

/** Creates an unused Pro code with the operator's command. */
export async function createProCode(databaseUrl: string, durationDays = 365): Promise<string> {
  return runFlask(['pro', 'create-codes', '--days', String(durationDays)], {
    ...getBackendEnvironment(),
    DATABASE_URL: databaseUrl,
  });
}
