import type { Readable } from 'node:stream';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface FileStore {
  /** Resolves once the local file at `path` is stored durably. */
  put(key: string, path: string): Promise<void>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds also when there is no such file. */
  remove(key: string): Promise<void>;
}
