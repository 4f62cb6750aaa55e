import { onAbort } from '@/lib/async';
import { failureOf } from '@/services/api-error';
import type { Change } from '@/services/change';

import { reloadAll } from './cache.store';
import { openRecords, type Records } from './records.store';
import type { StudentCore } from './student-core';

/** The one list of small changes that wait for a connection: read receipts, positions and notes. */
export interface Pending {
  records: Records<Change>;
  add(change: Change): Promise<void>;
}

export async function openPending({
  api,
  cache,
  chore,
  connection,
  shelves,
  signal,
  timing,
}: StudentCore): Promise<Pending> {
  const records = await openRecords<Change>(shelves.personal.within('changes'));

  async function send(change: Change): Promise<void> {
    const { key, method, path, body, affects } = change;
    await api({ method, path, body }).catch(error => {
      if (failureOf(error) !== 'gone') throw error;
    });
    await reloadAll(cache, affects);
    await records.update(key, waiting => (waiting === change ? undefined : waiting));
  }

  /** A change that fails stays for the next round, and holds up no other. */
  async function sendAll(): Promise<void> {
    const errors: unknown[] = [];
    for (const change of records.all()) {
      if (connection.store.getState().online) await send(change).catch(error => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  const sending = chore(sendAll);
  let delay: ReturnType<typeof setTimeout> | undefined;
  onAbort(signal, () => clearTimeout(delay));
  // Also as the app goes to the background, where timers stop.
  onAbort(signal, connection.store.subscribe(sending.nudge));
  sending.nudge();

  return {
    records,
    async add(change) {
      await records.put(change.key, change);
      clearTimeout(delay);
      delay = setTimeout(sending.hurry, timing.changeDelay);
    },
  };
}
