import { sql } from 'kysely';

import type { Context } from '../context';
import { isAnyOf, secondsFromNow } from '../database/expressions';

import type { Lane } from './lanes';

const LONGEST_BACKOFF_SECONDS = 60;

/**
 * Left to itself, graphile-worker keeps a killed server's jobs locked for four hours, and after a
 * long outage lets failed ones wait for six and then gives them up.
 */
export async function rescueJobs({ db, timing }: Context, lane: Lane): Promise<void> {
  const inLane = sql`from graphile_worker.jobs where ${isAnyOf('task_identifier', lane.jobs)}`;
  const overdue = secondsFromNow(-timing[lane.deadline] / 1_000);
  await sql`
    select graphile_worker.force_unlock_workers(
      array(select locked_by ${inLane} and locked_at < ${overdue})
    )
  `.execute(db);

  const latest = secondsFromNow(LONGEST_BACKOFF_SECONDS);
  await sql`
    select 1 from graphile_worker.reschedule_jobs(
      array(select id ${inLane} and attempts > 0 and run_at > ${latest}),
      run_at => ${latest}, attempts => 1
    )
  `.execute(db);
}
