import { getBackendEnvironment } from './environment';
import { runFlask } from './python';

/** Creates unused Pro codes with the operator's command. */
export async function createProCodes(databaseUrl: string, count: number): Promise<string[]> {
  const environment = { ...getBackendEnvironment(), DATABASE_URL: databaseUrl };
  const output = await runFlask(['pro', 'create-codes', '--count', String(count)], environment);
  return output.split('\n');
}

export async function createProCode(databaseUrl: string): Promise<string> {
  const [code] = await createProCodes(databaseUrl, 1);
  return code;
}
