import { useStore } from 'zustand';

import type { InstalledCopy } from '@/store/library.store';
import type { ReadingPosition } from '@fernleaf/contract';

import { useCatalogue } from './useCourses';
import { usePreference } from './usePreference';
import { useStudentScope } from './useStudentScope';

/** The booklet that was opened last, if it can still be read. */
export function useContinueReading(): { copy: InstalledCopy; position?: ReadingPosition } | null {
  const { downloads, positions } = useStudentScope();
  const key = usePreference('lastOpened')[0] ?? '';
  const copy = useStore(downloads.installed.store, copies => copies.get(key));
  const position = useStore(positions.store, all => all.get(key));
  const { hides } = useCatalogue();
  return copy && !hides(copy) ? { copy, position } : null;
}
