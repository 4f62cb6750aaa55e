import { onAbort } from '@/lib/async';
import { createChore } from '@/lib/chore';
import { failureOf, Refused } from '@/services/api-error';
import type { Change } from '@/services/change';

import { reloadAll } from './cache.store';
import { openRecords, type Records } from './records.store';
import type { StudentCore } from './student-core';

/** The one list of small changes that wait for a connection: read receipts, positions and notes. */
export interface Pending {
  records: Records<Change>;
  add(change: Change): Promise<void>;
}

/** Refusals of this one change. It stays for the next round, and holds up no other. */
const OWN_FAULT = [400, 409, 413];

export async function openPending({
  api,
  cache,
  connection,
  shelves,
  signal,
  timing,
}: StudentCore): Promise<Pending> {
  const records = await openRecords<Change>(shelves.personal.within('changes'));

  async function send(change: Change): Promise<void> {
    const { key, method, path, body, affects } = change;
    try {
      await api({ method, path, body });
    } catch (error) {
      if (error instanceof Refused && OWN_FAULT.includes(error.status)) return;
      if (failureOf(error) !== 'gone') throw error;
    }
    await reloadAll(cache, affects);
    await records.update(key, waiting => (waiting === change ? undefined : waiting));
  }

  async function sendAll(): Promise<void> {
    if (!connection.store.getState().online) return;
    for (const change of records.all()) await send(change);
  }

  const sending = createChore(sendAll, timing.retryDelay, signal);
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
      delay = setTimeout(sending.nudge, timing.changeDelay);
    },
  };
}
