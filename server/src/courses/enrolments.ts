import { type EnrolmentStatus, isReadable } from '@fernleaf/contract';

import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { notFound, Refusal } from '../http/refusals';

export async function saveEnrolment(db: Database, enrolment: Tables['enrolments']): Promise<void> {
  await db
    .insertInto('enrolments')
    .values(enrolment)
    .onConflict(clash => clash.columns(['studentId', 'courseId']).doUpdateSet(enrolment))
    .execute();
}

export async function findEnrolmentStatus(
  db: Database,
  studentId: string,
  courseId: string
): Promise<EnrolmentStatus | undefined> {
  const enrolment = await db
    .selectFrom('enrolments')
    .select('status')
    .where('studentId', '=', studentId)
    .where('courseId', '=', courseId)
    .executeTakeFirst();
  return enrolment?.status;
}

export async function requireEnrolment(
  db: Database,
  studentId: string,
  courseId: string
): Promise<EnrolmentStatus> {
  const status = await findEnrolmentStatus(db, studentId, courseId);
  if (!status) throw notFound('course');
  return status;
}

export function requireReadable(status: EnrolmentStatus): void {
  if (isReadable(status)) return;
  const message = `The enrolment is ${status}, so the course material is hidden.`;
  throw new Refusal(403, `enrolment-${status}`, message);
}
