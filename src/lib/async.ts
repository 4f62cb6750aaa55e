/** For background work whose failure loses nothing, because it is tried again or not needed. */
export function bestEffort(work: Promise<unknown>): void {
  work.catch(() => {});
}

/** Runs the jobs that it is given one after another. */
export function createTurns(): <T>(job: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}

/** Calls `cleanUp` when the signal aborts, or at once if it already has. */
export function onAbort(signal: AbortSignal, cleanUp: () => void): void {
  if (signal.aborted) cleanUp();
  else signal.addEventListener('abort', cleanUp);
}

export class Stalled extends Error {}

const TICKS_PER_DEADLINE = 10;

/**
 * Aborts `work`, and rejects with `Stalled`, once it has gone `ms` without calling `extend`.
 * It counts ticks, so that time in which the phone had suspended the app does not count.
 */
export function withDeadline<T>(
  ms: number,
  outer: AbortSignal | undefined,
  work: (signal: AbortSignal, extend: () => void) => Promise<T>
): Promise<T> {
  return new Promise((resolve, reject) => {
    if (outer?.aborted) return reject(new Error('Cancelled'));

    const inner = new AbortController();
    let ticks = 0;
    const timer = setInterval(() => {
      ticks += 1;
      if (ticks >= TICKS_PER_DEADLINE) giveUp(new Stalled());
    }, ms / TICKS_PER_DEADLINE);

    function cleanUp(): void {
      clearInterval(timer);
      outer?.removeEventListener('abort', cancel);
    }
    // Does not wait for `work`: a cancelled download on Android may never settle.
    function giveUp(reason: Error): void {
      cleanUp();
      reject(reason);
      inner.abort();
    }
    function cancel(): void {
      giveUp(new Error('Cancelled'));
    }

    outer?.addEventListener('abort', cancel);
    work(inner.signal, () => (ticks = 0))
      .then(resolve, reject)
      .finally(cleanUp);
  });
}
