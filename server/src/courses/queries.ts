import { type Course, type Module, progressPercent } from '@fernleaf/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { byTitle } from './title-order';
import { selectBooklets } from '../booklets/queries';
import type { Database } from '../database/connection';

const STATUS_ORDER = ['active', 'paused', 'completed', 'cancelled'];

export async function listCourses(db: Database, studentId: string): Promise<Course[]> {
  const counts = db
    .selectFrom('assessments')
    .select([
      'courseId',
      sql<number>`count(*)`.as('total'),
      sql<number>`count(*) filter (where status = 'graded')`.as('graded'),
    ])
    .where('studentId', '=', studentId)
    .groupBy('courseId');
  const rows = await db
    .selectFrom('enrolments')
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .innerJoin('tutors', 'tutors.id', 'tutorId')
    .leftJoin(counts.as('counts'), 'counts.courseId', 'courses.id')
    .select(['courses.id', 'title', 'tutorId', 'displayName as tutorName', 'startDate'])
    .select(['language', 'status', 'graded', 'total'])
    .where('studentId', '=', studentId)
    .execute();
  const rankOf = ({ status }: Pick<Course, 'status'>): number => STATUS_ORDER.indexOf(status);
  rows.sort((a, b) => rankOf(a) - rankOf(b) || byTitle(a, b));
  return rows.map(({ graded, total, ...course }) => ({
    ...course,
    progressPercent: progressPercent(graded ?? 0, total ?? 0),
  }));
}

export async function listModules(db: Database, courseId: string): Promise<Module[]> {
  const booklets = selectBooklets(db).where('moduleId', '=', sql.ref<string>('modules.id'));
  const modules = await db
    .selectFrom('modules')
    .select(['id', 'courseId', 'order', 'title', jsonArrayFrom(booklets).as('booklets')])
    .where('courseId', '=', courseId)
    .orderBy('order')
    .orderBy('id')
    .execute();
  for (const module of modules) module.booklets.sort(byTitle);
  return modules;
}
