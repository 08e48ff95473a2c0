import { archiveHiddenPage, takeArchivedPage } from '../../database/archive';
import { getDeviceState, updateDeviceState } from '../../database/deviceState';
import { mergeRecords } from '../../database/mergeRecords';
import type { Database } from '../../database/schema';
import { isLaterVersion } from '../../domain/sync/mergeRules';
import { createCheckpoint } from '../scheduling';

/** Resolves with false when there was nothing left to move. */
async function moveNextPage(transaction: Database): Promise<boolean> {
  const { isOwnerSwitchPending, visibleOwnerId } = await getDeviceState(transaction);
  if (!isOwnerSwitchPending || visibleOwnerId === null) {
    return false;
  }
  if ((await archiveHiddenPage(transaction, visibleOwnerId)) > 0) {
    return true;
  }
  const records = await takeArchivedPage(transaction, visibleOwnerId);
  await mergeRecords(transaction, records, isLaterVersion);
  await updateDeviceState(transaction, { isOwnerSwitchPending: records.length > 0 });
  return records.length > 0;
}

/**
 * Moves other accounts' records into the archive, and the visible account's out of it. Two accounts
 * can hold records with equal ids, so this must finish before a pull or a restore writes anything.
 * Resolves with whether it moved a record.
 */
export async function completeOwnerSwitch(database: Database): Promise<boolean> {
  const checkpoint = createCheckpoint();
  let hasMovedRecords = false;
  while (await database.transaction().execute(moveNextPage)) {
    hasMovedRecords = true;
    await checkpoint();
  }
  return hasMovedRecords;
}
