import type { BookletFormat, PushTarget } from '@fernleaf/contract';
import { sql } from 'kysely';

import type { Database } from '../database/connection';

export interface PushJob {
  target: PushTarget;
  studentIds: string[];
  /** Set once some tokens have been served: the ones that have not. */
  onlyTokens?: string[];
  failures?: number;
}

/** Each job's payload. They hold ids, never a grade or a mail's text. */
export interface Jobs {
  pushToStudent: PushJob;
  pushToMany: PushJob;
  announceNews: { newsId: string };
  extractText: { format: BookletFormat; objectKey: string };
  clearAway: Record<string, never>;
}

interface Options {
  runAt?: Date;
  /** A job replaces a waiting one with the same key. */
  key?: string;
  /** Words by which the job can be found while it waits. */
  flags?: string[];
}

/** Inside a transaction, the job exists only if the transaction commits. */
export async function enqueue<Name extends keyof Jobs>(
  trx: Database,
  name: Name,
  payload: Jobs[Name],
  { runAt, key, flags }: Options = {}
): Promise<void> {
  await sql`
    select 1 from graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)},
      run_at => ${runAt ?? null}, job_key => ${key ?? null}, flags => ${flags ?? null}
    )
  `.execute(trx);
}
