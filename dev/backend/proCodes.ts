import { getBackendEnvironment } from './environment';
import { runFlask } from './python';

async function runCreateCodesCommand(databaseUrl: string, count: number): Promise<string> {
  return runFlask(['pro', 'create-codes', '--count', String(count)], {
    ...getBackendEnvironment(),
    DATABASE_URL: databaseUrl,
  });
}

/** Creates an unused Pro code with the operator's command. */
export async function createProCode(databaseUrl: string): Promise<string> {
  return runCreateCodesCommand(databaseUrl, 1);
}

export async function createProCodes(databaseUrl: string, count: number): Promise<string[]> {
  return (await runCreateCodesCommand(databaseUrl, count)).split('\n');
}
