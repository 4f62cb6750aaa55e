import { sql } from 'kysely';
import { afterAll, beforeAll, expect } from 'vitest';

import { startCampus } from './campus';

/** One campus for all the tests of a file. Each test keeps to students and courses of its own. */
export function sharedCampus(options?) {
  const campus = {} as Awaited<ReturnType<typeof startCampus>>;
  beforeAll(async () => void Object.assign(campus, await startCampus(await options?.())));
  afterAll(() => campus.stop?.());
  return campus;
}

/** Waits until no job is due, so that a test can tell that something was not sent. */
export async function jobsDone({ db }) {
  const due = sql`select id from graphile_worker.jobs where run_at <= now()`;
  await expect.poll(async () => (await due.execute(db)).rows).toEqual([]);
}
