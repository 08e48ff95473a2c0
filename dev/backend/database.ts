import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

import { describeDatabaseError } from './describeDatabaseError';
import { PrerequisiteError } from './prerequisiteError';

const CONNECT_TIMEOUT_MS = 5000;
const MAINTENANCE_DATABASE_NAME = 'postgres';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  const databaseName = URL.canParse(databaseUrl) && new URL(databaseUrl).pathname.slice(1);
  if (!databaseName) {
    throw new PrerequisiteError('DATABASE_URL must have the form postgresql://USER@HOST/DATABASE.');
  }
  return decodeURIComponent(databaseName);
}

export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: NodeJS.ErrnoException) => {
      throw new PrerequisiteError(describeDatabaseError(error, databaseUrl), { cause: error });
    });
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function createDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const serverUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  const rows = await runQuery(serverUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rows.length === 0) {
    await runQuery(serverUrl, `CREATE DATABASE ${escapeIdentifier(name)}`).catch(
      (error: NodeJS.ErrnoException) => {
        throw new PrerequisiteError(describeDatabaseError(error, databaseUrl), { cause: error });
      },
    );
  }
}

/** Drops the database that `databaseUrl` names, if it exists, and ends its connections. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const serverUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  await runQuery(serverUrl, `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}
