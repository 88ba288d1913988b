/** The system share sheet. Both methods resolve when the user cancels, and reject on failure. */
export interface Share {
  shareLink(link: {
    url: string;
    title: string;
    message?: string;
  }): Promise<void>;
  /** `uris` come from `Files.writeCacheFile`. */
  shareFiles(files: {uris: string[]; title: string}): Promise<void>;
}
