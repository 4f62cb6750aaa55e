export interface Transfer {
  url: string;
  path: string;
  signal: AbortSignal;
  onProgress(bytes: number): void;
}

export interface Upload extends Transfer {
  fileName: string;
  contentType: string;
  headers: Record<string, string>;
}

/**
 * Every `path` is relative to the app's documents folder, which moves when iOS updates the app.
 * Whatever writes a file creates its parent folders.
 */
export interface Files {
  uriOf(path: string): string;
  /** Null when the phone will not tell. */
  freeBytes(): Promise<number | null>;
  /** Null when there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  /** The names in a folder; none if the folder is missing. */
  list(folder: string): Promise<string[]>;
  sha256(path: string): Promise<string>;
  /** Measures a picked file and reads its first bytes. */
  inspect(uri: string, length: number): Promise<{ sizeBytes: number; start: Uint8Array }>;
  /** Moves the picker's copy of a file out of the cache that the system may purge. */
  moveIn(uri: string, path: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** A failure may leave a part behind, from which the next try goes on if the platform can. */
  download(transfer: Transfer): Promise<void>;
  /** Posts the multipart field `file`. Resolves with any reply, whatever its status. */
  upload(upload: Upload): Promise<{ status: number; body: string }>;
  /** Offers the file to the apps that can show it. */
  openElsewhere(path: string, contentType: string): Promise<void>;
}
