import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { ConcurrentlyCommandInput } from 'concurrently';
import getPort from 'get-port';

import { startFakeUpstream } from '../upstream/fakeUpstream';
import { createDatabase } from './database';
import { BACKEND_DIRECTORY, type Environment, getBackendEnvironment } from './environment';
import { findPythonBinDirectory, runFlask } from './python';
import { SEED_PASSWORD, SEED_PRO_USERNAME, SEED_USERNAME, seedDatabase } from './seed';
import { getUpstreamSettings } from './upstreamSettings';

const PRINTED_CODE_COUNT = 3;

export interface PreparedBackend {
  commands: ConcurrentlyCommandInput[];
  summaryLines: string[];
}

export function getBackendUrl(): string {
  return `http://127.0.0.1:${getBackendEnvironment().PORT}`;
}

function getMailSettings(mailPort: number): Environment {
  return {
    MAIL_SERVER: '127.0.0.1',
    MAIL_PORT: String(mailPort),
    MAIL_SECURITY: 'none',
    MAIL_SENDER: 'server@wayprint.invalid',
    FEEDBACK_RECIPIENT: 'feedback@wayprint.invalid',
  };
}

/** Celery beat locks its schedule file, so each running backend needs its own. */
function createSchedulePath(): string {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'wayprint-beat-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return path.join(directory, 'schedule');
}

/** Creates, migrates and seeds the database, and starts the fake upstream server. */
export async function prepareBackend(): Promise<PreparedBackend> {
  const environment = getBackendEnvironment();
  const binDirectory = await findPythonBinDirectory();
  await createDatabase(environment.DATABASE_URL);
  await runFlask(['db', 'upgrade'], environment);
  const unusedCodes = await seedDatabase(environment.DATABASE_URL);
  const upstreamUrl = await startFakeUpstream();
  const mailPort = await getPort({ host: '127.0.0.1' });

  const env = {
    ...getUpstreamSettings(upstreamUrl, environment),
    ...(environment.MAIL_SERVER ? {} : getMailSettings(mailPort)),
    ...environment,
    PATH: [binDirectory, process.env.PATH].join(path.delimiter),
  };
  const commands = [
    { name: 'backend', command: 'gunicorn --graceful-timeout 1' },
    {
      name: 'worker',
      command: `celery --quiet --app wayprint.jobs.worker worker --pool solo --beat --schedule "${createSchedulePath()}"`,
    },
    { name: 'mail', command: `aiosmtpd --nosetuid --listen 127.0.0.1:${mailPort}` },
  ];
  return {
    commands: commands.map(command => ({ ...command, cwd: BACKEND_DIRECTORY, env })),
    summaryLines: [
      `Backend        ${getBackendUrl()}`,
      `Fake upstream  ${upstreamUrl}`,
      `Accounts       ${SEED_USERNAME} and ${SEED_PRO_USERNAME}, password ${SEED_PASSWORD}`,
      `Pro codes      ${unusedCodes.slice(0, PRINTED_CODE_COUNT).join(', ') || 'all used'}`,
      'Feedback mail  printed here',
    ],
  };
}
