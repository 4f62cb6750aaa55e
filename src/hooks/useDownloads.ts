import { useStore } from 'zustand';

import { type BookletFile, keyOf } from '@/lib/booklets';
import type { DownloadProblem } from '@/store/downloads.store';
import type { InstalledCopy } from '@/store/library.store';

import { useCatalogue } from './useCourses';
import { usePreference } from './usePreference';
import { useRecords } from './useRecords';
import { useStoring } from './useStoring';
import { useStudentScope } from './useStudentScope';

export type DownloadState =
  'absent' | 'queued' | 'needs-wifi' | 'downloading' | 'done' | 'outdated' | 'failed';

export interface Download {
  state: DownloadState;
  percent: number;
  problem: DownloadProblem | undefined;
  /** Also true while an update is on its way or has failed. */
  isOnPhone: boolean;
  start(): void;
  cancel(): void;
}

export function useBulkMustWait(): boolean {
  const wifi = useStore(useStudentScope().connection.store, state => state.wifi);
  const [allowMobileData] = usePreference('allowMobileData');
  return !wifi && !allowMobileData;
}

/** Subscribes to this one file, so that its progress redraws nothing else. */
export function useDownload(file: BookletFile): Download {
  const { downloads } = useStudentScope();
  const storing = useStoring();
  const key = keyOf(file);
  const copy = useStore(downloads.installed.store, copies => copies.get(key));
  const request = useStore(downloads.requests.store, requests => requests.get(key));
  const percent = useStore(downloads.percents, percents => percents.get(key));
  const problem = useStore(downloads.problems, problems => problems.get(key));
  const bulkMustWait = useBulkMustWait();

  function stateNow(): DownloadState {
    if (problem) return 'failed';
    if (request && percent !== undefined) return 'downloading';
    if (request) return request.bulk && bulkMustWait ? 'needs-wifi' : 'queued';
    if (copy) return copy.version < file.version ? 'outdated' : 'done';
    return 'absent';
  }

  return {
    state: stateNow(),
    percent: percent ?? 0,
    problem,
    isOnPhone: copy !== undefined,
    start: () => storing(downloads.start(file)),
    cancel: () => storing(downloads.cancel(key)),
  };
}

export function useInstalledCopies(): InstalledCopy[] {
  return useRecords(useStudentScope().downloads.installed);
}

export function useDownloadQueue(): BookletFile[] {
  return useRecords(useStudentScope().downloads.requests);
}

export function useRemoveDownloads(): (files: BookletFile[]) => void {
  const { downloads } = useStudentScope();
  const storing = useStoring();
  return files => files.forEach(file => storing(downloads.remove(keyOf(file))));
}

/** Booklets, not files: one in two formats counts once. */
export function useDownloadedCount(courseId: string): number {
  const copies = useInstalledCopies();
  const { hides } = useCatalogue();
  return new Set(
    copies.filter(copy => copy.courseId === courseId && !hides(copy)).map(copy => copy.bookletId)
  ).size;
}

/** None of the files is on the phone or on its way. */
export function useHasNoneOf(files: BookletFile[]): boolean {
  const { installed, requests } = useStudentScope().downloads;
  const hasCopy = useStore(installed.store, copies => files.some(file => copies.has(keyOf(file))));
  const hasRequest = useStore(requests.store, all => files.some(file => all.has(keyOf(file))));
  return !hasCopy && !hasRequest;
}
