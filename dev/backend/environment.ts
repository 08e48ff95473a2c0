import { existsSync } from 'node:fs';
import path from 'node:path';

import { pickBy } from 'es-toolkit';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');

const DEVELOPMENT_SETTINGS = {
  DATABASE_URL: 'postgresql://postgres@127.0.0.1:5432/wayprint',
  PORT: '8000',
  SECRET_KEY: 'development-only-secret-key-do-not-deploy',
  FLASK_APP: 'wayprint.app',
  PYTHONUNBUFFERED: '1',
  // These limits count by address, and every development client has the same one.
  RATE_LIMIT_SIGNUP: '300/minute',
  RATE_LIMIT_LOGIN: '300/minute',
  RATE_LIMIT_FEEDBACK: '120/minute',
  RATE_LIMIT_PLACE: '300/minute',
};

export type Environment = Partial<Record<string, string>>;
export type BackendEnvironment = Environment & typeof DEVELOPMENT_SETTINGS;

export function loadOptionalEnvFile(): void {
  const envFilePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }
}

/** A variable with an empty value, as in a copied `.env.example`, counts as unset. */
export function getBackendEnvironment(): BackendEnvironment {
  return { ...DEVELOPMENT_SETTINGS, ...pickBy(process.env, Boolean) };
}
