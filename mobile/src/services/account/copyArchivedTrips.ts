import { getArchivedPage } from '../../database/archive';
import type { Database } from '../../database/schema';
import type { ImportSummary } from '../../domain/backup/importSummary';
import type { RecordVersion } from '../../domain/sync/recordVersion';
import { importRecords } from '../backup/importRecords';
import { createCheckpoint } from '../scheduling';
import { refreshQueuedTrips } from '../sync/tripJobs';
import { completeOwnerSwitch } from './completeOwnerSwitch';

/** Copies the trips and pins of this phone's other accounts to the signed-in one. */
export async function copyArchivedTrips(database: Database): Promise<ImportSummary> {
  await completeOwnerSwitch(database);
  const checkpoint = createCheckpoint();
  const summary = await database.transaction().execute(async transaction => {
    const records: RecordVersion[] = [];
    let page: RecordVersion[];
    do {
      page = await getArchivedPage(transaction, records.length);
      records.push(...page);
      await checkpoint();
    } while (page.length > 0);
    return importRecords(transaction, records, {});
  });
  await refreshQueuedTrips(database, 'local');
  return summary;
}
