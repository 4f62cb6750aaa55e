import { createStore, type StoreApi } from 'zustand/vanilla';

import { bestEffort, onAbort } from '@/lib/async';
import { type BookletFile, keyOf } from '@/lib/booklets';
import { sumOf, withEntry } from '@/lib/collections';
import { failureOf } from '@/services/api-error';
import { fetchDownload } from '@/services/courses.service';
import { downloadChecked, TransferFailed, type TransferProblem } from '@/services/transfer.service';

import { type DownloadRequest, type Library, openLibrary } from './library.store';
import type { Preferences } from './preferences.store';
import type { StudentCore } from './student-core';

const BULK_DOWNLOADS_AT_ONCE = 2;

export type DownloadProblem = TransferProblem | 'gone';

/** A request with neither a percentage nor a problem is waiting for its turn. */
export interface Downloads extends Pick<Library, 'installed' | 'requests'> {
  /** In memory only, so that a tick of progress writes nothing. */
  percents: StoreApi<ReadonlyMap<string, number>>;
  problems: StoreApi<ReadonlyMap<string, DownloadProblem>>;
  /** Also retries a failed one. */
  start(file: BookletFile): Promise<void>;
  startInBulk(files: BookletFile[]): Promise<void>;
  cancel(key: string): Promise<void>;
  remove(key: string): Promise<void>;
  retryInterrupted(): void;
}

function problemOf(error: unknown): DownloadProblem {
  if (error instanceof TransferFailed) return error.problem;
  return failureOf(error) === 'gone' ? 'gone' : 'connection';
}

function setEntry<T>(store: StoreApi<ReadonlyMap<string, T>>, key: string, value?: T): void {
  if (store.getState().get(key) !== value) store.setState(map => withEntry(map, key, value), true);
}

export async function openDownloads(
  core: StudentCore,
  preferences: Preferences
): Promise<Downloads> {
  const { api, connection, device, timing } = core;
  const library = await openLibrary(core);
  const { installed, requests } = library;
  const percents = createStore<ReadonlyMap<string, number>>(() => new Map());
  const problems = createStore<ReadonlyMap<string, DownloadProblem>>(() => new Map());
  const running = new Map<string, AbortController>();
  const isUnderWay = (key: string): boolean => running.get(key)?.signal.aborted === false;

  function bytesStillToCome(): number {
    return sumOf(
      [...percents.getState()],
      ([key, percent]) => ((requests.get(key)?.sizeBytes ?? 0) * (100 - percent)) / 100
    );
  }

  async function transfer(
    { bulk: _bulk, corrupt: _corrupt, ...wanted }: DownloadRequest,
    signal: AbortSignal
  ): Promise<void> {
    const key = keyOf(wanted);
    const reservedBytes = bytesStillToCome();
    setEntry(percents, key, 0);
    const { url, ...current } = await fetchDownload(api, wanted);

    // A part of the version that was asked for is of no use to a newer one.
    if (current.sha256 !== wanted.sha256) await device.files.remove(wanted.path);

    // A new version may have changed only the booklet's other formats.
    const old = installed.get(key);
    const path = old?.sha256 === current.sha256 ? old.path : wanted.path;
    await downloadChecked(device.files, {
      ...current,
      url,
      path,
      signal,
      reservedBytes,
      stallTimeout: timing.downloadStall,
      onProgress: bytes => setEntry(percents, key, Math.floor((bytes * 100) / current.sizeBytes)),
    });
    if (!signal.aborted) await library.install({ ...wanted, ...current, path });
  }

  function fail(request: DownloadRequest, problem: DownloadProblem): void {
    setEntry(problems, keyOf(request), problem);
    if (problem === 'connection') void connection.check();
    if (problem === 'corrupt') {
      bestEffort(requests.update(keyOf(request), stored => stored && { ...stored, corrupt: true }));
    }
    if (problem === 'no-space' && request.bulk) {
      for (const other of requests.all()) {
        if (other.bulk && !running.has(keyOf(other))) setEntry(problems, keyOf(other), problem);
      }
    }
  }

  async function run(request: DownloadRequest): Promise<void> {
    const controller = new AbortController();
    running.set(keyOf(request), controller);
    await transfer(request, controller.signal).catch(error => {
      if (!controller.signal.aborted) fail(request, problemOf(error));
    });
    running.delete(keyOf(request));
    setEntry(percents, keyOf(request));
    advance();
  }

  /** Starts what may start, and sends back to the queue what may no longer run. */
  function advance(): void {
    if (core.signal.aborted) return;
    const { online, wifi } = connection.store.getState();
    for (const request of requests.all()) {
      const key = keyOf(request);
      const needsWifi = request.bulk && !wifi && !preferences.get('allowMobileData');
      const hasTurn = !request.bulk || running.size < BULK_DOWNLOADS_AT_ONCE;
      const isWaiting = !running.has(key) && !problems.getState().has(key);
      if (needsWifi) running.get(key)?.abort();
      else if (online && hasTurn && isWaiting) void run(request);
    }
  }

  function retryInterrupted(): void {
    for (const [key, problem] of problems.getState()) {
      if (problem === 'connection') setEntry(problems, key);
    }
    advance();
  }

  async function enqueue(files: BookletFile[], bulk: boolean): Promise<void> {
    try {
      for (const file of files.filter(file => !isUnderWay(keyOf(file)))) {
        await library.request(file, bulk);
        setEntry(problems, keyOf(file));
      }
    } finally {
      advance();
    }
  }

  async function cancel(key: string): Promise<void> {
    await library.dropRequest(key);
    running.get(key)?.abort();
    setEntry(problems, key);
  }

  for (const request of requests.all())
    if (request.corrupt) setEntry(problems, keyOf(request), 'corrupt');
  onAbort(core.signal, () => running.forEach(controller => controller.abort()));
  onAbort(core.signal, connection.onReturn(retryInterrupted));
  onAbort(core.signal, connection.store.subscribe(advance));
  onAbort(core.signal, preferences.store.subscribe(advance));
  advance();

  return {
    installed,
    requests,
    percents,
    problems,
    start: file => enqueue([file], false),
    startInBulk: files => enqueue(files, true),
    cancel,
    retryInterrupted,
    remove: key => cancel(key).then(() => library.uninstall(key)),
  };
}
