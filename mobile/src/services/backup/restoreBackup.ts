import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from '../../domain/backup/backupFormat';
import type { ImportSummary } from '../../domain/backup/importSummary';
import type { CountProgress } from '../../domain/progress';
import type { FileSystem } from '../../platform/fileSystem';
import { completeOwnerSwitch } from '../account/completeOwnerSwitch';
import type { ServiceContext } from '../context';
import { UserError } from '../errors';
import type { TaskOptions } from '../scheduling';
import { refreshQueuedTrips } from '../sync/tripJobs';
import { importRecords } from './importRecords';
import { parseBackup } from './parseBackup';
import { recoverDeletedTrips } from './recoverDeletedTrips';

export interface RestoreProgress extends CountProgress {
  step: 'check' | 'merge' | 'refresh';
}

async function readPickedFile(fileSystem: FileSystem, path: string): Promise<string> {
  try {
    if ((await fileSystem.getSizeBytes(path)) > MAX_BACKUP_BYTES) {
      throw new UserError(
        'backup_too_large',
        `This file is too large. A backup can be up to ${MAX_BACKUP_MEGABYTES} MB.`,
      );
    }
    // A phone refuses to read a file that is not UTF-8, such as a photo.
    return await fileSystem.readText(path).catch(() => {
      throw new UserError('backup_foreign', 'This file can’t be read as a Wayprint backup.');
    });
  } finally {
    await fileSystem.removePath(path);
  }
}

/**
 * Lets the user pick a backup and merges it. Resolves with null when no file is picked. A failure,
 * or an aborted `signal` before the `refresh` step, changes nothing.
 */
export async function restoreBackup(
  { database, device }: ServiceContext,
  { signal, onProgress }: TaskOptions<RestoreProgress>,
): Promise<ImportSummary | null> {
  function createReporter(step: RestoreProgress['step']): (progress: CountProgress) => void {
    return progress => onProgress?.({ step, ...progress });
  }

  const path = await device.documentPicker.pickFile();
  if (path === null) {
    return null;
  }
  onProgress?.({ step: 'check', completedCount: 0, totalCount: 0 });
  const records = await parseBackup(await readPickedFile(device.fileSystem, path), {
    signal,
    onProgress: createReporter('check'),
  });

  await completeOwnerSwitch(database);
  const summary = await database.transaction().execute(async transaction => {
    const usableRecords = await recoverDeletedTrips(transaction, records, signal);
    return importRecords(transaction, usableRecords, {
      signal,
      onProgress: createReporter('merge'),
    });
  });
  await refreshQueuedTrips(database, 'local', createReporter('refresh'));
  return summary;
}
