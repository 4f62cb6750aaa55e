import type { SettingsChange, Student, StudentInput } from '@fernleaf/contract';

import type { Database } from '../database/connection';
import { notFound } from '../http/refusals';

const STUDENT = [
  'id',
  'authId',
  'displayName',
  'studentNumber',
  'notifyMail',
  'notifyGrades',
  'notifyNews',
  'quietHours',
  'createdAt',
] as const;

export function getStudent(db: Database, id: string): Promise<Student> {
  return db
    .selectFrom('students')
    .select(STUDENT)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('student'));
}

export async function findStudentId(db: Database, authId: string): Promise<string | undefined> {
  const student = await db
    .selectFrom('students')
    .select('id')
    .where('authId', '=', authId)
    .executeTakeFirst();
  return student?.id;
}

export function upsertStudent(db: Database, id: string, student: StudentInput): Promise<Student> {
  return db
    .insertInto('students')
    .values({ id, ...student })
    .onConflict(clash => clash.column('id').doUpdateSet(student))
    .returning(STUDENT)
    .executeTakeFirstOrThrow();
}

export async function changeSettings(
  db: Database,
  id: string,
  change: SettingsChange
): Promise<Student> {
  if (Object.keys(change).length > 0) {
    await db.updateTable('students').set(change).where('id', '=', id).execute();
  }
  return getStudent(db, id);
}
