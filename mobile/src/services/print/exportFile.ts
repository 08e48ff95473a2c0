import { v4 as createUuid } from 'uuid';

import type { FileSystem } from '../../platform/fileSystem';
import { UserError } from '../errors';

/** Keeps the name within the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 60;

function createFileName(title: string, extension: string): string {
  const words = title.match(/[\p{Letter}\p{Mark}\p{Number}]+/gu) ?? ['Wayprint'];
  const name = Array.from(words.join(' ')).slice(0, MAX_NAME_LENGTH).join('');
  return `${name.trim()}.${extension}`;
}

/** The file system reports a full disk with a different error on each platform. */
export function throwStorageError(): never {
  throw new UserError(
    'storage_failed',
    'The file couldn’t be saved. Free up some space on your phone and try again.',
  );
}

/**
 * Has `writeFile` create a file that is named after `title`, and leaves none when that fails. A
 * finished file stays until the next export, because an app can read it after the share sheet closes.
 */
export async function createExportFile<Result>(
  fileSystem: FileSystem,
  { title, extension }: { title: string; extension: string },
  writeFile: (path: string) => Promise<Result>,
): Promise<Result> {
  const rootDirectory = `${fileSystem.cacheDirectory}/print`;
  // A cancelled export can still be writing when the next one starts.
  const directory = `${rootDirectory}/${createUuid()}`;
  await fileSystem.removePath(rootDirectory);
  await fileSystem.createDirectory(directory).catch(throwStorageError);
  try {
    return await writeFile(`${directory}/${createFileName(title, extension)}`);
  } catch (error) {
    await fileSystem.removePath(directory);
    throw error;
  }
}
