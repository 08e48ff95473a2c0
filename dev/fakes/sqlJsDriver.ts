import initSqlJs, { type BindParams, type Statement } from 'sql.js';

import type { DatabaseDriver, SqlRow } from '../../mobile/src/platform/databaseDriver';

const MAX_CACHED_STATEMENT_COUNT = 200;

export interface ClosableDriver extends DatabaseDriver {
  /** Frees the database's WebAssembly memory, which the garbage collector does not. */
  closeDatabase(): void;
}

export interface SqlJsDriver extends ClosableDriver {
  /** Serializes the database. It rolls back an open transaction. */
  exportBytes(): Uint8Array;
}

interface SqlJsOptions {
  /** The result of `exportBytes`. */
  bytes?: Uint8Array;
  /** Required in a browser. */
  wasmUrl?: string;
}

/** An in-memory SQLite database. */
export async function createSqlJsDriver(options: SqlJsOptions = {}): Promise<SqlJsDriver> {
  const { bytes, wasmUrl } = options;
  const { Database } = await initSqlJs(wasmUrl ? { locateFile: () => wasmUrl } : {});
  const database = new Database(bytes);
  // A bulk insert repeats one statement with thousands of parameters, which is slow to parse.
  const statements = new Map<string, Statement>();

  function freeStatements(): void {
    statements.forEach(statement => statement.free());
    statements.clear();
  }

  function prepareStatement(sql: string): Statement {
    if (statements.size >= MAX_CACHED_STATEMENT_COUNT) freeStatements();
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    async executeSql(sql, parameters) {
      const statement = prepareStatement(sql);
      try {
        statement.bind(parameters as BindParams);
        const rows: SqlRow[] = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.reset();
      }
    },
    exportBytes() {
      // sql.js reopens the connection to export it, which resets the pragmas.
      const [[foreignKeys]] = database.exec('PRAGMA foreign_keys')[0].values;
      freeStatements();
      const exportedBytes = database.export();
      database.run(`PRAGMA foreign_keys = ${Number(foreignKeys)}`);
      return exportedBytes;
    },
    closeDatabase: () => database.close(),
  };
}
