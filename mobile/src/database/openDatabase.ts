import { Kysely, Migrator } from 'kysely';

import type { DatabaseDriver } from '../platform/databaseDriver';
import { createDialect } from './dialect';
import { MIGRATIONS } from './migrations';
import type { Database, Schema } from './schema';

export async function openDatabase(databaseDriver: DatabaseDriver): Promise<Database> {
  const database = new Kysely<Schema>({ dialect: createDialect(databaseDriver) });
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error as Error;
  }
  return database;
}
