import { Mutex } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import type { FileSystem } from '../../platform/fileSystem';
import { StorageError } from '../errors';
import { runExclusively } from '../runExclusively';

function throwShowStorageError(): never {
  throw new StorageError('The show needs room for its slides. Free up some space and try again.');
}

export function getShowsPath(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/tv`;
}

/** The files of one show. Each is written outside `serverRoot`, and moved in when complete. */
export class ShowDirectory {
  /** Holds nothing but the token's directory. */
  readonly serverRoot: string;
  private readonly fileSystem: FileSystem;
  private readonly stagingPath: string;
  private readonly publicPath: string;
  /** Keeps a write from adding a file while the directory is being removed. */
  private readonly mutex = new Mutex();
  private isRemoved = false;

  constructor(fileSystem: FileSystem, token: string) {
    this.fileSystem = fileSystem;
    // A stopped show can still be copying a video when the next one starts.
    this.stagingPath = `${getShowsPath(fileSystem)}/${createUuid()}`;
    this.serverRoot = `${this.stagingPath}/public`;
    this.publicPath = `${this.serverRoot}/${token}`;
  }

  createDirectory(): Promise<void> {
    return this.fileSystem.createDirectory(this.publicPath).catch(throwShowStorageError);
  }

  removeDirectory(): Promise<void> {
    this.isRemoved = true;
    return runExclusively(this.mutex, () => this.fileSystem.removePath(this.stagingPath));
  }

  getStagingPath(fileName: string): string {
    return `${this.stagingPath}/${fileName}`;
  }

  async publishFile(fileName: string, content: string | Uint8Array): Promise<void> {
    const path = this.getStagingPath(fileName);
    try {
      await this.runUnlessRemoved(() =>
        typeof content === 'string'
          ? this.fileSystem.writeText(path, content)
          : this.fileSystem.writeBytes(path, content),
      );
    } catch {
      // Frees room for the state file, which tells viewers where a shortened show ends.
      await this.fileSystem.removePath(path);
      throwShowStorageError();
    }
    await this.publishStagedFile(fileName);
  }

  publishStagedFile(fileName: string): Promise<void> {
    return this.runUnlessRemoved(() =>
      this.fileSystem.moveFile(this.getStagingPath(fileName), `${this.publicPath}/${fileName}`),
    ).catch(throwShowStorageError);
  }

  removeFile(fileName: string): Promise<void> {
    return this.runUnlessRemoved(() =>
      this.fileSystem.removePath(`${this.publicPath}/${fileName}`),
    );
  }

  /** A show ends at once, so the slide that was being prepared can arrive after the removal. */
  private runUnlessRemoved(changeFiles: () => Promise<void>): Promise<void> {
    return runExclusively(this.mutex, async () => {
      if (!this.isRemoved) {
        await changeFiles();
      }
    });
  }
}
