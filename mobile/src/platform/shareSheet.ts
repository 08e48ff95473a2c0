export interface ShareRequest {
  /** At least one file under the cache directory. */
  paths: string[];
  mimeType: string;
  message?: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether the user shared or dismissed it. */
  shareFiles(request: ShareRequest): Promise<void>;
}
