import { loadOptionalEnvFile } from '../backend/environment';
import { createProCode } from '../backend/proCodes';
import { startTemporaryBackend } from '../backend/temporaryBackend';
import type { FakeApi } from './fakeApi';

export async function startRealBackend(): Promise<
  Pick<FakeApi, 'url' | 'createProCode' | 'close'>
> {
  loadOptionalEnvFile();
  const { url, databaseUrl, close } = await startTemporaryBackend();
  return { url, createProCode: () => createProCode(databaseUrl), close };
}
