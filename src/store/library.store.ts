import { type BookletFile, keyOf } from '@/lib/booklets';
import { removeAllBut } from '@/services/transfer.service';

import { openRecords, type Records } from './records.store';
import type { StudentCore } from './student-core';

/** A file that is on the phone and has passed its check. Only these are ever opened. */
export interface InstalledCopy extends BookletFile {
  path: string;
}

/** A download that is still to finish. An update is one of these beside the installed copy. */
export interface DownloadRequest extends InstalledCopy {
  /** Part of a whole course, and so bound to Wi-Fi unless the student allows otherwise. */
  bulk: boolean;
  /** Remembered, so that a bad file is not fetched again at every start. */
  corrupt?: boolean;
}

/** The index of booklet files on the phone. */
export interface Library {
  installed: Records<InstalledCopy>;
  requests: Records<DownloadRequest>;
  request(file: BookletFile, bulk: boolean): Promise<void>;
  install(copy: InstalledCopy): Promise<void>;
  dropRequest(key: string): Promise<void>;
  uninstall(key: string): Promise<void>;
}

export async function openLibrary({ device, shelves, folder }: StudentCore): Promise<Library> {
  const { files, system } = device;
  const bookletFolder = `${folder}/booklets`;
  const installed = await openRecords<InstalledCopy>(shelves.downloads.within('installed'));
  const requests = await openRecords<DownloadRequest>(shelves.downloads.within('requests'));
  const pathsInUse = (): string[] =>
    [...installed.all(), ...requests.all()].map(({ path }) => path);

  async function replace<T extends InstalledCopy>(
    records: Records<T>,
    key: string,
    next?: T
  ): Promise<void> {
    const old = records.get(key);
    await records.update(key, () => next);
    if (old && !pathsInUse().includes(old.path)) await files.remove(old.path);
  }

  // The app may have been killed between any two steps, so index and folder are matched up.
  const onDisk = (await files.list(bookletFolder)).map(name => `${bookletFolder}/${name}`);
  for (const copy of installed.all()) {
    if (!onDisk.includes(copy.path)) await installed.remove(keyOf(copy));
  }
  await removeAllBut(files, bookletFolder, pathsInUse());

  return {
    installed,
    requests,
    request: (file, bulk) =>
      requests.update(keyOf(file), earlier => {
        // The same content keeps its path, so that a part which is already there counts.
        const path =
          earlier?.sha256 === file.sha256
            ? earlier.path
            : `${bookletFolder}/${system.randomId()}.${file.format}`;
        return { ...file, path, bulk, corrupt: false };
      }),
    async install(copy) {
      await replace(installed, keyOf(copy), copy);
      await replace(requests, keyOf(copy));
    },
    dropRequest: key => replace(requests, key),
    uninstall: key => replace(installed, key),
  };
}
