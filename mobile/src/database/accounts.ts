import type { Account } from '../domain/account/session';
import type { AccountRow, Database } from './schema';

/** The signed-in account, or else the last one. */
export function findVisibleAccount(database: Database): Promise<AccountRow | undefined> {
  return database
    .selectFrom('accounts')
    .innerJoin('deviceState', 'visibleOwnerId', 'userId')
    .selectAll('accounts')
    .executeTakeFirst();
}

/** Keeps the cursor and the last sync time of an account that has signed in before. */
export async function saveAccount(
  database: Database,
  account: Omit<Account, 'lastSyncAt'>,
): Promise<void> {
  const columns = { ...account, isSessionExpired: false };
  await database
    .insertInto('accounts')
    .values(columns)
    .onConflict(conflict => conflict.column('userId').doUpdateSet(columns))
    .execute();
}

export async function updateAccount(
  database: Database,
  userId: string,
  changes: Partial<AccountRow>,
): Promise<void> {
  await database.updateTable('accounts').set(changes).where('userId', '=', userId).execute();
}

export async function removeAccount(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('accounts').where('userId', '=', userId).execute();
}
