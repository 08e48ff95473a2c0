import { chunk } from 'es-toolkit';

import type { SyncResponse } from '../../api/schema';
import { updateAccount } from '../../database/accounts';
import { getDeviceState } from '../../database/deviceState';
import { resetFutureStamps } from '../../database/dirtyMarks';
import { countRecords, createDirtyFilter, createPageReader } from '../../database/recordPages';
import type { Database } from '../../database/schema';
import { formatCount } from '../../domain/format';
import type { RecordVersion } from '../../domain/sync/recordVersion';
import type { SyncProgress } from '../../domain/sync/syncState';
import { completeOwnerSwitch } from '../account/completeOwnerSwitch';
import { runAuthorized } from '../account/runAuthorized';
import type { ServiceContext } from '../context';
import { UserError } from '../errors';
import { exchangePage } from './exchangePage';

const MAX_REQUEST_RECORD_COUNT = 1000;
/** A character takes at most 3 bytes, which keeps a request below the server's 5 MB. */
const MAX_REQUEST_CHARACTER_COUNT = 1_500_000;

interface SyncListeners {
  onProgress?: (progress: SyncProgress) => void;
  /** Called after each reply that brought records. */
  onPull?: () => void;
}

type ExchangeRecords = (records: RecordVersion[]) => Promise<SyncResponse>;

/** Only a page with many long books needs splitting. */
function splitIntoRequests(records: RecordVersion[]): RecordVersion[][] {
  return records.length > 1 && JSON.stringify(records).length > MAX_REQUEST_CHARACTER_COUNT
    ? chunk(records, Math.ceil(records.length / 2)).flatMap(splitIntoRequests)
    : [records];
}

async function pullRecords(
  exchangeRecords: ExchangeRecords,
  onProgress?: SyncListeners['onProgress'],
): Promise<void> {
  let completedCount = 0;
  let response = await exchangeRecords([]);
  while (response.hasMore) {
    completedCount += response.records.length;
    onProgress?.({ step: 'download', completedCount });
    response = await exchangeRecords([]);
  }
}

/** Resolves with the number of records that the server rejected. They stay dirty. */
async function pushRecords(
  database: Database,
  userId: string,
  exchangeRecords: ExchangeRecords,
  onProgress: SyncListeners['onProgress'],
): Promise<number> {
  const dirtyFilter = createDirtyFilter(userId);
  const totalCount = await countRecords(database, dirtyFilter);
  const readPage = createPageReader(dirtyFilter, MAX_REQUEST_RECORD_COUNT);
  let completedCount = 0;
  let rejectedCount = 0;

  for (let page = await readPage(database); page.length > 0; page = await readPage(database)) {
    onProgress?.({ step: 'upload', completedCount, totalCount });
    for (const records of splitIntoRequests(page)) {
      const { rejected, hasMore } = await exchangeRecords(records);
      rejectedCount += rejected.length;
      if (hasMore) {
        await pullRecords(exchangeRecords);
      }
    }
    completedCount += page.length;
  }
  return rejectedCount;
}

/** Exchanges all changes with the server. `refreshQueuedTrips` then makes the pulled ones show. */
export function syncRecords(
  context: ServiceContext,
  { onProgress, onPull }: SyncListeners = {},
): Promise<void> {
  const { database } = context;
  return runAuthorized(context, async authorization => {
    async function exchangeRecords(records: RecordVersion[]): Promise<SyncResponse> {
      const response = await exchangePage(context, authorization, records);
      if (response.records.length > 0) {
        onPull?.();
      }
      return response;
    }

    const { userId } = authorization;
    await completeOwnerSwitch(database);
    // Pulling first corrects the clock. The server would clamp a future stamp again on each retry,
    // and the retry would then override edits that other phones made in between.
    await pullRecords(exchangeRecords, onProgress);
    await resetFutureStamps(database, userId);
    const rejectedCount = await pushRecords(database, userId, exchangeRecords, onProgress);
    await updateAccount(database, userId, { lastSyncAt: Date.now() });
    if (rejectedCount > 0) {
      throw new UserError(
        'records_rejected',
        `${formatCount(rejectedCount, 'change')} couldn’t be saved to your account. Everything else is synced.`,
      );
    }
  });
}

export async function countPendingRecords(database: Database): Promise<number> {
  const { visibleOwnerId } = await getDeviceState(database);
  return countRecords(database, createDirtyFilter(visibleOwnerId));
}
