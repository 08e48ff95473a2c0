import type { ImportSummary } from '../../domain/backup/importSummary';
import type { CountProgress } from '../../domain/progress';
import type { RecordVersion } from '../../domain/sync/recordVersion';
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

  // Returning lets the raw document, which is as large as the records, be garbage collected.
  async function readRecords(path: string): Promise<RecordVersion[]> {
    const document = await readBackupFile(device.fileSystem, path, {
      signal,
      onProgress: createReporter('read'),
    });
    return parseBackup(document, { signal, onProgress: createReporter('check') });
  }

  const pickedPath = await device.documentPicker.pickFile();
  if (pickedPath === null) {
    return null;
  }
  const records = await readRecords(pickedPath).finally(() =>
    device.fileSystem.removePath(pickedPath),
  );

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
