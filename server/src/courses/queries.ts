import {
  type Course,
  type EnrolmentStatus,
  type Module,
  progressPercent,
} from '@fernleaf/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { selectBooklets } from '../booklets/queries';
import { compileOnce } from '../database/compile-once';
import type { Database } from '../database/connection';
import { notFound } from '../http/refusals';

import { requireReadable } from './enrolments';
import { byTitle } from './title-order';

type CourseRow = Omit<Course, 'progressPercent'> & Record<'graded' | 'total', number | null>;

const selectCourses = compileOnce<[string], CourseRow>((db, studentId) => {
  const counts = db
    .selectFrom('assessments')
    .select([
      'courseId',
      sql<number>`count(*)`.as('total'),
      sql<number>`count(*) filter (where status = 'graded')`.as('graded'),
    ])
    .where('studentId', '=', studentId)
    .groupBy('courseId');
  return db
    .selectFrom('enrolments')
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .innerJoin('tutors', 'tutors.id', 'tutorId')
    .leftJoin(counts.as('counts'), 'counts.courseId', 'courses.id')
    .select(['courses.id', 'title', 'tutorId', 'displayName as tutorName', 'startDate'])
    .select(['language', 'status', 'graded', 'total'])
    .where('studentId', '=', studentId)
    .orderBy(sql`array_position(array['active', 'paused', 'completed', 'cancelled'], status)`)
    .orderBy('title')
    .orderBy('courses.id');
});

export async function listCourses(db: Database, studentId: string): Promise<Course[]> {
  const rows = await selectCourses(db, studentId);
  return rows.map(
    ({ id, title, tutorId, tutorName, startDate, language, status, graded, total }) => ({
      id,
      title,
      tutorId,
      tutorName,
      startDate,
      language,
      status,
      progressPercent: progressPercent(graded ?? 0, total ?? 0),
    })
  );
}

const selectModules = compileOnce<[string, string], { status: EnrolmentStatus; modules: Module[] }>(
  (db, studentId, courseId) => {
    const booklets = selectBooklets(db).where('moduleId', '=', sql.ref<string>('modules.id'));
    const modules = db
      .selectFrom('modules')
      .select(['id', 'courseId', 'order', 'title', jsonArrayFrom(booklets).as('booklets')])
      .where('courseId', '=', courseId)
      .orderBy('order')
      .orderBy('id');
    return db
      .selectFrom('enrolments')
      .select(['status', jsonArrayFrom(modules).as('modules')])
      .where('studentId', '=', studentId)
      .where('courseId', '=', courseId);
  }
);

export async function listModules(
  db: Database,
  studentId: string,
  courseId: string
): Promise<Module[]> {
  const [enrolment] = await selectModules(db, studentId, courseId);
  if (!enrolment) throw notFound('course');
  requireReadable(enrolment.status);
  for (const module of enrolment.modules) module.booklets.sort(byTitle);
  return enrolment.modules;
}
