import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTurns } from '@/lib/async';
import { withEntry } from '@/lib/collections';
import type { Shelf } from '@/services/storage.service';

/**
 * Things that must outlast the app, each under a storage key of its own and in the order in which
 * they were first put. A change shows in `store` only once it has been written.
 */
export interface Records<T> {
  store: StoreApi<ReadonlyMap<string, T>>;
  get(id: string): T | undefined;
  all(): T[];
  put(id: string, value: T): Promise<void>;
  /** `change` sees the outcome of all earlier calls. Undefined stands for "no record". */
  update(id: string, change: (value: T | undefined) => T | undefined): Promise<void>;
  remove(id: string): Promise<void>;
}

interface Stored<T> {
  order: number;
  value: T;
}

export async function openRecords<T>(shelf: Shelf): Promise<Records<T>> {
  const stored = (await shelf.readAll())
    .map(([id, text]) => ({ id, ...(JSON.parse(text) as Stored<T>) }))
    .sort((a, b) => a.order - b.order);
  const store = createStore<ReadonlyMap<string, T>>(
    () => new Map(stored.map(({ id, value }) => [id, value]))
  );
  const orders = new Map(stored.map(({ id, order }) => [id, order]));
  let lastOrder = stored.at(-1)?.order ?? 0;
  const inTurn = createTurns();

  async function write(id: string, value: T | undefined): Promise<void> {
    if (value === undefined) {
      await shelf.remove([id]);
      orders.delete(id);
    } else {
      const order = orders.get(id) ?? ++lastOrder;
      await shelf.write(id, JSON.stringify({ order, value } satisfies Stored<T>));
      orders.set(id, order);
    }
    store.setState(records => withEntry(records, id, value), true);
  }

  const get = (id: string): T | undefined => store.getState().get(id);
  return {
    store,
    get,
    all: () => [...store.getState().values()],
    put: (id, value) => inTurn(() => write(id, value)),
    update: (id, change) => inTurn(() => write(id, change(get(id)))),
    remove: id => inTurn(() => write(id, undefined)),
  };
}
