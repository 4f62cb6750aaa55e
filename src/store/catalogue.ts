import type { BookletFile } from '@/lib/booklets';
import { courses, modulesOf } from '@/services/courses.service';
import { type Booklet, type Course, isReadable } from '@fernleaf/contract';

import { type Entries, entryOf } from './cache.store';

/** The courses and booklets that the student may read, as far as the cache knows. */
export interface Catalogue {
  courses: Course[];
  booklets: ReadonlyMap<string, { booklet: Booklet; course: Course }>;
  /** True only if it is known to be deleted or hidden: a missing cache locks nobody out. */
  hides(file: Pick<BookletFile, 'courseId' | 'bookletId'>): boolean;
}

export function catalogueOf(entries: Entries): Catalogue {
  const enrolled = entryOf(entries, courses)?.data?.items ?? [];
  const booklets = new Map<string, { booklet: Booklet; course: Course }>();
  const knownCourses = new Set<string>();

  for (const course of enrolled) {
    const modules = isReadable(course.status)
      ? entryOf(entries, modulesOf(course.id))?.data?.items
      : [];
    if (!modules) continue;
    knownCourses.add(course.id);
    for (const booklet of modules.flatMap(module => module.booklets))
      booklets.set(booklet.id, { booklet, course });
  }
  return {
    courses: enrolled,
    booklets,
    hides: ({ courseId, bookletId }) => knownCourses.has(courseId) && !booklets.has(bookletId),
  };
}
