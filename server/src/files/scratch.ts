import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PREFIX = 'fernleaf-scratch-';
const ABANDONED_AFTER_MS = 6 * 3_600_000;

const remove = (folder: string): Promise<void> => rm(folder, { recursive: true, force: true });

/** Lends a path for a temporary file, and removes the file afterwards. */
export async function withScratchFile<T>(work: (path: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(join(tmpdir(), PREFIX));
  try {
    return await work(join(folder, 'file'));
  } finally {
    await remove(folder);
  }
}

async function removeIfAbandoned(folder: string): Promise<void> {
  if ((await stat(folder)).mtimeMs < Date.now() - ABANDONED_AFTER_MS) await remove(folder);
}

/** What a killed server left behind. A folder may vanish meanwhile, or be another user's. */
export async function removeAbandonedScratchFiles(): Promise<void> {
  const names = (await readdir(tmpdir())).filter(name => name.startsWith(PREFIX));
  await Promise.allSettled(names.map(name => removeIfAbandoned(join(tmpdir(), name))));
}
