export interface DocumentPicker {
  /** Resolves with the path of a copy in the cache directory, or null when the user cancels. */
  pickFile(): Promise<string | null>;
}
