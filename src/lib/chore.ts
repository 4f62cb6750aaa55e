import { onAbort } from './async';

/** Background work that never runs twice at once, and comes back by itself after a failure. */
export interface Chore {
  /** Runs it now, or as soon as the current run or the pause after a failure has ended. */
  nudge(): void;
}

export function createChore(
  work: () => Promise<void>,
  retryDelay: number,
  signal: AbortSignal
): Chore {
  let busy = false;
  let wanted = false;
  let pause: ReturnType<typeof setTimeout> | undefined;
  onAbort(signal, () => clearTimeout(pause));

  function run(): void {
    busy = wanted && !signal.aborted;
    if (!busy) return;
    wanted = false;
    work().then(run, () => {
      wanted = true;
      if (!signal.aborted) pause = setTimeout(run, retryDelay);
    });
  }

  return {
    nudge() {
      wanted = true;
      if (!busy) run();
    },
  };
}
