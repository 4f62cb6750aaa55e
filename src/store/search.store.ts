import { createStore, type StoreApi } from 'zustand/vanilla';

import { bestEffort, createTurns, onAbort } from '@/lib/async';
import { keyOf } from '@/lib/booklets';
import { createChore } from '@/lib/chore';
import { failureOf } from '@/services/api-error';
import { fetchText } from '@/services/courses.service';
import { type IndexedCopy, openSearchIndex } from '@/services/search-index.service';
import { type Place, placeOfPassage } from '@fernleaf/contract';

import type { Downloads } from './downloads.store';
import type { InstalledCopy } from './library.store';
import type { StudentCore } from './student-core';

export const MAX_HITS = 50;

export interface Hit {
  copy: InstalledCopy;
  section: string;
  text: string;
  place: Place;
}

export interface Search {
  store: StoreApi<{ indexed: IndexedCopy[] }>;
  find(terms: string[], copies: InstalledCopy[]): Promise<Hit[]>;
  erase(): Promise<void>;
}

/** Keeps the index in step with the installed copies. */
export function startSearch(
  { api, connection, device, folder, signal, timing }: StudentCore,
  { installed }: Downloads
): Search {
  const name = `search-1-${folder}.db`;
  const store = createStore<{ indexed: IndexedCopy[] }>(() => ({ indexed: [] }));
  const database = device.databases.open(name);
  const opening = database.then(openSearchIndex);
  const inTurn = createTurns();

  async function catchUp(): Promise<void> {
    const index = await opening;
    const current = (await index.list()).filter(
      ({ key, sha256 }) => installed.get(key)?.sha256 === sha256
    );
    const keys = current.map(({ key }) => key);
    store.setState({ indexed: current });
    await index.keepOnly(keys);

    let isComplete = true;
    for (const copy of installed.all().filter(copy => !keys.includes(keyOf(copy)))) {
      if (!connection.store.getState().online) return;
      const text = await fetchText(api, copy, timing.bookletTextTimeout).catch(error => {
        if (failureOf(error) !== 'gone') isComplete = false;
      });
      // The server has the text of the newest version only, whose places would not fit this copy.
      if (text?.sha256 !== copy.sha256) continue;
      if (text.status === 'pending') isComplete = false;
      else await index.add(keyOf(copy), copy.sha256, text.items);
      store.setState({ indexed: await index.list() });
    }
    if (!isComplete) throw new Error('Some text is still to come');
  }

  const indexing = createChore(() => inTurn(catchUp), timing.retryDelay, signal);
  onAbort(signal, installed.store.subscribe(indexing.nudge));
  onAbort(signal, connection.onReturn(indexing.nudge));
  onAbort(signal, () => bestEffort(inTurn(async () => (await database).close())));
  indexing.nudge();

  return {
    store,
    async find(terms, copies) {
      if (terms.length === 0) return [];
      const rows = await (await opening).find(terms, copies.map(keyOf), MAX_HITS);
      return rows.flatMap(({ key, passage }) => {
        const copy = installed.get(key);
        return copy
          ? {
              copy,
              section: passage.section,
              text: passage.text,
              place: placeOfPassage(copy.format, passage),
            }
          : [];
      });
    },
    erase: () => inTurn(() => device.databases.remove(name)),
  };
}
