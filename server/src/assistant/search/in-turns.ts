import { setImmediate } from 'node:timers/promises';

const TURN_MS = 5;

/** Visits each item, and lets waiting requests run every few milliseconds. */
export async function forEachInTurns<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void
): Promise<void> {
  let turnEnds = 0;
  for (const item of items) {
    if (performance.now() > turnEnds) {
      await setImmediate();
      turnEnds = performance.now() + TURN_MS;
    }
    visit(item);
  }
}
