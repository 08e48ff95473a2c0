import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import axios from 'axios';
import { retry } from 'es-toolkit';
import getPort from 'get-port';

import { createDatabase, dropDatabase, replaceDatabaseName } from './database';
import { BACKEND_DIRECTORY, type Environment, getBackendEnvironment } from './environment';
import { findPythonBinDirectory, runFlask } from './python';

const STARTUP_RETRY_OPTIONS = { retries: 200, delay: 200 };

export interface TemporaryBackend {
  url: string;
  databaseUrl: string;
  close: () => Promise<void>;
}

/** Starts one gunicorn worker on a free port, with a database of its own that `close` drops. */
export async function startTemporaryBackend(settings: Environment = {}): Promise<TemporaryBackend> {
  const executablePath = path.join(await findPythonBinDirectory(), 'gunicorn');
  const environment = getBackendEnvironment();
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const databaseUrl = replaceDatabaseName(environment.DATABASE_URL, `wayprint_temporary_${port}`);
  const env = {
    ...environment,
    ...settings,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    REDIS_URL: '',
    MAIL_SERVER: '',
  };

  await createDatabase(databaseUrl);
  const server = spawn(executablePath, { cwd: BACKEND_DIRECTORY, env, stdio: 'ignore' });
  const exit = once(server, 'exit');

  async function stopBackend(): Promise<void> {
    server.kill('SIGINT');
    await exit;
    await dropDatabase(databaseUrl);
  }

  try {
    await runFlask(['db', 'upgrade'], env);
    await retry(() => axios.get(`${url}/health`), STARTUP_RETRY_OPTIONS);
  } catch (error) {
    await stopBackend();
    throw error;
  }
  return { url, databaseUrl, close: stopBackend };
}
