import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import axios from 'axios';
import { retry } from 'es-toolkit';
import getPort from 'get-port';

import { createDatabase, dropDatabase, replaceDatabaseName } from '../backend/database';
import {
  BACKEND_DIRECTORY,
  getBackendEnvironment,
  loadOptionalEnvFile,
} from '../backend/environment';
import { createProCode } from '../backend/proCodes';
import { findPythonBinDirectory, runFlask } from '../backend/python';
import type { FakeApi } from './fakeApi';

/** Starts the Flask backend on a free port, with a database of its own that `close` drops. */
export async function startRealBackend(): Promise<
  Pick<FakeApi, 'url' | 'createProCode' | 'close'>
> {
  loadOptionalEnvFile();
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const settings = getBackendEnvironment();
  const databaseUrl = replaceDatabaseName(settings.DATABASE_URL, `wayprint_contract_${port}`);
  const env = { ...settings, DATABASE_URL: databaseUrl, PORT: String(port), REDIS_URL: '' };

  await createDatabase(databaseUrl);
  await runFlask(['db', 'upgrade'], env);
  const executablePath = path.join(await findPythonBinDirectory(), 'gunicorn');
  const server = spawn(executablePath, ['--graceful-timeout', '1'], {
    cwd: BACKEND_DIRECTORY,
    env,
    stdio: 'ignore',
  });
  const exit = once(server, 'exit');

  async function close(): Promise<void> {
    server.kill();
    await exit;
    await dropDatabase(databaseUrl);
  }

  try {
    await retry(() => axios.get(`${url}/health`), { retries: 200, delay: 200 });
  } catch (error) {
    await close();
    throw error;
  }
  return { url, createProCode: () => createProCode(databaseUrl), close };
}
