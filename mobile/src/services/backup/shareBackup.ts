import { encodeRecord } from '../../api/recordCodec';
import { countRecords, createPageReader, VISIBLE_RECORDS } from '../../database/recordPages';
import type { Database } from '../../database/schema';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  isRestorable,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
} from '../../domain/backup/backupFormat';
import type { CountProgress } from '../../domain/progress';
import { toDeviceDate } from '../../domain/time';
import { completeOwnerSwitch } from '../account/completeOwnerSwitch';
import type { ServiceContext } from '../context';
import { throwStorageError, UserError } from '../errors';
import { createExportDirectory } from '../exports/exportDirectory';
import { createCheckpoint, type TaskOptions } from '../scheduling';

/** Writes one page at a time, so that the file is never in memory as a whole. */
async function writeBackup(
  database: Database,
  appendText: (text: string) => Promise<void>,
  { signal, onProgress }: TaskOptions<CountProgress>,
): Promise<void> {
  const checkpoint = createCheckpoint(signal);
  const totalCount = await countRecords(database, VISIBLE_RECORDS);
  const readPage = createPageReader(VISIBLE_RECORDS);
  let completedCount = 0;
  let separator = '\n';

  await appendText(`{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"records":[`);
  for (let page = await readPage(database); page.length > 0; page = await readPage(database)) {
    const lines = page.filter(isRestorable).map(record => JSON.stringify(encodeRecord(record)));
    if (lines.length > 0) {
      await appendText(separator + lines.join(',\n'));
      separator = ',\n';
    }
    completedCount += page.length;
    onProgress?.({ completedCount, totalCount });
    await checkpoint();
  }
  await appendText('\n]}\n');
}

async function writeBackupFile(
  { database, device: { fileSystem } }: ServiceContext,
  directory: string,
  options: TaskOptions<CountProgress>,
): Promise<string> {
  const path = `${directory}/wayprint-backup-${toDeviceDate(Date.now())}.json`;
  const appendText = (text: string): Promise<void> =>
    fileSystem.appendText(path, text).catch(throwStorageError);
  // The transaction keeps a sync from changing the records between two pages.
  await database
    .transaction()
    .execute(transaction => writeBackup(transaction, appendText, options));
  if ((await fileSystem.getSizeBytes(path)) > MAX_BACKUP_BYTES) {
    throw new UserError(
      'backup_too_large',
      `Your trips need more than the ${MAX_BACKUP_MEGABYTES} MB that a backup can hold.`,
    );
  }
  return path;
}

/** Writes the visible records to a file and opens the share sheet with it. */
export async function shareBackup(
  context: ServiceContext,
  options: TaskOptions<CountProgress>,
): Promise<void> {
  const { fileSystem, shareSheet } = context.device;
  await completeOwnerSwitch(context.database);
  const path = await createExportDirectory(fileSystem, 'backup', directory =>
    writeBackupFile(context, directory, options),
  );
  await shareSheet.shareFiles({ paths: [path], mimeType: 'application/json' });
}
