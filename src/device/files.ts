export interface Transfer {
  url: string;
  path: string;
  /** Aborting rejects the transfer at once. */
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
  readStart(path: string, length: number): Promise<Uint8Array>;
  sha256(path: string): Promise<string>;
  /** Copies a picked file out of the cache that the system may purge. */
  copyIn(uri: string, path: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** Rejects unless the whole file arrived, and may then leave a part of it behind. */
  download(transfer: Transfer): Promise<void>;
  /** Posts the multipart field `file`. Resolves with any reply, whatever its status. */
  upload(upload: Upload): Promise<{ status: number; body: string }>;
  /** Offers the file to the apps that can show it. */
  openElsewhere(path: string, contentType: string): Promise<void>;
}
