import { decodeRecord } from '../../api/recordCodec';
import { splitIntoBatches } from '../../database/batches';
import {
  BACKUP_VERSION,
  backupHeaderSchema,
  backupRecordSchema,
  backupSchema,
} from '../../domain/backup/backupFormat';
import { formatNumber } from '../../domain/format';
import type { CountProgress } from '../../domain/progress';
import type { RecordVersion } from '../../domain/sync/recordVersion';
import { UserError } from '../errors';
import { createCheckpoint, type TaskOptions } from '../scheduling';
import { createDamageError, createForeignFileError } from './backupErrors';

function getRawRecords(document: unknown): unknown[] {
  const header = backupHeaderSchema.safeParse(document).data;
  if (!header) {
    throw createForeignFileError();
  }
  if (Number(header.version) > BACKUP_VERSION) {
    throw new UserError(
      'backup_too_new',
      'This backup is from a newer version of Wayprint. Update the app to restore it.',
    );
  }
  const { data: backup, error } = backupSchema.safeParse(document);
  if (error) {
    throw createDamageError(`it has no valid “${error.issues[0].path.join('.')}”`);
  }
  return backup.records;
}

/** Throws a `UserError` that names the cause unless every record in `document` is valid. */
export async function parseBackup(
  document: unknown,
  { signal, onProgress }: TaskOptions<CountProgress>,
): Promise<RecordVersion[]> {
  const checkpoint = createCheckpoint(signal);
  const rawRecords = getRawRecords(document);
  const records: RecordVersion[] = [];
  for (const batch of splitIntoBatches(rawRecords)) {
    onProgress?.({ completedCount: records.length, totalCount: rawRecords.length });
    await checkpoint();
    for (const rawRecord of batch) {
      const { data: record, error } = backupRecordSchema.safeParse(rawRecord);
      if (error) {
        const field = String(error.issues[0].path.at(-1) ?? 'data');
        throw createDamageError(
          `entry ${formatNumber(records.length + 1)} has no valid “${field}”`,
        );
      }
      records.push(decodeRecord(record));
    }
  }
  return records;
}
