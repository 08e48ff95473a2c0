import type { DatabaseDriver } from '../../../mobile/src/platform/databaseDriver';
import type { SqlJsDriver } from '../../fakes/sqlJsDriver';

const WRITE_PATTERN = /\b(insert|update|delete|replace|create|alter|drop)\b|^\s*pragma.*=/i;
const TRANSACTION_START_PATTERN = /^\s*begin\b/i;
const TRANSACTION_END_PATTERN = /^\s*(commit|end|rollback(?!.*\bto\b))\b/i;

/** Saves the database before a write or its commit resolves, so that a reload cannot lose it. */
export function persistWrites(
  driver: SqlJsDriver,
  saveBytes: (bytes: Uint8Array) => Promise<void>,
): DatabaseDriver {
  let isInTransaction = false;
  let hasUnsavedWrite = false;
  return {
    async executeSql(sql, parameters) {
      const rows = await driver.executeSql(sql, parameters);
      if (TRANSACTION_START_PATTERN.test(sql)) isInTransaction = true;
      if (TRANSACTION_END_PATTERN.test(sql)) isInTransaction = false;
      if (WRITE_PATTERN.test(sql)) hasUnsavedWrite = true;
      if (hasUnsavedWrite && !isInTransaction) {
        await saveBytes(driver.exportBytes());
        hasUnsavedWrite = false;
      }
      return rows;
    },
  };
}
