import { useRef, useState } from 'react';

/** Runs a task, and ignores further taps until it has ended. */
export function useBusy(): [isBusy: boolean, run: (task: () => Promise<unknown>) => Promise<void>] {
  const [isBusy, setBusy] = useState(false);
  // A second tap can come before the state has been drawn.
  const isRunning = useRef(false);

  async function run(task: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    await task().finally(() => {
      isRunning.current = false;
      setBusy(false);
    });
  }
  return [isBusy, run];
}
