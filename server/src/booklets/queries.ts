import type { Booklet, BookletFormat, FileRef, PublishedBooklet } from '@fernleaf/contract';
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';

import { requireReadable } from '../courses/enrolments';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { FILE_REF } from '../files/queries';
import { notFound } from '../http/refusals';

const FORMATS = sql<Booklet['formats']>`(
  select json_object_agg(format, file)
  from "bookletFiles"
  join (select ${sql.join(FILE_REF.map(sql.ref))} from files) file using ("objectKey")
  where "bookletId" = booklets.id
)`;

const TEXT_STATUS = sql<PublishedBooklet['textStatus']>`(
  select json_object_agg(format, coalesce(status, 'pending'))
  from "bookletFiles"
  join files using ("objectKey")
  left join "bookletTexts" using (sha256)
  where "bookletId" = booklets.id
)`;

export function selectBooklets(db: Database): SelectQueryBuilder<Tables, 'booklets', Booklet> {
  return db
    .selectFrom('booklets')
    .select(['id', 'moduleId', 'title', 'version', FORMATS.as('formats')])
    .where('moduleId', 'is not', null)
    .$narrowType<{ moduleId: NotNull }>();
}

export function getPublishedBooklet(db: Database, id: string): Promise<PublishedBooklet> {
  return selectBooklets(db)
    .select(TEXT_STATUS.as('textStatus'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('booklet'));
}

/** One format of a booklet, if the student's enrolment lets them read it. */
export async function getReadableFile(
  db: Database,
  studentId: string,
  { id, format }: { id: string; format: BookletFormat }
): Promise<FileRef & { version: number }> {
  const { status, ...file } = await db
    .selectFrom('booklets')
    .innerJoin('modules', 'modules.id', 'moduleId')
    .innerJoin('enrolments', 'enrolments.courseId', 'modules.courseId')
    .innerJoin('bookletFiles', 'bookletId', 'booklets.id')
    .innerJoin('files', 'files.objectKey', 'bookletFiles.objectKey')
    .select([...FILE_REF, 'version', 'status'])
    .where('booklets.id', '=', id)
    .where('format', '=', format)
    .where('studentId', '=', studentId)
    .executeTakeFirstOrThrow(() => notFound('booklet file'));
  requireReadable(status);
  return file;
}
