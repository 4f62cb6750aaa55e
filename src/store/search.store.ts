import { createStore, type StoreApi } from 'zustand/vanilla';

import { bestEffort, createTurns, onAbort } from '@/lib/async';
import { keyOf } from '@/lib/booklets';
import { failureOf } from '@/services/api-error';
import { fetchText } from '@/services/courses.service';
import {
  type IndexedCopy,
  openSearchIndex,
  type SearchIndex,
} from '@/services/search-index.service';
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
  { api, chore, connection, device, folder, signal, timing }: StudentCore,
  { installed }: Downloads
): Search {
  const name = `search-1-${folder}.db`;
  const store = createStore<{ indexed: IndexedCopy[] }>(() => ({ indexed: [] }));
  const database = device.databases.open(name);
  const opening = database.then(openSearchIndex);
  const inTurn = createTurns();

  // The server has text for the newest version only, whose places would not fit an older copy.
  const withoutText = new Set<string>();

  /** False while the text is still to come. */
  async function addText(index: SearchIndex, copy: InstalledCopy): Promise<boolean> {
    try {
      const { sha256, status, items } = await fetchText(api, copy, timing.bookletTextTimeout);
      if (status === 'pending') return false;
      if (sha256 === copy.sha256) await index.add(keyOf(copy), sha256, items);
      else withoutText.add(copy.sha256);
      return true;
    } catch (error) {
      return failureOf(error) === 'gone';
    }
  }

  async function catchUp(): Promise<void> {
    const index = await opening;
    const current = (await index.list()).filter(
      ({ key, sha256 }) => installed.get(key)?.sha256 === sha256
    );
    const keys = current.map(({ key }) => key);
    store.setState({ indexed: current });
    await index.keepOnly(keys);

    const missing = installed
      .all()
      .filter(copy => !keys.includes(keyOf(copy)) && !withoutText.has(copy.sha256));
    let isComplete = true;
    for (const copy of missing) {
      if (!connection.store.getState().online) return;
      if (!(await addText(index, copy))) isComplete = false;
      store.setState({ indexed: await index.list() });
    }
    if (!isComplete) throw new Error('Some text is still to come');
  }

  const indexing = chore(() => inTurn(catchUp));
  onAbort(signal, installed.store.subscribe(indexing.hurry));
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
