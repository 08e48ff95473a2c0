import { join } from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { replaceDatabaseName } from '../../dev/backend/database';
import {
  getBackendEnvironment,
  loadOptionalEnvFile,
  ROOT_DIRECTORY,
} from '../../dev/backend/environment';
import { DEVICE_PATH } from '../../dev/preview/routes';

loadOptionalEnvFile();

const externalBaseUrl = process.env.E2E_BASE_URL;
const previewPort = Number(process.env.E2E_PORT || 5280);
const backendPort = previewPort + 1;
const backendUrl = `http://127.0.0.1:${backendPort}`;
const developmentDatabaseUrl = getBackendEnvironment().DATABASE_URL;

export const BASE_URL = externalBaseUrl || `http://127.0.0.1:${previewPort}`;

export const TEST_DATABASE_URL = replaceDatabaseName(
  developmentDatabaseUrl,
  `wayprint_e2e_${previewPort}`,
);

/** The database of the backend under test. */
export const DATABASE_URL = externalBaseUrl ? developmentDatabaseUrl : TEST_DATABASE_URL;

// Playwright empties its output directory, so concurrent runs need their own. Workers load this
// module again and inherit the variable.
process.env.E2E_RUN_NAME ??= externalBaseUrl ? `process-${process.pid}` : `port-${previewPort}`;
export const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'test-results', process.env.E2E_RUN_NAME);

const VITE_OPTIONS = '--config dev/preview/vite.config.mts';
const serverOptions = {
  cwd: ROOT_DIRECTORY,
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
} as const;

export const WEB_SERVERS: PlaywrightTestConfig['webServer'] = externalBaseUrl
  ? []
  : [
      {
        ...serverOptions,
        name: 'backend',
        command: 'npx tsx e2e/support/dropTestDatabase.ts && npm run dev:backend',
        url: `${backendUrl}/health`,
        env: { PORT: String(backendPort), DATABASE_URL },
      },
      {
        ...serverOptions,
        name: 'preview',
        command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
        // This route answers when the sample library has been generated.
        url: `${BASE_URL}${DEVICE_PATH}/assets`,
        env: {
          PREVIEW_PORT: String(previewPort),
          API_URL: backendUrl,
          VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true',
          // An empty value selects the default, whatever `.env` says.
          PHOTO_LIBRARY_DIRECTORY: '',
          STORE_URL: '',
          MAP_STYLE_URL: '',
          MAP_STYLE_DARK_URL: '',
        },
      },
    ];
