import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import type { FileSystem } from '../fileSystem';

async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Encodes as UTF-8, then base64, in native code. react-native-fs does both in JavaScript. */
function encodeText(text: string): string {
  return fromByteArray(new TextEncoder().encode(text));
}

export const nativeFileSystem: FileSystem = {
  cacheDirectory: CachesDirectoryPath,
  createDirectory: path => mkdir(path),
  writeBytes: (path, bytes) => writeFile(path, fromByteArray(bytes), 'base64'),
  appendBytes: (path, bytes) => appendFile(path, fromByteArray(bytes), 'base64'),
  writeText: (path, text) => writeFile(path, encodeText(text), 'base64'),
  appendText: (path, text) => appendFile(path, encodeText(text), 'base64'),
  readBytes: async (path, { position, length }) =>
    toByteArray(await read(path, length, position, 'base64')),
  getSizeBytes: async path => (await stat(path)).size,
  async moveFile(sourcePath, destinationPath) {
    // iOS refuses to move onto an existing file.
    await removePath(destinationPath);
    await moveFile(sourcePath, destinationPath);
  },
  removePath,
};
