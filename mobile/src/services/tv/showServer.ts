import { Mutex } from 'es-toolkit';

import { createShowToken } from '../../domain/tv/token';
import type { DeviceAdapters } from '../../platform/adapters';
import { runExclusively } from '../runExclusively';
import { getShowsPath, ShowDirectory } from './ShowDirectory';

export interface ShowSite {
  /** The viewer page's address, which ends in the token and a slash. */
  url: string;
  hostname: string;
  directory: ShowDirectory;
}

/** The native server allows one instance, so a show waits until the previous one has stopped. */
const showMutex = new Mutex();

/** Removes the files of a show that a crash cut short. It waits for a running show to end. */
export async function removeShowLeftovers({ fileSystem }: DeviceAdapters): Promise<void> {
  await runExclusively(showMutex, () => fileSystem.removePath(getShowsPath(fileSystem)));
}

/** Serves an empty directory on `hostname` while `task` runs, then stops and deletes it. */
export function runWithShowServer<Result>(
  { fileSystem, staticServer }: DeviceAdapters,
  hostname: string,
  task: (site: ShowSite) => Promise<Result>,
): Promise<Result> {
  return runExclusively(showMutex, async () => {
    const token = createShowToken();
    const directory = new ShowDirectory(fileSystem, token);
    await fileSystem.removePath(getShowsPath(fileSystem));
    await directory.createDirectory();
    try {
      const server = await staticServer.start({ rootDirectory: directory.serverRoot, hostname });
      const site = { url: `${server.origin}/${token}/`, hostname, directory };
      return await task(site).finally(() => server.stop());
    } finally {
      await directory.removeDirectory();
    }
  });
}
