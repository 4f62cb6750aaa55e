import type { Student, StudentInput } from '@fernleaf/contract';

import { removeSignIn } from '../auth/sign-ins';
import type { Database } from '../database/connection';
import { NOW, takeTurn } from '../database/expressions';
import { enqueue } from '../jobs/queue';

import { findStudentId, upsertStudent } from './queries';

async function signOutEverywhere(trx: Database, studentId: string): Promise<void> {
  const signIns = await trx
    .selectFrom('signIns')
    .select(['id as signInId', 'studentId'])
    .where('studentId', '=', studentId)
    .execute();
  for (const signIn of signIns) await removeSignIn(trx, signIn);
}

export function registerStudent(db: Database, id: string, student: StudentInput): Promise<Student> {
  return db.transaction().execute(async trx => {
    await takeTurn(trx, 'student', id);
    // Whoever signed in with a subject that has since been corrected may be someone else.
    if ((await findStudentId(trx, student.authId)) !== id) await signOutEverywhere(trx, id);
    return upsertStudent(trx, id, student);
  });
}

export function eraseStudent(db: Database, id: string): Promise<void> {
  return db.transaction().execute(async trx => {
    await signOutEverywhere(trx, id);

    const uploaded = trx.selectFrom('files').select('objectKey').where('uploaderId', '=', id);
    const theirFiles = trx
      .selectFrom('messages')
      .innerJoin('threads', 'threads.id', 'threadId')
      .select('attachment as objectKey')
      .where('studentId', '=', id)
      .union(uploaded);
    await trx
      .updateTable('files')
      .set({ keepUntil: NOW })
      .where('objectKey', 'in', theirFiles)
      .execute();
    await enqueue(trx, 'clearAway', {}, { key: 'clear away' });

    // Threads first, in the order in which sending mail locks the two.
    await trx.deleteFrom('threads').where('studentId', '=', id).execute();
    await trx.deleteFrom('students').where('id', '=', id).execute();
  });
}
