import { v4 as createUuid } from 'uuid';

import type { FileSystem } from '../../platform/fileSystem';
import { throwStorageError } from '../errors';

export type ExportKind =
  | 'accountData'
  | 'backup'
  | 'book'
  | 'postcard'
  | 'route'
  | 'savedTravelCard'
  | 'sharedTravelCard'
  | 'sharedTrip';

function getKindDirectory(fileSystem: FileSystem, kind: ExportKind): string {
  return `${fileSystem.cacheDirectory}/exports/${kind}`;
}

export function removeExports(fileSystem: FileSystem, kind: ExportKind): Promise<void> {
  return fileSystem.removePath(getKindDirectory(fileSystem, kind));
}

/**
 * Has `writeFiles` fill a new directory, and leaves none when that fails. Finished files stay until
 * the next export of the same `kind`, because an app can read them after the share sheet closes.
 */
export async function createExportDirectory<Result>(
  fileSystem: FileSystem,
  kind: ExportKind,
  writeFiles: (directory: string) => Promise<Result>,
): Promise<Result> {
  // A cancelled export can still be writing when the next one starts.
  const directory = `${getKindDirectory(fileSystem, kind)}/${createUuid()}`;
  await removeExports(fileSystem, kind);
  await fileSystem.createDirectory(directory).catch(throwStorageError);
  try {
    return await writeFiles(directory);
  } catch (error) {
    await fileSystem.removePath(directory);
    throw error;
  }
}
