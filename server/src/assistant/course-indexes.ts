import { setTimeout as sleep } from 'node:timers/promises';

import { type BookletFormat, MB, type TextStatus } from '@fernleaf/contract';
import { LRUCache } from 'lru-cache';

import { getText } from '../booklet-text/queries';
import type { Context } from '../context';
import type { Database } from '../database/connection';

import { type BookletPassages, buildCourseIndex, type CourseIndex } from './search/course-index';

const MEMORY_FOR_INDEXES = 128 * MB;
const PENDING_POLL_MS = 100;

interface CourseFile {
  bookletId: string;
  title: string;
  format: BookletFormat;
  sha256: string;
  status: TextStatus | null;
}

interface Material {
  language: string;
  files: CourseFile[];
}

function listFiles(db: Database, courseId: string): Promise<CourseFile[]> {
  return db
    .selectFrom('modules')
    .innerJoin('booklets', 'moduleId', 'modules.id')
    .innerJoin('bookletFiles', 'bookletId', 'booklets.id')
    .innerJoin('files', 'files.objectKey', 'bookletFiles.objectKey')
    .leftJoin('bookletTexts', 'bookletTexts.sha256', 'files.sha256')
    .select(['bookletId', 'booklets.title', 'format', 'files.sha256', 'status'])
    .where('courseId', '=', courseId)
    .orderBy('order')
    .orderBy('bookletId')
    .orderBy('format')
    .execute();
}

/** Gives a booklet that was published a moment ago the time to be read. */
async function listSettledFiles({ db, timing }: Context, courseId: string): Promise<CourseFile[]> {
  const deadline = Date.now() + timing.pendingTextWait;
  for (;;) {
    const files = await listFiles(db, courseId);
    if (files.every(({ status }) => status !== null) || Date.now() >= deadline) return files;
    await sleep(PENDING_POLL_MS);
  }
}

async function indexMaterial(db: Database, { language, files }: Material): Promise<CourseIndex> {
  const booklets = new Map<string, BookletPassages>();
  for (const { bookletId, title, format, sha256 } of files) {
    const booklet = booklets.get(bookletId) ?? { bookletId, title, formats: {} };
    booklet.formats[format] = (await getText(db, sha256)).items;
    booklets.set(bookletId, booklet);
  }
  return buildCourseIndex([...booklets.values()], language);
}

export type CourseIndexes = (courseId: string, language: string) => Promise<CourseIndex>;

/** Indexes are kept under a description of their material, so none is ever out of date. */
export function createCourseIndexes(context: Context): CourseIndexes {
  const indexes = new LRUCache<string, CourseIndex, Material>({
    maxSize: MEMORY_FOR_INDEXES,
    sizeCalculation: (index, key) =>
      Math.min(Math.ceil(index.sizeBytes) + key.length, MEMORY_FOR_INDEXES),
    fetchMethod: (_key, _stale, { context: material }) => indexMaterial(context.db, material),
    ignoreFetchAbort: true,
  });

  return async (courseId, language) => {
    const files = await listSettledFiles(context, courseId);
    const material = { language, files: files.filter(({ status }) => status === 'ready') };
    return indexes.forceFetch(JSON.stringify(material), { context: material });
  };
}
