import type { PushTarget } from '@fernleaf/contract';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { enqueue, type PushJob } from '../jobs/queue';

import { inBatches } from './batches';

const STUDENTS_PER_JOB = 500;

export function queuePush(trx: Database, job: PushJob, runAt?: Date): Promise<void> {
  const name = job.target.kind === 'news' ? 'pushToMany' : 'pushToStudent';
  return enqueue(trx, name, job, runAt && { runAt, flags: job.studentIds });
}

export function pushToStudent(trx: Database, studentId: string, target: PushTarget): Promise<void> {
  return queuePush(trx, { target, studentIds: [studentId] });
}

export async function pushToEveryone(trx: Database, target: PushTarget): Promise<void> {
  const reachable = await trx
    .selectFrom('pushTokens')
    .innerJoin('signIns', 'signIns.id', 'signInId')
    .select('studentId')
    .distinct()
    .execute();
  const everyone = reachable.map(({ studentId }) => studentId);
  for (const studentIds of inBatches(everyone, STUDENTS_PER_JOB)) {
    await queuePush(trx, { target, studentIds });
  }
}

/** Lets a student's held pushes look at once at quiet hours that have just changed. */
export async function wakeHeldPushes(db: Database, studentId: string): Promise<void> {
  await sql`
    select 1 from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where flags ? ${studentId}), run_at => now()
    )
  `.execute(db);
}
