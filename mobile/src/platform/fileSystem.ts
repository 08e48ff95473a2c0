/** Paths are absolute and have no `file://` scheme. */
export interface FileSystem {
  /** The only directory that the share sheet can read on Android. */
  cacheDirectory: string;
  /** Creates missing parent directories too. */
  createDirectory(path: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file when it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  /** Creates the file when it does not exist. */
  appendText(path: string, text: string): Promise<void>;
  /** `range` must lie within the file and must not be empty. */
  readBytes(path: string, range: { position: number; length: number }): Promise<Uint8Array>;
  getSizeBytes(path: string): Promise<number>;
  /** Replaces an existing file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
}
