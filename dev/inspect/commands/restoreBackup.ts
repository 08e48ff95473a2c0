import { readFile } from 'node:fs/promises';

import { Command } from 'commander';
import { pick } from 'es-toolkit';

import { openDatabase } from '../../../mobile/src/database/openDatabase';
import { getTripSummaries } from '../../../mobile/src/database/trips';
import { importRecords } from '../../../mobile/src/services/backup/importRecords';
import { parseBackup } from '../../../mobile/src/services/backup/parseBackup';
import { refreshQueuedTrips } from '../../../mobile/src/services/sync/tripJobs';
import { createSqlJsDriver } from '../../fakes/sqlJsDriver';
import { resolvePath } from '../arguments';
import { printJson } from '../printJson';

async function printRestoredTrips(backupPath: string): Promise<void> {
  const records = await parseBackup(await readFile(backupPath, 'utf8'), {});
  const database = await openDatabase(await createSqlJsDriver());
  const summary = await importRecords(database, records, {});
  await refreshQueuedTrips(database, 'local');
  const trips = (await getTripSummaries(database)).map(trip =>
    pick(trip, ['title', 'startDate', 'endDate', 'stopCount', 'photoCount']),
  );
  printJson({ ...summary, trips });
}

export const command = new Command('restore-backup')
  .description('print what a backup restores on an empty phone, or why it is refused')
  .argument('<backup>', 'a backup file', resolvePath)
  .action(printRestoredTrips);
