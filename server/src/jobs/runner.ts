import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Logger, parseCrontab, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';

import type { Context } from '../context';
import { createPool } from '../database/pool';

import { type Lane, LANES, runJob } from './lanes';
import { rescueJobs } from './rescue';

const POOL_SIZE = 8;

function startLane(
  context: Context,
  pgPool: pg.Pool,
  { jobs, concurrency, crontab = '' }: Lane
): Promise<Runner> {
  const taskList: TaskList = {};
  for (const name of jobs) taskList[name] = payload => runJob(context, name, payload);
  return run({
    pgPool,
    taskList,
    concurrency,
    parsedCronItems: parseCrontab(crontab),
    noHandleSignals: true,
    pollInterval: context.timing.jobPollInterval,
    // Without batches, a failure to record a job's end is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') context.log.warn(message);
    }),
  });
}

/** A runner stops for good when its connection is cut at the wrong moment, so another takes over. */
async function keepRunning(
  context: Context,
  pool: pg.Pool,
  lane: Lane,
  stopping: AbortSignal
): Promise<void> {
  const stopped = once(stopping, 'abort');
  while (!stopping.aborted) {
    try {
      const runner = await startLane(context, pool, lane);
      await Promise.race([runner.promise, stopped]);
      if (stopping.aborted) return await runner.stop();
    } catch (err) {
      context.log.warn({ err }, 'A job runner has stopped');
    }
    await sleep(context.timing.jobPollInterval);
  }
}

export function startJobs(context: Context): { stop(): Promise<void> } {
  const pool = createPool(
    { connectionString: context.settings.DATABASE_URL, max: POOL_SIZE },
    context.timing.databaseTimeout
  );
  const stopping = new AbortController();
  const lanes = LANES.map(lane => keepRunning(context, pool, lane, stopping.signal));

  const rescue = setInterval(() => {
    Promise.all(LANES.map(lane => rescueJobs(context, lane))).catch(err =>
      context.log.warn({ err }, 'Could not look for abandoned jobs')
    );
  }, context.timing.jobRescueInterval);

  return {
    async stop() {
      clearInterval(rescue);
      stopping.abort();
      await Promise.all(lanes);
      await pool.end();
    },
  };
}
