import { getArchivedPage } from '../../database/archive';
import type { Database } from '../../database/schema';
import type { ImportSummary } from '../../domain/backup/importSummary';
import type { CountProgress } from '../../domain/progress';
import type { RecordVersion } from '../../domain/sync/recordVersion';
import { importRecords } from '../backup/importRecords';
import { createCheckpoint, type TaskOptions } from '../scheduling';
import { refreshQueuedTrips } from '../sync/tripJobs';
import { completeOwnerSwitch } from './completeOwnerSwitch';

/**
 * Copies the trips and pins of this phone's other accounts to the signed-in one. A cancel before
 * the progress is complete copies nothing.
 */
export async function copyArchivedTrips(
  database: Database,
  options: TaskOptions<CountProgress> = {},
): Promise<ImportSummary> {
  await completeOwnerSwitch(database);
  const checkpoint = createCheckpoint(options.signal);
  const summary = await database.transaction().execute(async transaction => {
    const records: RecordVersion[] = [];
    let page: RecordVersion[];
    do {
      page = await getArchivedPage(transaction, records.length);
      records.push(...page);
      await checkpoint();
    } while (page.length > 0);
    return importRecords(transaction, records, options);
  });
  await refreshQueuedTrips(database, 'local');
  return summary;
}
