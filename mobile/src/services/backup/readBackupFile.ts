import { JSONParser } from '@streamparser/json';
import { range } from 'es-toolkit';

import {
  BACKUP_FORMAT,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
} from '../../domain/backup/backupFormat';
import type { CountProgress } from '../../domain/progress';
import type { FileSystem } from '../../platform/fileSystem';
import { UserError } from '../errors';
import { createCheckpoint, type TaskOptions } from '../scheduling';
import { createDamageError, createForeignFileError } from './backupErrors';

const BYTES_PER_READ = 256 * 1024;
const BYTES_PER_STEP = 4 * 1024;

/** Parses the JSON file at `path` piece by piece, because it can be too large for one string. */
export async function readBackupFile(
  fileSystem: FileSystem,
  path: string,
  { signal, onProgress }: TaskOptions<CountProgress>,
): Promise<unknown> {
  const sizeBytes = await fileSystem.getSizeBytes(path);
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new UserError(
      'backup_too_large',
      `This file is too large. A backup can be up to ${MAX_BACKUP_MEGABYTES} MB.`,
    );
  }

  let document: unknown;
  let format: unknown;
  const parser = new JSONParser({ paths: ['$', '$.format'] });
  parser.onValue = ({ key, value }) => {
    if (key === 'format') {
      format = value;
    } else {
      document = value;
    }
  };
  parser.onError = () => {
    throw format === BACKUP_FORMAT
      ? createDamageError('the file is cut short or garbled')
      : createForeignFileError();
  };

  const checkpoint = createCheckpoint(signal);
  for (const position of range(0, sizeBytes, BYTES_PER_READ)) {
    onProgress?.({ completedCount: position, totalCount: sizeBytes });
    const length = Math.min(BYTES_PER_READ, sizeBytes - position);
    const bytes = await fileSystem.readBytes(path, { position, length });
    for (const offset of range(0, length, BYTES_PER_STEP)) {
      await checkpoint();
      parser.write(bytes.subarray(offset, offset + BYTES_PER_STEP));
    }
  }
  if (!parser.isEnded) {
    parser.end();
  }
  return document;
}
