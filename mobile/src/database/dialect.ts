import { Mutex } from 'es-toolkit';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import type { DatabaseDriver } from '../platform/databaseDriver';
import { decodeRows, encodeParameter } from './columnCodec';

/** Makes Kysely run migrations in a transaction, so that a crash leaves none half-applied. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function createDriver(databaseDriver: DatabaseDriver): Driver {
  // There is one connection. Without the mutex, a statement issued during another caller's
  // transaction would join that transaction and be lost with its rollback.
  const mutex = new Mutex();
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await databaseDriver.executeSql(sql, parameters.map(encodeParameter));
      return { rows: decodeRows(rows) as Row[] };
    },
    streamQuery(): never {
      throw new Error('DatabaseDriver does not support streaming');
    },
  };

  async function executeStatement(sql: string): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }

  return {
    init: () => executeStatement('pragma foreign_keys = on'),
    acquireConnection: () => mutex.acquire().then(() => connection),
    releaseConnection: async () => mutex.release(),
    beginTransaction: () => executeStatement('begin'),
    commitTransaction: () => executeStatement('commit'),
    rollbackTransaction: () => executeStatement('rollback'),
    destroy: () => Promise.resolve(),
  };
}

export function createDialect(databaseDriver: DatabaseDriver): Dialect {
  return {
    createAdapter: () => new TransactionalSqliteAdapter(),
    createDriver: () => createDriver(databaseDriver),
    createIntrospector: database => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
