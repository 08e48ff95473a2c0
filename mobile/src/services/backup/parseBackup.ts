import { decodeRecord } from '../../api/recordCodec';
import {
  BACKUP_VERSION,
  backupHeaderSchema,
  backupRecordSchema,
  backupSchema,
} from '../../domain/backup/backupFormat';
import { formatNumber } from '../../domain/format';
import { mapInBatches } from '../../domain/mapInBatches';
import type { CountProgress } from '../../domain/progress';
import type { RecordVersion } from '../../domain/sync/recordVersion';
import { UserError } from '../errors';
import { createCheckpoint, type TaskOptions } from '../scheduling';
import { createDamageError, createForeignFileError } from './backupErrors';

const RECORD_BATCH_SIZE = 25;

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

function parseRecord(rawRecord: unknown, index: number): RecordVersion {
  const { data: record, error } = backupRecordSchema.safeParse(rawRecord);
  if (error) {
    const field = String(error.issues[0].path.at(-1) ?? 'data');
    throw createDamageError(`entry ${formatNumber(index + 1)} has no valid “${field}”`);
  }
  return decodeRecord(record);
}

/** Throws a `UserError` that names the cause unless every record in `document` is valid. */
export async function parseBackup(
  document: unknown,
  { signal, onProgress }: TaskOptions<CountProgress>,
): Promise<RecordVersion[]> {
  const rawRecords = getRawRecords(document);
  return mapInBatches(
    rawRecords,
    (rawRecord, index) => {
      onProgress?.({ completedCount: index, totalCount: rawRecords.length });
      return parseRecord(rawRecord, index);
    },
    { batchSize: RECORD_BATCH_SIZE, checkpoint: createCheckpoint(signal) },
  );
}
