import DataLoader from 'dataloader';

/**
 * Lets the requests that arrive in one turn of the event loop share one trip to the database.
 * Nothing is remembered between turns, so no reply is ever stale.
 */
export function sharedPerTick<Value>(
  load: (keys: readonly string[]) => Promise<Value[]>
): (key: string) => Promise<Value> {
  const loader = new DataLoader(load, { cache: false, batchScheduleFn: setImmediate });
  return key => loader.load(key);
}
