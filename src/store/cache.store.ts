import { createStore, type StoreApi } from 'zustand/vanilla';

import { bestEffort } from '@/lib/async';
import { withEntry } from '@/lib/collections';
import type { Unsubscribe } from '@/lib/emitter';
import { type Failure, failureOf } from '@/services/api-error';
import type { CacheStorage } from '@/services/cache-storage.service';
import type { Api } from '@/services/http';
import type { Resource } from '@/services/resource';

const NOT_MODIFIED = 304;

/** An empty copy whose time is that of the last reply, even one that changed nothing. */
const LAST_REPLY = 'last-reply';

export interface Entry<T> {
  data?: T;
  etag?: string;
  /** Why the last read failed. `data` is then still the stored copy. */
  failure?: Failure;
}

export type Entries = ReadonlyMap<string, Entry<unknown>>;

/** The one cached read: the stored copy shows at once, and the server is asked behind it. */
export interface Cache {
  store: StoreApi<{ entries: Entries; updatedAt: number | null }>;
  get<T>(resource: Resource<T>): T | undefined;
  /** Asks the server, or shares a request that is under way. Resolves with whether it answered. */
  refresh(resource: Resource<unknown>): Promise<boolean>;
  /** As `refresh`, for something that has changed since any request under way began. */
  reload(resource: Resource<unknown>): Promise<boolean>;
  /** Takes data that the app has from a write's reply. */
  put<T>(resource: Resource<T>, data: T): void;
  /** Notes that a screen is showing the resource. */
  watch(resource: Resource<unknown>): Unsubscribe;
  watched(): Resource<unknown>[];
}

export function entryOf<T>(entries: Entries, resource: Resource<T>): Entry<T> | undefined {
  return entries.get(resource.path) as Entry<T> | undefined;
}

export async function openCache(api: Api, storage: CacheStorage): Promise<Cache> {
  const copies = new Map(await storage.load());
  const store: Cache['store'] = createStore(() => ({
    entries: copies as Entries,
    updatedAt: copies.get(LAST_REPLY)?.savedAt ?? null,
  }));
  const underWay = new Map<string, Promise<boolean>>();
  const watched = new Set<Resource<unknown>>();

  const current = <T>(resource: Resource<T>): Entry<T> | undefined =>
    entryOf(store.getState().entries, resource);

  function show({ path }: Resource<unknown>, entry: Entry<unknown>): void {
    store.setState(({ entries }) => ({ entries: withEntry(entries, path, entry) }));
  }

  /** A copy that cannot be stored still shows until the app is closed. */
  async function keep(resource: Resource<unknown>, data: unknown, etag?: string): Promise<void> {
    show(resource, { data, etag });
    const { path, expendable } = resource;
    await Promise.allSettled([storage.save(path, { data, etag, expendable, savedAt: Date.now() })]);
  }

  async function ask(resource: Resource<unknown>): Promise<boolean> {
    const before = current(resource);
    const headers = before?.etag ? { 'If-None-Match': before.etag } : undefined;
    const reply = await api({ method: 'GET', path: resource.path, headers });
    // Something was put in the meantime, and this reply may be the older of the two.
    if (current(resource) !== before) return ask(resource);

    if (reply.status !== NOT_MODIFIED) await keep(resource, reply.data, reply.etag);
    else if (before?.failure || !storage.has(resource.path))
      await keep(resource, before?.data, before?.etag);
    store.setState({ updatedAt: Date.now() });
    bestEffort(storage.save(LAST_REPLY, { data: null, savedAt: Date.now() }));
    return true;
  }

  function noteFailure(resource: Resource<unknown>, failure: Failure): boolean {
    if (failure === 'gone') {
      show(resource, { failure });
      bestEffort(storage.remove(resource.path));
    } else if (current(resource)?.failure !== failure) {
      show(resource, { ...current(resource), failure });
    }
    return failure === 'gone';
  }

  function refresh(resource: Resource<unknown>): Promise<boolean> {
    const request =
      underWay.get(resource.path) ??
      ask(resource)
        .catch(error => noteFailure(resource, failureOf(error)))
        .finally(() => underWay.delete(resource.path));
    underWay.set(resource.path, request);
    return request;
  }

  return {
    store,
    get: resource => current(resource)?.data,
    refresh,
    async reload(resource) {
      await underWay.get(resource.path);
      return refresh(resource);
    },
    put: (resource, data) => void keep(resource, data),
    watch(resource) {
      watched.add(resource);
      return () => watched.delete(resource);
    },
    watched: () => [...watched],
  };
}

/** Rejects unless all of them could be read again. */
export async function reloadAll(cache: Cache, resources: Resource<unknown>[]): Promise<void> {
  const answered = await Promise.all(resources.map(cache.reload));
  if (answered.includes(false)) throw new Error('The server did not answer');
}
