import type { KeyValueStorage } from '@/device/storage';
import { onAbort } from '@/lib/async';
import { type Chore, createChore } from '@/lib/chore';
import { createCacheStorage } from '@/services/cache-storage.service';
import type { Api } from '@/services/http';
import { type Shelf, shelvesOf } from '@/services/storage.service';

import { type Cache, openCache } from './cache.store';
import type { Runtime } from './runtime';

/** What each of a student's stores is built from. */
export interface StudentCore extends Runtime {
  api: Api;
  cache: Cache;
  shelves: Record<'personal' | 'downloads', Shelf>;
  /** A random name for this student's folder and database, since an id may hold any character. */
  folder: string;
  /** Aborts when the student leaves. */
  signal: AbortSignal;
  /** A chore that also runs whenever the connection or the app comes back. */
  chore(work: () => Promise<void>): Chore;
}

/** Refuses writes once the student has left, and asks for room when one fails. */
function guardWrites(
  storage: KeyValueStorage,
  signal: AbortSignal,
  makeRoom: () => Promise<boolean>
): KeyValueStorage {
  async function setItem(key: string, value: string): Promise<void> {
    if (signal.aborted) throw new Error('The student has signed out');
    try {
      await storage.setItem(key, value);
    } catch (error) {
      if (!(await makeRoom())) throw error;
      await setItem(key, value);
    }
  }
  return { ...storage, setItem };
}

export async function openStudentCore(
  runtime: Runtime,
  studentId: string,
  api: Api,
  signal: AbortSignal
): Promise<StudentCore> {
  const { storage, system } = runtime.device;

  const forCache = shelvesOf(
    guardWrites(storage, signal, async () => false),
    studentId
  );
  const cacheStorage = createCacheStorage(forCache.personal.within('cache'));
  const shelves = shelvesOf(guardWrites(storage, signal, cacheStorage.giveWay), studentId);

  let folder = await shelves.downloads.read('folder');
  if (!folder) {
    folder = system.randomId();
    await shelves.downloads.write('folder', folder);
  }

  function chore(work: () => Promise<void>): Chore {
    const created = createChore(work, runtime.timing.retryDelay, signal);
    onAbort(signal, runtime.connection.onReturn(created.hurry));
    return created;
  }

  return {
    ...runtime,
    api,
    chore,
    cache: await openCache(api, cacheStorage),
    shelves,
    folder,
    signal,
  };
}
