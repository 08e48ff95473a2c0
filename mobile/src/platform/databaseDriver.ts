export type SqlValue = string | number | boolean | null;
export type SqlRow = Record<string, unknown>;

/**
 * One SQLite connection, on a thread of its own, so that the UI runs while a statement does. The
 * caller serializes statements and issues transactions itself.
 */
export interface DatabaseDriver {
  executeSql(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
}
