import { copyFile, mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { FileStore } from './file-store';

export function createFolderStore(folder: string): FileStore {
  return {
    async put(key, path) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await copyFile(path, join(folder, key));
      const copy = await open(join(folder, key), 'r+');
      await copy.sync().finally(() => copy.close());
    },

    async read(key, range) {
      const file = await open(join(folder, key));
      return file.createReadStream(range);
    },

    remove: key => rm(join(folder, key), { force: true }),
  };
}
