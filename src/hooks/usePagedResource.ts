import { useMemo, useState } from 'react';

import { uniqueById } from '@/lib/collections';
import { olderPageOf, type Resource } from '@/services/resource';
import type { Page } from '@fernleaf/contract';

import { type Reading, useResource } from './useResource';
import { useStudentScope } from './useStudentScope';

export interface PagedReading<P extends Page<unknown>> extends Reading<P> {
  /** All that is loaded so far, newest first. */
  items: P['items'];
  loadOlder(): Promise<void>;
}

export function usePagedResource<P extends Page<{ id: string }>>(
  resource: Resource<P>,
  withinPage: 'newest-first' | 'oldest-first'
): PagedReading<P> {
  const { cache } = useStudentScope();
  const reading = useResource(resource);
  const { data } = reading;
  // Holds the first page as it was, too: new items push its last ones out of every loaded page.
  const [loaded, setLoaded] = useState<Page<{ id: string }> | null>(null);

  const list = useMemo((): Page<{ id: string }> => {
    const newest = inNewestOrder(data, withinPage);
    const joint = loaded?.items.findIndex(({ id }) => id === newest.at(-1)?.id) ?? -1;
    if (!loaded || joint < 0) return { items: newest, nextCursor: data?.nextCursor ?? null };
    return { ...loaded, items: uniqueById([...newest, ...loaded.items.slice(joint)]) };
  }, [data, loaded, withinPage]);

  async function loadOlder(): Promise<void> {
    if (!list.nextCursor) return;
    const olderPage = olderPageOf(resource, list.nextCursor);
    await cache.refresh(olderPage);
    const older = cache.get(olderPage);
    if (older) setLoaded({ ...older, items: [...list.items, ...inNewestOrder(older, withinPage)] });
  }

  return { ...reading, items: list.items, loadOlder };
}

function inNewestOrder<T>(page: Page<T> | undefined, withinPage: string): T[] {
  const items = page?.items ?? [];
  return withinPage === 'newest-first' ? items : [...items].reverse();
}
