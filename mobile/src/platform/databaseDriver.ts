export type SqlValue = string | number | boolean | null;
export type SqlRow = Record<string, unknown>;

/** One SQLite connection. The caller serializes statements and issues transactions itself. */
export interface DatabaseDriver {
  executeSql(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
}
