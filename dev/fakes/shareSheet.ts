import { readFile } from 'node:fs/promises';
import { basename, sep } from 'node:path';

import type { ShareRequest, ShareSheet } from '../../mobile/src/platform/shareSheet';

export interface SharedFile {
  name: string;
  bytes: Buffer;
}

export interface RecordedShare extends ShareRequest {
  /** Read while the sheet was open, because the app may delete the files afterwards. */
  files: SharedFile[];
}

export interface FakeShareSheet extends ShareSheet {
  shares: RecordedShare[];
}

export function createFakeShareSheet(cacheDirectory: string): FakeShareSheet {
  const shares: RecordedShare[] = [];

  async function readSharedFile(path: string): Promise<SharedFile> {
    if (!path.startsWith(cacheDirectory + sep)) {
      throw new Error(`path must be under ${cacheDirectory}, got ${path}`);
    }
    return { name: basename(path), bytes: await readFile(path) };
  }

  return {
    shares,
    async shareFiles(request) {
      if (request.paths.length === 0) throw new Error('paths must not be empty');
      shares.push({ ...request, files: await Promise.all(request.paths.map(readSharedFile)) });
    },
  };
}
