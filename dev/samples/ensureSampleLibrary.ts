import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { writeSampleItem } from './media/writeSampleItem';
import { SAMPLE_ITEMS } from './sampleItems';

// Relative to the repository root: `__dirname` and `import.meta` each exist in one module format only.
const SOURCE_DIRECTORY = 'dev/samples';
const CACHE_DIRECTORY = '.cache/sample-library';

/** Returns the absolute path of the sample library, generating it if the cache has no current one. */
export async function ensureSampleLibrary(): Promise<string> {
  const libraryDirectory = path.resolve(CACHE_DIRECTORY, await hashGeneratorSource());
  if (existsSync(libraryDirectory)) return libraryDirectory;

  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const temporaryDirectory = await mkdtemp(`${libraryDirectory}.tmp-`);
  try {
    await writeSampleItems(temporaryDirectory);
    await rename(temporaryDirectory, libraryDirectory);
  } catch (error) {
    // The rename fails if a concurrent caller finished first, with identical files.
    if (!existsSync(libraryDirectory)) throw error;
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
  return libraryDirectory;
}

async function hashGeneratorSource(): Promise<string> {
  const entries = await readdir(SOURCE_DIRECTORY, { recursive: true });
  const sourceFiles = entries.filter(entry => entry.endsWith('.ts') && !entry.endsWith('.test.ts'));
  const hash = createHash('sha256');
  for (const sourceFile of sourceFiles.sort()) {
    hash.update(await readFile(path.join(SOURCE_DIRECTORY, sourceFile)));
  }
  return hash.digest('hex').slice(0, 12);
}

async function writeSampleItems(outputDirectory: string): Promise<void> {
  const queue = SAMPLE_ITEMS.values();
  async function drainQueue(): Promise<void> {
    for (const item of queue) await writeSampleItem(item, outputDirectory);
  }
  await Promise.all(Array.from({ length: availableParallelism() }, drainQueue));
}
