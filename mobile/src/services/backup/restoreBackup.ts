import type { ImportSummary } from '../../domain/backup/importSummary';
import type { CountProgress } from '../../domain/progress';
import { completeOwnerSwitch } from '../account/completeOwnerSwitch';
import type { ServiceContext } from '../context';
import type { TaskOptions } from '../scheduling';
import { refreshQueuedTrips } from '../sync/tripJobs';
import { importRecords } from './importRecords';
import { parseBackup } from './parseBackup';
import { readBackupFile } from './readBackupFile';
import { recoverDeletedTrips } from './recoverDeletedTrips';

export interface RestoreProgress extends CountProgress {
  step: 'read' | 'check' | 'merge' | 'refresh';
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
  const document = await readBackupFile(device.fileSystem, path, {
    signal,
    onProgress: createReporter('read'),
  }).finally(() => device.fileSystem.removePath(path));
  const records = await parseBackup(document, {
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
