import { differenceBy } from 'es-toolkit';

import { decodeRecord, encodeRecord } from '../../api/recordCodec';
import type { SyncResponse } from '../../api/schema';
import { postSync } from '../../api/sync';
import { findVisibleAccount, updateAccount } from '../../database/accounts';
import { splitIntoBatches } from '../../database/batches';
import { getDeviceState, updateDeviceState } from '../../database/deviceState';
import { clearDirtyMarks } from '../../database/dirtyMarks';
import { mergeRecords } from '../../database/mergeRecords';
import type { Database, DeviceStateRow } from '../../database/schema';
import { correctClockOffset } from '../../domain/sync/clockOffset';
import { shouldAcceptServerVersion } from '../../domain/sync/mergeRules';
import { getRecordKey, type RecordVersion } from '../../domain/sync/recordVersion';
import type { Authorization } from '../account/runAuthorized';
import type { ServiceContext } from '../context';
import { CancelledError } from '../errors';
import { createCheckpoint } from '../scheduling';

/** Cancels the sync when the synced tables may no longer be those of `userId`. */
async function getOwnDeviceState(database: Database, userId: string): Promise<DeviceStateRow> {
  const deviceState = await getDeviceState(database);
  if (deviceState.signedInUserId !== userId || deviceState.isOwnerSwitchPending) {
    throw new CancelledError();
  }
  return deviceState;
}

/**
 * Pushes `records` and pulls the next page. The reply is applied in one transaction with its cursor,
 * so after a lost reply, a failed write or a crash the same exchange simply happens again.
 */
export async function exchangePage(
  { api, database }: ServiceContext,
  { userId, token }: Authorization,
  records: RecordVersion[],
): Promise<SyncResponse> {
  const { deviceId } = await getOwnDeviceState(database, userId);
  const cursor = (await findVisibleAccount(database))?.syncCursor ?? null;
  const request = { cursor, deviceId, records: records.map(encodeRecord) };

  const sentAt = Date.now();
  const response = await postSync(api, token, request);
  const roundTrip = { sentAt, serverTime: Date.parse(response.serverTime), receivedAt: Date.now() };

  // Each phone derives the awards from its trips.
  const pulledRecords = response.records.filter(record => record.kind !== 'award');
  const checkpoint = createCheckpoint();
  await database.transaction().execute(async transaction => {
    const { clockOffsetMs } = await getOwnDeviceState(transaction, userId);
    await clearDirtyMarks(transaction, differenceBy(records, response.rejected, getRecordKey));
    for (const batch of splitIntoBatches(pulledRecords)) {
      const versions = batch.map(record => ({
        ...decodeRecord(record),
        ownerId: userId,
        isDirty: false,
      }));
      await mergeRecords(transaction, versions, shouldAcceptServerVersion);
      await checkpoint();
    }
    await updateAccount(transaction, userId, { syncCursor: response.cursor });
    await updateDeviceState(transaction, {
      clockOffsetMs: correctClockOffset(clockOffsetMs, roundTrip),
    });
  });
  return response;
}
