import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { appendFile, mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve, sep } from 'node:path';
import { buffer } from 'node:stream/consumers';

import type { FileSystem } from '../../mobile/src/platform/fileSystem';

export interface NodeFileSystem extends FileSystem {
  /** Normalizes `path`, and rejects when it is outside the cache directory. */
  resolvePath(path: string): Promise<string>;
  /** Deletes the cache directory. */
  dispose(): Promise<void>;
}

/** A file system that is confined to a temporary directory, which it creates on first use. */
export function createNodeFileSystem(
  cacheDirectory = join(tmpdir(), `wayprint-${randomUUID()}`),
): NodeFileSystem {
  let directoryCreation: Promise<unknown> | undefined;

  async function resolvePath(path: string): Promise<string> {
    const resolvedPath = resolve(path);
    if (!(resolvedPath + sep).startsWith(cacheDirectory + sep)) {
      throw new Error(`path must be under ${cacheDirectory}, got ${path}`);
    }
    directoryCreation ??= mkdir(cacheDirectory, { recursive: true, mode: 0o700 });
    await directoryCreation;
    return resolvedPath;
  }

  return {
    cacheDirectory,
    async createDirectory(path) {
      await mkdir(await resolvePath(path), { recursive: true });
    },
    writeBytes: async (path, bytes) => writeFile(await resolvePath(path), bytes),
    appendBytes: async (path, bytes) => appendFile(await resolvePath(path), bytes),
    writeText: async (path, text) => writeFile(await resolvePath(path), text),
    appendText: async (path, text) => appendFile(await resolvePath(path), text),
    readBytes: async (path, { position, length }) =>
      buffer(
        createReadStream(await resolvePath(path), { start: position, end: position + length - 1 }),
      ),
    getSizeBytes: async path => (await stat(await resolvePath(path))).size,
    moveFile: async (sourcePath, destinationPath) =>
      rename(await resolvePath(sourcePath), await resolvePath(destinationPath)),
    removePath: async path => rm(await resolvePath(path), { recursive: true, force: true }),
    resolvePath,
    dispose: () => rm(cacheDirectory, { recursive: true, force: true, maxRetries: 3 }),
  };
}
