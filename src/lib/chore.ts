import { onAbort } from './async';

const MAX_BACKOFF_FACTOR = 12;

/** Background work that never runs twice at once, and after a failure comes back by itself. */
export interface Chore {
  /** Runs it now, or as soon as the current run or the pause after a failure has ended. */
  nudge(): void;
  /** As `nudge`, but cuts a pause short. */
  hurry(): void;
}

export function createChore(
  work: () => Promise<void>,
  retryDelay: number,
  signal: AbortSignal
): Chore {
  let state: 'idle' | 'running' | 'pausing' = 'idle';
  let isWanted = false;
  let failures = 0;
  let pause: ReturnType<typeof setTimeout> | undefined;
  onAbort(signal, () => clearTimeout(pause));

  function run(): void {
    clearTimeout(pause);
    if (signal.aborted) return;
    state = 'running';
    isWanted = false;
    work().then(afterSuccess, afterFailure);
  }

  function afterSuccess(): void {
    state = 'idle';
    failures = 0;
    if (isWanted) run();
  }

  function afterFailure(): void {
    if (signal.aborted) return;
    state = 'pausing';
    pause = setTimeout(run, retryDelay * Math.min(2 ** failures, MAX_BACKOFF_FACTOR));
    failures += 1;
  }

  function nudge(): void {
    if (state === 'idle') run();
    else isWanted = true;
  }

  function hurry(): void {
    failures = 0;
    if (state === 'pausing') run();
    else nudge();
  }

  return { nudge, hurry };
}
