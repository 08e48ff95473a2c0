import type { FileSystem } from '../../platform/fileSystem';
import { createExportDirectory, type ExportKind } from './exportDirectory';

/** Keeps the name within the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 60;

function createFileName(title: string, extension: string): string {
  const words = title.match(/[\p{Letter}\p{Mark}\p{Number}]+/gu) ?? ['Wayprint'];
  const name = Array.from(words.join(' ')).slice(0, MAX_NAME_LENGTH).join('');
  return `${name.trim()}.${extension}`;
}

/** Has `writeFile` create a file that is named after `title`, in a new export directory. */
export function createExportFile<Result>(
  fileSystem: FileSystem,
  { kind, title, extension }: { kind: ExportKind; title: string; extension: string },
  writeFile: (path: string) => Promise<Result>,
): Promise<Result> {
  return createExportDirectory(fileSystem, kind, directory =>
    writeFile(`${directory}/${createFileName(title, extension)}`),
  );
}
