import type { Files } from '@/device/files';
import { withDeadline } from '@/lib/async';
import { SPARE_SPACE_BYTES } from '@fernleaf/contract';

export type TransferProblem = 'no-space' | 'connection' | 'corrupt';

export class TransferFailed extends Error {
  readonly problem: TransferProblem;

  constructor(problem: TransferProblem) {
    super(problem);
    this.problem = problem;
  }
}

export interface CheckedDownload {
  url: string;
  path: string;
  sizeBytes: number;
  sha256: string;
  stallTimeout: number;
  signal: AbortSignal;
  /** Space that other downloads under way still need. */
  reservedBytes?: number;
  onProgress?(bytes: number): void;
}

async function hasRoom(files: Files, bytes: number): Promise<boolean> {
  const free = await files.freeBytes();
  return free === null || free >= bytes + SPARE_SPACE_BYTES;
}

/** Resolves only when the file at `path` is whole and has the right hash. */
export async function downloadChecked(files: Files, download: CheckedDownload): Promise<void> {
  const { url, path, sizeBytes, reservedBytes = 0 } = download;
  const missingBytes = sizeBytes - ((await files.sizeOf(path)) ?? 0);

  if (missingBytes > 0) {
    if (!(await hasRoom(files, missingBytes + reservedBytes))) throw new TransferFailed('no-space');
    await withDeadline(download.stallTimeout, download.signal, (signal, extend) =>
      files.download({
        url,
        path,
        signal,
        onProgress(bytes) {
          extend();
          if (!signal.aborted) download.onProgress?.(bytes);
        },
      })
    ).catch(async () => {
      throw new TransferFailed((await hasRoom(files, 0)) ? 'connection' : 'no-space');
    });
  }

  if ((await files.sha256(path)) !== download.sha256) {
    await files.remove(path);
    throw new TransferFailed('corrupt');
  }
}

/** A file that will not go now is left for the next time. */
export async function removeAllBut(
  files: Files,
  folder: string,
  keptPaths: string[]
): Promise<void> {
  const paths = (await files.list(folder)).map(name => `${folder}/${name}`);
  await Promise.allSettled(paths.filter(path => !keptPaths.includes(path)).map(files.remove));
}
