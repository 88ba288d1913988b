export interface PickedDocument {
  name: string;
  /** Null when the document provider does not report a size. */
  sizeBytes: number | null;
  /** Adds the document to a multipart request body. */
  appendToForm(form: FormData, fieldName: string): void;
}

export interface Files {
  /** Writes `text` as UTF-8, replacing a file of the same name, and resolves to its URI. */
  writeCacheFile(fileName: string, text: string): Promise<string>;
  /** Deletes every file written by `writeCacheFile`. */
  clearCacheFiles(): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
