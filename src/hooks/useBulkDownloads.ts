import { useStore } from 'zustand';

import { type BookletFile, filesOf, keyOf, preferring } from '@/lib/booklets';

import { useCatalogue } from './useCourses';
import { useBulkMustWait } from './useDownloads';
import { usePreference } from './usePreference';
import { useStoring } from './useStoring';
import { useStudentScope } from './useStudentScope';

export interface BulkDownloads {
  missing: BookletFile[];
  outdated: BookletFile[];
  isWaitingForWifi: boolean;
  isOutOfSpace: boolean;
  start(files: BookletFile[]): void;
}

/** For one course, or for all. */
export function useBulkDownloads(courseId?: string): BulkDownloads {
  const { downloads } = useStudentScope();
  const storing = useStoring();
  const [format] = usePreference('format');
  const bulkMustWait = useBulkMustWait();
  const installed = useStore(downloads.installed.store);
  const requests = useStore(downloads.requests.store);
  const problems = useStore(downloads.problems);

  const booklets = [...useCatalogue().booklets.values()]
    .filter(({ course }) => !courseId || course.id === courseId)
    .map(({ course, booklet }) => filesOf(course.id, booklet));
  const files = booklets.flat();
  const isOnItsWay = (file: BookletFile): boolean =>
    requests.has(keyOf(file)) && !problems.has(keyOf(file));
  const inBulk = files.filter(file => requests.get(keyOf(file))?.bulk);

  function isOutdated(file: BookletFile): boolean {
    const copy = installed.get(keyOf(file));
    return copy !== undefined && copy.version < file.version;
  }

  return {
    missing: booklets
      .filter(formats => !formats.some(file => installed.has(keyOf(file)) || isOnItsWay(file)))
      .flatMap(formats => preferring(format, formats) ?? []),
    outdated: files.filter(file => isOutdated(file) && !isOnItsWay(file)),
    isWaitingForWifi: bulkMustWait && inBulk.some(isOnItsWay),
    isOutOfSpace: inBulk.some(file => problems.get(keyOf(file)) === 'no-space'),
    start: chosen => storing(downloads.startInBulk(chosen)),
  };
}
